import {
  inEveryLanguage,
  moneyText,
  noticeText,
  TEXTS,
  type Platform,
  type Tx,
} from '../../../platform';
import type { Messaging } from '../../messaging';
import { findPaymentFor } from '../payments/payments';
import { chargeReturned, purchaseFailed, purchasePaid, type ClosedPurchase } from './records';

type Outcome = 'paid' | 'declined' | 'lapsed' | 'returned';

/** The app announces every ending. One that comes when the rider may have left is also sent to them. */
export function addPurchaseNotices({ events }: Platform, messaging: Messaging): void {
  function tell(tx: Tx, purchase: ClosedPurchase, outcome: Outcome): Promise<void> {
    const { userId, kind, currency, priceCents, returnedCents } = purchase;
    const text = noticeText(`purchase_${outcome}`, {
      purchase: inEveryLanguage((language) => TEXTS[language].purchases[kind]),
      amount: moneyText(outcome === 'returned' ? returnedCents : priceCents, currency),
    });
    return messaging.send(tx, userId, {
      push: { screen: 'wallet', currency },
      message: true,
      text,
    });
  }

  events.on(purchasePaid, async (tx, paid) => {
    // A booking's own confirmation says as much.
    if (paid.kind !== 'booking' && (await wasLeftToSweep(tx, paid))) await tell(tx, paid, 'paid');
  });
  events.on(purchaseFailed, async (tx, failed) => {
    const { status } = failed;
    if (status === 'lapsed' || (status === 'declined' && (await wasLeftToSweep(tx, failed))))
      await tell(tx, failed, status);
  });
  events.on(chargeReturned, (tx, returned) => tell(tx, returned, 'returned'));
}

async function wasLeftToSweep(tx: Tx, { id }: ClosedPurchase): Promise<boolean> {
  return ((await findPaymentFor(tx, id))?.attempts ?? 0) > 0;
}
