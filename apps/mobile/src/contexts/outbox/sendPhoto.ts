import type { ApiClient } from '@scooter/core/client';
import { isFinalRefusal } from './DurableQueue';
import { hasGoneOnSince } from './hasGoneOnSince';
import { photoStore } from './photoStore';

interface ParkingSubject {
  tripId: string;
  /** Good for this trip's photo alone, so the upload needs no sign-in. */
  uploadToken: string | null;
  /** Missing from what the first release queued. */
  takenAt?: string;
}

/** What a photo is of: a parked vehicle, or a reported fault. */
export type PhotoSubject = ParkingSubject | { reportId: string };
export type QueuedPhoto = PhotoSubject & { name: string };

const JPEG = { contentType: 'image/jpeg' };

export const subjectId = (subject: PhotoSubject): string =>
  'reportId' in subject ? subject.reportId : subject.tripId;

/** The server would take a photo of an earlier stop for that of the last one. */
async function isOutdated(api: ApiClient, { tripId, takenAt }: ParkingSubject): Promise<boolean> {
  if (!takenAt) return false;
  try {
    return hasGoneOnSince(await api.call('GET /trips/:id', { params: { id: tripId } }), takenAt);
  } catch (error) {
    // Another rider has signed in, and cannot read the trip.
    if (isFinalRefusal(error)) return false;
    throw error;
  }
}

async function upload(api: ApiClient, photo: QueuedPhoto, isSignedIn: boolean): Promise<void> {
  const body = await photoStore.read(photo.name);
  if (!body) return;
  const request = { params: { id: subjectId(photo) }, body };
  if ('reportId' in photo) {
    if (!isSignedIn) throw new Error('A report’s photo waits for its rider to sign in');
    await api.call('PUT /damage-reports/:id/photo', request, JPEG);
  } else if (!isSignedIn || !(await isOutdated(api, photo))) {
    const token = photo.uploadToken ?? undefined;
    await api.call('PUT /trips/:id/photo', request, { ...JPEG, token });
  }
}

/** Resolves once the photo needs no further try, and is gone from the phone. */
export async function sendPhoto(
  api: ApiClient,
  photo: QueuedPhoto,
  isSignedIn: boolean,
): Promise<void> {
  try {
    await upload(api, photo, isSignedIn);
  } catch (error) {
    if (!isFinalRefusal(error)) throw error;
  }
  await photoStore.remove(photo.name);
}
