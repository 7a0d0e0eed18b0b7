import { offsetByM } from '@scooter/core';
import type { LatLng } from '@scooter/core/api';
import { type Random, seededRandom } from '../seeded-random';

/** How bad a street is. A rate is the chance that the fault begins at any one report. */
export interface StreetLevels {
  /** On each axis. */
  driftSigmaM: number;
  jumpRate: number;
  freezeRate: number;
  noFixRate: number;
  /** Of the clock going wrong, or being put right. */
  clockChangeRate: number;
  maxClockErrorSeconds: number;
  burstRate: number;
}

export const BAD_STREET: StreetLevels = {
  driftSigmaM: 20,
  jumpRate: 0.02,
  freezeRate: 0.005,
  noFixRate: 0.005,
  clockChangeRate: 0.01,
  maxClockErrorSeconds: 25,
  burstRate: 0.01,
};

type Range = [least: number, most: number];

/** Reflections change as the satellites move, so one error resembles the last. */
const DRIFT_MEMORY_MS = 60_000;
const JUMP_M: Range = [30, 3_000_000];
const RECEIVER_FAULT_MS: Range = [10_000, 1_000_000];
const NETWORK_STALL_MS: Range = [10_000, 90_000];

/** What a city does to one vehicle's receiver, clock and network. The same seed gives the same. */
export class StreetNoise {
  clockErrorMs = 0;
  private readonly random: Random;
  private drift = { eastM: 0, northM: 0, atMs: -Infinity };
  private receiverFault: { fix: LatLng | null; untilMs: number } | undefined;
  private stalledUntilMs = -Infinity;

  constructor(
    seed: number | string,
    readonly levels: StreetLevels,
  ) {
    this.random = seededRandom(String(seed));
  }

  /** What the receiver makes of the true place. */
  fixOf(place: LatLng, nowMs: number): LatLng | null {
    if (this.receiverFault && nowMs < this.receiverFault.untilMs) return this.receiverFault.fix;
    const fix = this.drifted(place, nowMs);
    if (this.happens(this.levels.jumpRate)) return this.jumped(fix);
    const freezes = this.happens(this.levels.freezeRate);
    if (!freezes && !this.happens(this.levels.noFixRate)) return fix;
    const untilMs = nowMs + this.anySize(RECEIVER_FAULT_MS);
    this.receiverFault = { fix: freezes ? fix : null, untilMs };
    return this.receiverFault.fix;
  }

  disturbClock(): void {
    if (!this.happens(this.levels.clockChangeRate)) return;
    const errorMs = (2 * this.random() - 1) * this.levels.maxClockErrorSeconds * 1000;
    this.clockErrorMs = this.clockErrorMs === 0 ? Math.round(errorMs) : 0;
  }

  /** Whether the network holds back a report that is made now. */
  stalls(nowMs: number): boolean {
    if (nowMs >= this.stalledUntilMs && this.happens(this.levels.burstRate))
      this.stalledUntilMs = nowMs + this.anySize(NETWORK_STALL_MS);
    return nowMs < this.stalledUntilMs;
  }

  endStall(): void {
    this.stalledUntilMs = -Infinity;
  }

  private drifted(place: LatLng, nowMs: number): LatLng {
    const { eastM, northM, atMs } = this.drift;
    const kept = Math.exp(-Math.abs(nowMs - atMs) / DRIFT_MEMORY_MS);
    const next = (errorM: number): number =>
      kept * errorM + Math.sqrt(1 - kept ** 2) * this.levels.driftSigmaM * this.gaussian();
    this.drift = { eastM: next(eastM), northM: next(northM), atMs: nowMs };
    return offsetByM(place, this.drift.eastM, this.drift.northM);
  }

  private jumped(fix: LatLng): LatLng {
    const jumpM = this.anySize(JUMP_M);
    const angle = 2 * Math.PI * this.random();
    const { lat, lng } = offsetByM(fix, jumpM * Math.sin(angle), jumpM * Math.cos(angle));
    return { lat: Math.max(-90, Math.min(90, lat)), lng: Math.max(-180, Math.min(180, lng)) };
  }

  private happens(rate: number): boolean {
    return this.random() < rate;
  }

  /** Every order of magnitude is as likely as the next. */
  private anySize([least, most]: Range): number {
    return least * (most / least) ** this.random();
  }

  private gaussian(): number {
    return Math.sqrt(-2 * Math.log(this.random())) * Math.cos(2 * Math.PI * this.random());
  }
}
