import type { Vehicle } from '@scooter/core/api';
import type { Daemon } from '@scooter/sandbox/services';
import type { StripeSimulator } from '@scooter/sandbox/stripe';
import type { Client } from '@scooter/sandbox/testing/client';
import type { Rider } from '@scooter/sandbox/testing/driver';
import type { Db } from '@scooter/server';

export interface Victim {
  url: string;
  daemon: Daemon;
}

/** An installation whose processes can be killed. */
export interface Target {
  servers: Victim[];
  /** What the servers depend on, by name. */
  services: Record<string, Daemon>;
  admin: Client;
  /** Half of them have a Teltonika box. */
  vehicles: Vehicle[];
  rider(): Promise<Rider>;
  /** Spares the wait of 45 s for parked vehicles to report by themselves. */
  hurryHeartbeats(): Promise<void>;
  /** Call once the riders have gone home. The jobs keep running. */
  openBooks(): Promise<{ db: Db; stripe: StripeSimulator }>;
  close(): Promise<void>;
}
