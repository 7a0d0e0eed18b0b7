import { VEHICLE_TYPES } from '@scooter/core';
import type { MapVehicle } from '../../types/map';
import type { PinLook } from './pinArt';

// Markers with views inside them clip or vanish on Android, so phones show ready-made images.
// Figures are therefore rounded down to these steps, which keeps the set of images small.
const BARS = [1, 2, 3, 4, 5];
const RANGES_KM = [2, 5, 10, 20, 30, 40, 50, 60, 70, 80, 100];
const COUNTS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50, 100, 200, 500];

function stepAtMost(steps: readonly number[], value: number): number {
  return steps.findLast((step) => step <= value) ?? Math.min(...steps);
}

export function vehicleLook(
  { type, batteryPct, rangeKm }: Pick<MapVehicle, 'type' | 'batteryPct' | 'rangeKm'>,
  isStale: boolean,
): PinLook {
  if (isStale) return { kind: 'staleVehicle', type };
  const bars = stepAtMost(BARS, Math.ceil(batteryPct / 20));
  return { kind: 'vehicle', type, bars, range: String(stepAtMost(RANGES_KM, rangeKm)) };
}

export function clusterLook(count: number, isStale: boolean): PinLook {
  const step = stepAtMost(COUNTS, count);
  return { kind: 'cluster', count: step < 10 ? String(step) : `${step}+`, isStale };
}

/** The frame that goes behind a selected pin. */
export function selectionLook(look: PinLook): PinLook {
  return { kind: 'selection', isWide: look.kind === 'vehicle' };
}

/** Names a look, and so its image file. */
export function pinName(look: PinLook): string {
  switch (look.kind) {
    case 'vehicle':
      return `${look.type}_${look.bars}_${look.range}`;
    case 'staleVehicle':
      return `${look.type}_stale`;
    case 'cluster':
      return `cluster_${parseInt(look.count)}${look.isStale ? '_stale' : ''}`;
    case 'place':
      return 'place';
    case 'selection':
      return look.isWide ? 'selection_wide' : 'selection';
  }
}

export function everyPinLook(): PinLook[] {
  const vehicles = VEHICLE_TYPES.flatMap((type): PinLook[] => [
    { kind: 'staleVehicle', type },
    ...BARS.flatMap((bars) =>
      RANGES_KM.map((rangeKm) => vehicleLook({ type, batteryPct: bars * 20, rangeKm }, false)),
    ),
  ]);
  const clusters = COUNTS.flatMap((count) => [clusterLook(count, false), clusterLook(count, true)]);
  const selections = [true, false].map((isWide): PinLook => ({ kind: 'selection', isWide }));
  return [...vehicles, ...clusters, ...selections, { kind: 'place' }];
}
