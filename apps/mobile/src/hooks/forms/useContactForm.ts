import { compactPhone, normaliseEmail } from '@scooter/core';
import { useTranslation } from 'react-i18next';
import type { Channel, Contact, ContactValues } from '../../types/accountForms';
import { contactSchema } from './accountSchemas';
import { useApiForm, type ApiForm } from './useApiForm';

export function useContactForm(
  channel: Channel,
  send: (contact: Contact) => Promise<void>,
): ApiForm<ContactValues> {
  const { t } = useTranslation();
  return useApiForm<ContactValues>({
    schema: contactSchema(t),
    defaultValues: { channel, email: '', phone: '' },
    send: (values) => send(toContact(values)),
  });
}

function toContact({ channel, email, phone }: ContactValues): Contact {
  return channel === 'email' ? { email: normaliseEmail(email) } : { phone: compactPhone(phone) };
}
