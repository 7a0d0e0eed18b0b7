import { ClockContext } from '../contexts/api/ApiContext';
import type { ServerClock } from '../contexts/api/ServerClock';
import { useRequired } from '../contexts/useRequired';

export function useServerClock(): ServerClock {
  return useRequired(ClockContext);
}
