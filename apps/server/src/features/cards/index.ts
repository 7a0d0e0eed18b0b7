import type { StripeGateway } from '../../gateways/stripe';
import type { Platform } from '../../platform';
import { sweepRemovals } from './removals';
import { cardData } from './rider-data';
import { addCardRoutes } from './routes';
import { CardSetups } from './setups';

export { defaultCardOf, requireDefaultCard, type Card } from './saved-cards';
export type { CardSetups };

export function createCards(
  platform: Platform,
  { vault }: StripeGateway,
): { cardSetups: CardSetups; removeAtStripe: () => Promise<unknown> } {
  const cardSetups = new CardSetups(platform, vault);
  addCardRoutes(platform, cardSetups);
  platform.riderData.add(cardData(platform.clock));
  return { cardSetups, removeAtStripe: sweepRemovals(platform, vault) };
}
