import { eq } from 'drizzle-orm';
import { found, newId, staffRefusal, type Db, type Platform } from '../../platform';
import type { Owner } from '../ledger';
import { briefly } from '../stripe-work';
import type { Bill, Purse } from './purse';
import { loadPurse, savePurse } from './purse-store';
import { refundToSources } from './refunding';
import { findLine } from './statement';
import { bills } from './tables';

export interface Grant extends Owner {
  type: 'promo' | 'referral' | 'goodwill';
  amountCents: number;
  refId: string;
  /** Stored uniquely, so a second grant under it cannot commit. */
  key?: string;
}

export interface BillRefund {
  billId: string;
  amountCents: number;
  /** A second refund of this bill under the same key does nothing. */
  key: string;
}

type FareListener = (tx: Db, fare: Bill) => Promise<void>;

/** The door to riders' money. Whatever takes a transaction needs the rider locked. */
export class Billing {
  private readonly fareListeners: FareListener[] = [];
  private readonly sweeps: (() => Promise<unknown>)[] = [];

  constructor(private readonly platform: Platform) {}

  async withPurse<Result>(
    tx: Db,
    owner: Owner,
    change: (purse: Purse) => Result | Promise<Result>,
  ): Promise<Result> {
    const purse = await loadPurse(tx, owner);
    const result = await change(purse);
    purse.rebalance();
    await savePurse(tx, purse, this.platform.clock.now());
    for (const fare of [...purse.changedBills].filter(isSettledFare)) {
      for (const listener of this.fareListeners) await listener(tx, fare);
    }
    return result;
  }

  async withBill(
    tx: Db,
    billId: string,
    change: (purse: Purse, bill: Bill) => void,
  ): Promise<void> {
    const [row] = await tx.select().from(bills).where(eq(bills.id, billId));
    const stored = found(row);
    await this.withPurse(tx, stored, (purse) => {
      const owing = purse.bills.find(({ id }) => id === billId);
      change(purse, owing ?? stored);
    });
  }

  async grant(tx: Db, { type, amountCents, refId, key, ...owner }: Grant): Promise<void> {
    await this.withPurse(tx, owner, (purse) => {
      purse.move('incentives', 'credit', amountCents, refId);
      purse.lines.push({ type, amountCents, creditCents: amountCents, refId, key });
    });
  }

  async refund(tx: Db, { billId, amountCents, key: callerKey }: BillRefund): Promise<void> {
    const key = `refund ${billId} ${callerKey}`;
    if (amountCents === 0 || (await findLine(tx, key))) return;
    await this.withBill(tx, billId, (purse, bill) => {
      if (amountCents > bill.totalCents - bill.refundedCents) {
        const message = 'That is more than is left to refund';
        throw staffRefusal(409, 'refund_too_large', message, { amountCents: message });
      }
      const id = newId();
      const creditCents = refundToSources(purse, bill, amountCents, id);
      purse.lines.push({ id, type: 'refund', amountCents, creditCents, refId: billId, key });
    });
  }

  /** May hear of one fare more than once. */
  onFareSettled(listener: FareListener): void {
    this.fareListeners.push(listener);
  }

  /** Names a sweep that carries out work which a purse can leave behind, such as a card refund. */
  followUpWith(sweep: () => Promise<unknown>): void {
    this.sweeps.push(sweep);
  }

  /**
   * Call after a commit, so that the answer already shows its consequences. It never throws and
   * waits only briefly, since the sweeps get to all of it anyway.
   */
  followUp(): Promise<void> {
    return briefly(this.platform.log, async () => {
      for (const sweep of this.sweeps) await sweep();
    });
  }
}

/** The rider paid for this trip. A few cents carried do not hold that up; a waiver does. */
function isSettledFare(bill: Bill): boolean {
  const isPaidUp = bill.owedCents === 0 || bill.owedAs === 'carried';
  const wasPaid = bill.creditCents + bill.cardCents > 0 && bill.waivedCents === 0;
  return bill.kind === 'trip' && isPaidUp && wasPaid;
}
