import type { RentalPoint } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { ListRow } from '../ui/ListRow';

export function PointRow({
  point,
  onPress,
}: {
  point: RentalPoint;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { name, address, openingHours, offers, models, currency } = point;
  const lowest = Math.min(...offers.map(({ dayCents }) => dayCents));
  const lines = [
    address,
    t('rentals.open', { hours: openingHours }),
    `${models.join(', ')} · ${t('rentals.from', { amount: money(lowest, currency) })}`,
  ];
  return <ListRow title={name} detail={lines.join('\n')} onPress={onPress} />;
}
