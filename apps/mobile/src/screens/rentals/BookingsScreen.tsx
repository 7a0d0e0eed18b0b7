import type { LongRental } from '@scooter/core/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingCard } from '../../components/rentals/BookingCard';
import { CancelDialog } from '../../components/rentals/CancelBooking';
import { EmptyState } from '../../components/ui/EmptyState';
import { MoreButton } from '../../components/ui/MoreButton';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { space } from '../../contexts/theme/tokens';
import { useBookings, useLiveBookings } from '../../hooks/useBookings';
import type { ScreenProps } from '../../types/navigation';

const GROUPS: ['active' | 'upcoming' | 'past', LongRental['status'][]][] = [
  ['active', ['active']],
  ['upcoming', ['requested', 'confirmed']],
  ['past', ['returned', 'cancelled']],
];

export function BookingsScreen({ navigation }: ScreenProps<'Bookings'>): ReactElement {
  const { t } = useTranslation();
  const bookings = useBookings();
  const { data: live = [] } = useLiveBookings();
  const [cancellingId, setCancellingId] = useState<string>();

  function groups(latest: LongRental[]): ReactElement[] {
    const items = [...latest, ...live.filter(({ id }) => !latest.some((one) => one.id === id))];
    return GROUPS.flatMap(([name, statuses]) => {
      const cards = items
        .filter(({ status }) => statuses.includes(status))
        .map((booking) => (
          <BookingCard
            key={booking.id}
            booking={booking}
            onCancel={() => setCancellingId(booking.id)}
            onOpen={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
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
      {cancellingId && (
        <CancelDialog
          key={cancellingId}
          bookingId={cancellingId}
          onClose={() => setCancellingId(undefined)}
        />
      )}
    </Screen>
  );
}
