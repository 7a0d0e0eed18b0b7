import type { RequestOf } from '@scooter/core/api';
import { useQuery } from '@tanstack/react-query';
import type { Loadable } from '../../types/data';
import { useSession } from '../useContexts';

type PhotoKey =
  | 'GET /ops/licences/:id/photos/:side'
  | 'GET /ops/trips/:id/photo'
  | 'GET /ops/damage-reports/:id/photo';

/** A private photo. It is fetched once for each look, since each fetch of a licence is audited. */
export function usePhoto<K extends PhotoKey>(key: K, request: RequestOf<K>): Loadable<Blob> {
  const { api } = useSession();
  const { data, error, refetch } = useQuery({
    queryKey: ['photo', key, request],
    queryFn: () => api.download(key, request),
    staleTime: Infinity,
    gcTime: 0,
  });
  return { data, error, refetch };
}
