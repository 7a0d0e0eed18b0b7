import { eq } from 'drizzle-orm';
import type { Message, Messenger } from '../../gateways/messenger';
import { claimDue, type Platform, type Tx } from '../../platform';
import { onCallContacts } from '../identity';
import { BACK_OFF, CHANNELS } from './notices';
import { staffNotices } from './tables';

export async function stageForOnCall(tx: Tx, message: Message, dueAt: Date): Promise<void> {
  const rows = (await onCallContacts(tx)).map((contact) => ({ contact, message, dueAt }));
  if (rows.length > 0) await tx.insert(staffNotices).values(rows);
}

export async function sendStaffNotices(platform: Platform, messenger: Messenger): Promise<boolean> {
  const { db, log } = platform;
  const { batch, maxAttempts } = CHANNELS.message;
  const due = await claimDue(platform, staffNotices, { ...BACK_OFF, batch });
  await Promise.all(
    due.map(async ({ id, contact, message, attempts }) => {
      const outcome = await messenger(contact, message).catch((err: unknown) =>
        log.warn({ err }, 'whoever is on call was not told'),
      );
      if (outcome === 'refused')
        log.error({ kind: contact.kind }, 'an on-call address was refused');
      if (outcome || attempts >= maxAttempts)
        await db.delete(staffNotices).where(eq(staffNotices.id, id));
    }),
  );
  return due.length > 0;
}
