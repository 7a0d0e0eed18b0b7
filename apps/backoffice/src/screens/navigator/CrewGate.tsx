import type { ReactNode } from 'react';
import { Outlet } from 'react-router';
import { Empty } from '../../components/data/Empty';
import { useCrewPlace } from '../../hooks/useCrewPlace';

/** Follows the phone's position across the crew's screens. */
export default function CrewGate(): ReactNode {
  const place = useCrewPlace();
  if (place) return <Outlet context={place} />;
  return <Empty title="No city is open yet" hint="An administrator opens the first one." />;
}
