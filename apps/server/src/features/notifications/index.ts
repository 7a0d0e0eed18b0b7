import type { Push } from '../../gateways/push';
import { MINUTE_MS, SECOND_MS, type Db, type Platform } from '../../platform';
import type { Messenger } from '../messenger';
import { sendBroadcastPage } from './broadcast';
import { sendMessages, sendPushes, stageNotice, type Notice } from './notices';
import { checkReceipts } from './pushes';
import { notificationRecords } from './rider-data';
import { addPushTokenRoute } from './routes';
import { broadcasts, type NoticeText } from './tables';

export type { Notice, NoticeText };

/** Both stage their work in `tx`, so nothing goes out unless it commits. */
export interface Notifications {
  send(tx: Db, userId: string, notice: Notice): Promise<void>;
  /** A push to every rider who has notifications on. */
  broadcast(tx: Db, text: NoticeText): Promise<void>;
}

export function startNotifications(
  platform: Platform,
  { messenger, push }: { messenger: Messenger; push: Push },
): Notifications {
  const { clock, jobs, riderData } = platform;
  jobs.sweep('send messages', SECOND_MS, () => sendMessages(platform, messenger));
  jobs.sweep('send pushes', SECOND_MS, () => sendPushes(platform, push));
  jobs.sweep('send broadcasts', SECOND_MS, () => sendBroadcastPage(platform, push));
  jobs.sweep('check push receipts', MINUTE_MS, () => checkReceipts(platform, push));
  riderData.add(notificationRecords);
  addPushTokenRoute(platform);
  return {
    send: (tx, userId, notice) => stageNotice(tx, userId, notice, clock.now()),
    async broadcast(tx, text) {
      await tx.insert(broadcasts).values({ text, dueAt: clock.now() });
    },
  };
}
