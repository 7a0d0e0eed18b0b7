import { startAudit } from '../features/audit';
import { startAuth, type Auth } from '../features/auth';
import { eligibility, type Eligibility } from '../features/eligibility';
import { startLicences, type Licences } from '../features/licences';
import { createMessenger } from '../features/messenger';
import { startNotifications, type Notifications } from '../features/notifications';
import { Photos } from '../features/photos';
import { addRiderDeskRoutes } from '../features/rider-desk';
import { lockRider, riderRecords } from '../features/riders';
import { addStaffRoutes, Staff } from '../features/staff';
import { startTerms } from '../features/terms';
import { createMail } from '../gateways/mail';
import { createPush } from '../gateways/push';
import { createSms } from '../gateways/sms';
import { createFolderStorage, createS3Storage, type Storage } from '../gateways/storage';
import type { Config, Platform } from '../platform';

export interface Accounts extends Auth {
  lockRider: typeof lockRider;
  eligibility: Eligibility;
  licences: Licences;
  notifications: Notifications;
  photos: Photos;
  staff: Staff;
}

export async function wireAccounts(platform: Platform): Promise<Accounts> {
  const { config } = platform;
  const messenger = createMessenger(createMail(config.mail), createSms(config.sms));
  const push = createPush(config.push);
  platform.onClose(() => push.close());

  platform.riderData.add(riderRecords(platform.clock));
  await startTerms(platform);
  const staff = new Staff(platform);
  addStaffRoutes(platform, staff);
  startAudit(platform);
  const auth = startAuth(platform, { messenger, staff });
  const notifications = startNotifications(platform, { messenger, push });
  const photos = new Photos(platform, await openStorage(config.storage));
  const licences = startLicences(platform, { photos, notifications });
  addRiderDeskRoutes(platform);
  return { ...auth, lockRider, eligibility, licences, notifications, photos, staff };
}

/** The settings check has made sure of either a folder or a bucket with its keys. */
async function openStorage(settings: Config['storage']): Promise<Storage> {
  const { dir = '', bucket, accessKeyId = '', secretAccessKey = '' } = settings;
  return bucket
    ? createS3Storage({ ...settings, bucket, accessKeyId, secretAccessKey })
    : createFolderStorage(dir);
}
