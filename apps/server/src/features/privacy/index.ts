import { HOUR_MS, type Platform } from '../../platform';
import type { OneTimeCodes } from '../auth';
import { deleteAccount, type OutsideRemoval } from './deletion';
import { exportRiderData } from './export';
import { addDeletionPage } from './page-routes';

const EXPORTS_PER_RIDER = { max: 10, windowMs: HOUR_MS };

export function addPrivacyRoutes(
  platform: Platform,
  { codes, removals }: { codes: OneTimeCodes; removals: OutsideRemoval[] },
): void {
  const { http, limits } = platform;
  const deleteRider = (userId: string): Promise<void> => deleteAccount(platform, removals, userId);

  http.route('DELETE /me', ({ userId }) => deleteRider(userId));
  http.route('GET /me/export', async ({ userId, reply }) => {
    await limits.spend(`exports by ${userId}`, EXPORTS_PER_RIDER);
    const json = await exportRiderData(platform, userId);
    void reply.header('content-disposition', 'attachment; filename="my-data.json"');
    return json;
  });
  addDeletionPage(platform, { codes, deleteRider });
}
