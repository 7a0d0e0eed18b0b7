import { offsetByM } from '@scooter/core';
import type { LatLng, Zones } from '@scooter/core/api';
import type { FeatureCollection, Geometry, Position } from 'geojson';
import type { Pin } from '../pins';
import { noParkingPolygons } from '../zoneShapes';
import type { Shapes } from './Shapes';

const RING_RADII_M = [100, 250, 500, 1000];
const RING_POINTS = 96;

type Source = 'countries' | 'rings' | 'ringNames' | 'banNames' | 'placeNames';

const toPosition = ({ lng, lat }: LatLng): Position => [lng, lat];
const toPoint = (place: LatLng): Geometry => ({ type: 'Point', coordinates: toPosition(place) });

function circle(centre: LatLng, radiusM: number): Geometry {
  const ring = Array.from({ length: RING_POINTS + 1 }, (_, step) => {
    const angle = (2 * Math.PI * (step % RING_POINTS)) / RING_POINTS;
    return toPosition(offsetByM(centre, radiusM * Math.cos(angle), radiusM * Math.sin(angle)));
  });
  return { type: 'Polygon', coordinates: [ring] };
}

function collection(shapes: [geometry: Geometry, name?: string][]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: shapes.map(([geometry, name]) => ({
      type: 'Feature',
      geometry,
      properties: { name },
    })),
  };
}

/** What orients a rider on a map with no streets: distance rings, names and coastlines. */
export class Bearings {
  private hasCountries = false;

  constructor(private readonly shapes: Shapes<Source>) {}

  setPosition(rider: LatLng | null | undefined, formatDistance: (metres: number) => string): void {
    const rings = rider ? RING_RADII_M.map((radiusM) => ({ centre: rider, radiusM })) : [];
    const names = rings.flatMap(({ centre, radiusM }) =>
      [radiusM, -radiusM].map((northM): [Geometry, string] => [
        toPoint(offsetByM(centre, 0, northM)),
        formatDistance(radiusM),
      ]),
    );
    this.shapes.draw(
      'rings',
      collection(rings.map(({ centre, radiusM }) => [circle(centre, radiusM)])),
    );
    this.shapes.draw('ringNames', collection(names));
  }

  setZones(zones: Zones | undefined, banName: string): void {
    const bans = zones ? noParkingPolygons(zones) : [];
    this.shapes.draw(
      'banNames',
      collection(bans.map((coordinates) => [{ type: 'Polygon', coordinates }, banName])),
    );
  }

  setPlaces(pins: readonly Pin[]): void {
    const places = pins.filter(({ look }) => look.kind === 'place');
    this.shapes.draw('placeNames', collection(places.map((pin) => [toPoint(pin), pin.label])));
    if (this.hasCountries) return;
    this.hasCountries = true;
    // Only places lie far enough apart to need the countries, and the map works without them.
    import('./countries')
      .then(({ countries }) => this.shapes.draw('countries', countries()))
      .catch(() => undefined);
  }
}
