import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/forms/FormField';
import { LeaveGuard } from '../../components/forms/LeaveGuard';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { RidePage } from '../../components/ride/RidePage';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { disputeSchema, MAX_REPORT_LENGTH } from '../../hooks/forms/reportSchemas';
import { useApiForm } from '../../hooks/forms/useApiForm';
import { useDispute } from '../../hooks/useTrips';
import type { ScreenProps } from '../../types/navigation';

/** The rider's word that a receipt is wrong. */
export function DisputeScreen({ route, navigation }: ScreenProps<'Dispute'>): ReactElement {
  const { t } = useTranslation();
  const { tripId } = route.params;
  const dispute = useDispute(tripId);
  const form = useApiForm({
    schema: disputeSchema(t),
    defaultValues: { reason: '' },
    send: ({ reason }) => dispute.mutateAsync(reason),
  });
  const title = t('receipt.report.dispute.title');
  const close = (): void => navigation.goBack();

  if (dispute.isSuccess) {
    return (
      <RidePage
        tripId={tripId}
        title={title}
        footer={<Button label={t('receipt.report.back')} onPress={close} />}
      >
        <EmptyState
          icon={faCircleCheck}
          title={t('receipt.report.thanks')}
          message={t('receipt.report.dispute.sent')}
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
      <FormField
        control={form.control}
        name="reason"
        label={t('receipt.report.dispute.field')}
        multiline
        maxLength={MAX_REPORT_LENGTH}
      />
      <LeaveGuard when={form.hasUnsavedChanges} />
    </RidePage>
  );
}
