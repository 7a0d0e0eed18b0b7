import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { RentalPoint } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../contexts/theme/tokens';
import { useFormat } from '../../hooks/useFormat';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Tile } from '../ui/Tile';
import { PointFacts } from './PointFacts';

interface PointCardProps {
  point: RentalPoint;
  onPress: () => void;
}

export function PointCard({ point, onPress }: PointCardProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const lowestCents = Math.min(...point.offers.map(({ dayCents }) => dayCents));
  return (
    <Tile onPress={onPress}>
      <View style={styles.headline}>
        <Text variant="heading" style={styles.name}>
          {point.name}
        </Text>
        <Icon icon={faChevronRight} color="muted" size={14} />
      </View>
      <PointFacts point={point} />
      <View style={styles.offer}>
        <Text variant="caption" color="muted" style={styles.shrink}>
          {point.models.join(' · ')}
        </Text>
        <Text variant="strong" color="brand" style={styles.shrink}>
          {t('rentals.from', { amount: money(lowestCents, point.currency) })}
        </Text>
      </View>
    </Tile>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
  offer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  shrink: { flexShrink: 1 },
});
