import 'maplibre-gl/dist/maplibre-gl.css';
import type { Palette } from '@scooter/core';
import { MapLibreMap, NavigationControl, ScaleControl, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import { addSprites } from './sprites';

setWorkerUrl(workerUrl);

interface Options {
  container: HTMLElement;
  label: string;
  styleUrl: string | null;
  palette: Palette;
  onReady: (map: MapLibreMap) => void;
}

const PLAIN_STYLE = { version: 8 as const, sources: {}, layers: [] };

/** Without a street style, or when it cannot be loaded, the map draws a grid on plain ground. */
export function createMap({ container, label, styleUrl, palette, onReady }: Options): MapLibreMap {
  const map = new MapLibreMap({
    container,
    style: styleUrl ?? PLAIN_STYLE,
    attributionControl: styleUrl ? { compact: true } : false,
    locale: { 'Map.Title': label },
    dragRotate: false,
    renderWorldCopies: false,
    maxPitch: 0,
  });
  map.addControl(new NavigationControl({ showCompass: false }), 'top-right');
  map.addControl(new ScaleControl(), 'bottom-left');

  const styleFailure = map.on('error', () => map.setStyle(PLAIN_STYLE, { diff: false }));
  void map.once('style.load', () => {
    styleFailure.unsubscribe();
    addSprites(map, palette);
    if (map.getLayersOrder().length === 0) {
      map.addLayer({ id: 'grid', type: 'background', paint: { 'background-pattern': 'grid' } });
    }
    onReady(map);
  });
  return map;
}
