import type { Reservation } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Outcome } from '../../components/ride/Outcome';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';

interface ReservationOverScreenProps {
  reservation: Reservation;
  onDone: () => void;
}

export function ReservationOverScreen({
  reservation,
  onDone,
}: ReservationOverScreenProps): ReactElement {
  const { t } = useTranslation();
  const hasExpired = useSecondsUntil(reservation.expiresAt) <= 1;
  return (
    <Outcome
      vehicle={reservation.vehicle}
      title={hasExpired ? t('ride.reservation.expiredTitle') : t('ride.reservation.endedTitle')}
      message={t('ride.reservation.ended')}
      onDone={onDone}
    />
  );
}
