import type { Palette } from '@scooter/core';
import type { LayerSpecification, StyleSpecification, SymbolLayerSpecification } from 'maplibre-gl';
import { fonts } from '../../../contexts/theme/tokens';

/** Countries show from further out than this. Closer in, their outlines are too coarse to trust. */
const REGION_ZOOM = 7;
/** From here on, the rings around the rider are large enough to read. */
const DISTRICT_ZOOM = 13.5;

/** A style with nothing to fetch. Having no glyphs, it takes its letters from the page's fonts. */
export function plainStyle(colors: Palette): StyleSpecification {
  return {
    version: 8,
    sources: {},
    layers: [{ id: 'ground', type: 'background', paint: { 'background-color': colors.ground } }],
  };
}

function labels(
  source: string,
  ink: string,
  halo: string,
  layout?: SymbolLayerSpecification['layout'],
): SymbolLayerSpecification {
  return {
    id: source,
    source,
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [fonts.semiBold],
      'text-size': 12,
      'text-max-width': 6,
      ...layout,
    },
    paint: { 'text-color': ink, 'text-halo-color': halo, 'text-halo-width': 2 },
  };
}

export function groundLayers(colors: Palette): LayerSpecification[] {
  const land = { source: 'countries', maxzoom: REGION_ZOOM };
  const rings = { source: 'rings', minzoom: DISTRICT_ZOOM };
  return [
    {
      ...rings,
      id: 'ringFill',
      type: 'fill',
      paint: { 'fill-color': colors.surface, 'fill-opacity': 0.14 },
    },
    { id: 'grid', type: 'background', paint: { 'background-pattern': 'grid' } },
    { ...land, id: 'land', type: 'fill', paint: { 'fill-color': colors.surface } },
    {
      ...land,
      id: 'borders',
      type: 'line',
      paint: { 'line-color': colors.muted, 'line-opacity': 0.5 },
    },
    {
      ...rings,
      id: 'ringEdge',
      type: 'line',
      paint: { 'line-color': colors.bike, 'line-opacity': 0.45 },
    },
    { ...labels('ringNames', colors.bike, colors.surface), minzoom: DISTRICT_ZOOM },
  ];
}

/** These lie above the zones. */
export function nameLayers(colors: Palette): LayerSpecification[] {
  return [
    // The padding thins the names out where a city has many small areas.
    {
      ...labels('banNames', colors.danger, colors.ground, { 'text-padding': 32 }),
      minzoom: DISTRICT_ZOOM,
    },
    labels('placeNames', colors.text, colors.surface, {
      'text-anchor': 'left',
      'text-justify': 'left',
      'text-max-width': 3.5,
      'text-size': 11,
      'text-line-height': 1.05,
      'text-padding': 0,
      // Beside the badge of the place's pin.
      'text-offset': [2.5, -2.3],
    }),
  ];
}
