import type { City, User, Wallet } from '@scooter/core/api';
import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';
import { useMe } from './useMe';
import { useWallet } from './useWallet';

export type BlockKind =
  'noLicence' | 'pending' | 'rejected' | 'expired' | 'terms' | 'debt' | 'location';

export interface RidingBlock {
  kind: BlockKind;
  reason: string;
  /** Names the way forward. */
  fixLabel: string;
}

function accountBlock(user: User | undefined, wallet: Wallet | undefined): BlockKind | undefined {
  if (!user) return undefined;
  if (!user.hasValidLicence) {
    const status = user.licence?.status ?? 'noLicence';
    return status === 'approved' ? 'expired' : status;
  }
  if (user.acceptedTermsVersion !== user.currentTermsVersion) return 'terms';
  return wallet && wallet.debtCents > 0 ? 'debt' : undefined;
}

/** The first thing that the rider must mend before reserving. The server checks them all again. */
export function useRidingBlock(
  city: Pick<City, 'currency'> | undefined,
  isLocationDenied: boolean,
): RidingBlock | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: user } = useMe();
  const { data: wallet } = useWallet(city?.currency);
  const kind = accountBlock(user, wallet) ?? (isLocationDenied ? 'location' : undefined);
  if (!kind) return undefined;
  const amount = wallet ? format.money(wallet.debtCents, wallet.currency) : '';
  return { kind, reason: t(`map.block.${kind}`, { amount }), fixLabel: t(`map.fix.${kind}`) };
}
