import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { compactPhone, normaliseEmail } from '@scooter/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StepMeter } from '../../components/account/StepMeter';
import { FormField } from '../../components/forms/FormField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Chip } from '../../components/ui/Chip';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { contactSchema } from '../../hooks/forms/accountSchemas';
import { useApiForm } from '../../hooks/forms/useApiForm';
import { useAuth } from '../../hooks/useAuth';
import type { Contact, ContactValues } from '../../types/accountForms';
import type { ScreenProps } from '../../types/navigation';

const CHANNELS = [
  { channel: 'email', label: 'signUp.contact.byEmail', icon: faEnvelope },
  { channel: 'phone', label: 'signUp.contact.byPhone', icon: faMobileScreen },
] as const;

export function ContactScreen({ navigation, route }: ScreenProps<'SignUpContact'>): ReactElement {
  const { t } = useTranslation();
  const { sendCode } = useAuth();
  const { isReturning } = route.params;

  const form = useApiForm<ContactValues>({
    schema: contactSchema(t),
    defaultValues: { channel: 'email', email: '', phone: '' },
    send: async (values) => {
      const contact = toContact(values);
      await sendCode(contact);
      navigation.navigate('SignUpCode', { contact, isReturning });
    },
  });
  const { field: chosen } = useController({ control: form.control, name: 'channel' });
  const isEmail = chosen.value === 'email';

  return (
    <Screen
      title={t(isReturning ? 'signUp.contact.signInTitle' : 'signUp.contact.signUpTitle')}
      onBack={navigation.goBack}
      footer={<SubmitButton form={form} label={t('common.continue')} />}
    >
      {!isReturning && <StepMeter at="contact" />}
      <Text color="muted">{t('signUp.contact.intro')}</Text>
      <ChipGroup label={t('signUp.contact.channel')}>
        {CHANNELS.map(({ channel, label, icon }) => (
          <Chip
            key={channel}
            label={t(label)}
            icon={icon}
            selected={channel === chosen.value}
            onPress={() => chosen.onChange(channel)}
            grow
          />
        ))}
      </ChipGroup>
      <FormField
        key={chosen.value}
        control={form.control}
        name={chosen.value}
        label={t(`signUp.contact.${chosen.value}`)}
        hint={isEmail ? undefined : t('signUp.contact.phoneHint')}
        inputMode={isEmail ? 'email' : 'tel'}
        autoComplete={isEmail ? 'email' : 'tel'}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
    </Screen>
  );
}

function toContact({ channel, email, phone }: ContactValues): Contact {
  return channel === 'email' ? { email: normaliseEmail(email) } : { phone: compactPhone(phone) };
}
