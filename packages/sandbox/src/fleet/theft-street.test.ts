import { followVehicle, offsetByM, suspectCarrying } from '@scooter/core';
import type { Suspicion, Track } from '@scooter/core';
import { expect, it } from 'vitest';
import { seededRandom } from '../seeded-random';
import { BAD_STREET, StreetNoise } from './street-noise';

/** For the full figures: `THEFT_VEHICLES=50000 npx vitest run theft-street`. */
const VEHICLES = Number(process.env.THEFT_VEHICLES ?? 200);
const REPORT_MS = 45_000;
const HOME = { lat: 41.3874, lng: 2.1686 };
const minutes = (count: number) => count * 60_000;

/** When a locked vehicle in a bad street first raises an alarm, given how far east it truly is. */
function alarmTime(seed: string, untilMs: number, eastMAt: (at: number) => number): number | null {
  const noise = new StreetNoise(seed, BAD_STREET);
  let track: Track | null = null;
  let suspicion: Suspicion | null = null;
  for (let at = 0; at <= untilMs; at += REPORT_MS) {
    const fix = noise.fixOf(offsetByM(HOME, eastMAt(at), 0), at);
    const next = followVehicle(track, { at, fix, speedKmh: 0, odometerM: 0, locked: true });
    suspicion = track && suspectCarrying(suspicion, track, next);
    if (suspicion?.missingProofs === 0) return at;
    track = next;
  }
  return null;
}

function report(line: string) {
  if (process.env.THEFT_VEHICLES) console.log(line);
}

it('raises no alarm for a vehicle that stands all day', { timeout: 3_600_000 }, () => {
  let alarms = 0;
  for (let index = 0; index < VEHICLES; index++)
    if (alarmTime(`parked ${index}`, minutes(24 * 60), () => 0) !== null) alarms += 1;
  report(`${alarms} false alarms in ${VEHICLES} vehicle-days`);
  expect(alarms).toBeLessThanOrEqual(VEHICLES / 10_000);
});

it('takes a fix that froze unseen during a ride for no place to be carried from', () => {
  const readings = [
    { eastM: 0, odometerM: 0, locked: true },
    { eastM: 9, odometerM: 0, locked: false },
    // The receiver froze at 400 m, in reports that were lost.
    ...Array.from({ length: 6 }, (_, index) => ({ eastM: 400, odometerM: 900, locked: index > 0 })),
    ...[900, 905, 898, 903, 901, 896].map((eastM) => ({ eastM, odometerM: 900, locked: true })),
  ];
  let track: Track | null = null;
  let suspicion: Suspicion | null = null;
  for (const [index, { eastM, ...reading }] of readings.entries()) {
    const fix = offsetByM(HOME, eastM, 0);
    const next = followVehicle(track, { at: index * REPORT_MS, fix, speedKmh: 0, ...reading });
    suspicion = track && suspectCarrying(suspicion, track, next);
    expect(suspicion?.missingProofs).not.toBe(0);
    track = next;
  }
});

it.each([
  { how: 'in a van, after an hour at rest', restMs: minutes(60), kmh: [20, 90], km: [0.5, 150] },
  { how: 'wheeled away, after an hour', restMs: minutes(60), kmh: [3, 5], km: [0.5, 2] },
  { how: 'in a van, as soon as it is first heard', restMs: 0, kmh: [20, 90], km: [20, 150] },
])('catches one that is carried off $how', { timeout: 3_600_000 }, ({ how, restMs, kmh, km }) => {
  const random = seededRandom(13);
  const between = ([least = 0, most = 0]: number[]) => least + (most - least) * random();
  const delays: number[] = [];
  for (let index = 0; index < VEHICLES; index++) {
    const [speedKmh, farM] = [between(kmh), between(km) * 1000];
    const eastMAt = (at: number) => Math.min(farM, (Math.max(0, at - restMs) * speedKmh) / 3600);
    const at = alarmTime(`${how} ${index}`, restMs + minutes(60), eastMAt);
    if (at !== null && at > restMs) delays.push((at - restMs) / 60_000);
  }
  delays.sort((a, b) => a - b);
  const after = (share: number) => delays[Math.floor(delays.length * share)]?.toFixed(1);
  report(`${how}: ${delays.length} of ${VEHICLES}, median ${after(0.5)} min, p99 ${after(0.99)}`);
  expect(delays.length).toBeGreaterThanOrEqual(VEHICLES * 0.99);
});
