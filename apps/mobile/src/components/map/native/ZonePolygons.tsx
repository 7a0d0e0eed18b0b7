import type { Zones } from '@scooter/core/api';
import { memo, useMemo, type ReactElement } from 'react';
import { Polygon, type LatLng as Coordinate, type MapPolygonProps } from 'react-native-maps';
import { CITY_ZOOM } from '../../../contexts/theme/tokens';
import { useTheme } from '../../../hooks/useTheme';
import type { Bounds, Viewport } from '../../../types/map';
import { boundsOf } from '../camera';
import { withMargin } from '../clustering';
import {
  NO_PARKING_OPACITY,
  noParkingPolygons,
  OUTSIDE_OPACITY,
  outsidePolygons,
  ringPoints,
  type Polygon as Rings,
} from '../zoneShapes';
import { toCoordinate } from './googleCamera';

interface Shape {
  key: string;
  bounds: Bounds;
  outline: Coordinate[];
  holes: Coordinate[][];
}

function toShape(rings: Rings, index: number): Shape {
  const [outline = [], ...holes] = rings.map(ringPoints);
  // On iOS a mounted polygon takes a new outline only if its number of points differs.
  const checksum = outline.reduce((sum, { lat, lng }) => sum + lat + Math.PI * lng, 0);
  return {
    key: `${index} ${checksum}`,
    bounds: boundsOf(outline),
    outline: outline.map(toCoordinate),
    holes: holes.map((hole) => hole.map(toCoordinate)),
  };
}

function overlaps(a: Bounds, b: Bounds): boolean {
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}

function withOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** A city can have over a thousand no-parking areas, so only those in a close view are mounted. */
export const ZonePolygons = memo(function ZonePolygons({
  zones,
  viewport,
}: {
  zones: Zones;
  viewport: Viewport;
}): ReactElement {
  const { colors } = useTheme();
  const outside = useMemo(() => outsidePolygons(zones).map(toShape), [zones]);
  const noParking = useMemo(() => noParkingPolygons(zones).map(toShape), [zones]);
  const view = withMargin(viewport.bounds);
  const isClose = Math.round(viewport.zoom) >= CITY_ZOOM;

  const draw = (shapes: Shape[], paint: Partial<MapPolygonProps>): ReactElement[] =>
    shapes
      .filter(({ bounds }) => overlaps(bounds, view))
      .map(({ key, outline, holes }) => (
        <Polygon key={key} coordinates={outline} holes={holes} {...paint} />
      ));

  return (
    <>
      {draw(outside, {
        fillColor: withOpacity(colors.muted, OUTSIDE_OPACITY),
        strokeColor: colors.brand,
        strokeWidth: 2,
        zIndex: 1,
      })}
      {draw(isClose ? noParking : [], {
        fillColor: withOpacity(colors.danger, NO_PARKING_OPACITY),
        strokeColor: colors.danger,
        zIndex: 2,
      })}
    </>
  );
});
