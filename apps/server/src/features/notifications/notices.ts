import { and, eq, inArray, lte } from 'drizzle-orm';
import type { Push } from '../../gateways/push';
import type { Db, Platform } from '../../platform';
import type { Messenger } from '../messenger';
import { contactOf, users } from '../riders';
import { nextAttempt } from './backoff';
import { pushTo, selectPhones } from './pushes';
import { notices, pushTokens, type NoticeText } from './tables';

export interface Notice {
  /** Reaches only a rider who has notifications on. */
  push?: boolean;
  /** An email or SMS, whatever the rider's notification setting. */
  message?: boolean;
  text: NoticeText;
}

type Staged = typeof notices.$inferSelect;
type Channel = Staged['channel'];

const CHANNELS = {
  // Tried for 3 minutes: a push is about this moment.
  push: { batch: 100, maxAttempts: 3 },
  // Tried for about a day.
  message: { batch: 10, maxAttempts: 14 },
};

export async function stageNotice(
  tx: Db,
  userId: string,
  notice: Notice,
  dueAt: Date,
): Promise<void> {
  const channels = (['push', 'message'] as const).filter((channel) => notice[channel]);
  if (channels.length === 0) return;
  await tx
    .insert(notices)
    .values(channels.map((channel) => ({ userId, channel, text: notice.text, dueAt })));
}

export async function sendMessages(platform: Platform, messenger: Messenger): Promise<boolean> {
  const due = await claim(platform, 'message');
  await Promise.all(
    due.map((notice) =>
      attempt(platform, [notice], async () => {
        const [rider] = await platform.db.select().from(users).where(eq(users.id, notice.userId));
        const contact = rider && contactOf(rider);
        if (contact) await messenger(contact, notice.text[rider.language]);
      }),
    ),
  );
  return due.length > 0;
}

export async function sendPushes(platform: Platform, push: Push): Promise<boolean> {
  const due = await claim(platform, 'push');
  if (due.length === 0) return false;
  await attempt(platform, due, async () => {
    const phones = await selectPhones(
      platform.db,
      inArray(
        pushTokens.userId,
        due.map(({ userId }) => userId),
      ),
    );
    const deliveries = due.flatMap(({ userId, text }) =>
      phones.filter((phone) => phone.userId === userId).map((phone) => ({ phone, text })),
    );
    await pushTo(platform, push, deliveries);
  });
  return true;
}

function claim({ db, clock }: Platform, channel: Channel): Promise<Staged[]> {
  const now = clock.now();
  const due = db.$with('due').as(
    db
      .select({ id: notices.id })
      .from(notices)
      .where(and(eq(notices.channel, channel), lte(notices.dueAt, now)))
      .orderBy(notices.dueAt)
      .limit(CHANNELS[channel].batch)
      .for('update', { skipLocked: true }),
  );
  return db
    .with(due)
    .update(notices)
    .set(nextAttempt(notices.attempts, now))
    .where(inArray(notices.id, db.select().from(due)))
    .returning();
}

/** Takes notices off the outbox once they are sent, or out of attempts. */
async function attempt(
  { db, log }: Platform,
  batch: Staged[],
  send: () => Promise<void>,
): Promise<void> {
  let finished = batch;
  try {
    await send();
  } catch (err) {
    finished = batch.filter(({ channel, attempts }) => attempts >= CHANNELS[channel].maxAttempts);
    log.warn({ err, dropped: finished.length }, 'notices were not sent');
  }
  await db.delete(notices).where(
    inArray(
      notices.id,
      finished.map(({ id }) => id),
    ),
  );
}
