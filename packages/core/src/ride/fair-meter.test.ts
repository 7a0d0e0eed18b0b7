import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { clampPhotoTime, meterStop } from './fair-meter';

describe('meterStop', () => {
  const finish = { photoAt: 100, lockRequestedAt: 200, closedAt: 300 };

  it.each([
    ['the photo when the vehicle has stayed put', 90, 100],
    ['the request for the lock when the vehicle moved after the photo', 150, 200],
    ['the confirmed lock when the vehicle moved after the request too', 250, 300],
  ])('is %s', (_name, movedAt, stop) => {
    expect(meterStop({ ...finish, movedAt })).toBe(stop);
  });

  it('keeps running without a photo', () => {
    expect(meterStop({ photoAt: null, lockRequestedAt: null, movedAt: 0, closedAt: 300 })).toBe(
      300,
    );
  });

  it('never stops before the slide or the last movement, whatever time is claimed', () => {
    const moment = fc.nat(1000);
    fc.assert(
      fc.property(fc.integer(), moment, moment, (claimedAt, slidAt, movedAt) => {
        const photoAt = clampPhotoTime(claimedAt, slidAt, 1000);
        const stop = meterStop({ photoAt, lockRequestedAt: 1000, movedAt, closedAt: 1020 });
        return stop >= Math.max(slidAt, movedAt) && stop <= 1000;
      }),
      { seed: 4 },
    );
  });
});
