import { useSyncExternalStore } from 'react';
import { PositionContext } from '../contexts/position/PositionContext';
import { useRequired } from '../contexts/useRequired';
import type { PositionState } from '../types/position';

/** The rider's position. The first screen to use it makes the phone ask for the permission. */
export function usePosition(): PositionState & { retry: () => void } {
  const { subscribe, getState, retry } = useRequired(PositionContext);
  return { ...useSyncExternalStore(subscribe, getState), retry };
}
