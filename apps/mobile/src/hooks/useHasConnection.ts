import { ConnectionContext } from '../contexts/connection/ConnectionContext';
import { useRequired } from '../contexts/useRequired';

export function useHasConnection(): boolean {
  return useRequired(ConnectionContext);
}
