import type { ReactNode } from 'react';
import { useWorkspace } from '../../hooks/useContexts';

/** Hides what the server would refuse an agent. */
export function AdminOnly({ children }: { children: ReactNode }): ReactNode {
  return useWorkspace().isAdmin ? children : null;
}
