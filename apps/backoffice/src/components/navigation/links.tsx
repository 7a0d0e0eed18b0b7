import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

interface Props {
  to: string;
  children: ReactNode;
}

export function TextLink({ to, children }: Props): ReactNode {
  return (
    <Anchor component={Link} to={to} inherit fw={600} underline="always">
      {children}
    </Anchor>
  );
}

/** Makes its whole table row open the record. */
export function RowLink({ to, children }: Props): ReactNode {
  return (
    <Anchor component={Link} to={to} inherit fw={600} c="inherit" data-opens-row>
      {children}
    </Anchor>
  );
}

export function ParentLink({ to, children }: Props): ReactNode {
  return (
    <Anchor component={Link} to={to} className="readout-label">
      <span aria-hidden>‹ </span>
      {children}
    </Anchor>
  );
}
