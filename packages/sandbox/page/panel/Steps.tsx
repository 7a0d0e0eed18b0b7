import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { call, newStaffToken, sandbox } from '../api';
import { phone } from '../phone/state';
import { findSpot, travelTo } from '../phone/travel';
import type { Rider } from '../useRider';
import { Action } from './controls';

const approve = async (id: string): Promise<unknown> =>
  call('POST /ops/licences/:id/approve', await newStaffToken(), { params: { id } });

const reject = async (id: string): Promise<unknown> =>
  call('POST /ops/licences/:id/reject', await newStaffToken(), {
    params: { id },
    body: { reason: 'The photo is blurred' },
  });

export function Steps({ rider }: { rider: Rider | undefined }): ReactNode {
  const inbox = useQuery({
    queryKey: ['inbox'],
    queryFn: () => sandbox<{ to?: string; code?: string }>('inbox'),
  }).data;
  const { me, trip, vehicle } = rider ?? {};
  const pending = me?.licence?.status === 'pending' && me.licence;
  const isUnlocked = trip?.state === 'riding' || trip?.state === 'finishing';
  const current = [me, me?.licence?.status === 'approved', trip?.startAt, false].findIndex(
    (done) => !done,
  );

  const rideTo = (allowed: boolean): (() => Promise<void>) | false | undefined =>
    isUnlocked &&
    vehicle &&
    (async () => {
      const zones = await call('GET /cities/:id/zones', undefined, {
        params: { id: vehicle.cityId },
      });
      await travelTo(findSpot(zones, phone.get().position ?? vehicle, allowed));
    });

  return (
    <ol className="steps">
      <Step
        isCurrent={current === 0}
        title="Sign up"
        hint="Use any email address. Its code appears here."
      >
        <output aria-label="One-time code" className="code">
          {inbox?.code ?? '––––––'}
        </output>
      </Step>
      <Step
        isCurrent={current === 1}
        title="Send a licence"
        hint="Make up a number, then play our staff."
      >
        <Action main run={pending && (() => approve(pending.id))}>
          Approve my licence
        </Action>
        <Action run={pending && (() => reject(pending.id))}>Reject it</Action>
      </Step>
      <Step
        isCurrent={current === 2}
        title="Reserve and start"
        hint="Tap a pin and reserve. You can start within 50 m."
      >
        <Action main run={!isUnlocked && vehicle && (() => travelTo(vehicle))}>
          Walk to my vehicle
        </Action>
      </Step>
      <Step
        isCurrent={current === 3}
        title="Ride and park"
        hint="Then slide to finish and take the photo."
      >
        <Action main run={rideTo(true)}>
          Ride to a legal spot
        </Action>
        <Action run={rideTo(false)}>Ride to a forbidden spot</Action>
      </Step>
    </ol>
  );
}

interface StepProps {
  title: string;
  hint: string;
  isCurrent: boolean;
  children: ReactNode;
}

function Step({ title, hint, isCurrent, children }: StepProps): ReactNode {
  return (
    <li aria-current={isCurrent ? 'step' : undefined}>
      <div>
        <h3>{title}</h3>
        <p>{hint}</p>
      </div>
      <div className="actions">{children}</div>
    </li>
  );
}
