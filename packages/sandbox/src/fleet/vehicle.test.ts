import { distanceM, followVehicle, type Track } from '@scooter/core';
import type { LatLng } from '@scooter/core/api';
import { decode, reportMessage, type ReportMessage } from '@scooter/server/vehicles';
import { describe, expect, it } from 'vitest';
import { pointAt } from '../testing/zones';
import { type Condition, NEW_CONDITION } from './condition';
import type { StreetLevels } from './street-noise';
import { SimulatedVehicle } from './vehicle';

const HOME = pointAt(0, 0);

function twinOf(condition: Partial<Condition> = {}) {
  const clock = { nowMs: 1_000_000 };
  const whole = { ...NEW_CONDITION, ...HOME, batteryPct: 100, ...condition };
  return { clock, twin: new SimulatedVehicle('v1', 80, whole, () => clock.nowMs) };
}

const fixOf = ({ lat, lng }: ReportMessage): LatLng | null =>
  lat == null || lng == null ? null : { lat, lng };

function believed(reports: ReportMessage[]): Track | null {
  return reports.reduce<Track | null>(
    (track, report) => followVehicle(track, { ...report, at: report.sentAt, fix: fixOf(report) }),
    null,
  );
}

describe('a twin', () => {
  it('counts speed and true moves on its odometer, but no stretch twice and no carrying', () => {
    const { twin, clock } = twinOf({ locked: false, speedKmh: 36 });
    clock.nowMs += 60_000;
    expect(twin.heartbeat()[0]?.odometerM).toBe(600);
    twin.adjust({ ...pointAt(0, 1000), locked: true });
    clock.nowMs += 60_000;
    twin.adjust(pointAt(0, 5000));
    expect(twin.heartbeat()[0]?.odometerM).toBeCloseTo(1000, 0);
  });

  it.each([false, true])('makes a ride believed (basic reports: %s)', (basicReports) => {
    const { twin } = twinOf({ locked: false, basicReports });
    const track = believed([...twin.heartbeat(), ...twin.adjustAndReport(pointAt(0, 3000))]);
    expect(track).toMatchObject({ place: pointAt(0, 3000), riddenAt: 1_000_000 });
    expect(track?.distanceM).toBeCloseTo(3000, 0);
  });

  it.each(['silent', 'no_fix', 'frozen_fix'] as const)(
    'hides a move while %s, and makes it believed on recovering',
    (fault) => {
      const { twin } = twinOf();
      const reports = [...twin.heartbeat(), ...twin.adjustAndReport({ fault })];
      reports.push(...twin.adjustAndReport(pointAt(0, 900)));
      expect(believed(reports)?.place).toEqual(HOME);
      reports.push(...twin.adjustAndReport({ fault: 'none' }));
      expect(believed(reports)?.place).toEqual(pointAt(0, 900));
    },
  );

  it('sends a false fix once, and stays where it is', () => {
    const { twin } = twinOf({ locked: false });
    const falseFix = { lat: 0, lng: 0 };
    expect(twin.adjustAndReport({ falseFix })).toMatchObject([falseFix]);
    expect(twin.heartbeat()).toMatchObject([{ ...HOME, odometerM: 0 }]);
  });

  it('sends only the basic fields when told to, with 0,0 for no fix', () => {
    expect(twinOf({ basicReports: true, fault: 'no_fix' }).twin.heartbeat()).toEqual([
      {
        sentAt: 1_000_000,
        boot: expect.any(Number),
        seq: 1,
        lat: 0,
        lng: 0,
        batteryPct: 100,
        locked: true,
        speedKmh: 0,
      },
    ]);
  });
});

describe('a twin in the street', () => {
  const QUIET = { jumpRate: 0, freezeRate: 0, noFixRate: 0, clockChangeRate: 0, burstRate: 0 };

  /** What gets through at each heartbeat, 5 seconds apart. */
  function stand(levels: Partial<StreetLevels>, seed = 1) {
    const { twin, clock } = twinOf();
    twin.enterStreet(seed, levels);
    return Array.from({ length: 5000 }, () => {
      clock.nowMs += 5000;
      return { nowMs: clock.nowMs, sent: twin.heartbeat() };
    });
  }
  const fixesOf = (levels: Partial<StreetLevels>, seed?: number): (LatLng | null)[] =>
    stand(levels, seed).flatMap(({ sent }) => sent.map(fixOf));
  const rms = (values: number[]): number => Math.hypot(...values) / Math.sqrt(values.length);

  it('repeats itself for a seed, and only for that seed', () => {
    expect(fixesOf({}, 7)).toEqual(fixesOf({}, 7));
    expect(fixesOf({}, 7)[0]).not.toEqual(fixesOf({}, 8)[0]);
  });

  it('drifts by its σ, a little at a time', () => {
    const fixes = fixesOf(QUIET) as LatLng[];
    const sigmaM = rms(fixes.map((fix) => distanceM(fix, HOME))) / Math.SQRT2;
    expect(Math.abs(sigmaM - 20)).toBeLessThan(2);
    expect(rms(fixes.slice(1).map((fix, index) => distanceM(fix, fixes[index]!)))).toBeLessThan(15);
  });

  it('jumps near and far, freezes and loses its fix, all within the protocol', () => {
    const reports = stand({}).flatMap(({ sent }) => sent);
    const fixes = reports.map(fixOf);
    const errorsM = fixes.flatMap((fix) => (fix ? distanceM(fix, HOME) : []));
    expect(errorsM.some((errorM) => errorM > 200 && errorM < 1000)).toBe(true);
    expect(Math.max(...errorsM)).toBeGreaterThan(1_000_000);
    expect(fixes).toContain(null);
    expect(fixes.some((fix, index) => fix && fix.lat === fixes[index - 1]?.lat)).toBe(true);
    const decoded = reports.map((one) => decode(reportMessage, Buffer.from(JSON.stringify(one))));
    expect(decoded).not.toContain(null);
  });

  it('has a clock that runs fast or slow, and is put right in between', () => {
    const signs = stand({ ...QUIET, clockChangeRate: 0.01 })
      .map(({ nowMs, sent }) => Math.sign(sent[0]!.sentAt - nowMs))
      .join(' ');
    expect(signs).toContain(' 1 0 ');
    expect(signs).toContain(' -1 0 ');
  });

  it('holds reports back, then sends them all in order with their old stamps', () => {
    const beats = stand({ ...QUIET, burstRate: 0.01 });
    const stamps = beats.flatMap(({ sent }) => sent.map(({ sentAt }) => sentAt));
    expect(Math.max(...beats.map(({ sent }) => sent.length))).toBeGreaterThan(5);
    expect(stamps).toEqual(beats.slice(0, stamps.length).map(({ nowMs }) => nowMs));
  });

  it('is clean again once it leaves the street', () => {
    const { twin } = twinOf();
    expect(twin.adjustAndReport({ street: true }).map(fixOf)).not.toEqual([HOME]);
    expect(twin.adjustAndReport({ street: false }).map(fixOf)).toEqual([HOME, HOME, HOME]);
  });
});
