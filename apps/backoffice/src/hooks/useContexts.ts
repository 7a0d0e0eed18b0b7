import { CURRENCIES, type Currency } from '@scooter/core';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { use, type Context } from 'react';
import { CloseDialogContext } from '../contexts/DialogContext';
import { MapContext } from '../contexts/MapContext';
import { SessionContext, type Session } from '../contexts/SessionContext';
import { WorkspaceContext, type Workspace } from '../contexts/WorkspaceContext';

function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('A component is outside the provider that it needs');
  return value;
}

export const useSession = (): Session => useProvided(SessionContext);
export const useWorkspace = (): Workspace => useProvided(WorkspaceContext);
export const useCloseDialog = (): (() => void) => useProvided(CloseDialogContext);
export const useMap = (): MapLibreMap => useProvided(MapContext);

/** What a new amount is in unless staff say otherwise: the currency of the city being worked on. */
export const useHomeCurrency = (): Currency => useWorkspace().city?.currency ?? CURRENCIES[0];

export function useCityNames(): Record<string, string> {
  return Object.fromEntries(useWorkspace().cities.map(({ id, name }) => [id, name]));
}
