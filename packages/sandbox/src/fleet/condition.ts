import type { LatLng } from '@scooter/core/api';

/**
 * `deaf` reports but ignores commands, `silent` does neither, `late` obeys after the server has
 * given up, and `twice` obeys and answers every command two times. With `no_fix` and `frozen_fix`
 * only the receiver is at fault.
 */
export const FAULTS = ['none', 'deaf', 'silent', 'late', 'twice', 'no_fix', 'frozen_fix'] as const;
export type Fault = (typeof FAULTS)[number];

export const obeysAtOnce = (fault: Fault): boolean => !['deaf', 'silent', 'late'].includes(fault);

/** Which signals of the lock are wired the wrong way round. */
export const INVERSIONS = ['none', 'command', 'report', 'both'] as const;

/** The truth about a vehicle, whatever it reports. */
export interface Condition {
  lat: number;
  lng: number;
  batteryPct: number;
  locked: boolean;
  speedKmh: number;
  odometerM: number;
  topCaseOpenings: number;
  fault: Fault;
  /** What it reports while its fault is `frozen_fix`. */
  frozenFix: LatLng | null;
  /** How far its clock is ahead. */
  clockSkewSeconds: number;
  /** Whether street noise spoils its reports. */
  street: boolean;
  /** It sends only the fields that every firmware has: no odometer, and 0,0 for no fix. */
  basicReports: boolean;
  inverted: (typeof INVERSIONS)[number];
  /** Its box or modem runs on its own battery. */
  unplugged: boolean;
  seq: number;
}

export const NEW_CONDITION: Omit<Condition, 'lat' | 'lng' | 'batteryPct'> = {
  locked: true,
  speedKmh: 0,
  odometerM: 0,
  topCaseOpenings: 0,
  fault: 'none',
  frozenFix: null,
  clockSkewSeconds: 0,
  street: false,
  basicReports: false,
  inverted: 'none',
  unplugged: false,
  seq: 0,
};

export interface Adjustment extends Partial<
  Omit<Condition, 'odometerM' | 'topCaseOpenings' | 'frozenFix' | 'seq'>
> {
  /** For one report, while the vehicle stays where it is. */
  falseFix?: LatLng;
  /** The move is a stranger's, and the vehicle feels it. */
  towed?: boolean;
  crashed?: boolean;
}
