import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonalFields } from '../../components/account/PersonalFields';
import { LeaveGuard } from '../../components/forms/LeaveGuard';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { NewDetailsNotice } from '../../components/licence/NewDetailsNotice';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { personalSchema } from '../../hooks/forms/accountSchemas';
import { useApiForm } from '../../hooks/forms/useApiForm';
import { useMe, useUpdateMe } from '../../hooks/useMe';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import type { PersonalValues } from '../../types/accountForms';
import type { ScreenProps } from '../../types/navigation';

const CHANNELS = ['email', 'phone'] as const;

export function PersonalDataScreen({ navigation }: ScreenProps<'PersonalData'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const toast = useToast();
  const { data: rider } = useMe();
  const updateMe = useUpdateMe();
  const newDetails = rider?.licence?.newDetails;
  const details = newDetails ?? rider;

  const form = useApiForm<PersonalValues>({
    schema: personalSchema(t, today),
    defaultValues: { name: details?.name ?? '', birthDate: details?.birthDate ?? '' },
    send: async (values) => {
      const { licence } = await updateMe.mutateAsync(values);
      toast.confirm(
        t(licence?.newDetails ? 'account.personal.inReview' : 'account.personal.saved'),
      );
      navigation.goBack();
    },
  });

  return (
    <Screen
      title={t('account.personal.title')}
      onBack={navigation.goBack}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      {rider && <NewDetailsNotice rider={rider} />}
      <PersonalFields control={form.control} today={today} />
      {rider?.hasValidLicence && !newDetails && (
        <Text variant="caption" color="muted">
          {t('account.personal.needsReview')}
        </Text>
      )}
      <Section title={t('account.contact.title')}>
        {CHANNELS.map((channel) => (
          <ListRow
            key={channel}
            title={t(`signUp.contact.${channel}`)}
            detail={rider?.[channel] ?? undefined}
            value={t(rider?.[channel] ? 'account.contact.change' : 'account.contact.add')}
            valueColor="brand"
            onPress={() => navigation.navigate('NewContact', { channel })}
          />
        ))}
      </Section>
      <LeaveGuard when={form.hasUnsavedChanges} />
    </Screen>
  );
}
