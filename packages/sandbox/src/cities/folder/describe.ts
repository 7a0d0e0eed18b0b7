import { type Currency, VEHICLE_TYPES, type VehicleType } from '@scooter/core';
import type { Tariff } from '@scooter/core/api';
import type { FolderCity } from './read-city-folder';

const PLURALS: Record<VehicleType, string> = { scooter: 'scooters', bike: 'bikes' };

/** What was read from a folder, as lines to print. */
export function describeFolder(dir: string, read: FolderCity): string[] {
  const { city, vehicles } = read;
  const inService = vehicles.filter(({ state }) => state === 'available').length;
  const byType = VEHICLE_TYPES.flatMap((type) => {
    const tariff = city.tariffs[type];
    const count = vehicles.filter((vehicle) => vehicle.type === type).length;
    return tariff
      ? [`  ${count} ${PLURALS[type]} at ${describeTariff(tariff, city.currency)}`]
      : [];
  });
  return [
    `Read ${city.name} (${city.timeZone}) from ${dir}`,
    `  ${read.areaKm2.toFixed(1)} km² to park in; ${read.skippedZones} shapes skipped, ${read.repairedZones} repaired`,
    `  ${vehicles.length} vehicles: ${inService} neither disabled nor reserved, ${read.vehiclesOnLegalGround} on legal ground`,
    ...(read.vehiclesWithoutPosition > 0
      ? [`  ${read.vehiclesWithoutPosition} more left out, since they have no position`]
      : []),
    ...byType,
    ...(read.hasPrices ? [] : ['  The folder has no prices, so these are the demo tariffs']),
  ];
}

function describeTariff(tariff: Tariff, currency: Currency): string {
  const money = new Intl.NumberFormat('en', { style: 'currency', currency });
  const price = (cents: number): string => money.format(cents / 100);
  return `${price(tariff.unlockFeeCents)} + ${price(tariff.perMinuteCents)} a minute, ${price(tariff.pausedPerMinuteCents)} paused`;
}
