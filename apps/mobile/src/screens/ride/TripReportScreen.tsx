import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { mixed, object, string } from 'yup';
import { DamagePartPicker } from '../../components/receipt/DamagePartPicker';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Field } from '../../components/ui/Field';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDispute, useReportDamage, type Damage } from '../../hooks/useTrips';
import type { ScreenProps } from '../../types/navigation';

const MAX_LENGTH = 1000;

const schema = object({
  part: mixed<Damage['part']>().required(),
  description: string().trim().required().max(MAX_LENGTH),
});

/** A damage report, or the rider's word that a receipt is wrong. */
export function TripReportScreen({ route, navigation }: ScreenProps<'TripReport'>): ReactElement {
  const { tripId, kind } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const damage = useReportDamage(tripId);
  const dispute = useDispute(tripId);
  const report = kind === 'damage' ? damage : dispute;
  const { control, handleSubmit } = useForm<Damage>({
    resolver: yupResolver(schema),
    defaultValues: { part: 'other', description: '' },
  });
  const title = t(`receipt.report.${kind}.title`);
  const close = (): void => navigation.goBack();
  const send = handleSubmit((form) =>
    kind === 'damage' ? damage.mutate(form) : dispute.mutate(form.description),
  );

  if (report.isSuccess) {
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

  const footer = (
    <>
      {report.error && <Notice message={report.error.message} />}
      <Button
        label={t('receipt.report.send')}
        busy={report.isPending}
        disabledReason={isOnline ? undefined : t('common.needsConnection')}
        onPress={() => void send()}
      />
    </>
  );

  return (
    <Screen title={title} onClose={close} footer={footer}>
      {kind === 'damage' && (
        <Controller
          control={control}
          name="part"
          render={({ field }) => <DamagePartPicker value={field.value} onChange={field.onChange} />}
        />
      )}
      <Controller
        control={control}
        name="description"
        render={({ field, fieldState }) => (
          <Field
            ref={field.ref}
            label={t(`receipt.report.${kind}.field`)}
            multiline
            maxLength={MAX_LENGTH}
            value={field.value}
            error={fieldState.error && t('receipt.report.required')}
            onChangeText={field.onChange}
          />
        )}
      />
    </Screen>
  );
}
