import { SessionContext, type Session } from '../contexts/session/SessionContext';
import { useRequired } from '../contexts/useRequired';

export function useSession(): Session {
  return useRequired(SessionContext);
}
