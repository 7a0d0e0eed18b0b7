import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

/** Calls back when another screen covers the caller's. A caller outside every screen is never left. */
export function useOnLeave(onLeave: () => void): void {
  const navigation = use(NavigationContext);
  const listener = useLatestCallback(onLeave);
  useEffect(() => navigation?.addListener('blur', listener), [navigation, listener]);
}
