import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import type { LongRental } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../contexts/theme/tokens';
import { Button } from '../ui/Button';
import { Plate } from '../ui/Plate';
import { Fact } from '../vehicle/Fact';
import { BookingHeadline, StayDates } from './BookingFacts';
import { CancelButton } from './CancelBooking';

interface BookingCardProps {
  booking: LongRental;
  onOpen: () => void;
  onCancel: () => void;
}

export function BookingCard({ booking, onOpen, onCancel }: BookingCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Plate outline="line" style={styles.card}>
      <BookingHeadline booking={booking} />
      <Fact icon={faLocationDot} text={booking.pointName} />
      <StayDates {...booking} />
      <Button
        variant="secondary"
        label={t(booking.status === 'requested' ? 'rentals.finishPaying' : 'rentals.view')}
        onPress={onOpen}
      />
      <CancelButton booking={booking} onPress={onCancel} />
    </Plate>
  );
}

const styles = StyleSheet.create({ card: { padding: space.lg, gap: space.md } });
