import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonalFields } from '../../components/account/PersonalFields';
import { LeaveGuard } from '../../components/forms/LeaveGuard';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { FieldFrame } from '../../components/ui/FieldFrame';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { personalSchema } from '../../hooks/forms/accountSchemas';
import { useApiForm } from '../../hooks/forms/useApiForm';
import { useMe, useUpdateMe } from '../../hooks/useMe';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import type { PersonalValues } from '../../types/accountForms';
import type { ScreenProps } from '../../types/navigation';

export function PersonalDataScreen({ navigation }: ScreenProps<'PersonalData'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const toast = useToast();
  const { data: rider } = useMe();
  const updateMe = useUpdateMe();

  const form = useApiForm<PersonalValues>({
    schema: personalSchema(t, today),
    defaultValues: { name: rider?.name ?? '', birthDate: rider?.birthDate ?? '' },
    send: async (values) => {
      await updateMe.mutateAsync(values);
      toast.confirm(t('account.personal.saved'));
      navigation.goBack();
    },
  });

  return (
    <Screen
      title={t('account.personal.title')}
      onBack={navigation.goBack}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <PersonalFields control={form.control} today={today} />
      <FieldFrame label={t(rider?.email ? 'signUp.contact.email' : 'signUp.contact.phone')}>
        <Text color="muted">{rider?.email ?? rider?.phone}</Text>
      </FieldFrame>
      <LeaveGuard when={form.hasUnsavedChanges} />
    </Screen>
  );
}
