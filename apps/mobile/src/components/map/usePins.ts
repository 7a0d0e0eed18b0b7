import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { FleetMapProps, MapPlace, Viewport } from '../../types/map';
import { groupVehicles, type VehicleGroup } from './clustering';
import type { PinLook } from './pinArt';
import { clusterLook, pinName, vehicleLook } from './pinSteps';

export interface Pin {
  /** The id of its vehicle or place. A cluster borrows one of its vehicles'. */
  id: string;
  lat: number;
  lng: number;
  look: PinLook;
  label: string;
  isSelected: boolean;
}

export function isSamePin(a: Pin, b: Pin): boolean {
  return (
    a.lat === b.lat &&
    a.lng === b.lng &&
    a.label === b.label &&
    a.isSelected === b.isSelected &&
    pinName(a.look) === pinName(b.look)
  );
}

function groupPin({ leader, count, at }: VehicleGroup, isStale: boolean, t: TFunction): Pin {
  const pin = { id: leader.id, lat: at.lat, lng: at.lng, isSelected: false };
  if (count > 1) {
    return { ...pin, look: clusterLook(count, isStale), label: t('map.cluster', { total: count }) };
  }
  const label = t('map.pin', {
    type: t(`common.${leader.type}`),
    plate: leader.plate,
    battery: leader.batteryPct,
    range: Math.floor(leader.rangeKm),
  });
  return { ...pin, look: vehicleLook(leader, isStale), label };
}

function placePin({ id, lat, lng, name }: MapPlace): Pin {
  return { id, lat, lng, look: { kind: 'place' }, label: name, isSelected: false };
}

/** What each platform's map draws. */
export function usePins(
  { vehicles, places, selectedId, isStale = false }: FleetMapProps,
  viewport: Viewport | null,
): Pin[] {
  const { t } = useTranslation();
  return useMemo(() => {
    const others = vehicles?.filter(({ id }) => id !== selectedId) ?? [];
    const groups = viewport ? groupVehicles(others, viewport) : [];
    const selected = vehicles?.find(({ id }) => id === selectedId);
    if (selected) groups.push({ leader: selected, count: 1, at: selected });
    return [
      ...groups.map((group) => groupPin(group, isStale, t)),
      ...(places ?? []).map(placePin),
    ].map((pin) => (pin.id === selectedId ? { ...pin, isSelected: true } : pin));
  }, [vehicles, places, selectedId, isStale, viewport, t]);
}
