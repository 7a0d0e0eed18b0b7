import type { BoxProfile } from '@scooter/core';
import type { BoxProfileData } from '@scooter/core/api';

/** The odometer is the box's own, since the vehicle's counts whole kilometres. */
const ids = {
  batteryPct: 824,
  speedKmh: 835,
  odometerM: 16,
  topCaseOpen: 844,
  helmetPresent: 843,
};

/** From Teltonika's documents, and tried on no vehicle. */
export const DEFAULT_PROFILES: Record<BoxProfile, BoxProfileData> = {
  askoll: {
    commands: {
      unlock: 'askoll_unlock 0',
      lock: 'askoll_unlock 1',
      open_top_case: 'askoll_tc',
      horn: 'askoll_horn',
    },
    lock: { id: 846, lockedValue: 1 },
    ids,
  },
  govecs: {
    // A leading "!" makes the box send a record at once.
    commands: {
      unlock: '!govecs_unlock',
      lock: '!govecs_lock',
      open_top_case: 'govecs_openbox:1',
      horn: 'govecs_horn',
    },
    lock: { id: 1121, lockedValue: 0 },
    ids,
  },
  outputs: {
    // An output stays as it was set, so a top case on the second would be left unlatched.
    commands: { unlock: 'setdigout 1?', lock: 'setdigout 0?', open_top_case: null, horn: null },
    lock: { id: 179, lockedValue: 0 },
    ids,
  },
};
