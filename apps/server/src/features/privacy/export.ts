import type { Platform } from '../../platform';

/** Every feature's part, as it all stood at one moment. */
export function exportRiderData(
  { db, clock, riderData }: Platform,
  userId: string,
): Promise<object> {
  return db.transaction(
    async (tx) => {
      const parts: Record<string, unknown> = { exportedAt: clock.now() };
      for (const holder of riderData) parts[holder.name] = await holder.export?.(tx, userId);
      return parts;
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
