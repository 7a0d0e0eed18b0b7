import type { City } from '@scooter/core/api';
import { CityContext } from '../contexts/city/CityContext';
import { useRequired } from '../contexts/useRequired';
import { useCities } from './useCities';

interface CurrentCity {
  /** The rider's choice, or the first city until there is one. */
  city: City | undefined;
  hasChosen: boolean;
  choose: (cityId: string) => void;
}

export function useCity(): CurrentCity {
  const { cityId, choose } = useRequired(CityContext);
  const { data: cities } = useCities();
  const chosen = cities?.find(({ id }) => id === cityId);
  return { city: chosen ?? cities?.[0], hasChosen: chosen !== undefined, choose };
}
