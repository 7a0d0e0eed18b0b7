import type { BoxProfile, Track } from '@scooter/core';
import type { BoxProfileData } from '@scooter/core/api';
import type { Logger } from 'pino';
import type { Answer, CommandMessage, ReportMessage } from './protocol';
import type { Stamp } from './timing';

/** Where a channel delivers what vehicles say. */
export interface Hearer {
  /** For a report that nobody acknowledges from here. It is null when the payload was malformed. */
  hear(vehicleId: string, report: ReportMessage | null): void;
  /**
   * Hears reports, oldest first, that the vehicle forgets once we acknowledge them. If they change
   * anything that must outlive this process, it gives the promise of that being stored.
   */
  keep(vehicleId: string, reports: ReportMessage[]): Promise<unknown> | undefined;
  hearAnswer(vehicleId: string, answer: Answer): void;
}

/** What a channel needs to know of a vehicle. */
export interface KnownVehicle {
  readonly id: string;
  readonly imei: string | null;
  readonly profile: BoxProfile | null;
  readonly batteryPct: number;
  readonly report: { locked: boolean; speedKmh: number; timing: Stamp; track: Track } | null;
}

export interface VehicleDirectory {
  get(id: string): KnownVehicle | undefined;
  findByImei(imei: string): Promise<KnownVehicle | undefined>;
  profile(name: BoxProfile): BoxProfileData;
  hasBoxes(): boolean;
  /** Names each vehicle whose box is taken away. */
  onBoxRemoved(listener: (vehicleId: string) => void): void;
}

export interface ChannelNeeds {
  nowMs: () => number;
  log: Pick<Logger, 'info' | 'warn' | 'error'>;
}

/** One way of reaching vehicles. Every process hears all of them, and can command any. */
export interface Channel {
  /** Since when no report can have been missed, or null while our side is down. */
  readonly listeningSinceMs: number | null;
  /** Tells a wait that an outage interrupted from one that the vehicle left unanswered. */
  readonly outages: number;
  isInUse(): boolean;
  /** Whether we have just cut this vehicle off, so that its silence is not its own fault. */
  awaitsReturnOf(vehicleId: string): boolean;
  /** `expiresAt` is by our clock, which the vehicle's is `clockLeadMs` ahead of. */
  send(vehicleId: string, command: CommandMessage, clockLeadMs?: number): void;
}
