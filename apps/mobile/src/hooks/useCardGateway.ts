import { use } from 'react';
import { createStripeGateway } from '../contexts/payments/stripeGateway';
import { StandInsContext } from '../contexts/standIns/StandInsContext';
import type { CardGateway } from '../types/payments';
import { useApi } from './useApi';

/** Gives a function that opens Stripe, or its stand-in if the server is a sandbox. */
export function useCardGateway(): () => Promise<CardGateway> {
  const api = useApi();
  const standIns = use(StandInsContext);
  return async () => {
    const { simulated, stripePublishableKey } = await api.call('GET /app-config');
    return simulated && standIns ? standIns.cardGateway : createStripeGateway(stripePublishableKey);
  };
}
