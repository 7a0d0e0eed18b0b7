import { eq, gt } from 'drizzle-orm';
import { MAX_PUSHES_PER_SEND, type Push } from '../../gateways/push';
import { claimDue, type Platform } from '../../platform';
import { BACK_OFF } from './notices';
import { pushTo, selectPhones } from './pushes';
import { broadcasts, pushTokens } from './tables';

// About four hours of failures in a row.
const MAX_ATTEMPTS = 9;

/** One request to Expo a step, so a crash repeats at most one page, and no query grows with the audience. */
export async function sendBroadcastPage(platform: Platform, push: Push): Promise<boolean> {
  const { db, clock, log } = platform;
  const [broadcast] = await claimDue(platform, broadcasts, { ...BACK_OFF, batch: 1 });
  if (!broadcast) return false;
  const isThis = eq(broadcasts.id, broadcast.id);
  const hasGivenUp = broadcast.attempts > MAX_ATTEMPTS;
  if (hasGivenUp) log.error({ broadcastId: broadcast.id }, 'a broadcast was given up');
  const phones = hasGivenUp
    ? []
    : await selectPhones(db, gt(pushTokens.token, broadcast.lastToken), MAX_PUSHES_PER_SEND);
  await pushTo(
    platform,
    push,
    phones.map((phone) => ({ phone, text: broadcast.text, target: { screen: 'offers' } })),
  );
  const lastToken = phones.at(-1)?.token;
  if (lastToken)
    await db.update(broadcasts).set({ lastToken, attempts: 0, dueAt: clock.now() }).where(isThis);
  else await db.delete(broadcasts).where(isThis);
  return true;
}
