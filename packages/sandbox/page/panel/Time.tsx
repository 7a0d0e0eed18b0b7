import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { sandbox } from '../api';
import { Action } from './controls';

const SKIPS = { '+1 min': 60, '+15 min': 900, '+1 hour': 3600, '+1 day': 86_400 };
const clockFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'medium' });

export function Time(): ReactNode {
  const { data } = useQuery({
    queryKey: ['clock'],
    queryFn: () => sandbox<{ now: string }>('clock'),
  });
  return (
    <div className="actions">
      <time>{data && clockFormat.format(new Date(data.now))}</time>
      {Object.entries(SKIPS).map(([label, advanceSeconds]) => (
        <Action key={label} run={() => sandbox('clock', { advanceSeconds })}>
          {label}
        </Action>
      ))}
    </div>
  );
}
