import type { LatLng } from '../../api';
import type { Berth } from './berth';
import { NO_POSITION, type Position } from './position';
import type { Reading } from './reading';
import { firstWheels, type Wheels } from './wheels';

export type Motion = 'ridden' | 'standing' | 'carried' | 'unknown';

/** What a vehicle's readings add up to. It is plain JSON, with times in epoch milliseconds. */
export interface Track {
  /** What the last reading showed. One that ends a ride still says `ridden`. */
  motion: Motion;
  /** The last reading. */
  at: number;
  /** Where the vehicle is believed to be. */
  place: LatLng | null;
  /** When it was last known to be at `place`. Null once its wheels have taken it away unseen. */
  locatedAt: number | null;
  /** It was surely still being ridden at this moment: a lower bound, for fares. */
  riddenAt: number | null;
  /** Its wheels have surely not turned since. Null while it moves, or may have. */
  stillSince: number | null;
  /** When it was last seen at its old place, before it was last carried off locked. */
  carriedAt: number | null;
  /** Ridden, since the first reading. */
  distanceM: number;
  /** For `followVehicle` alone. */
  memory: Memory;
}

interface Memory {
  locked: boolean;
  /** Its wheels have surely not turned since it was last locked. */
  isUntouched: boolean;
  wheels: Wheels;
  position: Position;
  berth: Berth | null;
  blindSpot: BlindSpot | null;
  /** At walking pace, since it was last ridden or locked. */
  wheeledM: number;
  /** `stillSince` as the wheels alone have it. */
  stoppedAt: number | null;
}

/** A time that the wheels do not account for, and that fixes have yet to. */
export interface BlindSpot {
  from: number;
  to: number;
  /** What the wheels did say. An odometer that says `stood` may be stuck. */
  hint: 'ridden' | 'stood' | 'none';
}

export function emptyTrack(reading: Reading): Track {
  return {
    motion: 'unknown',
    at: reading.at,
    place: null,
    locatedAt: null,
    riddenAt: null,
    stillSince: null,
    carriedAt: null,
    distanceM: 0,
    memory: {
      locked: reading.locked,
      isUntouched: reading.locked,
      wheels: firstWheels(reading),
      position: NO_POSITION,
      berth: null,
      blindSpot: null,
      wheeledM: 0,
      stoppedAt: null,
    },
  };
}
