import type { RiderDataHolder } from '../../platform';
import { requireNoDebt, wholeStatement, type Billing, type Purse } from '../bills';
import { balancesOf } from '../ledger';
import { requireNoOpenPayment } from '../payments';

export function walletData(billing: Billing): RiderDataHolder {
  return {
    name: 'wallet',
    async checkDeletable(tx, userId) {
      await requireNoDebt(tx, userId);
      await requireNoOpenPayment(tx, userId);
    },
    export: async (tx, userId) => ({
      balances: await balancesOf(tx, userId),
      transactions: await wholeStatement(tx, userId),
    }),
    async erase(tx, userId) {
      for (const wallet of await balancesOf(tx, userId)) await billing.withPurse(tx, wallet, empty);
    },
  };
}

function empty(purse: Purse): void {
  for (const bill of purse.owing('carried')) purse.waive(bill, bill.owedCents, 'written_off');
  purse.move('credit', 'forfeited', purse.balances.creditCents, purse.owner.userId);
}
