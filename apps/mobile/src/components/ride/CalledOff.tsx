import type { Vehicle } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Outcome } from './Outcome';

interface CalledOffProps {
  vehicle: Pick<Vehicle, 'type' | 'plate'>;
  tripId?: string;
  reason: 'fault' | 'withdrawn';
  onDone: () => void;
}

/** A reservation or a start that ended because of its vehicle. */
export function CalledOff({ reason, ...outcome }: CalledOffProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Outcome
      title={t(`ride.calledOff.${reason}Title`)}
      message={t(`ride.calledOff.${reason}`)}
      {...outcome}
    />
  );
}
