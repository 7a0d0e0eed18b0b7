import { ActionIcon, Group, Text } from '@mantine/core';
import { LogOut } from 'lucide-react';
import type { ReactNode } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';
import { Loaded } from '../../components/data/Loaded';
import { ROLE_LABELS } from '../../components/format/labels';
import { Shell } from '../../components/layout/Shell';
import { Menu } from '../../components/navigation/Menu';
import { WorkspaceContext } from '../../contexts/WorkspaceContext';
import { useWorkspaceQuery } from '../../hooks/api/useWorkspaceQuery';
import { useSession, useWorkspace } from '../../hooks/useContexts';
import { useTask } from '../../hooks/useTask';

function Account(): ReactNode {
  const { me } = useWorkspace();
  const { api, forgetToken } = useSession();
  const task = useTask();
  // The desk is signed out even if the server cannot be told.
  const signOut = (): Promise<unknown> => api.call('POST /ops/auth/sign-out').finally(forgetToken);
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
      <ActionIcon
        variant="default"
        size="lg"
        className="cut-button"
        aria-label="Sign out"
        title="Sign out"
        loading={task.isRunning}
        onClick={() => void task.run(signOut)}
      >
        <LogOut size={16} />
      </ActionIcon>
    </Group>
  );
}

export function WorkspaceScreen(): ReactNode {
  return (
    <Loaded query={useWorkspaceQuery()}>
      {(workspace) => (
        <WorkspaceContext value={workspace}>
          <Shell menu={<Menu />} account={<Account />}>
            <Outlet />
          </Shell>
          <ScrollRestoration />
        </WorkspaceContext>
      )}
    </Loaded>
  );
}
