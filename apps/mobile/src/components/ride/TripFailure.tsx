import type { ReactElement } from 'react';
import { useFinishes } from '../../hooks/useFinishes';
import { useParkingVerdict, type ParkingQuestion } from '../../hooks/useParking';
import { RideFailure, type RideFailureProps } from './RideFailure';

/** A running trip's latest failure. That may be a finish, or a spot that the rider has since left. */
export function TripFailure({
  actions,
  ...question
}: ParkingQuestion & Pick<RideFailureProps, 'actions'>): ReactElement {
  const { refusal } = useFinishes();
  const verdict = useParkingVerdict(question);
  return (
    <RideFailure
      actions={[...actions, refusal?.tripId === question.trip.id ? refusal : undefined]}
      causes={{ parking_not_allowed: verdict?.mayPark === false }}
    />
  );
}
