import type { Tariff } from '@scooter/core/api';
import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';

/** A tariff as the rate by the minute, and the rest of it. */
export function useTariffWords(tariff: Tariff, currency: string): [rate: string, rest: string] {
  const { t } = useTranslation();
  const format = useFormat();
  const money = (cents: number): string => format.money(cents, currency);
  return [
    t('map.perMinute', { price: money(tariff.perMinuteCents) }),
    t('map.otherPrices', {
      unlock: money(tariff.unlockFeeCents),
      paused: money(tariff.pausedPerMinuteCents),
    }),
  ];
}
