import type { OnClose, World } from '@scooter/sandbox/services';

/** The product at work on one set of data, among its stand-ins. Its clock moves only when told. */
export interface Installation extends Pick<World, 'clock' | 'messages' | 'simulator' | 'stripe'> {
  url: string;
  advance(seconds: number): Promise<void>;
  createAdministrator(): Promise<void>;
  /** Stops the server, and gives the names in its folder that hold its data. */
  stop(): Promise<string[]>;
  /** What the `audit` command prints. Call it after `stop`. */
  audit(): Promise<string>;
}

/** Starts on the data in `folder`, if there is any. The clock reads `startedAt` plus all skips. */
export type Install = (folder: string, startedAt: Date, onClose: OnClose) => Promise<Installation>;

/** The sandbox's own administrator has this address too. */
export const ADMIN_EMAIL = 'admin@lampo.example';

/** Of a simulated vehicle beside `serve`. The sandbox makes its own. */
export const FULL_RANGE_KM = 80;
