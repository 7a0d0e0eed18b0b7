import AsyncStorage from '@react-native-async-storage/async-storage';
import { LostConnection } from './LostConnection';

const SINCE = '2027-01-05T10:00:00.000Z';
const LATER = '2027-01-05T10:10:00.000Z';
const trip = { id: 'trip-1', distanceKm: 3, timeline: [] };

const told = (lost: LostConnection, tripId = trip.id) =>
  lost.tell(tripId, async ({ offlineSince }) => offlineSince);
const failToTell = (lost: LostConnection) =>
  expect(lost.tell(trip.id, () => Promise.reject(new Error('Refused')))).rejects.toThrow();

function lostSince(instant: string): LostConnection {
  const lost = new LostConnection();
  lost.begin(trip.id, Date.parse(instant));
  return lost;
}

beforeEach(() => AsyncStorage.clear());

test('the time outlives a failed call and a restart, and is told once', async () => {
  await failToTell(lostSince(SINCE));
  const restarted = lostSince(LATER);
  expect(await told(restarted)).toBe(SINCE);
  expect(await told(restarted)).toBeUndefined();
});

test('riding while offline keeps it, since the server bills up to the last movement', async () => {
  const lost = lostSince(SINCE);
  lost.follow(trip, Date.parse(LATER));
  lost.follow({ ...trip, distanceKm: 3.02 }, Date.parse(LATER));
  lost.begin(trip.id, Date.parse(LATER));
  lost.follow({ ...trip, distanceKm: 5 }, Date.parse(LATER));
  expect(await told(lost)).toBe(SINCE);
});

test.each([
  { what: 'riding on', next: { ...trip, distanceKm: 3.1 } },
  { what: 'a resume', next: { ...trip, timeline: [{ kind: 'resumed' as const, at: LATER }] } },
  { what: 'another trip', next: { ...trip, id: 'trip-2' } },
])('$what forgets it', async ({ next }) => {
  const lost = lostSince(SINCE);
  lost.follow(trip, Date.parse(LATER));
  lost.follow(next, Date.parse(LATER));
  expect(await told(lost)).toBeUndefined();
});

test('it is never told of another trip', async () => {
  expect(await told(lostSince(SINCE), 'trip-2')).toBeUndefined();
});

test('the time online between two losses, and after them, is not claimed', async () => {
  const lost = lostSince(SINCE);
  lost.follow(trip, Date.parse(LATER));
  lost.begin(trip.id, Date.parse('2027-01-05T15:00:00.000Z'));
  lost.follow(trip, Date.parse('2027-01-05T15:01:00.000Z'));
  expect(await lost.tell(trip.id, async (offline) => offline)).toEqual({
    offlineSince: '2027-01-05T14:50:00.000Z',
    offlineUntil: '2027-01-05T15:01:00.000Z',
  });
});
