import { Box, Text } from '@mantine/core';
import { ApiError } from '@scooter/core/client';
import type { ReactNode } from 'react';
import type { Tone } from '../../types/look';
import { sentence } from '../format/labels';
import classes from './data.module.css';

interface NoticeProps {
  tone: Tone;
  title?: string;
  role?: 'alert';
  children?: ReactNode;
}

export function Notice({ tone, title, role, children }: NoticeProps): ReactNode {
  return (
    <Box
      className={classes.notice}
      style={{ '--tone': `var(--${tone})`, '--wash': `var(--${tone}-wash, var(--tone))` }}
      role={role}
    >
      {title && (
        <Text size="sm" fw={600}>
          {title}
        </Text>
      )}
      {children}
    </Box>
  );
}

/** Why a request failed. When the server names rows or fields, its message only repeats them. */
export function Failure({ error }: { error: Error | null }): ReactNode {
  if (!error) return null;
  const faults = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
    ([, message]) => message !== error.message,
  );
  if (faults.length === 0) return <Notice tone="danger" role="alert" title={error.message} />;
  return (
    <Notice tone="danger" role="alert" title="Nothing was saved. Correct this, then try again.">
      <div className={classes.faults} tabIndex={0} role="group" aria-label="What is wrong">
        {faults.map(([name, message]) => `${sentence(name)}: ${message}`).join('\n')}
      </div>
    </Notice>
  );
}
