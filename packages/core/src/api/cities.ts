import { z } from 'zod';
import { currency, id, latLng, latLngQuery, list, MAX_IMPORT_BYTES, text } from './common';
import type { EndpointTable } from './endpoint';

const rateCents = z.int().min(0).max(1_000_000);
export const tariff = z.object({
  unlockFeeCents: rateCents,
  perMinuteCents: rateCents,
  pausedPerMinuteCents: rateCents,
});
const tariffs = z.object({ scooter: tariff, bike: tariff.optional() });

const minutes = z.int().min(1).max(10_080);
export const citySettings = z.object({
  idlePauseMinutes: minutes,
  maxPauseMinutes: minutes,
  silentMinutes: minutes,
  minBatteryPct: z.int().min(0).max(100),
  unusedReservationsPerHour: z.int().min(1).max(100),
});

const minAge = z.int().min(18).max(99);

/** The three rates at the top level are the scooter tariff, as the data model names them. */
export const city = tariff.extend({
  id,
  name: z.string(),
  currency,
  timeZone: z.string(),
  centre: latLng,
  minAge,
  hasBikes: z.boolean(),
  tariffs,
  zonesVersion: z.int(),
});
export const cityWithSettings = city.extend({ settings: citySettings });

const ring = z.array(z.array(z.number()));
export const multiPolygon = z.object({
  type: z.literal('MultiPolygon'),
  coordinates: z.array(z.array(ring)),
});
export const zones = z.object({
  zonePolygon: multiPolygon,
  noParkingPolygons: z.array(multiPolygon),
});

export const zoneImport = z.object({
  areaKm2: z.number(),
  skipped: z.int(),
  repaired: z.int(),
  zones,
});

export const dryRunQuery = z.object({ dryRun: z.stringbool().default(false) });
const cityForm = z.object({
  name: text(100),
  currency,
  timeZone: text(64),
  centre: latLng,
  tariffs,
  minAge: minAge.optional(),
  settings: citySettings.partial().optional(),
});

export type Tariff = z.input<typeof tariff>;
export type City = z.input<typeof city>;
export type CitySettings = z.input<typeof citySettings>;
export type CityWithSettings = z.input<typeof cityWithSettings>;
export type Zones = z.input<typeof zones>;

export const cityEndpoints = {
  'GET /cities': { access: 'public', summary: 'Cities and their tariffs', response: list(city) },
  'GET /cities/:id/zones': {
    access: 'public',
    summary: 'The service area and no-parking areas',
    response: zones,
  },
  'GET /cities/:id/parking': {
    access: 'public',
    summary: 'Whether parking is allowed at a point',
    query: latLngQuery,
    response: z.object({ allowed: z.boolean() }),
  },

  'GET /ops/cities': {
    access: 'agent',
    summary: 'Cities with their settings',
    response: list(cityWithSettings),
  },
  'POST /ops/cities': {
    access: 'admin',
    summary: 'Open a city',
    body: cityForm,
    status: 201,
    response: cityWithSettings,
  },
  'PATCH /ops/cities/:id': {
    access: 'admin',
    summary: 'Change a city’s tariffs or settings',
    body: cityForm.omit({ currency: true }).partial(),
    response: cityWithSettings,
  },
  'POST /ops/cities/:id/zones': {
    access: 'admin',
    summary: 'Replace a city’s zones of one role from GeoJSON or KML, or all of them from GBFS',
    query: dryRunQuery.extend({ role: z.enum(['service', 'no-parking']).default('service') }),
    upload: { as: 'bytes', maxBytes: MAX_IMPORT_BYTES },
    response: zoneImport,
  },
  'GET /gbfs/manifest.json': {
    access: 'public',
    summary: 'Every city’s GBFS feed',
    download: 'application/json',
  },
  'GET /gbfs/:id/:file': {
    access: 'public',
    summary: 'A GBFS 3.0 file. Start at gbfs.json',
    params: z.object({ id, file: z.string() }),
    download: 'application/json',
  },
} as const satisfies EndpointTable;
