import { ConnectionContext } from '../contexts/connection/ConnectionContext';
import { useRequired } from '../contexts/useRequired';

export function useIsOnline(): boolean {
  return useRequired(ConnectionContext);
}
