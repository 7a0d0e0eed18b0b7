import { CURRENCIES } from '@scooter/core';
import { lat, lng, text } from '@scooter/core/api';
import { timeZoneNamed } from '@scooter/server';
import { z } from 'zod';

// Only the fields that are used, in the forms of both GBFS 2.x and 3.0.

const identifier = z.union([text(500), z.number().transform(String)]);
const flag = z.union([z.boolean(), z.literal([0, 1]).transform(Boolean)]).nullish();
const amount = z
  .union([z.number(), z.string().min(1).transform(Number)])
  .pipe(z.number().min(0).max(10_000));
const name = z.union([
  text(100),
  z.tuple([z.object({ text: text(100) })], z.unknown()).transform(([first]) => first.text),
]);
const timeZone = z
  .string()
  .transform(timeZoneNamed)
  .pipe(z.string('Expected the name of a time zone, such as Europe/Madrid'));

export const systemFile = z.object({
  data: z.object({
    system_id: identifier,
    name,
    operator: name.optional().catch(undefined),
    timezone: timeZone,
  }),
});

const vehicleType = z.object({
  vehicle_type_id: identifier,
  form_factor: z.string(),
  max_range_meters: z.number().min(0).nullish(),
  default_pricing_plan_id: identifier.nullish(),
});
export const typesFile = z.object({ data: z.object({ vehicle_types: z.array(vehicleType) }) });

const plan = z.object({
  plan_id: identifier,
  currency: z.string().toUpperCase().pipe(z.enum(CURRENCIES)),
  price: amount,
  per_min_pricing: z
    .array(
      z.object({
        rate: z.number().max(10_000),
        interval: z.number().min(0),
        end: z.number().nullish(),
      }),
    )
    .nullish(),
});
export const plansFile = z.object({ data: z.object({ plans: z.array(plan) }) });

const vehicleFields = z.object({
  lat: lat.nullish(),
  lon: lng.nullish(),
  is_reserved: flag,
  is_disabled: flag,
  vehicle_type_id: identifier.nullish(),
  pricing_plan_id: identifier.nullish(),
  current_range_meters: z.number().min(0).nullish(),
  current_fuel_percent: z.number().min(0).nullish(),
});
const vehicle = vehicleFields.extend({ vehicle_id: identifier });
const bike = vehicleFields
  .extend({ bike_id: identifier })
  .transform(({ bike_id, ...fields }) => ({ ...fields, vehicle_id: bike_id }));

/** Some feeds mix one version's file name with the other's keys, so either list is taken. */
export const statusFile = z
  .object({
    data: z
      .object({ vehicles: z.array(vehicle).optional(), bikes: z.array(bike).optional() })
      .refine((data) => data.vehicles ?? data.bikes, 'Expected a list of "vehicles" or "bikes"'),
  })
  .transform(({ data }) => data.vehicles ?? data.bikes ?? []);

export type FeedSystem = z.output<typeof systemFile>['data'];
export type FeedVehicle = z.output<typeof vehicle>;
export type FeedVehicleType = z.output<typeof vehicleType>;
export type FeedPlan = z.output<typeof plan>;
