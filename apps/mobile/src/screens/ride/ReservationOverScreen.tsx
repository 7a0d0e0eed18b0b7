import type { Reservation } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CalledOff } from '../../components/ride/CalledOff';
import { Outcome } from '../../components/ride/Outcome';
import { RidePage } from '../../components/ride/RidePage';
import { Button } from '../../components/ui/Button';
import { QueryView } from '../../components/ui/QueryView';
import { useHasConnection } from '../../hooks/useHasConnection';
import { usePastReservation } from '../../hooks/useReservation';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';
import { TripEndedScreen } from './TripEndedScreen';

interface ReservationOverScreenProps {
  reservation: Reservation;
  onDone: () => void;
}

export function ReservationOverScreen({
  reservation,
  onDone,
}: ReservationOverScreenProps): ReactElement {
  const { t } = useTranslation();
  const hasConnection = useHasConnection();
  const { vehicle, expiresAt } = reservation;
  const isPastDeadline = useSecondsUntil(expiresAt) <= 1;
  const query = usePastReservation(reservation.id);
  const { data: past } = query;

  // Another phone may have made a trip of it, so nothing is said before the server has been asked.
  if (!past && hasConnection) {
    return (
      <RidePage title={vehicle.plate} footer={<Button label={t('common.done')} onPress={onDone} />}>
        <QueryView query={query}>{() => null}</QueryView>
      </RidePage>
    );
  }
  if (past?.tripId) return <TripEndedScreen tripId={past.tripId} onDone={onDone} />;
  if (past?.cancelReason)
    return <CalledOff vehicle={vehicle} reason={past.cancelReason} onDone={onDone} />;
  const hasExpired = past ? past.status === 'expired' : isPastDeadline;
  return (
    <Outcome
      vehicle={vehicle}
      title={hasExpired ? t('ride.reservation.expiredTitle') : t('ride.reservation.endedTitle')}
      message={t(past ? 'ride.reservation.ended' : 'ride.reservation.endedOffline')}
      onDone={onDone}
    />
  );
}
