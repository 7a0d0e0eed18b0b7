import type { LatLng } from '../api';
import { distanceM } from '../geo';
import { STAYED_PUT_M } from './fair-meter';
import { berthAt, hasLeft, sightBerth } from './motion/berth';
import { noteBlindSpot, settleBlindSpot } from './motion/blind-spot';
import { isLost, judgeFix, type Sighting } from './motion/position';
import { CONFIRMING_FIXES, DRIFT_M, type Reading, usableFix } from './motion/reading';
import { emptyTrack, type Motion, type Track } from './motion/track';
import { leastRidingMs, type Roll, rollWheels } from './motion/wheels';

export { isInTouch, isSurelyParked } from './motion/parked';
export { CONFIRMING_FIXES, DRIFT_M, leastRidingMs, type Motion, type Reading, type Track };
export { BEYOND_DRIFT_M } from './motion/reading';
export { isSerious, suspectCarrying, type Suspicion } from './motion/suspicion';

const WALKING_KMH = 7;

/** Takes in one more reading. Wheels say whether a vehicle is ridden, and GPS says where it is. */
export function followVehicle(track: Track | null, reading: Reading): Track {
  const before = track ?? emptyTrack(reading);
  const { at, locked } = reading;
  const roll = rollWheels(before.memory.wheels, reading, at - before.at);
  // The steps below fill in this copy, and only ever replace its parts.
  // Spelt out, because V8 spreads these objects slowly and every report comes through here.
  const { place, locatedAt, riddenAt, stillSince, carriedAt, distanceM: riddenM } = before;
  const { isUntouched, position, berth, wheeledM, stoppedAt } = before.memory;
  const next: Track = {
    motion: 'standing',
    at,
    place,
    locatedAt,
    riddenAt,
    stillSince,
    carriedAt,
    distanceM: riddenM,
    memory: {
      locked,
      isUntouched,
      wheels: roll.wheels,
      position,
      berth,
      blindSpot: before.memory.blindSpot,
      wheeledM,
      stoppedAt,
    },
  };
  // Wheels that turn under a lock are being pushed or towed, which explains and costs nothing.
  const wasFree = !locked || !before.memory.locked;
  followStandstill(next, roll, wasFree);
  // A vehicle reports its unlock at once, so the gap before that report hides no ride.
  const mayHaveLeft = roll.rolledM > 0 || (roll.source === 'guess' && !before.memory.locked);
  next.memory.isUntouched =
    locked || (before.memory.isUntouched && !mayHaveLeft && reading.speedKmh === 0);
  if (wasFree) {
    followRide(next, before, roll);
    noteBlindSpot(next, before, roll);
  }

  const fix = usableFix(reading);
  const rolledM = wasFree ? roll.rolledM : 0;
  const rodeUnmeasured = next.memory.blindSpot?.hint === 'ridden';
  const sighting = judgeFix(before.memory.position, fix, rolledM, rodeUnmeasured);
  followPlace(next, sighting);
  const { blindSpot } = next.memory;
  if (rolledM > 0 || (blindSpot && sighting.finding !== 'here')) next.memory.berth = null;
  if (blindSpot) settleBlindSpot(next, blindSpot, sighting);
  if (fix && sighting.finding !== 'nothing') followCarrying(next, before, fix, sighting);
  return next;
}

function followStandstill(next: Track, { wheels, rolledM, source }: Roll, wasFree: boolean): void {
  const { memory, at } = next;
  const mayHaveTurned = rolledM > 0 || (source === 'guess' && wasFree);
  if (wheels.speedKmh > 0) memory.stoppedAt = null;
  else if (mayHaveTurned || memory.stoppedAt === null) memory.stoppedAt = at;
  next.stillSince = memory.stoppedAt;
}

function followRide(next: Track, before: Track, { wheels, rolledM, source }: Roll): void {
  const { memory } = next;
  const isAtSpeed = wheels.speedKmh > WALKING_KMH;
  const wasUnderWay = before.motion === 'ridden' && before.memory.wheels.speedKmh > 0;
  // A guess at walking pace is no evidence against the rider.
  const wheeledM = memory.wheeledM + (source === 'guess' ? 0 : rolledM);
  if (!isAtSpeed && !wasUnderWay && wheeledM <= STAYED_PUT_M) {
    memory.wheeledM = memory.locked ? 0 : wheeledM;
    return;
  }
  next.motion = 'ridden';
  next.distanceM += memory.wheeledM + rolledM;
  memory.wheeledM = 0;
  const surelyM = source === 'odometer' ? rolledM : 0;
  next.riddenAt = isAtSpeed ? next.at : Math.min(next.at, before.at + leastRidingMs(surelyM));
}

function followPlace(next: Track, { position, finding }: Sighting): void {
  next.memory.position = position;
  next.place = position.place;
  if (isLost(position)) next.locatedAt = null;
  else if (finding !== 'nothing' && finding !== 'elsewhere') next.locatedAt = next.at;
}

function followCarrying(next: Track, before: Track, fix: LatLng, { finding }: Sighting): void {
  const { memory } = next;
  const { berth } = memory;
  const wasCarried = before.motion === 'carried' && memory.locked;
  if (finding !== 'displaced' || !berth || !hasLeft(berth, next.place ?? fix)) {
    memory.berth = sightBerth(berth, fix, next.at);
    if (wasCarried && before.place && distanceM(before.place, fix) > STAYED_PUT_M)
      next.motion = 'carried';
    return;
  }
  memory.berth = berthAt(fix, next.at, CONFIRMING_FIXES);
  next.motion = memory.locked ? 'carried' : 'unknown';
  if (memory.locked && !wasCarried) next.carriedAt = berth.seenAt;
}
