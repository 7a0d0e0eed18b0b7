import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { Problem } from '../../components/layout/Problem';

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
