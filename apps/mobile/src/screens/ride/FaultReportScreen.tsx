import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FaultOutcome } from '../../components/fault/FaultOutcome';
import { FaultPartPicker } from '../../components/fault/FaultPartPicker';
import { FaultPhoto } from '../../components/fault/FaultPhoto';
import { FormField } from '../../components/forms/FormField';
import { LeaveGuard } from '../../components/forms/LeaveGuard';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { RidePage } from '../../components/ride/RidePage';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { faultSchema, MAX_REPORT_LENGTH } from '../../hooks/forms/reportSchemas';
import { useApiForm } from '../../hooks/forms/useApiForm';
import { usePhotoQueue } from '../../hooks/usePhotoQueue';
import { cancelsRide, useReportFault } from '../../hooks/useReportFault';
import { useRide } from '../../hooks/useRide';
import type { FaultValues } from '../../types/fault';
import type { ScreenProps } from '../../types/navigation';

const WAY_ON = {
  reservation: 'fault.findAnother',
  checklist: 'fault.findAnother',
  trip: 'fault.backToTrip',
  receipt: 'receipt.report.back',
} as const;

/** The one report of a fault or of damage, from the reservation to the receipt. */
export function FaultReportScreen({ route, navigation }: ScreenProps<'FaultReport'>): ReactElement {
  const subject = route.params;
  const { from, vehicleType } = subject;
  const tripId = from === 'reservation' ? undefined : subject.id;
  const { t } = useTranslation();
  const { data: report, mutateAsync: send } = useReportFault(subject);
  const { waitingIds } = usePhotoQueue();
  const liveTrip = useRide().data?.trip;
  const form = useApiForm<FaultValues>({
    schema: faultSchema(t),
    defaultValues: { part: undefined, description: '', photoUri: '' },
    send,
  });
  const title = t(from === 'receipt' ? 'fault.damageTitle' : 'fault.title');
  const close = (): void => navigation.goBack();

  if (report) {
    const goOn = cancelsRide(subject) ? () => navigation.popTo('Map') : close;
    return (
      <RidePage
        tripId={tripId}
        title={title}
        footer={<Button label={t(WAY_ON[from])} onPress={goOn} />}
      >
        <FaultOutcome
          report={report}
          from={from}
          wasFree={liveTrip?.waiver === 'fault'}
          isPhotoQueued={waitingIds.includes(report.id)}
        />
      </RidePage>
    );
  }
  return (
    <RidePage
      tripId={tripId}
      title={title}
      onClose={close}
      footer={<SubmitButton label={t('receipt.report.send')} form={form} />}
    >
      {from !== 'receipt' && <Text color="muted">{t(`fault.intro.${from}`)}</Text>}
      <FaultPartPicker control={form.control} vehicleType={vehicleType} />
      <FormField
        control={form.control}
        name="description"
        label={t('fault.words')}
        multiline
        maxLength={MAX_REPORT_LENGTH}
      />
      <FaultPhoto control={form.control} />
      <LeaveGuard when={form.hasUnsavedChanges} />
    </RidePage>
  );
}
