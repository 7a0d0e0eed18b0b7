import { createContext, useState, type ReactElement } from 'react';
import type { ProviderProps } from '../../types/ui';
import { PositionTracker } from './PositionTracker';

export const PositionContext = createContext<PositionTracker | undefined>(undefined);

export function PositionProvider({ children }: ProviderProps): ReactElement {
  const [tracker] = useState(() => new PositionTracker());
  return <PositionContext value={tracker}>{children}</PositionContext>;
}
