import type { FastifyInstance } from 'fastify';
import { addSystemRoutes, serveWebApps } from './features/system';
import { openPlatform, systemClock, type Clock, type Config, type Platform } from './platform';
import { wireAccounts } from './wiring/accounts';
import { wireCities } from './wiring/cities';
import { wireFleet } from './wiring/fleet';
import { wireMoney } from './wiring/money';
import { wireOperations } from './wiring/operations';
import { wireProfile } from './wiring/profile';
import { wireRentals } from './wiring/rentals';
import { wireRides } from './wiring/rides';

export interface ServerOptions {
  clock?: Clock;
  /** Tells the apps that vehicles and payments are stand-ins. The server itself behaves the same. */
  simulated?: boolean;
}

export type Services = Awaited<ReturnType<typeof wireFeatures>>;

export interface Server extends Services {
  platform: Platform;
  /** Open to more routes until it listens. Start `platform.jobs` once it does. */
  app: FastifyInstance;
  close: () => Promise<void>;
}

export async function createServer(
  config: Config,
  { clock = systemClock, simulated = false }: ServerOptions = {},
): Promise<Server> {
  const { platform, app, close } = await openPlatform(config, clock);
  try {
    addSystemRoutes(platform, simulated);
    const services = await wireFeatures(platform);
    await serveWebApps(app);
    return { ...services, platform, app, close };
  } catch (error) {
    await close();
    throw error;
  }
}

async function wireFeatures(platform: Platform) {
  const accounts = await wireAccounts(platform);
  const cities = await wireCities(platform);
  const fleet = await wireFleet(platform, { cities });
  const money = await wireMoney(platform, { accounts });
  const rides = await wireRides(platform, { accounts, cities, fleet, money });
  const rentals = await wireRentals(platform, { accounts, money });
  await wireProfile(platform, { accounts, money });
  const operations = await wireOperations(platform, { cities, fleet });
  return { accounts, cities, fleet, money, rides, rentals, operations };
}
