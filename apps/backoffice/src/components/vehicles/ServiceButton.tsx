import type { FleetVehicle } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { useApiAction } from '../../hooks/api/useApiAction';
import { ActionButton, DialogButton } from '../forms/buttons';
import { ConfirmDialog } from '../forms/ConfirmDialog';

const WITHDRAWAL_EFFECTS: Partial<Record<FleetVehicle['state'], string>> = {
  reserved:
    'The reservation is cancelled. Its rider is told that the vehicle is out of service and that they pay nothing. It goes into maintenance.',
  in_trip:
    'Its rider is told to stop as soon as it is safe, and to finish. Until then it is not locked and the meter runs. A trip that has not unlocked ends at no cost. The vehicle then goes into maintenance.',
};

/** Takes a vehicle out of service or puts it back, and asks first wherever a rider is affected. */
export function ServiceButton({ vehicle }: { vehicle: FleetVehicle }): ReactNode {
  const { id, plate, state } = vehicle;
  const isOut = vehicle.isWithdrawn || state === 'maintenance';
  const setMaintenance = useApiAction(
    'POST /ops/vehicles/:id/maintenance',
    isOut ? 'Back in service' : 'Taken out of service',
    { keepsQueue: true },
  );
  const toggle = (): Promise<unknown> => setMaintenance({ params: { id }, body: { on: !isOut } });
  const withdrawalEffect = WITHDRAWAL_EFFECTS[state];

  // The keys close an open question if a colleague acts first, so that it never turns into its opposite.
  if (isOut) {
    return (
      <DialogButton key="release" label="Release" hotkey="M">
        <ConfirmDialog
          title={`Return ${plate} to service?`}
          effect="It will be offered to riders again. Make sure that any reported fault is mended."
          submitLabel="Return to service"
          onConfirm={toggle}
        />
      </DialogButton>
    );
  }
  if (!withdrawalEffect) return <ActionButton label="Maintenance" hotkey="M" onRun={toggle} />;
  return (
    <DialogButton key="withdraw" label="Withdraw" hotkey="M">
      <ConfirmDialog
        title={`Withdraw ${plate} from its rider?`}
        effect={withdrawalEffect}
        submitLabel="Withdraw vehicle"
        destructive
        onConfirm={toggle}
      />
    </DialogButton>
  );
}
