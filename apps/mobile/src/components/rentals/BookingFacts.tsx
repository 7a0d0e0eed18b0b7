import type { LongRental } from '@scooter/core/api';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../contexts/theme/tokens';
import { useFormat } from '../../hooks/useFormat';
import { Readout } from '../ui/Readout';
import { Text } from '../ui/Text';

const STATUS_COLORS = {
  requested: 'warning',
  confirmed: 'good',
  active: 'brand',
  overdue: 'danger',
  returned: 'muted',
  cancelled: 'muted',
  no_show: 'muted',
  unpaid: 'muted',
} as const;

function statusOf({ status, isOverdue, cancelledAs }: LongRental): keyof typeof STATUS_COLORS {
  if (cancelledAs === 'no_show' || cancelledAs === 'unpaid') return cancelledAs;
  return isOverdue ? 'overdue' : status;
}

/** Its state, model and price, and where its refund has got to. */
export function BookingHeadline({ booking }: { booking: LongRental }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const status = statusOf(booking);
  return (
    <View>
      <Text variant="label" color={STATUS_COLORS[status]}>
        {t(`rentals.status.${status}`)}
      </Text>
      <View style={styles.apart}>
        <Text variant="heading">{booking.model}</Text>
        {status !== 'unpaid' && (
          <Text variant="heading">{money(booking.priceCents, booking.currency)}</Text>
        )}
      </View>
      <Refund booking={booking} />
    </View>
  );
}

function Refund({ booking }: { booking: LongRental }): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  // A booking that the first release saved on the phone has only the total.
  const { refundCents, refundPendingCents = 0, refundCreditCents = 0, currency } = booking;
  const parts = [
    ['refunded', 'good', refundCents - refundPendingCents - refundCreditCents],
    ['refundedAsCredit', 'good', refundCreditCents],
    ['refundPending', 'warning', refundPendingCents],
  ] as const;
  return parts.map(
    ([words, color, cents]) =>
      cents > 0 && (
        <Text key={words} color={color}>
          {t(`rentals.${words}`, { amount: money(cents, currency) })}
        </Text>
      ),
  );
}

export function StayDates({
  startDate,
  endDate,
}: Pick<LongRental, 'startDate' | 'endDate'>): ReactElement {
  const { t } = useTranslation();
  const { calendarDate } = useFormat();
  return (
    <View style={styles.apart}>
      <Readout label={t('rentals.startDate')} value={calendarDate(startDate)} />
      <Readout label={t('rentals.endDate')} value={calendarDate(endDate)} />
    </View>
  );
}

const styles = StyleSheet.create({
  apart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: space.xs,
  },
});
