import type { Reservation } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CalledOff } from '../../components/ride/CalledOff';
import { Outcome } from '../../components/ride/Outcome';
import { usePastReservation } from '../../hooks/useReservation';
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
  const past = usePastReservation(reservation.id);
  if (past?.cancelReason)
    return <CalledOff vehicle={reservation.vehicle} reason={past.cancelReason} onDone={onDone} />;
  return (
    <Outcome
      vehicle={reservation.vehicle}
      title={hasExpired ? t('ride.reservation.expiredTitle') : t('ride.reservation.endedTitle')}
      message={t(past ? 'ride.reservation.ended' : 'ride.reservation.paidNothing')}
      onDone={onDone}
    />
  );
}
