import { useWindowEvent } from '@mantine/hooks';
import { useEffect, type ReactNode } from 'react';
import { NavigationType, useBlocker } from 'react-router';

export interface LeaveChoice {
  onStay: () => void;
  onLeave: () => void;
}

type Props =
  /** For a screen: any move away waits for the question that this draws. */
  | { ask: (choice: LeaveChoice) => ReactNode; onBack?: never }
  /** For a dialog, which covers every link: the browser's Back only calls this. */
  | { onBack: () => void; ask?: never };

/** Protects unsaved work for as long as it is mounted. The browser itself asks before a reload. */
export function LeaveGuard({ ask, onBack }: Props): ReactNode {
  useWindowEvent('beforeunload', (event) => event.preventDefault());
  const blocker = useBlocker(
    ({ historyAction }) => !onBack || historyAction === NavigationType.Pop,
  );

  useEffect(() => {
    if (!onBack || blocker.state !== 'blocked') return;
    blocker.reset();
    onBack();
  }, [blocker, onBack]);

  if (blocker.state !== 'blocked') return null;
  return ask?.({ onStay: blocker.reset, onLeave: blocker.proceed });
}
