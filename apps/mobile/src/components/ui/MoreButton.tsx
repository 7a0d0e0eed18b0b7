import type { ReactNode } from 'react';
import { useHasConnection } from '../../hooks/useHasConnection';
import type { PagedList } from '../../hooks/usePagedList';
import { Button } from './Button';

/** Ends a paged list, for riders who do not reach its end by scrolling. */
export function MoreButton({
  list,
  label,
}: {
  list: PagedList<unknown>;
  label: string;
}): ReactNode {
  const hasConnection = useHasConnection();
  if (!list.hasNextPage) return null;
  return (
    <Button
      variant="quiet"
      label={label}
      busy={hasConnection && list.isFetchingNextPage}
      disabled={!hasConnection}
      onPress={list.loadMore}
    />
  );
}
