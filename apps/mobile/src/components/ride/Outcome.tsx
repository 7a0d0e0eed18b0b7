import type { Vehicle } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSupport } from '../../hooks/useSupport';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { wholePlate } from '../vehicle/wholePlate';
import { RidePage } from './RidePage';

interface OutcomeProps {
  vehicle: Pick<Vehicle, 'type' | 'plate'>;
  tripId?: string;
  title: string;
  message: string;
  offersSupport?: boolean;
  onDone: () => void;
}

/** How a reservation or a start came to nothing. */
export function Outcome({
  vehicle,
  tripId,
  offersSupport,
  onDone,
  ...state
}: OutcomeProps): ReactElement {
  const { t } = useTranslation();
  const support = useSupport(tripId);
  return (
    <RidePage
      tripId={tripId}
      title={`${t(`common.${vehicle.type}`)} ${wholePlate(vehicle.plate)}`}
      footer={<Button label={t('common.done')} onPress={onDone} />}
    >
      <EmptyState {...state} action={offersSupport ? support : undefined} />
    </RidePage>
  );
}
