import type { ReactNode } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';
import { Loaded } from '../../components/data/Loaded';
import { WorkspaceContext } from '../../contexts/WorkspaceContext';
import { useWorkspaceQuery } from '../../hooks/api/useWorkspaceQuery';

export function WorkspaceScreen(): ReactNode {
  return (
    <Loaded query={useWorkspaceQuery()}>
      {(workspace) => (
        <WorkspaceContext value={workspace}>
          <Outlet />
          <ScrollRestoration />
        </WorkspaceContext>
      )}
    </Loaded>
  );
}
