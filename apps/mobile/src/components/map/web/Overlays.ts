import type { Palette } from '@scooter/core';
import type { LatLng, Zones } from '@scooter/core/api';
import type { LayerSpecification } from 'maplibre-gl';
import { noParkingPolygons, OUTSIDE_OPACITY, outsidePolygons } from '../zoneShapes';
import type { Shapes } from './Shapes';

export function overlayLayers(colors: Palette): LayerSpecification[] {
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
    // A street style may be light in the dark theme, or dark in the light one.
    {
      id: 'routeCasing',
      source: 'route',
      type: 'line',
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': colors.surface, 'line-width': 9 },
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

/** The zones and the route. */
export class Overlays {
  constructor(private readonly shapes: Shapes<'outside' | 'noParking' | 'route'>) {}

  setZones(zones: Zones | undefined): void {
    const type = 'MultiPolygon';
    this.shapes.draw('outside', zones && { type, coordinates: outsidePolygons(zones) });
    this.shapes.draw('noParking', zones && { type, coordinates: noParkingPolygons(zones) });
  }

  setRoute(route: readonly LatLng[] | undefined): void {
    const coordinates = route?.map(({ lat, lng }) => [lng, lat]);
    this.shapes.draw('route', coordinates && { type: 'LineString', coordinates });
  }
}
