import type { RequestOf, User } from '@scooter/core/api';
import type { ApiError } from '@scooter/core/client';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { CityContext } from '../contexts/city/CityContext';
import { ME_KEY } from '../contexts/query/rideCache';
import { useRequired } from '../contexts/useRequired';
import { useApi } from './useApi';

export { ME_KEY };

const LICENCE_POLL_MS = 3_000;

export type ProfileChanges = NonNullable<RequestOf<'PATCH /me'>['body']>;

/** A licence has expired or not by the date in the rider's city. */
function useProfileQuery(): { cityId: string | undefined } {
  return { cityId: useRequired(CityContext).cityId ?? undefined };
}

export function useMe(): UseQueryResult<User> {
  const api = useApi();
  const query = useProfileQuery();
  return useQuery({
    queryKey: ME_KEY,
    queryFn: () => api.call('GET /me', { query }),
    refetchInterval: ({ state }) => state.data?.licence?.status === 'pending' && LICENCE_POLL_MS,
  });
}

export function useUpdateMe(): UseMutationResult<User, ApiError, ProfileChanges> {
  const api = useApi();
  const query = useProfileQuery();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.call('PATCH /me', { query, body }),
    onSuccess: async (user) => {
      // A read that began before the change must not overwrite it.
      await queryClient.cancelQueries({ queryKey: ME_KEY });
      queryClient.setQueryData(ME_KEY, user);
    },
  });
}
