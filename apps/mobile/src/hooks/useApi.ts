import type { ApiClient } from '@scooter/core/client';
import { ApiContext } from '../contexts/api/ApiContext';
import { useRequired } from '../contexts/useRequired';

export function useApi(): ApiClient {
  return useRequired(ApiContext);
}
