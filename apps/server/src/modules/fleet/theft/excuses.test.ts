import { expect, it } from 'vitest';
import { AWAITING_LOCK } from '../states';
import { isExcused } from './excuses';

const place = { lat: 41.4, lng: 2.17 };
const freedAt = new Date(1_000_000);
const vehicle = { state: 'available', idleSince: freedAt };

it.each(['in_trip', AWAITING_LOCK])('excuses an unlock that showed while it was %s', (from) => {
  const history = [{ kind: 'vehicle.state', at: freedAt, data: { from, to: 'available' } }];
  const excused = (atMs) =>
    isExcused({ what: 'unlocked', sinceMs: 0, atMs }, place, vehicle, history);

  expect(excused(freedAt.getTime() - 20)).toBe(true);
  expect(excused(freedAt.getTime() + 20)).toBe(false);
});
