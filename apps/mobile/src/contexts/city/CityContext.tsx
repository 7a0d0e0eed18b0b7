import { createContext, useMemo, type ReactNode } from 'react';
import type { ProviderProps } from '../../types/ui';
import { useStoredText } from '../useStoredText';

interface CityChoice {
  cityId: string | null;
  choose: (cityId: string) => void;
}

export const CityContext = createContext<CityChoice | undefined>(undefined);

export function CityProvider({ children }: ProviderProps): ReactNode {
  const [cityId, choose] = useStoredText('lampo.city');
  const choice = useMemo(
    () => (cityId === undefined ? undefined : { cityId, choose }),
    [cityId, choose],
  );
  return choice && <CityContext value={choice}>{children}</CityContext>;
}
