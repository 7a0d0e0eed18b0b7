import type { Palette } from '@scooter/core';
import type { LatLng, Zones } from '@scooter/core/api';
import type { Geometry } from 'geojson';
import type {
  GeoJSONSource,
  LayerSpecification,
  Map as MapLibre,
  StyleSpecification,
} from 'maplibre-gl';
import {
  NO_PARKING_OPACITY,
  noParkingPolygons,
  OUTSIDE_OPACITY,
  outsidePolygons,
} from '../zoneShapes';
import { gridPattern, hatchPattern, PATTERN_PIXEL_RATIO } from './patterns';

const SOURCES = ['outside', 'noParking', 'route'] as const;
type SourceId = (typeof SOURCES)[number];

const NOTHING: Geometry = { type: 'MultiPolygon', coordinates: [] };

/** A style with nothing to fetch. */
export function plainStyle(colors: Palette): StyleSpecification {
  return {
    version: 8,
    sources: {},
    layers: [{ id: 'ground', type: 'background', paint: { 'background-color': colors.ground } }],
  };
}

function layers(colors: Palette): LayerSpecification[] {
  return [
    {
      id: 'outside',
      source: 'outside',
      type: 'fill',
      paint: { 'fill-color': colors.muted, 'fill-opacity': OUTSIDE_OPACITY },
    },
    {
      id: 'serviceEdge',
      source: 'outside',
      type: 'line',
      paint: { 'line-color': colors.brand, 'line-width': 2 },
    },
    { id: 'noParking', source: 'noParking', type: 'fill', paint: { 'fill-pattern': 'hatch' } },
    {
      id: 'noParkingEdge',
      source: 'noParking',
      type: 'line',
      paint: { 'line-color': colors.danger, 'line-width': 1.5, 'line-dasharray': [4, 3] },
    },
    {
      id: 'route',
      source: 'route',
      type: 'line',
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': colors.text, 'line-width': 5, 'line-dasharray': [0, 2] },
    },
  ];
}

/** The zones and the route. What is set before the style has loaded is drawn once it has. */
export class Overlays {
  private readonly shapes = new Map<SourceId, Geometry>();

  constructor(
    private readonly map: MapLibre,
    colors: Palette,
    { hasStreets }: { hasStreets: boolean },
  ) {
    map.on('style.load', () => {
      const density = { pixelRatio: PATTERN_PIXEL_RATIO };
      if (!hasStreets) {
        map.addImage('grid', gridPattern(colors.line), density);
        map.addLayer({ id: 'grid', type: 'background', paint: { 'background-pattern': 'grid' } });
      }
      map.addImage('hatch', hatchPattern(colors.danger, NO_PARKING_OPACITY), density);
      for (const id of SOURCES) {
        map.addSource(id, { type: 'geojson', data: this.shapes.get(id) ?? NOTHING });
      }
      for (const layer of layers(colors)) map.addLayer(layer);
    });
  }

  setZones(zones: Zones | undefined): void {
    const type = 'MultiPolygon';
    this.draw('outside', zones && { type, coordinates: outsidePolygons(zones) });
    this.draw('noParking', zones && { type, coordinates: noParkingPolygons(zones) });
  }

  setRoute(route: readonly LatLng[] | undefined): void {
    const coordinates = route?.map(({ lat, lng }) => [lng, lat]);
    this.draw('route', coordinates && { type: 'LineString', coordinates });
  }

  private draw(id: SourceId, shape = NOTHING): void {
    this.shapes.set(id, shape);
    void this.map.getSource<GeoJSONSource>(id)?.setData(shape);
  }
}
