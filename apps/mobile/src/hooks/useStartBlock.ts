import { checkStartPosition, START_RADIUS_M, startDistanceM } from '@scooter/core';
import type { LatLng } from '@scooter/core/api';
import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';
import { useHasConnection } from './useHasConnection';
import { usePosition } from './usePosition';

/** Why the rider cannot slide to start yet. */
export function useStartBlock(vehicle: LatLng): string | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, position } = usePosition();
  if (!useHasConnection()) return t('ride.noConnection.start');
  if (!position) return t(`ride.reservation.${status}`);
  const check = checkStartPosition(position, vehicle);
  if (check === 'ok') return undefined;
  if (check === 'imprecise') return t('ride.reservation.imprecise');
  return t('ride.reservation.tooFar', {
    distance: format.distance(startDistanceM(position, vehicle)),
    limit: format.distance(START_RADIUS_M),
  });
}
