import { inArray, lte, sql } from 'drizzle-orm';
import { bearerToken, commonRefusals, found, HOUR_MS, type Call, type Db } from '../../platform';
import { changeTrip } from './change';
import type { TripContext } from './context';
import { isFinishing } from './finishing';
import { refuse } from './refusals';
import { amendTrip, lockTrip } from './store';
import { trips, type TripRow } from './tables';
import { isUploadTokenFor } from './upload-token';

const UPLOAD_LIMIT = { max: 60, windowMs: HOUR_MS };
const BATCH_SIZE = 100;

export async function uploadPhoto(
  context: TripContext,
  call: Call<'PUT /trips/:id/photo'>,
): Promise<TripRow> {
  const stored = await changeTrip(context, await tripOfUploader(context, call));
  if (!stored.startAt) throw refuse.trip_not_started();
  // The first upload is the usual one, and is spared the count.
  if (stored.photoKey) await context.limits.spend(`parking photo ${stored.id}`, UPLOAD_LIMIT);
  return context.photos.save({ photo: call.body }, async (tx, keys) =>
    attach(context, tx, await lockTrip(tx, stored.id), keys.photo),
  );
}

export function readPhoto({ photos }: TripContext, { photoKey }: TripRow): Promise<Buffer> {
  return photos.read(found(photoKey));
}

export function flagMissingPhotos({ db, clock, alerts }: TripContext): Promise<boolean> {
  return db.transaction(async (tx) => {
    const due = tx
      .select({ id: trips.id })
      .from(trips)
      .where(lte(trips.photoDueAt, clock.now()))
      .limit(BATCH_SIZE)
      .for('no key update', { skipLocked: true });
    const flagged = await tx
      .update(trips)
      .set({ photoDueAt: null, version: sql`${trips.version} + 1` })
      .where(inArray(trips.id, due))
      .returning({ tripId: trips.id, vehicleId: trips.vehicleId });
    for (const trip of flagged) await alerts.raise(tx, { kind: 'missing_photo', ...trip });
    return flagged.length > 0;
  });
}

async function tripOfUploader(
  { reader, http, config }: TripContext,
  { params, request }: Call<'PUT /trips/:id/photo'>,
): Promise<TripRow> {
  if (isUploadTokenFor(config.secretKey, params.id, bearerToken(request) ?? ''))
    return reader.load(params.id);
  const principal = await http.principalOf(request);
  if (!principal) throw commonRefusals.not_signed_in();
  if (principal.role !== 'rider') throw commonRefusals.forbidden();
  return reader.loadOwn(principal.id, params.id);
}

async function attach(
  { photos, alerts, clock }: TripContext,
  tx: Db,
  trip: TripRow,
  photoKey: string,
): Promise<TripRow> {
  // The upload token outlives the account, but a deleted rider's trip takes no photo.
  if (!trip.reservationId) throw commonRefusals.not_found();
  if (hasFinalPhoto(trip)) {
    await photos.discard(tx, [photoKey]);
    return trip;
  }
  if (trip.photoKey) await photos.discard(tx, [trip.photoKey]);
  if (trip.closedAt && !trip.photoDueAt)
    await alerts.close(tx, { kind: 'missing_photo', tripId: trip.id });
  // A photo that has arrived was taken by now, which stops the meter should no finish follow.
  const parking = isFinishing(trip)
    ? { ...trip.parking, photoAt: trip.parking.photoAt ?? clock.now().getTime() }
    : trip.parking;
  const photoSlidAt = parking && new Date(parking.slidAt);
  return amendTrip(tx, trip, { photoKey, photoSlidAt, parking, photoDueAt: null });
}

/** The evidence is the first photo after the last slide. One from an earlier stop gives way. */
function hasFinalPhoto({
  photoKey,
  photoSlidAt,
  photoReview,
  parking,
  closedAt,
}: TripRow): boolean {
  if (!photoKey) return false;
  if (photoReview) return true;
  return parking ? photoSlidAt?.getTime() === parking.slidAt : closedAt !== null;
}
