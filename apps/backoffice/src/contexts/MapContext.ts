import type { Map as MapLibreMap } from 'maplibre-gl';
import { createContext } from 'react';

/** The map that a layer is drawn on, once its style has loaded. */
export const MapContext = createContext<MapLibreMap | null>(null);
