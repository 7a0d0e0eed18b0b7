import { faTicket } from '@fortawesome/free-solid-svg-icons/faTicket';
import { faWallet } from '@fortawesome/free-solid-svg-icons/faWallet';
import type { Wallet } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { Fact } from './Fact';

/** When passes that follow one another from now on run out. It is `now` if none is running. */
function coveredUntil({ activePass, queuedPasses }: Wallet, now: number): number {
  return [...(activePass ? [activePass] : []), ...queuedPasses]
    .map(({ startAt, endAt }) => ({ from: Date.parse(startAt), to: Date.parse(endAt) }))
    .sort((a, b) => a.from - b.from)
    .reduce((until, { from, to }) => (from <= until ? Math.max(until, to) : until), now);
}

/** The pass or the credit that pays before the card does. */
export function FareCover({ wallet }: { wallet: Wallet }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const passLeftMs = coveredUntil(wallet, now) - now;

  if (passLeftMs > 0) {
    const time = format.duration(passLeftMs / 1000);
    const isEarned = wallet.activePass?.isEarned === true && wallet.queuedPasses.length === 0;
    const text = t(isEarned ? 'ride.meter.capReached' : 'map.pass', { time });
    return <Fact icon={faTicket} color="good" text={text} />;
  }
  if (wallet.creditCents === 0) return null;
  const amount = format.money(wallet.creditCents, wallet.currency);
  return <Fact icon={faWallet} color="good" text={t('map.credit', { amount })} />;
}
