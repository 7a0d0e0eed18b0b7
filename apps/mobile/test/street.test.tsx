import AsyncStorage from '@react-native-async-storage/async-storage';
import { offsetByM, fareAt } from '@scooter/core';
import type { Trip } from '@scooter/core/api';
import { beginRide, freshVehicle, type Ride } from '@scooter/sandbox/testing/ride';
import { readTrip } from '@scooter/sandbox/testing/ride-checks';
import { render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { App } from '../src/App';
import { openApp, press, sandbox } from './support/app';
import { phone } from './support/phone';

const ADDED_SINCE_FIRST_RELEASE: (keyof Trip)[] = [
  'reservedTariff',
  'freeTime',
  'freeSeconds',
  'bestPrice',
  'waiver',
  'locked',
  'locatedAt',
  'resumableUntil',
  'reportedParts',
  'isWithdrawn',
];

let finishesSent: { offlineSince?: string }[];
let isFinishDown: boolean;
beforeEach(() => {
  finishesSent = [];
  isFinishDown = false;
});
axios.interceptors.request.use((request) => {
  if (!request.url?.endsWith('/finish') || !phone.hasNetwork) return request;
  finishesSent.push(request.data);
  const outage = { status: 503, statusText: '', headers: {}, data: { code: 'unavailable' } };
  if (isFinishDown) request.adapter = async (config) => ({ ...outage, config });
  return request;
});

const expectStored = (key: string, text: string) =>
  waitFor(async () => expect(await AsyncStorage.getItem(key)).toContain(text));

async function openParked(): Promise<Ride> {
  const ride = await beginRide(sandbox);
  await ride.rider.call('POST /trips/:id/park', { params: ride.params, body: {} });
  await openApp(ride.rider, ride.vehicle);
  await press(/helmets/, 'checkbox');
  return ride;
}

test('the meter prices a trip with free time and a best price as the server does', async () => {
  const ride = await beginRide(sandbox);
  const { rider, params } = ride;
  const offlineSince = (await sandbox.advance(120)).toISOString();
  await sandbox.advance(600);
  await rider.call('POST /trips/:id/pause', { params, body: { offlineSince } });
  await sandbox.advance(7 * 3600);

  const trip = await readTrip(ride);
  const { costCents, costLines, freeSeconds } = trip;
  expect(freeSeconds.no_connection).toBeGreaterThanOrEqual(600);
  expect(costLines.at(-1)?.kind).toBe('best_price');
  expect(fareAt(trip, Date.parse(trip.endAt!))).toMatchObject({
    costCents,
    costLines,
    freeSeconds,
  });
});

test('a queued finish says since when the phone was offline', async () => {
  const ride = await openParked();
  phone.hasNetwork = false;
  await expectStored('lampo.lostConnection', ride.trip.id);
  const { since } = JSON.parse((await AsyncStorage.getItem('lampo.lostConnection'))!);
  await press('Take the parking photo');
  await screen.findByText(/^Your trip ended at/);

  phone.hasNetwork = true;
  await screen.findByText('Photo taken');
  expect((await readTrip(ride)).freeTime).toMatchObject([{ reason: 'no_connection' }]);
  expect(finishesSent.at(-1)?.offlineSince).toBe(since);
});

test('a finish held up by our outage is dropped once the trip shows a later resume', async () => {
  const ride = await openParked();
  isFinishDown = true;
  await press('Take the parking photo');
  await screen.findByText('We can’t lock it just yet');

  // The server never hears this finish, so only the app can have dropped it.
  await ride.rider.call('POST /trips/:id/resume', { params: ride.params });
  await screen.findByText('You can park here');
  await expectStored('lampo.finishes', '[]');
  expect((await readTrip(ride)).state).toBe('riding');
});

test('what the first release stored opens offline, and its finish is delivered', async () => {
  const ride = await openParked();
  await expectStored('lampo.cache', '"finishing"');
  phone.hasNetwork = false;
  await press('Take the parking photo');
  await screen.findByText(/^Your trip ended at/);
  screen.unmount();

  const added = [...ADDED_SINCE_FIRST_RELEASE, 'helmetStored', 'takenAt'];
  for (const key of ['lampo.cache', 'lampo.finishes', 'lampo.photoQueue']) {
    const old = JSON.stringify(JSON.parse((await AsyncStorage.getItem(key))!), (name, value) => {
      if (name === 'buster') return value.replace(/^test/, '1.0.0');
      return added.includes(name) ? undefined : value;
    });
    await AsyncStorage.setItem(key, old);
  }
  render(<App />);
  await screen.findByText(/^Your trip ended at/);

  phone.hasNetwork = true;
  await waitFor(async () =>
    expect(await readTrip(ride)).toMatchObject({
      endReason: 'finished',
      parkingPhotoUrl: expect.any(String),
    }),
  );
});

test('far from a paused vehicle, the map draws the way back and resuming asks first', async () => {
  const ride = await beginRide(sandbox);
  await ride.rider.call('POST /trips/:id/pause', { params: ride.params });
  const phoneAt = offsetByM(ride.vehicle, 0, 2000);
  await openApp(ride.rider, phoneAt);
  await screen.findByText('Your vehicle is 2 km away');
  const [way] = await screen.findAllByTestId('polyline');
  expect(way.props.coordinates[0]).toEqual({ latitude: phoneAt.lat, longitude: phoneAt.lng });

  await press(/^Resume/);
  await screen.findByText('Unlock from here?');
  expect((await readTrip(ride)).locked).toBe(true);
  await press('Unlock anyway');
  await waitFor(async () => expect((await readTrip(ride)).state).toBe('riding'));
});

test('a bike has no top case or helmet, and its fault report delivers a photo', async () => {
  const rider = await sandbox.rider();
  const vehicle = await freshVehicle(rider, { type: 'bike' });
  const { trip } = await beginRide(sandbox, { rider, vehicle });
  await openApp(rider, vehicle);
  await screen.findByText('You can park here');
  expect(screen.queryByRole('button', { name: 'Open the top case' })).toBeNull();

  await press('Report a fault');
  await press('Tyres', 'radio');
  expect(screen.queryByRole('radio', { name: 'Helmet' })).toBeNull();
  await press('Add a photo (optional)');
  await press('Take the photo');
  await screen.findByText('Remove the photo');
  await press('Send');

  await screen.findByText(/We’ve taken the vehicle out of service/);
  const admin = await sandbox.admin();
  await waitFor(async () =>
    expect((await admin.call('GET /ops/damage-reports')).items).toContainEqual(
      expect.objectContaining({ tripId: trip.id, part: 'tyres', hasPhoto: true }),
    ),
  );
});
