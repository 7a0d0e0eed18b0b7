import type { LongRental } from '@scooter/core/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingCard } from '../../components/rentals/BookingCard';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { EmptyState } from '../../components/ui/EmptyState';
import { MoreButton } from '../../components/ui/MoreButton';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { space } from '../../contexts/theme/tokens';
import { useFormat } from '../../hooks/useFormat';
import { useBookings, useCancelBooking } from '../../hooks/useRentals';
import type { ScreenProps } from '../../types/navigation';

const GROUPS: ['active' | 'upcoming' | 'past', LongRental['status'][]][] = [
  ['active', ['active']],
  ['upcoming', ['requested', 'confirmed']],
  ['past', ['returned', 'cancelled']],
];

export function BookingsScreen({ navigation }: ScreenProps<'Bookings'>): ReactElement {
  const { t } = useTranslation();
  const bookings = useBookings();
  const [cancellingId, setCancellingId] = useState<string>();
  // Found anew at each render, so that the refund shown follows the server's.
  const cancelling = bookings.data?.find(({ id }) => id === cancellingId);

  function askToCancel(id: string): void {
    void bookings.refetch();
    setCancellingId(id);
  }

  function groups(items: LongRental[]): ReactElement[] {
    return GROUPS.flatMap(([name, statuses]) => {
      const cards = items
        .filter(({ status }) => statuses.includes(status))
        .map((booking) => (
          <BookingCard
            key={booking.id}
            booking={booking}
            onCancel={() => askToCancel(booking.id)}
            onPay={() => navigation.navigate('Wallet', { currency: booking.currency })}
          />
        ));
      return cards.length === 0 ? (
        []
      ) : (
        <Section key={name} title={t(`rentals.groups.${name}`)} gap={space.md}>
          {cards}
        </Section>
      );
    });
  }

  return (
    <Screen title={t('rentals.bookings')} onBack={() => navigation.goBack()}>
      <QueryView query={bookings}>
        {(items) =>
          items.length > 0 ? (
            groups(items)
          ) : (
            <EmptyState
              drawing="motorcycle"
              title={t('rentals.noBookingsTitle')}
              message={t('rentals.intro')}
              action={{
                label: t('rentals.findPoint'),
                onPress: () => navigation.navigate('RentalPoints'),
              }}
            />
          )
        }
      </QueryView>
      <MoreButton list={bookings} label={t('rentals.older')} />
      {cancelling && (
        <CancelDialog booking={cancelling} onClose={() => setCancellingId(undefined)} />
      )}
    </Screen>
  );
}

function CancelDialog({
  booking,
  onClose,
}: {
  booking: LongRental;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { mutate, isPending, error } = useCancelBooking();
  const { status, priceCents, currency } = booking;
  const refundCents = booking.refundIfCancelledCents ?? booking.refundCents;
  const amounts = {
    refund: money(refundCents, currency),
    fee: money(priceCents - refundCents, currency),
  };
  const terms = status === 'requested' ? 'unpaid' : refundCents < priceCents ? 'late' : 'free';
  return (
    <ConfirmDialog
      visible
      destructive
      title={t('rentals.cancel.title')}
      message={t(`rentals.cancel.${terms}`, amounts)}
      confirmLabel={t('rentals.cancel.confirm')}
      cancelLabel={t('rentals.cancel.keep')}
      busy={isPending}
      error={error?.message}
      onConfirm={() => mutate(booking, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
