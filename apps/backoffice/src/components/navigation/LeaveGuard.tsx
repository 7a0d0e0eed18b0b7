import { useWindowEvent } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useBlocker } from 'react-router';
import { CloseDialogContext } from '../../contexts/DialogContext';
import { ConfirmDialog } from '../forms/ConfirmDialog';

/** While this is mounted, leaving the screen needs a confirmation. */
export function LeaveGuard({ effect }: { effect: string }): ReactNode {
  const blocker = useBlocker(true);
  useWindowEvent('beforeunload', (event) => event.preventDefault());

  if (blocker.state !== 'blocked') return null;
  return (
    <CloseDialogContext value={blocker.reset}>
      <ConfirmDialog
        title="Leave without saving?"
        effect={effect}
        submitLabel="Leave"
        destructive
        staysOpen
        onConfirm={() => Promise.resolve(blocker.proceed())}
      />
    </CloseDialogContext>
  );
}
