import { offsetByM } from '@scooter/core';
import type {
  City,
  LatLng,
  Position,
  RequestOf,
  Reservation,
  Trip,
  Vehicle,
} from '@scooter/core/api';
import sharp from 'sharp';
import { BOX_PLATE_PREFIX } from '../cities/demo/boxes';
import type { Client, Reply } from './client';
import type { Driver, Rider } from './driver';

/** One rider on one vehicle: what the steps below work on. */
export interface Ride {
  rider: Rider;
  vehicle: Vehicle;
  trip: Trip;
  /** To spread into a request about the trip. */
  params: { id: string };
}

export interface RideOptions {
  rider?: Rider;
  vehicle?: Vehicle;
}

interface Wanted {
  cityId?: string;
  type?: Vehicle['type'];
  /** One of the demo's Teltonika twins. */
  hasBox?: boolean;
}

const handedOut = new Set<string>();

export const standingAt = ({ lat, lng }: LatLng): Position => ({ lat, lng, accuracyM: 5 });

export function parkingPhoto(background = '#889'): Promise<Buffer> {
  return sharp({ create: { width: 640, height: 480, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

export async function cityNamed(client: Client, name = 'Barcelona'): Promise<City> {
  const city = (await client.call('GET /cities')).items.find((each) => each.name === name);
  if (!city) throw new Error(`There is no city named ${name}`);
  return city;
}

/** An available vehicle that this function has not given out before, so that tests stay apart. */
export async function freshVehicle(
  rider: Rider,
  { cityId, type = 'scooter', hasBox = false }: Wanted = {},
): Promise<Vehicle> {
  const query = { cityId: cityId ?? (await cityNamed(rider)).id, type };
  const { items } = await rider.call('GET /vehicles', { query });
  const vehicle = items.find(
    ({ id, plate, batteryPct }) =>
      batteryPct >= 30 && plate.startsWith(BOX_PLATE_PREFIX) === hasBox && !handedOut.has(id),
  );
  if (!vehicle) throw new Error('No fresh vehicle is left');
  handedOut.add(vehicle.id);
  return vehicle;
}

export async function reserve(rider: Rider, vehicle?: Vehicle): Promise<Reservation> {
  const { id } = vehicle ?? (await freshVehicle(rider));
  return rider.call('POST /reservations', { body: { vehicleId: id } });
}

/** Reserves and slides to start, which leaves the trip `starting`. */
export async function slideToStart(driver: Driver, options: RideOptions = {}): Promise<Ride> {
  const rider = options.rider ?? (await driver.rider());
  const { id, vehicle } = await reserve(rider, options.vehicle);
  const body = { reservationId: id, position: standingAt(vehicle) };
  const trip = await rider.call('POST /trips', { body });
  return { rider, vehicle, trip, params: { id: trip.id } };
}

/** Reserves, slides and unlocks, which leaves the trip `riding`. */
export async function beginRide(driver: Driver, options: RideOptions = {}): Promise<Ride> {
  const ride = await slideToStart(driver, options);
  return { ...ride, trip: await ride.rider.call('POST /trips/:id/start', { params: ride.params }) };
}

/** Parks where the vehicle stands and finishes, with a photo taken now that is not uploaded. */
export async function finishRide(driver: Driver, { rider, params }: Ride): Promise<Trip> {
  await rider.call('POST /trips/:id/park', { params, body: {} });
  const body = { helmetStored: true, photoTakenAt: (await driver.now()).toISOString() };
  return rider.call('POST /trips/:id/finish', { params, body });
}

/** The finish alone, for a photo taken earlier. */
export function sendFinish(
  { rider, params }: Ride,
  photoAt: Date,
  more: RequestOf<'POST /trips/:id/finish'>['body'] = {},
): Promise<Reply<Trip>> {
  return rider.send('POST /trips/:id/finish', {
    params,
    body: { helmetStored: true, photoTakenAt: photoAt.toISOString(), ...more },
  });
}

export async function uploadPhoto({ rider, params }: Ride): Promise<void> {
  await rider.call('PUT /trips/:id/photo', { params, body: await parkingPhoto() });
}

/** From reserving to the uploaded photo. The vehicle stands still, so keep it under 30 minutes. */
export async function wholeRide(
  driver: Driver,
  { seconds = 61, ...options }: RideOptions & { seconds?: number } = {},
): Promise<Ride> {
  const ride = await beginRide(driver, options);
  await driver.advance(seconds);
  await finishRide(driver, ride);
  await uploadPhoto(ride);
  return { ...ride, trip: await ride.rider.call('GET /trips/:id', { params: ride.params }) };
}

/** A spot about so far from a vehicle where its city allows parking. */
export async function legalSpotNear(
  client: Client,
  vehicle: Vehicle,
  metres: number,
): Promise<LatLng> {
  for (let degrees = 0; degrees < 360; degrees += 30) {
    const angle = (degrees * Math.PI) / 180;
    const spot = offsetByM(vehicle, metres * Math.sin(angle), metres * Math.cos(angle));
    const request = { params: { id: vehicle.cityId }, query: spot };
    if ((await client.call('GET /cities/:id/parking', request)).allowed) return spot;
  }
  throw new Error(`Parking is allowed nowhere ${metres} m from the vehicle`);
}
