import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useQueueCounts } from '../../hooks/api/useQueueCounts';
import { Plate } from '../layout/Plate';
import { paths } from '../navigation/paths';
import { QUEUES } from '../navigation/queues';
import { Tally, TallyRow } from './Tally';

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
