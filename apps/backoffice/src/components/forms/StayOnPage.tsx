import { useWindowEvent } from '@mantine/hooks';
import { useEffect } from 'react';
import { NavigationType, useBlocker } from 'react-router';

/** While this is mounted, the browser asks before a reload, and its Back only calls `onBack`. */
export function StayOnPage({ onBack }: { onBack: () => void }): null {
  useWindowEvent('beforeunload', (event) => event.preventDefault());
  const blocker = useBlocker(({ historyAction }) => historyAction === NavigationType.Pop);
  useEffect(() => {
    if (blocker.state !== 'blocked') return;
    blocker.reset();
    onBack();
  }, [blocker, onBack]);
  return null;
}
