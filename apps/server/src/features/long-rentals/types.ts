import type { Platform } from '../../platform';
import type { Eligibility } from '../eligibility';
import type { Till } from '../purchases';
import type { WalletService } from '../wallet';

export interface RentalDesk extends Pick<Platform, 'db' | 'clock'> {
  eligibility: Eligibility;
  wallet: WalletService;
  till: Till;
}
