import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../contexts/theme/tokens';
import { useFormat } from '../../hooks/useFormat';
import { BarGauge } from '../ui/BarGauge';
import { Text } from '../ui/Text';

const LOW_BATTERY_PCT = 20;

export function Battery({ pct }: { pct: number }): ReactElement {
  const { t } = useTranslation();
  const level = useFormat().percent(pct);
  return (
    <View accessible role="img" aria-label={`${t('map.battery')}: ${level}`} style={styles.battery}>
      <BarGauge fraction={pct / 100} color={pct <= LOW_BATTERY_PCT ? 'warning' : 'brand'} />
      <Text variant="strong">{level}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  battery: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
