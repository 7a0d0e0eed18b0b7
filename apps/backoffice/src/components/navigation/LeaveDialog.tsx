import type { ReactNode } from 'react';
import { CloseDialogContext } from '../../contexts/DialogContext';
import { ConfirmDialog } from '../forms/ConfirmDialog';
import type { LeaveChoice } from './LeaveGuard';

interface Props extends LeaveChoice {
  /** What leaving will lose. */
  effect: string;
}

export function LeaveDialog({ effect, onStay, onLeave }: Props): ReactNode {
  return (
    <CloseDialogContext value={onStay}>
      <ConfirmDialog
        title="Leave without saving?"
        effect={effect}
        submitLabel="Leave"
        destructive
        staysOpen
        onConfirm={() => Promise.resolve(onLeave())}
      />
    </CloseDialogContext>
  );
}
