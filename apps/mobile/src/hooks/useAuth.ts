import { normaliseCode } from '@scooter/core';
import { endedTokenStore } from '../contexts/session/tokenStore';
import type { Contact } from '../types/accountForms';
import { useApi } from './useApi';
import { useIntent } from './useIntent';
import { useSession } from './useSession';

interface Auth {
  sendCode: (contact: Contact) => Promise<unknown>;
  signIn: (contact: Contact, code: string) => Promise<void>;
  signOut: () => void;
}

export function useAuth(): Auth {
  const api = useApi();
  const session = useSession();
  const intent = useIntent();

  return {
    sendCode: (contact) => api.call('POST /auth/otp', { body: contact }, { intent }),

    async signIn(contact, code) {
      const body = { ...contact, code: normaliseCode(code) };
      const { token } = await api.call('POST /auth/verify', { body }, { intent });
      await session.begin(token);
    },

    signOut() {
      // The phone forgets the rider now, and the server is told as soon as it can be reached.
      const end = (): void => session.end('signedOut');
      if (session.token) endedTokenStore.write(session.token).then(end, end);
    },
  };
}
