import { createHash } from 'node:crypto';
import { plateKey } from '@scooter/core';

const PLATE_LIKE = /^[A-Z\d][A-Z\d -]{0,11}$/;
const MADE_UP_PLATE_LENGTH = 6;

/** Gives each plate out once. An id that could be a free plate is kept, and any other gives a short code. */
export function plateIssuer(inUse: string[] = []): (id: string) => string {
  const taken = new Set(inUse.map(plateKey));
  return (id) => {
    let plate = id.toUpperCase();
    while (!PLATE_LIKE.test(plate) || taken.has(plateKey(plate))) {
      const digest = createHash('sha256').update(`${plate} ${taken.size}`).digest('hex');
      plate = digest.slice(0, MADE_UP_PLATE_LENGTH).toUpperCase();
    }
    taken.add(plateKey(plate));
    return plate;
  };
}
