import { useLocalStorage } from '@mantine/hooks';
import type { Workspace } from '../../contexts/WorkspaceContext';
import type { Loadable } from '../../types/data';
import { useApiQuery } from './useApiQuery';

/** What every signed-in screen needs. The chosen city is remembered by the browser. */
export function useWorkspaceQuery(): Loadable<Workspace> {
  const me = useApiQuery('GET /ops/me');
  const cities = useApiQuery('GET /ops/cities');
  const config = useApiQuery('GET /app-config', undefined, { staleTime: 'static' });
  const [cityId, chooseCity] = useLocalStorage({
    key: 'office.city',
    getInitialValueInEffect: false,
    sync: false,
  });
  const queries = [me, cities, config];

  const data = me.data &&
    cities.data &&
    config.data && {
      me: me.data,
      isAdmin: me.data.role === 'admin',
      cities: cities.data.items,
      city: cities.data.items.find(({ id }) => id === cityId) ?? cities.data.items[0],
      chooseCity,
      mapStyleUrl: config.data.mapStyleUrl,
    };
  return {
    data,
    // Once the frame is up, each screen reports its own failures.
    error: data ? null : (queries.find(({ error }) => error)?.error ?? null),
    refetch: () => queries.forEach(({ refetch }) => refetch()),
  };
}
