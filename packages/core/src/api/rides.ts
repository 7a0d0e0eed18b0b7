import { z } from 'zod';
import { TRIP_STATES } from '../vocabulary';
import { tariff } from './cities';
import {
  cents,
  currency,
  id,
  instant,
  latLng,
  latLngQuery,
  list,
  MAX_PHOTO_BYTES,
  pageQuery,
  position,
  priceCents,
  text,
  vehicleType,
} from './common';
import type { EndpointTable } from './endpoint';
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
  refundedCents: cents,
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

const staffTrip = trip.extend({ riderName: z.string().nullable(), route: z.array(latLng) });

export type Reservation = z.input<typeof reservation>;
export type Trip = z.input<typeof trip>;
export type TripSummary = z.input<typeof tripSummary>;
export type StaffTrip = z.input<typeof staffTrip>;
export type CostLine = z.input<typeof costLine>;
export type DamageReport = z.input<typeof damageReport>;

export const rideEndpoints = {
  'GET /me/ride': {
    access: 'rider',
    summary: 'The live reservation or trip',
    response: z.object({ reservation: reservation.nullable(), trip: trip.nullable() }),
  },
  'POST /reservations': {
    access: 'rider',
    summary: 'Hold a vehicle for 15 minutes',
    body: z.object({ vehicleId: id }),
    status: 201,
    response: reservation,
  },
  'GET /reservations/:id': { access: 'rider', summary: 'One reservation', response: reservation },
  'DELETE /reservations/:id': {
    access: 'rider',
    summary: 'Cancel a reservation',
    response: reservation,
  },
  'POST /reservations/:id/horn': { access: 'rider', summary: 'Sound the reserved vehicle’s horn' },
  'GET /reservations/:id/route': {
    access: 'rider',
    summary: 'The walk to the vehicle. A null route means: draw a straight line',
    query: latLngQuery,
    response: z.object({
      route: z
        .object({ points: z.array(latLng), distanceM: z.number(), durationSeconds: z.number() })
        .nullable(),
    }),
  },
  'POST /trips': {
    access: 'rider',
    summary: 'Turn a reservation into a starting trip',
    body: z.object({ reservationId: id, position }),
    status: 201,
    response: trip,
  },
  'POST /trips/:id/cancel': {
    access: 'rider',
    summary: 'Give up a starting trip, at no cost',
    response: trip,
  },
  'POST /trips/:id/start': {
    access: 'rider',
    summary: 'Unlock, and start the meter',
    response: trip,
  },
  'POST /trips/:id/pause': { access: 'rider', summary: 'Lock, at the paused rate', response: trip },
  'POST /trips/:id/resume': {
    access: 'rider',
    summary: 'Ride on, from paused or finishing',
    response: trip,
  },
  'POST /trips/:id/park': {
    access: 'rider',
    summary: 'Check the spot and open the top case',
    body: z.object({ position: position.optional() }),
    response: trip,
  },
  'POST /trips/:id/finish': {
    access: 'rider',
    summary: 'Lock and bill',
    body: z.object({
      position: position.optional(),
      helmetStored: z.boolean().optional(),
      photoTakenAt: instant.nullish(),
    }),
    response: trip,
  },
  'PUT /trips/:id/photo': {
    access: 'signed',
    summary:
      'Upload the parking photo, with the rider’s token or the trip’s upload token as the bearer',
    upload: { as: 'bytes', maxBytes: MAX_PHOTO_BYTES },
    response: z.object({ parkingPhotoUrl: z.string() }),
  },
  'GET /trips/:id/photo': { access: 'rider', summary: 'The parking photo', download: 'image/jpeg' },
  'GET /trips': {
    access: 'rider',
    summary: 'Trip history',
    query: pageQuery,
    response: list(tripSummary),
  },
  'GET /trips/:id': {
    access: 'rider',
    summary: 'One trip, with its cost lines and timeline',
    response: trip,
  },
  'POST /trips/:id/damage': {
    access: 'rider',
    summary: 'Report damage',
    body: z.object({ part: damagePart, description: text(1000) }),
    status: 201,
    response: damageReport,
  },
  'POST /trips/:id/dispute': {
    access: 'rider',
    summary: 'Say that a receipt is wrong',
    body: z.object({ reason: text(1000) }),
    response: trip,
  },

  'GET /ops/trips': {
    access: 'agent',
    summary: 'Find trips',
    query: pageQuery.extend({
      cityId: id.optional(),
      userId: id.optional(),
      vehicleId: id.optional(),
      live: z.stringbool().optional(),
    }),
    response: list(tripSummary),
  },
  'GET /ops/trips/:id': {
    access: 'agent',
    summary: 'One trip, with its route',
    response: staffTrip,
  },
  'GET /ops/trips/:id/photo': {
    access: 'agent',
    summary: 'A parking photo',
    download: 'image/jpeg',
  },
  'POST /ops/trips/:id/end': {
    access: 'agent',
    summary: 'End a stuck trip',
    body: z.object({ reason: text(500) }),
    response: staffTrip,
  },
  'GET /ops/parking-photos': {
    access: 'agent',
    summary: 'Trips whose photo awaits review, oldest first',
    query: pageQuery,
    response: list(tripSummary),
  },
  'POST /ops/trips/:id/photo-review': {
    access: 'agent',
    summary: 'Judge a parking photo',
    body: z.object({ verdict: z.enum(['good', 'bad']), note: text(500).optional() }),
  },
  'GET /ops/disputes': {
    access: 'agent',
    summary: 'Disputed trips, oldest first',
    query: pageQuery,
    response: list(tripSummary),
  },
  'POST /ops/trips/:id/refund': {
    access: 'agent',
    summary: 'Refund a fare or part of it, which settles its dispute',
    body: z.object({ amountCents: priceCents.min(1), note: text(500).optional() }),
    response: staffTrip,
  },
  'POST /ops/trips/:id/uphold': {
    access: 'agent',
    summary: 'Settle a dispute by keeping the fare',
    body: z.object({ note: text(500) }),
    response: staffTrip,
  },
  'GET /ops/damage-reports': {
    access: 'agent',
    summary: 'Open damage reports, oldest first',
    query: pageQuery,
    response: list(damageReport),
  },
  'POST /ops/damage-reports/:id/resolve': { access: 'agent', summary: 'Close a damage report' },
} as const satisfies EndpointTable;
