import { and, isNotNull, isNull } from 'drizzle-orm';
import { staffRefusal } from '../../platform';
import { amendTrip, lockTrip, trips as tripTable } from '../trips';
import type { ReviewContext } from './context';

const awaitsReview = and(
  isNotNull(tripTable.photoKey),
  isNull(tripTable.photoReview),
  isNotNull(tripTable.closedAt),
);

export function addParkingPhotoRoutes({ http, db, trips }: ReviewContext): void {
  http.route('GET /ops/parking-photos', ({ query }) => trips.queue(awaitsReview, query));

  http.route('POST /ops/trips/:id/photo-review', ({ params, body: { verdict, note = null } }) =>
    db.transaction(async (tx) => {
      const trip = await lockTrip(tx, params.id);
      if (!trip.photoKey || !trip.closedAt) {
        throw staffRefusal(409, 'no_photo', 'This trip has no parking photo to review yet');
      }
      if (trip.photoReview?.verdict === verdict) return;
      if (trip.photoReview)
        throw staffRefusal(409, 'already_reviewed', 'Someone has already reviewed this photo');
      await amendTrip(tx, trip, { photoReview: { verdict, note } });
    }),
  );
}
