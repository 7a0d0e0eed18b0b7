import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { useApiQuery } from '../../hooks/api/useApiQuery';
import { Loaded } from '../data/Loaded';
import { ActionButton, KeyButton } from '../forms/buttons';
import { Split } from '../layout/Split';
import { paths } from '../navigation/paths';
import { TripFacts } from '../trips/TripEvidence';
import { TripFare } from '../trips/TripFare';
import { Decisions } from './Queue';

interface Props {
  tripId: string;
  onClose: () => Promise<unknown>;
  /** What was reported. */
  children: ReactNode;
}

/** Its alert is the only way to find a held fare, so it cannot be closed while the fare is held. */
export function HeldFareCase({ tripId, onClose, children }: Props): ReactNode {
  const navigate = useNavigate();
  return (
    <>
      {children}
      <Loaded query={useApiQuery('GET /ops/trips/:id', { params: { id: tripId } })}>
        {(trip) => (
          <>
            <Split aside={<TripFacts trip={trip} linked />}>
              <TripFare trip={trip} />
            </Split>
            {trip.waiver === 'review' ? (
              <Decisions hint="The alert closes once the fare is reviewed.">
                <KeyButton
                  label="Open the trip"
                  hotkey="O"
                  primary
                  onClick={() => void navigate(paths.trip(tripId))}
                />
              </Decisions>
            ) : (
              <Decisions hint="This fare is no longer held.">
                <ActionButton label="Close alert" hotkey="C" primary onRun={onClose} />
              </Decisions>
            )}
          </>
        )}
      </Loaded>
    </>
  );
}
