import { Box, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { ApiError } from '../../contexts/apiClient';
import type { Tone } from '../../types/look';
import classes from './data.module.css';

interface NoticeProps {
  tone: Tone;
  title?: string;
  role?: 'alert';
  children?: ReactNode;
}

export function Notice({ tone, title, role, children }: NoticeProps): ReactNode {
  return (
    <Box className={classes.notice} style={{ '--tone': `var(--${tone})` }} role={role}>
      {title && (
        <Text size="sm" fw={600}>
          {title}
        </Text>
      )}
      {children}
    </Box>
  );
}

interface FailureProps {
  error: Error | null;
  /** Fields whose message is already beside them. */
  shownFields?: string[];
}

/** Why a request failed, with each field or row that the server named. */
export function Failure({ error, shownFields = [] }: FailureProps): ReactNode {
  if (!error) return null;
  const details = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
    ([name]) => !shownFields.includes(name),
  );
  return (
    <Notice tone="danger" role="alert" title={error.message}>
      {details.length > 0 && (
        <ul className={classes.details} tabIndex={0} aria-label="Details">
          {details.map(([name, message]) => (
            <li key={name}>
              <b>{name}:</b> {message}
            </li>
          ))}
        </ul>
      )}
    </Notice>
  );
}
