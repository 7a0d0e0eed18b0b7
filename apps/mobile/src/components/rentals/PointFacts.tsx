import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import type { RentalPoint } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact } from '../vehicle/Fact';

export function PointFacts({
  point,
}: {
  point: Pick<RentalPoint, 'address' | 'opensAt' | 'closesAt'>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      {point.address !== '' && <Fact icon={faLocationDot} text={point.address} />}
      <Fact
        icon={faClock}
        text={t('rentals.open', { hours: `${point.opensAt}–${point.closesAt}` })}
      />
    </View>
  );
}
