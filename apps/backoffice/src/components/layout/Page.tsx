import { Group, Text, Title } from '@mantine/core';
import { BRAND_NAME } from '@scooter/core';
import type { ReactNode } from 'react';
import classes from './layout.module.css';

interface Props {
  title: string;
  /** The way back, above the title. */
  parent?: ReactNode;
  status?: ReactNode;
  summary?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, parent, status, summary, actions, children }: Props): ReactNode {
  return (
    <div className={classes.page}>
      <title>{`${title} · ${BRAND_NAME} office`}</title>
      <header className={classes.pageHeader}>
        <div className={classes.heading}>
          {parent}
          <Group gap="sm">
            <Title order={1}>{title}</Title>
            {status}
          </Group>
          {summary && (
            <Text c="dimmed" size="sm" mt={4}>
              {summary}
            </Text>
          )}
        </div>
        <Group gap="xs">{actions}</Group>
      </header>
      {children}
    </div>
  );
}
