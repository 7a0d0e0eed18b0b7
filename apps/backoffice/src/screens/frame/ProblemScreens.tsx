import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link, Outlet } from 'react-router';
import { Empty } from '../../components/data/Empty';
import { Page } from '../../components/layout/Page';
import { Plate } from '../../components/layout/Plate';
import { useWorkspace } from '../../hooks/useContexts';
import { paths } from '../paths';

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

function Problem({ page, action = toToday, ...text }: Props): ReactNode {
  return (
    <Page title={page}>
      <Plate>
        <Empty {...text}>{action}</Empty>
      </Plate>
    </Page>
  );
}

export function NotFoundScreen(): ReactNode {
  return (
    <Problem
      page="Not found"
      title="There is nothing at this address"
      hint="Check the link, or use the menu."
    />
  );
}

export function CrashScreen(): ReactNode {
  return (
    <Problem
      page="Something went wrong"
      title="This screen could not be shown"
      hint="The connection may have dropped, or the back office was updated. What you saved is safe."
      action={<Button onClick={() => location.reload()}>Reload</Button>}
    />
  );
}

export function NoCityScreen({ page }: { page: string }): ReactNode {
  return (
    <Problem
      page={page}
      title="No city is open yet"
      hint="An administrator opens one with a tariff, its zones and a fleet file."
      action={
        <Button component={Link} to={paths.cities}>
          Go to Cities
        </Button>
      }
    />
  );
}

export function AdminGate(): ReactNode {
  if (useWorkspace().isAdmin) return <Outlet />;
  return (
    <Problem
      page="No access"
      title="This screen is for administrators"
      hint="Ask one of them if you need it."
    />
  );
}
