import { ActionIcon } from '@mantine/core';
import { LogOut } from 'lucide-react';
import type { ReactNode } from 'react';
import { useSession } from '../../hooks/useContexts';
import { useTask } from '../../hooks/useTask';

export function SignOutButton({ size = 'lg' }: { size?: 'lg' | number }): ReactNode {
  const { api, forgetToken } = useSession();
  const task = useTask();
  // The desk is signed out even if the server cannot be told.
  const signOut = (): Promise<unknown> => api.call('POST /ops/auth/sign-out').finally(forgetToken);
  return (
    <ActionIcon
      variant="default"
      size={size}
      className="cut-button"
      aria-label="Sign out"
      title="Sign out"
      loading={task.isRunning}
      onClick={() => void task.run(signOut)}
    >
      <LogOut size={16} />
    </ActionIcon>
  );
}
