import { Group, Modal, Stack } from '@mantine/core';
import { useEffect, useState, type ReactNode } from 'react';
import classes from './forms.module.css';

interface Props {
  title: string;
  wide?: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function Dialog({ title, wide, onClose, children }: Props): ReactNode {
  // Mantine gives the focus back only to a dialog that stays mounted after it closes.
  const [opener] = useState(document.activeElement);
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement) opener.focus();
    },
    [opener],
  );

  return (
    <Modal
      opened
      title={title}
      size={wide ? 760 : 480}
      onClose={onClose}
      closeOnClickOutside={false}
      returnFocus={false}
      closeButtonProps={{ 'aria-label': 'Close' }}
      overlayProps={{ color: 'var(--scrim)', backgroundOpacity: 0.6 }}
    >
      <Stack gap="sm">{children}</Stack>
    </Modal>
  );
}

/** Stays in view under a long form, with any message above the buttons. */
export function Footer({
  message,
  children,
}: {
  message?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <div className={classes.footer}>
      {message}
      <Group justify="flex-end" gap="xs">
        {children}
      </Group>
    </div>
  );
}
