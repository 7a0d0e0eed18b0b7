import type { AlertKind, Trip, Vehicle } from '@scooter/core/api';
import type { Driver, Rider } from './driver';
import type { Ride } from './ride';
import type { TestSandbox } from './test-sandbox';

export function readTrip({ rider, params }: Ride): Promise<Trip> {
  return rider.call('GET /trips/:id', { params });
}

export async function isOnMap(driver: Driver, { id, cityId }: Vehicle): Promise<boolean> {
  const onlooker = await driver.rider({ testCard: null });
  const { items } = await onlooker.call('GET /vehicles', { query: { cityId } });
  return items.some((vehicle) => vehicle.id === id);
}

/** What the simulated vehicle's lock really is, whatever the server believes. */
export function isLocked(
  { standIns }: TestSandbox,
  { id }: Pick<Vehicle, 'id'>,
): boolean | undefined {
  return standIns.fleet.simulator.get(id)?.condition.locked;
}

export async function openAlertsOf(driver: Driver, { trip }: Ride): Promise<AlertKind[]> {
  const admin = await driver.admin();
  const { items } = await admin.call('GET /ops/alerts', { query: { limit: 100 } });
  return items.filter(({ tripId }) => tripId === trip.id).map(({ kind }) => kind);
}

/** The kinds of a vehicle's open alerts, with or without a trip. */
export async function openAlertsOn(
  driver: Driver,
  { id }: Pick<Vehicle, 'id'>,
): Promise<AlertKind[]> {
  const { items } = await (await driver.admin()).call('GET /ops/alerts', { query: { limit: 100 } });
  return items.filter(({ vehicleId }) => vehicleId === id).map(({ kind }) => kind);
}

/** All the emails that a rider has been sent, as one text. */
export async function messagesTo(driver: Driver, rider: Rider): Promise<string> {
  const { email } = await rider.call('GET /me');
  await driver.advance(0);
  const { messages } = await driver.sandbox<{ messages: object[] }>(
    `inbox?to=${encodeURIComponent(email ?? '')}`,
  );
  return JSON.stringify(messages);
}

export const stepsOf = ({ timeline }: Trip): string[] => timeline.map(({ kind }) => kind);
