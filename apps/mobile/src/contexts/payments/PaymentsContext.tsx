import { createContext, useMemo, useState, type ReactElement } from 'react';
import type { CardGateway, TestBankQuestion } from '../../types/payments';
import type { ProviderProps } from '../../types/ui';
import { ApiContext } from '../api/ApiContext';
import { useRequired } from '../useRequired';
import { createStripeGateway } from './stripeGateway';
import { createTestGateway } from './testGateway';

interface Payments {
  openGateway: () => Promise<CardGateway>;
  testBankQuestion: TestBankQuestion | undefined;
}

export const PaymentsContext = createContext<Payments | undefined>(undefined);

export function PaymentsProvider({ children }: ProviderProps): ReactElement {
  const api = useRequired(ApiContext);
  const [testBankQuestion, setQuestion] = useState<TestBankQuestion>();
  const payments = useMemo(() => {
    async function openGateway(): Promise<CardGateway> {
      const { simulated, stripePublishableKey } = await api.call('GET /app-config');
      return simulated
        ? createTestGateway(api, setQuestion)
        : createStripeGateway(stripePublishableKey);
    }
    return { openGateway, testBankQuestion };
  }, [api, testBankQuestion]);
  return <PaymentsContext value={payments}>{children}</PaymentsContext>;
}
