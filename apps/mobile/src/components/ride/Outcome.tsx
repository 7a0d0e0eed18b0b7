import type { Vehicle } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { wholePlate } from '../vehicle/wholePlate';

interface OutcomeProps {
  vehicle: Pick<Vehicle, 'type' | 'plate'>;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  onDone: () => void;
}

/** How a reservation or a start came to nothing. */
export function Outcome({ vehicle, onDone, ...state }: OutcomeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={`${t(`common.${vehicle.type}`)} ${wholePlate(vehicle.plate)}`}
      footer={<Button label={t('common.done')} onPress={onDone} />}
    >
      <EmptyState {...state} />
    </Screen>
  );
}
