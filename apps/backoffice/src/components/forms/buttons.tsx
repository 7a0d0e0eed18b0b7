import { Button, Popover } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode, Ref } from 'react';
import { CloseDialogContext } from '../../contexts/DialogContext';
import { useKey } from '../../hooks/useKey';
import { useTask } from '../../hooks/useTask';
import { Failure } from '../data/Notice';
import { KeyHint } from './KeyHint';

interface Appearance {
  label: string;
  /** A key that presses the button, shown on it. */
  hotkey?: string;
  /** The screen's one magenta action. */
  primary?: boolean;
  /** For a table's row. */
  compact?: boolean;
  disabled?: boolean;
}

interface KeyButtonProps extends Appearance {
  onClick: () => void;
  loading?: boolean;
  ref?: Ref<HTMLButtonElement>;
}

export function KeyButton({
  label,
  hotkey,
  primary,
  compact,
  ...button
}: KeyButtonProps): ReactNode {
  useKey(button.disabled ? undefined : hotkey, button.onClick);
  return (
    <Button
      variant={primary ? 'filled' : 'default'}
      size={compact ? 'xs' : 'sm'}
      aria-keyshortcuts={hotkey}
      rightSection={hotkey && <KeyHint>{hotkey}</KeyHint>}
      {...button}
    >
      {label}
    </Button>
  );
}

/** Acts at once. A failure is shown beside the button until it is dismissed. */
export function ActionButton({
  onRun,
  ...appearance
}: Appearance & { onRun: () => Promise<unknown> }): ReactNode {
  const task = useTask();
  return (
    <Popover opened={task.error !== null} onDismiss={task.clearError} width={300} withRoles={false}>
      <Popover.Target>
        <KeyButton {...appearance} loading={task.isRunning} onClick={() => void task.run(onRun)} />
      </Popover.Target>
      <Popover.Dropdown p={0} bd={0} bg="none">
        <Failure error={task.error} />
      </Popover.Dropdown>
    </Popover>
  );
}

/** Opens the dialog that is its child. The dialog starts afresh each time. */
export function DialogButton({
  children,
  ...appearance
}: Appearance & { children: ReactNode }): ReactNode {
  const [isOpen, { open, close }] = useDisclosure();
  return (
    <>
      <KeyButton {...appearance} onClick={open} />
      {isOpen && <CloseDialogContext value={close}>{children}</CloseDialogContext>}
    </>
  );
}
