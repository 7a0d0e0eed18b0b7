import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Navigate, Outlet } from 'react-router';
import { ROLE_LABELS } from '../../components/format/labels';
import { Shell } from '../../components/layout/Shell';
import { Menu } from '../../components/navigation/Menu';
import { paths } from '../../components/navigation/paths';
import { SignOutButton } from '../../components/staff/SignOutButton';
import { useWorkspace } from '../../hooks/useContexts';

function Account(): ReactNode {
  const { me } = useWorkspace();
  return (
    <Group justify="space-between" wrap="nowrap" gap="xs">
      <div style={{ minWidth: 0 }}>
        <Text size="sm" fw={600} truncate>
          {me.name}
        </Text>
        <Text size="xs" c="var(--muted)">
          {ROLE_LABELS[me.role]}
        </Text>
      </div>
      <SignOutButton />
    </Group>
  );
}

/** The frame of every screen but the crew's, which are all that the crew get. */
export function DeskScreen(): ReactNode {
  if (useWorkspace().me.role === 'crew') return <Navigate to={paths.crew} replace />;
  return (
    <Shell menu={<Menu />} account={<Account />}>
      <Outlet />
    </Shell>
  );
}
