import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { mixed, object, string } from 'yup';
import { FormField } from '../../components/forms/FormField';
import { LeaveGuard } from '../../components/forms/LeaveGuard';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { DamagePartPicker } from '../../components/receipt/DamagePartPicker';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useApiForm } from '../../hooks/forms/useApiForm';
import { useDispute, useReportDamage, type Damage } from '../../hooks/useTrips';
import type { ScreenProps } from '../../types/navigation';

const MAX_LENGTH = 1000;

/** A damage report, or the rider's word that a receipt is wrong. */
export function TripReportScreen({ route, navigation }: ScreenProps<'TripReport'>): ReactElement {
  const { tripId, kind } = route.params;
  const { t } = useTranslation();
  const damage = useReportDamage(tripId);
  const dispute = useDispute(tripId);
  const form = useApiForm<Damage>({
    schema: object({
      part: mixed<Damage['part']>().required(),
      description: string().trim().required(t('receipt.report.required')),
    }),
    defaultValues: { part: 'other', description: '' },
    send: (values) =>
      kind === 'damage' ? damage.mutateAsync(values) : dispute.mutateAsync(values.description),
  });
  const title = t(`receipt.report.${kind}.title`);
  const close = (): void => navigation.goBack();

  if (damage.isSuccess || dispute.isSuccess) {
    return (
      <Screen title={title} footer={<Button label={t('receipt.report.back')} onPress={close} />}>
        <EmptyState
          icon={faCircleCheck}
          title={t('receipt.report.thanks')}
          message={t(`receipt.report.${kind}.sent`)}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      onClose={close}
      footer={<SubmitButton label={t('receipt.report.send')} form={form} />}
    >
      {kind === 'damage' && (
        <Controller
          control={form.control}
          name="part"
          render={({ field }) => <DamagePartPicker value={field.value} onChange={field.onChange} />}
        />
      )}
      <FormField
        control={form.control}
        name="description"
        label={t(`receipt.report.${kind}.field`)}
        multiline
        maxLength={MAX_LENGTH}
      />
      <LeaveGuard when={form.hasUnsavedChanges} />
    </Screen>
  );
}
