import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { sandbox } from '../api';

const SHOWN = 4;

export function Pushes(): ReactNode {
  const { data } = useQuery({
    queryKey: ['pushes'],
    queryFn: () => sandbox<{ items: { title: string; body: string }[] }>('pushes'),
  });
  if (!data?.items.length)
    return <p>None yet. They go only to riders who turn on notifications in their profile.</p>;
  return (
    <ul className="pushes">
      {data.items.slice(0, SHOWN).map(({ title, body }, index) => (
        <li key={index}>
          <b>{title}</b> {body}
        </li>
      ))}
    </ul>
  );
}
