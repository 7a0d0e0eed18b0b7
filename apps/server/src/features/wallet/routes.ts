import { commonRefusals, type Platform } from '../../platform';
import { statementPage } from '../bills';
import { findPayment } from '../payments';
import { DebtPayer, type WalletNeeds } from './pay-debt';
import { readWallet } from './view';

// A payment's status moves on, so a repeated request gets a fresh answer and not a stored one.
const NO_REPLAY = { replay: false };

export function addWalletRoutes(platform: Platform, needs: WalletNeeds): void {
  const { http, db, config, clock } = platform;
  const { billing, collector } = needs;
  const debtPayer = new DebtPayer(platform, needs);

  http.route('GET /wallet', ({ userId, query }) =>
    readWallet(db, userId, query.currency ?? config.defaultCurrency, clock.now()),
  );

  http.route('GET /wallet/transactions', ({ userId, query }) => statementPage(db, userId, query));

  http.route(
    'POST /wallet/debt/pay',
    async ({ userId, body, requestKey }) => {
      const outcome = await debtPayer.pay({ userId, currency: body.currency, requestKey });
      await billing.followUp();
      return outcome;
    },
    NO_REPLAY,
  );

  http.route(
    'POST /payments/:id/retry',
    async ({ userId, params }) => {
      const payment = await findPayment(db, params.id);
      if (payment?.userId !== userId) throw commonRefusals.not_found();
      const outcome = await collector.outcome(payment.id);
      await billing.followUp();
      return outcome;
    },
    NO_REPLAY,
  );
}
