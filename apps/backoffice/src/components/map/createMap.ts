import 'maplibre-gl/dist/maplibre-gl.css';
import type { Palette } from '@scooter/core';
import { MapLibreMap, NavigationControl, ScaleControl, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import { addSprites } from './sprites';

setWorkerUrl(workerUrl);

export interface MapLook {
  styleUrl: string | null;
  palette: Palette;
}

export interface StartedMap {
  map: MapLibreMap;
  /** Resolves once layers can be added. */
  ready: Promise<void>;
}

const PLAIN_STYLE = { version: 8 as const, sources: {}, layers: [] };

/** A map in a container of its own, which is not yet in the page. */
export function createMap({ styleUrl, palette }: MapLook): StartedMap {
  const map = new MapLibreMap({
    container: document.createElement('div'),
    style: styleUrl ?? PLAIN_STYLE,
    attributionControl: styleUrl ? { compact: true } : false,
    trackResize: false,
    dragRotate: false,
    renderWorldCopies: false,
    maxPitch: 0,
  });
  map.addControl(new NavigationControl({ showCompass: false }), 'top-right');
  map.addControl(new ScaleControl(), 'bottom-left');
  return { map, ready: prepareStyle(map, palette) };
}

/** Without a street style, or when it cannot be loaded, the map draws a grid on plain ground. */
async function prepareStyle(map: MapLibreMap, palette: Palette): Promise<void> {
  const styleFailure = map.on('error', () => map.setStyle(PLAIN_STYLE, { diff: false }));
  await map.once('style.load');
  styleFailure.unsubscribe();
  addSprites(map, palette);
  if (map.getLayersOrder().length === 0) {
    map.addLayer({ id: 'grid', type: 'background', paint: { 'background-pattern': 'grid' } });
  }
}
