import { Group } from '@mantine/core';
import type { ComponentProps, ReactNode } from 'react';
import { Page } from './Page';
import { Plate } from './Plate';

interface Props extends ComponentProps<typeof Page> {
  filters?: ReactNode;
}

/** A page that is one table, under its filters. */
export function ListPage({ filters, children, ...page }: Props): ReactNode {
  return (
    <Page {...page}>
      {filters && <Group gap="xs">{filters}</Group>}
      <Plate flush>{children}</Plate>
    </Page>
  );
}
