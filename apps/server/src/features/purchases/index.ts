import type { Platform } from '../../platform';
import { PurchaseTill, type TillNeeds } from './till';
import type { Purchases } from './types';

export type { Fulfilment, Purchase, Purchases, Till } from './types';

export function createPurchases(platform: Platform, needs: TillNeeds): Purchases {
  return { define: (kind, fulfilment) => new PurchaseTill(platform, needs, kind, fulfilment) };
}
