import { Button } from '@mantine/core';
import { distanceM } from '@scooter/core';
import type { CrewVehicle, LatLng } from '@scooter/core/api';
import { useState, type MouseEvent, type ReactNode } from 'react';
import { CloseDialogContext } from '../../contexts/DialogContext';
import { useApiAction } from '../../hooks/api/useApiAction';
import { useJobSteps, type JobStep } from '../../hooks/api/useJobSteps';
import { useTask } from '../../hooks/useTask';
import { Failure } from '../data/Notice';
import { ConfirmDialog } from '../forms/ConfirmDialog';
import { DoneDialog } from './DoneDialog';
import { ButtonGrid, LastRow, THUMB_BUTTON, ThumbButton } from './parts';

const BESIDE_M = 100;

interface Props {
  vehicle: CrewVehicle;
  street: NonNullable<CrewVehicle['street']>;
  phone: LatLng | null;
  dropAt: LatLng | null;
}

export function JobControls({ vehicle, street, phone, dropAt }: Props): ReactNode {
  const { id, plate, job, heldBy } = vehicle;
  const steps = useJobSteps(id, dropAt);
  const finish = useApiAction('POST /ops/crew/vehicles/:id/done', 'Job done');
  const task = useTask();
  const [pressed, setPressed] = useState<JobStep>();
  const [asking, setAsking] = useState<'Unlock' | 'Open' | 'Done' | null>(null);
  const isBeside = phone !== null && distanceM(phone, street) <= BESIDE_M;

  function press(step: JobStep, { detail }: MouseEvent): void {
    // The second tap of a double tap would land on the button that takes this one's place.
    if (detail > 1) return;
    if (!isBeside && (step === 'Unlock' || step === 'Open')) return setAsking(step);
    setPressed(step);
    void task.run(steps[step]);
  }

  const button = (step: JobStep, primary = false): ReactNode => (
    <ThumbButton
      primary={primary}
      loading={task.isRunning && pressed === step}
      disabled={task.isRunning || (heldBy === 'colleague' && step !== 'Horn')}
      onClick={(event) => press(step, event)}
    >
      {step}
    </ThumbButton>
  );
  const done = (
    <ThumbButton primary disabled={task.isRunning} onClick={() => setAsking('Done')}>
      Done
    </ThumbButton>
  );

  return (
    <>
      <Failure error={task.error} />
      <ButtonGrid>
        <Button
          {...THUMB_BUTTON}
          component="a"
          href={`https://www.google.com/maps/dir/?api=1&destination=${street.lat},${street.lng}`}
          target="_blank"
          rel="noreferrer"
        >
          Directions
        </Button>
        {button('Horn')}
        {button(street.locked === false ? 'Lock' : 'Unlock')}
        {button('Open')}
        {!job?.isPickedUp && button('Pick up')}
        {job && !job.isPickedUp && button('Give up')}
      </ButtonGrid>
      <LastRow>
        {job && !job.isPickedUp ? done : button(job ? 'Drop off' : 'Take the job', true)}
      </LastRow>
      <CloseDialogContext value={() => setAsking(null)}>
        {asking === 'Done' && (
          <DoneDialog vehicle={vehicle} onSubmit={(body) => finish({ params: { id }, body })} />
        )}
        {asking && asking !== 'Done' && (
          <ConfirmDialog
            title={`${asking} ${plate}?`}
            effect="Your phone does not place you beside it, and anyone there could use it."
            submitLabel={asking}
            onConfirm={steps[asking]}
          />
        )}
      </CloseDialogContext>
    </>
  );
}
