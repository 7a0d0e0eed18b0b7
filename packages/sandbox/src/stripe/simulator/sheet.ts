import type { Account, SheetResult } from './account';
import { ApiError, noSuch } from './errors';
import { intentIdOf, type PaymentIntent, type SetupIntent } from './objects';
import { authenticatePayment } from './payment-intents';
import { authenticateSetup, confirmSetup } from './setup-intents';
import { testCard } from './test-cards';

export interface BankAnswer {
  clientSecret: string;
  paymentMethodToken?: string;
  approve: boolean;
}

/** What a rider does in Stripe's payment sheet, where a client secret is the only proof. */
export interface Sheet {
  confirmSetup(clientSecret: string, testCardId: string): SheetResult;
  /** Answers 3-D Secure, for a setup or a payment. */
  authenticate(answer: BankAnswer): SheetResult;
}

export function createSheet(account: Account): Sheet {
  return {
    confirmSetup: (clientSecret, testCardId) =>
      withIntent(account, clientSecret, (intent) => {
        if (intent.object !== 'setup_intent') throw noSuch('setup_intent', intent.id);
        return confirmSetup(account, intent, testCard(testCardId));
      }),

    authenticate: (answer) =>
      withIntent(account, answer.clientSecret, (intent) =>
        intent.object === 'setup_intent'
          ? authenticateSetup(account, intent, answer.approve)
          : authenticatePayment(account, intent, answer),
      ),
  };
}

function withIntent(
  { store, faults }: Account,
  clientSecret: string,
  act: (intent: SetupIntent | PaymentIntent) => SheetResult,
): SheetResult {
  if (faults.outage) return { status: 'failed', message: 'Stripe is unavailable.' };
  const id = intentIdOf(clientSecret);
  const intent = store.find('setup_intent', id) ?? store.find('payment_intent', id);
  if (intent?.client_secret !== clientSecret) {
    return { status: 'failed', message: 'The client secret matches no payment or setup.' };
  }
  try {
    return store.atomically(() => act(intent));
  } catch (error) {
    if (error instanceof ApiError) return { status: 'failed', message: error.message };
    throw error;
  }
}
