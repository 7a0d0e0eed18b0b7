import { Button, Skeleton, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Loadable } from '../../types/data';
import { Failure } from './Notice';

const PLACEHOLDER_WIDTHS = ['40%', '90%', '70%'];

export function Loading(): ReactNode {
  return (
    <Stack p="md" gap="sm" role="status" aria-label="Loading">
      {PLACEHOLDER_WIDTHS.map((width) => (
        <Skeleton key={width} height={16} width={width} animate={false} />
      ))}
    </Stack>
  );
}

export function LoadFailure({ query }: { query: Loadable<unknown> }): ReactNode {
  if (!query.error) return null;
  return (
    <Stack p="md" gap="sm" align="flex-start">
      <Failure error={query.error} />
      <Button variant="default" onClick={() => query.refetch()}>
        Try again
      </Button>
    </Stack>
  );
}

interface Props<Data> {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows data once it is there. When a later read fails, what was loaded stays, under the failure. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  return (
    <>
      <LoadFailure query={query} />
      {query.data === undefined ? !query.error && <Loading /> : children(query.data)}
    </>
  );
}
