import { z } from 'zod';
import { TRIP_STATES } from '../../vocabulary';
import { tariff } from './cities';
import { cents, currency, id, instant, latLng, vehicleType } from './common';
import { vehicle } from './fleet';

export const reservation = z.object({
  id,
  userId: id,
  vehicleId: id,
  createdAt: instant,
  expiresAt: instant,
  status: z.enum(['active', 'converted', 'cancelled', 'expired']),
  vehicle,
});

export const costLine = z.object({
  kind: z.enum(['unlock', 'riding', 'paused']),
  minutes: z.int().nullable(),
  rateCents: cents,
  amountCents: cents,
});

export const tripEventKind = z.enum([
  'unlocked',
  'paused',
  'auto_paused',
  'resumed',
  'parked',
  'photo_taken',
  'locked',
  'lock_unanswered',
  'ended',
  'disputed',
  'refunded',
  'upheld',
]);

export const tripSummary = z.object({
  id,
  userId: id,
  vehicleId: id,
  cityId: id,
  plate: z.string(),
  vehicleType,
  state: z.enum(TRIP_STATES),
  createdAt: instant,
  /** The confirmed unlock. Null while `starting`, and for a trip that never unlocked. */
  startAt: instant.nullable(),
  /** Where the meter stopped. */
  endAt: instant.nullable(),
  pausedSeconds: z.int(),
  distanceKm: z.number(),
  startLat: z.number().nullable(),
  startLng: z.number().nullable(),
  endLat: z.number().nullable(),
  endLng: z.number().nullable(),
  parkingPhotoUrl: z.string().nullable(),
  currency,
  costCents: cents,
  creditUsedCents: cents,
  passId: id.nullable(),
  cardChargeCents: cents,
});

/**
 * How a fare was met. Credit, card, pending, debt, carried and waived add up to the cost plus what
 * was brought forward.
 */
export const tripPayment = z.object({
  status: z.enum(['paid', 'pending', 'debt', 'carried']),
  pendingCents: cents,
  debtCents: cents,
  /** Under the card minimum, so it joins the next charge. */
  carriedCents: cents,
  /** Carried from earlier trips, and charged to the card with this one. */
  broughtForwardCents: cents,
  /** Was owed, until a waiver or a refund dropped it. */
  waivedCents: cents,
  /** Went back to the card or to credit. */
  refundedCents: cents,
  /** The most that a further refund may be. */
  refundableCents: cents,
  card: z.object({ brand: z.string(), last4: z.string() }).nullable(),
});

export const trip = tripSummary.extend({
  tariff,
  termsVersion: z.int(),
  /** With the tariff, these two are all that `priceTrip` needs for the live meter. */
  pauses: z.array(z.object({ from: instant, to: instant.nullable() })),
  passes: z.array(z.object({ from: instant, to: instant })),
  /** When a `starting` trip lapses. */
  lapsesAt: instant.nullable(),
  /** Null once the trip is over, since the vehicle's position is then someone else's business. */
  vehicle: vehicle.nullable(),
  /** Lets the photo queue upload this trip's photo even after a sign-out. */
  photoUploadToken: z.string().nullable(),
  endReason: z
    .enum([
      'finished',
      'lapsed',
      'cancelled',
      'no_unlock',
      'no_lock',
      'no_resume',
      'abandoned',
      'paused_too_long',
      'staff',
    ])
    .nullable(),
  costLines: z.array(costLine),
  passCoveredSeconds: z.int(),
  /** Time between the meter's stop and the trip's end, which the fair meter left out. */
  unbilledSeconds: z.int(),
  payment: tripPayment.nullable(),
  dispute: z
    .object({
      reason: z.string(),
      status: z.enum(['open', 'refunded', 'upheld']),
      note: z.string().nullable(),
    })
    .nullable(),
  timeline: z.array(z.object({ kind: tripEventKind, at: instant })),
});

export const damagePart = z.enum([
  'brakes',
  'tyres',
  'lights',
  'mirrors',
  'bodywork',
  'helmet',
  'other',
]);
export const damageReport = z.object({
  id,
  tripId: id,
  userId: id,
  vehicleId: id,
  plate: z.string(),
  part: damagePart,
  description: z.string(),
  createdAt: instant,
});

export const staffTrip = trip.extend({ riderName: z.string().nullable(), route: z.array(latLng) });

export type Reservation = z.input<typeof reservation>;
export type Trip = z.input<typeof trip>;
export type TripSummary = z.input<typeof tripSummary>;
export type StaffTrip = z.input<typeof staffTrip>;
export type CostLine = z.input<typeof costLine>;
export type DamageReport = z.input<typeof damageReport>;
