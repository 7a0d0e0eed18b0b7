import type { Platform } from '../../platform';
import { requireNoDebt } from '../bills';
import type { WalletNeeds } from './pay-debt';
import { walletData } from './rider-data';
import { addWalletRoutes } from './routes';
import { addStaffWalletRoutes } from './staff-routes';
import type { WalletService } from './types';
import { balancesIn } from './view';

export { refuseIfOwing, riderDebt } from '../bills';
export type { WalletService };

export function createWallet(platform: Platform, needs: WalletNeeds): WalletService {
  addWalletRoutes(platform, needs);
  addStaffWalletRoutes(platform, needs.billing);
  platform.riderData.add(walletData(needs.billing));
  return {
    requireNoDebt,
    creditCents: async (userId, currency) =>
      (await balancesIn(platform.db, userId, currency)).creditCents,
  };
}
