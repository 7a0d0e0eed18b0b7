import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { sandbox } from '../api';
import { phone } from '../phone/state';
import { Choice } from './controls';

const VEHICLE_FAULTS = {
  none: 'Works',
  late: 'Answers late',
  deaf: 'Ignores commands',
  silent: 'Silent',
  no_fix: 'No GPS fix',
  frozen_fix: 'Frozen GPS',
};
type VehicleFault = keyof typeof VEHICLE_FAULTS;

export function Faults({ vehicleId }: { vehicleId: string | undefined }): ReactNode {
  const { data: stripe, isPending } = useQuery({
    queryKey: ['stripe'],
    queryFn: () => sandbox<{ outage: boolean; decline: boolean }>('stripe'),
    refetchInterval: false,
  });
  const vehicle = useQuery({
    queryKey: ['vehicle', vehicleId],
    // Changing nothing gives the vehicle as it is.
    queryFn: vehicleId
      ? () => sandbox<{ fault: VehicleFault; street: boolean }>(`vehicles/${vehicleId}`, {})
      : skipToken,
    refetchInterval: false,
    gcTime: 0,
  });
  return (
    <>
      <Choice
        key={`${vehicleId} ${vehicle.isPending}`}
        initial={vehicle.data?.fault}
        label="My vehicle"
        options={VEHICLE_FAULTS}
        choose={vehicleId ? (fault) => sandbox(`vehicles/${vehicleId}`, { fault }) : undefined}
      />
      <Choice
        key={`street ${vehicleId} ${vehicle.isPending}`}
        initial={vehicle.data?.street ? 'street' : 'clean'}
        label="Its signals"
        options={{ clean: 'Clean', street: 'As in the street' }}
        choose={
          vehicleId
            ? (signals) => sandbox(`vehicles/${vehicleId}`, { street: signals === 'street' })
            : undefined
        }
      />
      <Choice
        key={`card ${isPending}`}
        initial={
          (['outage', 'decline'] as const).find((fault) => stripe?.[fault]) ?? ('works' as const)
        }
        label="My card"
        options={{ works: 'Works', decline: 'Declines', outage: 'Stripe is down' }}
        choose={(fault) =>
          sandbox('stripe', { decline: fault === 'decline', outage: fault === 'outage' })
        }
      />
      <Choice
        label="My network"
        options={{ online: 'Works', offline: 'Offline' }}
        choose={(link) => phone.set({ online: link === 'online' })}
      />
    </>
  );
}
