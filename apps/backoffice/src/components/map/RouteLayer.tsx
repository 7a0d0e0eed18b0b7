import type { Palette } from '@scooter/core';
import type { FeatureCollection, Position } from 'geojson';
import type { LayerSpecification } from 'maplibre-gl';
import { useMemo } from 'react';
import { useGeoJsonLayers } from '../../hooks/useGeoJsonLayers';
import { usePalette } from '../../hooks/usePalette';
import { toFeature } from './geometry';

const source = 'route';

function routeLayers({ text, surface, brand }: Palette): LayerSpecification[] {
  return [
    {
      id: 'route',
      type: 'line',
      source,
      layout: { 'line-join': 'round' },
      paint: { 'line-color': text, 'line-width': 3 },
    },
    {
      id: 'route-ends',
      type: 'circle',
      source,
      filter: ['has', 'isLast'],
      paint: {
        'circle-radius': 7,
        'circle-color': ['case', ['get', 'isLast'], brand, surface],
        'circle-stroke-color': text,
        'circle-stroke-width': 3,
      },
    },
  ];
}

function toFeatures(path: Position[]): FeatureCollection {
  const mark = (isLast: boolean) => (coordinates: Position) =>
    toFeature({ type: 'Point', coordinates }, { isLast });
  const line = path.length > 1 ? [toFeature({ type: 'LineString', coordinates: path })] : [];
  return {
    type: 'FeatureCollection',
    features: [...line, ...path.slice(0, 1).map(mark(false)), ...path.slice(-1).map(mark(true))],
  };
}

/** A line from a hollow mark at its start to a filled one at its end. */
export function RouteLayer({ path }: { path: Position[] }): null {
  const palette = usePalette();
  const layers = useMemo(() => routeLayers(palette), [palette]);
  const data = useMemo(() => toFeatures(path), [path]);
  useGeoJsonLayers(source, layers, data);
  return null;
}
