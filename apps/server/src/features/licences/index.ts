import type { Platform } from '../../platform';
import type { Notifications } from '../notifications';
import type { Photos } from '../photos';
import { Licences } from './licences';
import { addReviewRoutes } from './review-routes';
import { addLicenceRoutes } from './routes';

export { readLicences, type LicenceView } from './read';
export { licences } from './tables';
export type { Licences };

export function startLicences(
  platform: Platform,
  { photos, notifications }: { photos: Photos; notifications: Notifications },
): Licences {
  const licences = new Licences(platform, photos);
  platform.riderData.add(licences.riderData);
  addLicenceRoutes(platform, { licences, photos });
  addReviewRoutes(platform, { licences, photos, notifications });
  return licences;
}
