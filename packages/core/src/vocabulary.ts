// Plain lists, kept apart from the zod schemas so that the phone bundle can use them without zod.

export const LANGUAGES = ['en', 'es', 'fr', 'it'] as const;
export type Language = (typeof LANGUAGES)[number];

export const VEHICLE_TYPES = ['scooter', 'bike'] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

export const VEHICLE_STATES = [
  'available',
  'reserved',
  'in_trip',
  'maintenance',
  'offline',
] as const;
export type VehicleState = (typeof VEHICLE_STATES)[number];

export const TRIP_STATES = [
  'starting',
  'riding',
  'paused',
  'finishing',
  'ended',
  'disputed',
] as const;
export type TripState = (typeof TRIP_STATES)[number];

export const LICENCE_CATEGORIES = ['AM', 'A1', 'A2', 'A', 'B'] as const;
export type LicenceCategory = (typeof LICENCE_CATEGORIES)[number];

export const CURRENCIES = [
  'EUR',
  'GBP',
  'CHF',
  'DKK',
  'SEK',
  'NOK',
  'PLN',
  'RON',
  'CZK',
  'HUF',
] as const;
export type Currency = (typeof CURRENCIES)[number];

export const STAFF_ROLES = ['agent', 'admin'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

export const DAMAGE_PARTS = [
  'brakes',
  'tyres',
  'lights',
  'mirrors',
  'bodywork',
  'helmet',
  'other',
] as const;
export type DamagePart = (typeof DAMAGE_PARTS)[number];

/** A report of one of these withdraws the vehicle until staff release it. */
export const SAFETY_PARTS: readonly DamagePart[] = ['brakes', 'tyres', 'lights', 'helmet'];
