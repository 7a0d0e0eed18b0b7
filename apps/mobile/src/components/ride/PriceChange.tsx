import type { Tariff } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTariffWords } from '../../hooks/useTariffWords';
import { Notice } from '../ui/Notice';

export function PriceChange({ from, currency }: { from: Tariff; currency: string }): ReactElement {
  const { t } = useTranslation();
  const before = useTariffWords(from, currency).join(' · ');
  return (
    <Notice
      tone="warning"
      title={t('ride.start.priceChangedTitle')}
      message={t('ride.start.priceChanged', { before })}
    />
  );
}
