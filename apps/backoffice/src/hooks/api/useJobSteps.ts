import type { LatLng } from '@scooter/core/api';
import { useApiAction } from './useApiAction';

const PATH = 'POST /ops/crew/vehicles/:id';

export type JobStep =
  'Horn' | 'Unlock' | 'Lock' | 'Open' | 'Take the job' | 'Give up' | 'Pick up' | 'Drop off';

export function useJobSteps(
  id: string,
  dropAt: LatLng | null,
): Record<JobStep, () => Promise<unknown>> {
  const params = { id };
  const bind = (action: (request: { params: typeof params }) => Promise<unknown>) => () =>
    action({ params });
  const dropOff = useApiAction(`${PATH}/drop-off`, 'Dropped off');
  return {
    Horn: bind(useApiAction(`${PATH}/horn`, 'Horn sounded')),
    Unlock: bind(useApiAction(`${PATH}/unlock`, 'Unlocked')),
    Lock: bind(useApiAction(`${PATH}/lock`, 'Locked')),
    Open: bind(useApiAction(`${PATH}/open`, 'Opened')),
    'Take the job': bind(useApiAction(`${PATH}/take`, 'The job is yours')),
    'Give up': bind(useApiAction(`${PATH}/give-up`, 'Left to a colleague')),
    'Pick up': bind(useApiAction(`${PATH}/pick-up`, 'Picked up')),
    'Drop off': () => dropOff({ params, body: { position: dropAt ?? undefined } }),
  };
}
