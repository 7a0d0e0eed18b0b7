import { useQueryClient } from '@tanstack/react-query';
import type { Contact } from '../types/accountForms';
import { useApi } from './useApi';
import { useIntent } from './useIntent';
import { ME_KEY } from './useMe';

interface ContactChange {
  sendCode: (contact: Contact) => Promise<unknown>;
  confirm: (contact: Contact, code: string) => Promise<void>;
}

export function useContactChange(): ContactChange {
  const api = useApi();
  const intent = useIntent();
  const queryClient = useQueryClient();
  return {
    sendCode: (contact) => api.call('POST /me/contact/otp', { body: contact }, { intent }),
    async confirm(contact, code) {
      await api.call('POST /me/contact/verify', { body: { ...contact, code } }, { intent });
      await queryClient.invalidateQueries({ queryKey: ME_KEY });
    },
  };
}
