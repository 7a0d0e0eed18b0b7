import { useDisclosure } from '@mantine/hooks';
import type { FleetVehicle } from '@scooter/core/api';
import { ApiError } from '@scooter/core/client';
import type { ReactNode } from 'react';
import { CloseDialogContext } from '../../contexts/DialogContext';
import { useApiAction } from '../../hooks/api/useApiAction';
import { ActionButton, DialogButton } from '../forms/buttons';
import { ConfirmDialog } from '../forms/ConfirmDialog';

const MAINTENANCE = 'POST /ops/vehicles/:id/maintenance';
const KEEPS_QUEUE = { keepsQueue: true };

const WITHDRAWAL_EFFECTS: Partial<Record<FleetVehicle['state'], string>> = {
  reserved:
    'The reservation is cancelled. Its rider is told that the vehicle is out of service and that they pay nothing. It goes into maintenance.',
  in_trip:
    'Its rider is told to stop as soon as it is safe, and to finish. Until then it is not locked and the meter runs. A trip that has not unlocked ends at no cost. The vehicle then goes into maintenance.',
};
const UNSEEN_RIDER_EFFECT =
  'A rider had it a moment ago. If they still do, their reservation is cancelled, or they are told to finish their trip. It then goes into maintenance.';

function ReleaseButton({ vehicle: { id, plate } }: { vehicle: FleetVehicle }): ReactNode {
  const release = useApiAction(MAINTENANCE, 'Back in service', KEEPS_QUEUE);
  return (
    <DialogButton label="Release" hotkey="M">
      <ConfirmDialog
        title={`Return ${plate} to service?`}
        effect="It will be offered to riders again. Make sure that any reported fault is mended."
        submitLabel="Return to service"
        onConfirm={() => release({ params: { id }, body: { on: false } })}
      />
    </DialogButton>
  );
}

function WithdrawButton({ vehicle: { id, plate, state } }: { vehicle: FleetVehicle }): ReactNode {
  const withdraw = useApiAction(MAINTENANCE, 'Taken out of service', KEEPS_QUEUE);
  const [isAsking, { open: ask, close }] = useDisclosure();
  const effect = WITHDRAWAL_EFFECTS[state];

  /** The page is a few seconds old, so only the server knows that there is no rider. */
  async function withdrawOrAsk(): Promise<void> {
    if (effect) return ask();
    try {
      await withdraw({ params: { id }, body: { on: true, unlessHeld: true } });
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'vehicle_held')) throw error;
      ask();
    }
  }

  return (
    <>
      <ActionButton label={effect ? 'Withdraw' : 'Maintenance'} hotkey="M" onRun={withdrawOrAsk} />
      {isAsking && (
        <CloseDialogContext value={close}>
          <ConfirmDialog
            title={`Withdraw ${plate} from its rider?`}
            effect={effect ?? UNSEEN_RIDER_EFFECT}
            submitLabel="Withdraw vehicle"
            destructive
            onConfirm={() => withdraw({ params: { id }, body: { on: true } })}
          />
        </CloseDialogContext>
      )}
    </>
  );
}

/**
 * Takes a vehicle out of service or puts it back, and asks first wherever a rider is affected. If a
 * colleague acts first, an open question closes with its button, and never turns into its opposite.
 */
export function ServiceButton({ vehicle }: { vehicle: FleetVehicle }): ReactNode {
  const isOut = vehicle.isWithdrawn || vehicle.state === 'maintenance';
  return isOut ? <ReleaseButton vehicle={vehicle} /> : <WithdrawButton vehicle={vehicle} />;
}
