import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiForm } from '../../hooks/forms/useApiForm';
import type { Channel, ContactValues } from '../../types/accountForms';
import { FormField } from '../forms/FormField';

interface ContactFieldProps {
  form: ApiForm<ContactValues>;
  channel: Channel;
}

export function ContactField({ form, channel }: ContactFieldProps): ReactElement {
  const { t } = useTranslation();
  const isEmail = channel === 'email';
  return (
    <FormField
      control={form.control}
      name={channel}
      label={t(`signUp.contact.${channel}`)}
      hint={isEmail ? undefined : t('signUp.contact.phoneHint')}
      inputMode={isEmail ? 'email' : 'tel'}
      autoComplete={isEmail ? 'email' : 'tel'}
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus
      enterKeyHint="send"
      onSubmitEditing={form.submit}
    />
  );
}
