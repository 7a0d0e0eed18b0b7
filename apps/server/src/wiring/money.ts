import { createBilling } from '../features/bills';
import { createCards, type CardSetups } from '../features/cards';
import { createFares, type Fares } from '../features/fares';
import { addPacks } from '../features/packs';
import { createPasses, type Passes } from '../features/passes';
import { createPayments } from '../features/payments';
import { addPromotions } from '../features/promotions';
import { createPurchases, type Purchases } from '../features/purchases';
import { createReferrals, type Referrals } from '../features/referrals';
import { addStripeWebhook } from '../features/stripe-events';
import { createWallet, type WalletService } from '../features/wallet';
import { createStripeGateway } from '../gateways/stripe';
import type { Platform } from '../platform';
import type { Accounts } from './accounts';

export interface Money {
  wallet: WalletService;
  passes: Passes;
  fares: Fares;
  purchases: Purchases;
  referrals: Referrals;
  cardSetups: CardSetups;
  /** Removes deleted customers and cards at Stripe now. It never rejects; a sweep retries. */
  removeAtStripe: () => Promise<unknown>;
}

export function wireMoney(platform: Platform, { accounts }: { accounts: Accounts }): Money {
  const { licences, notifications } = accounts;
  const stripe = createStripeGateway(platform.config.stripe);
  const { cardSetups, removeAtStripe } = createCards(platform, stripe);
  const collector = createPayments(platform, stripe);
  const { billing, cardRefunds } = createBilling(platform, { stripe, collector });
  const purchases = createPurchases(platform, { billing, collector });

  addStripeWebhook(platform, { stripe, collector, cardRefunds, cardSetups });
  addPacks(platform, { billing, purchases });
  addPromotions(platform, { billing, licences, notifications });
  return {
    wallet: createWallet(platform, { billing, collector }),
    passes: createPasses(platform, purchases),
    fares: createFares(platform, { billing, collector }),
    referrals: createReferrals(platform, { billing, licences }),
    purchases,
    cardSetups,
    removeAtStripe,
  };
}
