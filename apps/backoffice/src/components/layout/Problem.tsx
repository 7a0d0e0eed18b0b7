import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Empty } from '../data/Empty';
import { paths } from '../navigation/paths';
import { Page } from './Page';
import { Plate } from './Plate';

interface Props {
  page: string;
  title: string;
  hint: string;
  action?: ReactNode;
}

const toToday = (
  <Button component={Link} to={paths.today}>
    Go to Today
  </Button>
);

/** A whole page that says why there is nothing to show. */
export function Problem({ page, action = toToday, ...text }: Props): ReactNode {
  return (
    <Page title={page}>
      <Plate>
        <Empty {...text}>{action}</Empty>
      </Plate>
    </Page>
  );
}
