import { RESERVATION_MINUTES, VEHICLE_TYPES, type VehicleType } from '@scooter/core';
import type { City, Tariff } from '@scooter/core/api';
import { withJsonArray, type RawJson } from '../../../platform';
import { AWAITING_LOCK, DEFAULT_FULL_RANGE_KM, type Fleet, type LiveVehicle } from '../../fleet';
import { FEED_LANGUAGE, localised } from './envelope';

const KINDS: Record<VehicleType, { name: string; formFactor: string; propulsion: string }> = {
  scooter: { name: 'Electric moped', formFactor: 'moped', propulsion: 'electric' },
  bike: { name: 'Electric bike', formFactor: 'bicycle', propulsion: 'electric_assist' },
};

export function vehicleTypes(city: City, fleet: Fleet): object {
  const vehicles = fleet.inCity(city.id);
  return {
    vehicle_types: offersOf(city).map(({ type }) => ({
      vehicle_type_id: type,
      name: localised(KINDS[type].name),
      form_factor: KINDS[type].formFactor,
      propulsion_type: KINDS[type].propulsion,
      max_range_meters: Math.round(longestRangeKm(vehicles, type) * 1000),
      return_constraint: 'free_floating',
      default_reserve_time: RESERVATION_MINUTES,
      default_pricing_plan_id: type,
    })),
  };
}

export function pricingPlans(city: City): object {
  const money = new Intl.NumberFormat(FEED_LANGUAGE, {
    style: 'currency',
    currency: city.currency,
  });
  const price = (cents: number): string => money.format(cents / 100);
  return {
    plans: offersOf(city).map(({ type, tariff }) => ({
      plan_id: type,
      name: localised(KINDS[type].name),
      currency: city.currency,
      price: tariff.unlockFeeCents / 100,
      is_taxable: false,
      per_min_pricing: [{ start: 0, rate: tariff.perMinuteCents / 100, interval: 1 }],
      description: localised(
        `${price(tariff.unlockFeeCents)} to unlock, then ${price(tariff.perMinuteCents)} a minute, ` +
          `or ${price(tariff.pausedPerMinuteCents)} while paused. VAT and insurance included.`,
      ),
    })),
  };
}

/**
 * Sorted by the random public id, and with no report times, so that neither the order nor the
 * rhythm of reports links the two ends of a trip.
 */
export function vehicleStatus(city: City, fleet: Fleet): Promise<RawJson> {
  const isListed = (vehicle: LiveVehicle): boolean =>
    city.tariffs[vehicle.type] !== undefined &&
    !mayHaveRider(vehicle) &&
    isInTheStreet(vehicle, city);
  // Also before writing, or a trip that ended meanwhile would show its new id in the old one's place.
  const vehicles = fleet.inCityByPublicId(city.id).filter(isListed);
  return withJsonArray({}, 'vehicles', vehicles, (vehicle) =>
    isListed(vehicle) ? JSON.stringify(statusOf(vehicle, fleet)) : null,
  );
}

function statusOf(vehicle: LiveVehicle, fleet: Fleet): object {
  return {
    vehicle_id: vehicle.publicId,
    vehicle_type_id: vehicle.type,
    pricing_plan_id: vehicle.type,
    lat: toSixDecimals(vehicle.lat),
    lon: toSixDecimals(vehicle.lng),
    is_reserved: vehicle.state === 'reserved',
    is_disabled: vehicle.state !== 'reserved' && !fleet.isRentable(vehicle.id),
    current_fuel_percent: vehicle.batteryPct / 100,
    current_range_meters: Math.round(vehicle.fullRangeKm * vehicle.batteryPct * 10),
  };
}

/** A box that has never reported has no position, and a duplicate may be the same moped again. */
function isInTheStreet(
  { cityId, retiredAt, isDuplicate, imei, report }: LiveVehicle,
  city: City,
): boolean {
  return cityId === city.id && !retiredAt && !isDuplicate && (imei === null || report !== null);
}

/** A vehicle that has not locked since its trip may still be moving. */
function mayHaveRider({ state }: LiveVehicle): boolean {
  return state === 'in_trip' || state === AWAITING_LOCK;
}

function offersOf(city: City): { type: VehicleType; tariff: Tariff }[] {
  return VEHICLE_TYPES.flatMap((type) => {
    const tariff = city.tariffs[type];
    return tariff ? [{ type, tariff }] : [];
  });
}

function longestRangeKm(vehicles: readonly LiveVehicle[], type: VehicleType): number {
  const longestKm = vehicles
    .filter((vehicle) => vehicle.type === type)
    .reduce((km, vehicle) => Math.max(km, vehicle.fullRangeKm), 0);
  return longestKm || DEFAULT_FULL_RANGE_KM[type];
}

function toSixDecimals(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}
