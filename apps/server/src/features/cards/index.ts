import type { StripeGateway } from '../../gateways/stripe';
import type { Platform } from '../../platform';
import { addRemovals } from './removals';
import { addCardRoutes } from './routes';
import { CardSetups } from './setups';

export { refuse as cardRefusals } from './refusals';
export { defaultCardOf, requireDefaultCard, type Card } from './saved-cards';
export type { CardSetups };

export function createCards(platform: Platform, { vault }: StripeGateway): CardSetups {
  const setups = new CardSetups(platform, vault);
  addCardRoutes(platform, setups);
  addRemovals(platform, vault);
  return setups;
}
