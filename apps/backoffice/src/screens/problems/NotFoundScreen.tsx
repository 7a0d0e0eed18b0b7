import type { ReactNode } from 'react';
import { Problem } from '../../components/layout/Problem';

export function NotFoundScreen(): ReactNode {
  return (
    <Problem
      page="Not found"
      title="There is nothing at this address"
      hint="Check the link, or use the menu."
    />
  );
}
