import { Group, Title } from '@mantine/core';
import { useId, type ReactNode } from 'react';
import classes from './layout.module.css';

interface Props {
  title?: string;
  actions?: ReactNode;
  /** For tables, whose rows run from edge to edge. */
  flush?: boolean;
  children: ReactNode;
}

export function Plate({ title, actions, flush = false, children }: Props): ReactNode {
  const titleId = useId();
  return (
    <section className={classes.plate} aria-labelledby={title && titleId}>
      {(title ?? actions) && (
        <header className={classes.plateHeader}>
          {title && (
            <Title order={2} id={titleId}>
              {title}
            </Title>
          )}
          {actions && <Group gap="xs">{actions}</Group>}
        </header>
      )}
      <div className={flush ? undefined : classes.plateBody}>{children}</div>
    </section>
  );
}
