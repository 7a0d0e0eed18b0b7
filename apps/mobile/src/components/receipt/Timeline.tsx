import type { Trip } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../contexts/theme/tokens';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const STOP_SIZE = 10;

export function Timeline({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const tripDay = format.date(trip.createdAt);

  return (
    <Section title={t('receipt.timeline')}>
      <View role="list">
        <View aria-hidden style={[styles.rail, { backgroundColor: colors.line }]} />
        {trip.timeline.map(({ kind, at }, index) => (
          <View key={index} accessible role="listitem" style={styles.event}>
            <View style={[styles.stop, { backgroundColor: colors.brand }]} />
            <Text style={styles.name}>{t(`receipt.event.${kind}`)}</Text>
            <Text variant="strong" color="muted" align="right" style={styles.time}>
              {format.date(at) === tripDay ? format.time(at) : format.dateTime(at)}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  rail: {
    position: 'absolute',
    top: space.lg,
    bottom: space.lg,
    left: STOP_SIZE / 2 - 1,
    width: 2,
  },
  event: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs + 2,
  },
  stop: { width: STOP_SIZE, height: STOP_SIZE, transform: [{ skewX: '-15deg' }] },
  name: { flex: 1 },
  time: { maxWidth: '50%' },
});
