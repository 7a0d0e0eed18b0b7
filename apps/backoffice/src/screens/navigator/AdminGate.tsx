import type { ReactNode } from 'react';
import { Outlet } from 'react-router';
import { Problem } from '../../components/layout/Problem';
import { useWorkspace } from '../../hooks/useContexts';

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
