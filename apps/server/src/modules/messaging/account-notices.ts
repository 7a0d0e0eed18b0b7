import {
  dayText,
  noticeText,
  supportOf,
  type NoticeText,
  type Platform,
  type Tx,
} from '../../platform';
import { contactChanged, licenceExpiring, licenceReviewed, requireRider } from '../identity';
import type { Messaging } from '.';

/** Identity stands below messaging, so what it has to tell riders comes through the event log. */
export function addAccountNotices({ events, config }: Platform, send: Messaging['send']): void {
  const supportEmail = async (db: Tx): Promise<string> => (await supportOf({ db, config })).email;
  const tellOfLicence = (tx: Tx, userId: string, text: NoticeText): Promise<void> =>
    send(tx, userId, { push: { screen: 'licence' }, message: true, text });

  events.on(licenceReviewed, async (tx, { userId, rejectReason: reason, hasNewDetails }) => {
    const subject = hasNewDetails ? 'details' : 'licence';
    if (reason !== null)
      return tellOfLicence(tx, userId, noticeText(`${subject}_rejected`, { reason }));
    const { blockedReason } = await requireRider(tx, userId);
    const name = blockedReason === null ? (`${subject}_approved` as const) : 'approved_but_blocked';
    return tellOfLicence(tx, userId, noticeText(name, { support: await supportEmail(tx) }));
  });
  events.on(licenceExpiring, (tx, { userId, expiry }) =>
    tellOfLicence(tx, userId, noticeText('licence_expiring', { date: dayText(expiry) })),
  );
  events.on(contactChanged, async (tx, { userId, kind, oldContact: to }) => {
    const text = noticeText(`${kind}_changed`, { support: await supportEmail(tx) });
    await send(tx, userId, { message: true, to, text });
  });
}
