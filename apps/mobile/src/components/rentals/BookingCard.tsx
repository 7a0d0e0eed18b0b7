import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import type { LongRental } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../contexts/theme/tokens';
import { useFormat } from '../../hooks/useFormat';
import { useHasConnection } from '../../hooks/useHasConnection';
import { Button } from '../ui/Button';
import { Plate } from '../ui/Plate';
import { Readout } from '../ui/Readout';
import { Text } from '../ui/Text';
import { Fact } from '../vehicle/Fact';

const STATUS_COLORS = {
  requested: 'warning',
  confirmed: 'good',
  active: 'brand',
  returned: 'muted',
  cancelled: 'muted',
} as const;

interface BookingCardProps {
  booking: LongRental;
  onCancel: () => void;
  onPay: () => void;
}

export function BookingCard({ booking, onCancel, onPay }: BookingCardProps): ReactElement {
  const { t } = useTranslation();
  const { money, calendarDate } = useFormat();
  const hasConnection = useHasConnection();
  const { model, pointName, startDate, endDate, status, priceCents, refundCents, currency } =
    booking;
  return (
    <Plate outline="line" style={styles.card}>
      <View>
        <Text variant="label" color={STATUS_COLORS[status]}>
          {t(`rentals.status.${status}`)}
        </Text>
        <View style={styles.headline}>
          <Text variant="heading">{model}</Text>
          <Text variant="heading">{money(priceCents, currency)}</Text>
        </View>
        <Fact icon={faLocationDot} text={pointName} />
        {refundCents > 0 && (
          <Text color="good">
            {t('rentals.refunded', { amount: money(refundCents, currency) })}
          </Text>
        )}
      </View>
      <View style={styles.headline}>
        <Readout label={t('rentals.startDate')} value={calendarDate(startDate)} />
        <Readout label={t('rentals.endDate')} value={calendarDate(endDate)} />
      </View>
      {status === 'requested' && (
        <Button variant="secondary" label={t('rentals.finishPaying')} onPress={onPay} />
      )}
      {booking.refundIfCancelledCents !== null && (
        <Button
          variant="secondary"
          label={t('rentals.cancel.action')}
          disabledReason={hasConnection ? undefined : t('common.needsConnection')}
          onPress={onCancel}
        />
      )}
    </Plate>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.md },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: space.xs,
  },
});
