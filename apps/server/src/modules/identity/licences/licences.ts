import { createHmac } from 'node:crypto';
import { and, eq, ne, notInArray, type SQL } from 'drizzle-orm';
import {
  defineEvent,
  found,
  onlyRow,
  refuse,
  staffRefusal,
  type Db,
  type Platform,
  type RiderDataHolder,
  type Tx,
} from '../../../platform';
import { lockLiveRider, lockRider } from '../riders/lock';
import { licenceHolders, licences, type LicenceRow, type Rider } from '../tables';
import type { LicenceForm } from './form';
import { toView } from './view';

export const licenceApproved = defineEvent<{ userId: string }>('licence.approved');

const isApproved = eq(licences.status, 'approved');

/** The same for every account that ever shows this licence. Null until staff have approved one. */
export async function licenceFingerprintOf(db: Db, userId: string): Promise<string | null> {
  const [licence] = await db
    .select()
    .from(licences)
    .where(and(eq(licences.userId, userId), isApproved));
  return licence?.fingerprint ?? null;
}

export class Licences {
  readonly riderData: RiderDataHolder = {
    name: 'licences',
    export: async (tx, userId) => {
      const rows = await tx.select().from(licences).where(eq(licences.userId, userId));
      return rows.map((row) => toView(row, this.platform.clock.now(), 'rider'));
    },
    erase: (tx, userId) => this.remove(tx, userId),
  };

  constructor(private readonly platform: Platform) {}

  /** Takes the place of a pending or rejected licence. An approved one stays in force meanwhile. */
  submit(userId: string, { front, back, ...details }: LicenceForm): Promise<LicenceRow> {
    const { clock, config } = this.platform;
    const fingerprint = createHmac('sha256', config.secretKey)
      .update(`licence ${details.number}`)
      .digest('base64url');
    return this.platform.photos.save(
      { front, back },
      async (tx, { front: frontKey, back: backKey }) => {
        await lockLiveRider(tx, userId);
        await this.remove(tx, userId, ne(licences.status, 'approved'));
        await claimNumber(tx, userId, fingerprint);
        const licence = {
          ...details,
          userId,
          fingerprint,
          frontKey,
          backKey,
          createdAt: clock.now(),
        };
        return onlyRow(
          await tx
            .insert(licences)
            .values({ ...licence, status: 'pending' })
            .returning(),
        );
      },
    );
  }

  async approve(tx: Tx, id: string): Promise<LicenceRow> {
    const rider = await lockPending(tx, id);
    await this.remove(tx, rider.id, isApproved);
    const licence = await this.decide(tx, id, {
      status: 'approved',
      reviewedBirthDate: rider.birthDate,
    });
    tx.record(licenceApproved, { userId: rider.id });
    return licence;
  }

  async reject(tx: Tx, id: string, rejectReason: string): Promise<LicenceRow> {
    const rider = await lockPending(tx, id);
    const licence = await this.decide(tx, id, { status: 'rejected', rejectReason });
    await releaseNumbers(tx, rider.id);
    return licence;
  }

  private async decide(tx: Tx, id: string, decision: Partial<LicenceRow>): Promise<LicenceRow> {
    const reviewedAt = this.platform.clock.now();
    return onlyRow(
      await tx
        .update(licences)
        .set({ ...decision, reviewedAt })
        .where(eq(licences.id, id))
        .returning(),
    );
  }

  private async remove(tx: Tx, userId: string, which?: SQL): Promise<void> {
    const removed = await tx
      .delete(licences)
      .where(and(eq(licences.userId, userId), which))
      .returning();
    if (removed.length === 0) return;
    await this.platform.photos.discard(
      tx,
      removed.flatMap(({ frontKey, backKey }) => [frontKey, backKey]),
    );
    await releaseNumbers(tx, userId);
  }
}

/** The status is read again under the rider's lock, so of two agents the second sees the first's decision. */
async function lockPending(tx: Tx, id: string): Promise<Rider> {
  const read = async (): Promise<LicenceRow> =>
    found((await tx.select().from(licences).where(eq(licences.id, id)))[0]);
  const rider = await lockRider(tx, (await read()).userId);
  const { status } = await read();
  if (status !== 'pending')
    throw staffRefusal(409, 'licence_decided', `This licence is already ${status}`);
  return rider;
}

async function claimNumber(tx: Tx, userId: string, fingerprint: string): Promise<void> {
  const rows = await tx
    .insert(licenceHolders)
    .values({ fingerprint, userId })
    // An update that changes nothing, to get the holder's row back.
    .onConflictDoUpdate({ target: licenceHolders.fingerprint, set: { fingerprint } })
    .returning();
  if (onlyRow(rows).userId !== userId) throw refuse.licence_in_use();
}

/** Frees the numbers that the rider no longer has a pending or approved licence for. */
async function releaseNumbers(tx: Tx, userId: string): Promise<void> {
  const held = tx
    .select({ fingerprint: licences.fingerprint })
    .from(licences)
    .where(and(eq(licences.userId, userId), ne(licences.status, 'rejected')));
  await tx
    .delete(licenceHolders)
    .where(and(eq(licenceHolders.userId, userId), notInArray(licenceHolders.fingerprint, held)));
}
