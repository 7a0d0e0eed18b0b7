import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import type { ParkingIndex } from '@scooter/core';
import type { LatLng } from '@scooter/core/api';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Fact } from '../vehicle/Fact';

const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
/** Rounding up by this much leads the rider past the border, and keeps the figure from flickering. */
const STEP_M = 10;

/** The arrow points as on the map, where north is always up. */
export function WayToPark({ index, lat, lng }: LatLng & { index: ParkingIndex }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const way = useMemo(() => index.wayToLegal({ lat, lng }), [index, lat, lng]);
  if (!way) return null;
  const point = COMPASS[Math.round((way.bearingDegrees / 360) * COMPASS.length)] ?? 'n';
  const text = t('ride.trip.wayToPark', {
    distance: format.distance((Math.floor(way.distanceM / STEP_M) + 1) * STEP_M),
    direction: t(`ride.compass.${point}`),
  });
  return <Fact icon={faArrowUp} turnDegrees={way.bearingDegrees} color="text" text={text} />;
}
