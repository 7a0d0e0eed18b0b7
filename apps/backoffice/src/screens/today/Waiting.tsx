import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Plate } from '../../components/layout/Plate';
import { Tally, TallyRow } from '../../components/today/Tally';
import { useQueueCounts } from '../../hooks/api/useQueueCounts';
import { QUEUES } from '../frame/queues';
import { paths } from '../paths';

export function Waiting(): ReactNode {
  const counts = useQueueCounts();
  return (
    <Plate title="Waiting, in every city">
      <Tally>
        {QUEUES.map(({ name, label }) => (
          <Link key={name} to={paths.queue(name)}>
            <TallyRow label={label} count={counts[name]} />
          </Link>
        ))}
      </Tally>
    </Plate>
  );
}
