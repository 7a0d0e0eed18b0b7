import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PersonalFields } from '../../components/account/PersonalFields';
import { SignOutDialog } from '../../components/account/SignOutDialog';
import { StepMeter } from '../../components/account/StepMeter';
import { FormField } from '../../components/forms/FormField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Checkbox } from '../../components/ui/Checkbox';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { detailsSchema } from '../../hooks/forms/accountSchemas';
import { useApiForm } from '../../hooks/forms/useApiForm';
import { useUpdateMe } from '../../hooks/useMe';
import { useToday } from '../../hooks/useToday';
import type { DetailsValues } from '../../types/accountForms';
import type { ScreenProps } from '../../types/navigation';

export function DetailsScreen({ navigation }: ScreenProps<'SignUpDetails'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const updateMe = useUpdateMe();
  const [isAskingToSignOut, setAskingToSignOut] = useState(false);

  const form = useApiForm<DetailsValues>({
    schema: detailsSchema(t, today),
    defaultValues: { name: '', birthDate: '', referredByCode: '', acceptTerms: false },
    send: async (values) => {
      await updateMe.mutateAsync({ ...values, referredByCode: values.referredByCode || undefined });
      navigation.reset({
        index: 1,
        routes: [{ name: 'Map' }, { name: 'Licence', params: { onboarding: true } }],
      });
    },
  });
  const terms = useController({ control: form.control, name: 'acceptTerms' });

  return (
    <Screen
      title={t('signUp.details.title')}
      onBack={() => setAskingToSignOut(true)}
      footer={<SubmitButton form={form} label={t('common.continue')} />}
    >
      <StepMeter at="details" />
      <PersonalFields control={form.control} today={today} />
      <FormField
        control={form.control}
        name="referredByCode"
        label={t('signUp.details.referral')}
        hint={t('signUp.details.referralHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <View>
        <Checkbox
          label={t('signUp.details.accept')}
          checked={terms.field.value}
          onChange={terms.field.onChange}
          error={terms.fieldState.error?.message}
        />
        <ListRow
          icon={faFileLines}
          title={t('signUp.details.readTerms')}
          onPress={() => navigation.navigate('Terms')}
        />
      </View>
      <SignOutDialog visible={isAskingToSignOut} onCancel={() => setAskingToSignOut(false)} />
    </Screen>
  );
}
