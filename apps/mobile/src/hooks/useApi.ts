import type { ApiClient } from '../contexts/api/ApiClient';
import { ApiContext } from '../contexts/api/ApiContext';
import { useRequired } from '../contexts/useRequired';

export function useApi(): ApiClient {
  return useRequired(ApiContext);
}
