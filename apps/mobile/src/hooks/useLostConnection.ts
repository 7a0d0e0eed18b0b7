import type { LostConnection } from '../contexts/connection/LostConnection';
import { LostConnectionContext } from '../contexts/connection/LostConnectionContext';
import { useRequired } from '../contexts/useRequired';

export function useLostConnection(): LostConnection {
  return useRequired(LostConnectionContext);
}
