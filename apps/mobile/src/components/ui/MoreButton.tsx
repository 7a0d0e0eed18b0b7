import type { ReactNode } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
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
  const isOnline = useIsOnline();
  if (!list.hasNextPage) return null;
  return (
    <Button
      variant="quiet"
      label={label}
      busy={isOnline && list.isFetchingNextPage}
      disabled={!isOnline}
      onPress={list.loadMore}
    />
  );
}
