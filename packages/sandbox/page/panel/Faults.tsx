import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { sandbox } from '../api';
import { phone } from '../phone/state';
import { Choice } from './controls';

export function Faults({ vehicleId }: { vehicleId: string | undefined }): ReactNode {
  const { data: stripe, isPending } = useQuery({
    queryKey: ['stripe'],
    queryFn: () => sandbox<{ outage: boolean; decline: boolean }>('stripe'),
    refetchInterval: false,
  });
  return (
    <>
      <Choice
        key={vehicleId}
        label="My vehicle"
        options={{
          none: 'Works',
          late: 'Answers late',
          deaf: 'Ignores commands',
          silent: 'Silent',
        }}
        choose={vehicleId ? (fault) => sandbox(`vehicles/${vehicleId}`, { fault }) : undefined}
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
