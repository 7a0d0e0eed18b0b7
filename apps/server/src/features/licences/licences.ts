import { createHmac } from 'node:crypto';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import {
  found,
  onlyRow,
  staffRefusal,
  type Db,
  type Platform,
  type RiderDataHolder,
} from '../../platform';
import type { Photos } from '../photos';
import { lockLiveRider, lockRider, type Rider } from '../riders';
import type { LicenceForm } from './form';
import { claimNumber, releaseNumbers } from './holders';
import { toView } from './read';
import { licences, type LicenceRow } from './tables';

type ApprovalListener = (tx: Db, userId: string) => Promise<void>;

const isApproved = eq(licences.status, 'approved');

export class Licences {
  private readonly approvalListeners: ApprovalListener[] = [];

  readonly riderData: RiderDataHolder = {
    name: 'licences',
    export: async (tx, userId) => {
      const rows = await tx.select().from(licences).where(eq(licences.userId, userId));
      return rows.map((row) => toView(row, this.platform.clock.now(), 'rider'));
    },
    erase: (tx, userId) => this.remove(tx, userId),
  };

  constructor(
    private readonly platform: Platform,
    private readonly photos: Photos,
  ) {}

  /** The listener runs inside the approving transaction, with the rider locked. */
  onApproved(listener: ApprovalListener): void {
    this.approvalListeners.push(listener);
  }

  /** The same for every account that ever shows this licence. Null until staff have approved one. */
  async fingerprintOf(tx: Db, userId: string): Promise<string | null> {
    const [licence] = await tx
      .select()
      .from(licences)
      .where(and(eq(licences.userId, userId), isApproved));
    return licence?.fingerprint ?? null;
  }

  /** Takes the place of a pending or rejected licence. An approved one stays in force meanwhile. */
  submit(userId: string, { front, back, ...details }: LicenceForm): Promise<LicenceRow> {
    const { clock, config } = this.platform;
    const fingerprint = createHmac('sha256', config.secretKey)
      .update(`licence ${details.number}`)
      .digest('base64url');
    return this.photos.save({ front, back }, async (tx, { front: frontKey, back: backKey }) => {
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
    });
  }

  async approve(tx: Db, id: string): Promise<LicenceRow> {
    const rider = await lockPending(tx, id);
    await this.remove(tx, rider.id, isApproved);
    const licence = await this.decide(tx, id, {
      status: 'approved',
      reviewedBirthDate: rider.birthDate,
    });
    for (const listener of this.approvalListeners) await listener(tx, rider.id);
    return licence;
  }

  async reject(tx: Db, id: string, rejectReason: string): Promise<LicenceRow> {
    const rider = await lockPending(tx, id);
    const licence = await this.decide(tx, id, { status: 'rejected', rejectReason });
    await releaseNumbers(tx, rider.id);
    return licence;
  }

  private async decide(tx: Db, id: string, decision: Partial<LicenceRow>): Promise<LicenceRow> {
    const reviewedAt = this.platform.clock.now();
    return onlyRow(
      await tx
        .update(licences)
        .set({ ...decision, reviewedAt })
        .where(eq(licences.id, id))
        .returning(),
    );
  }

  private async remove(tx: Db, userId: string, which?: SQL): Promise<void> {
    const removed = await tx
      .delete(licences)
      .where(and(eq(licences.userId, userId), which))
      .returning();
    if (removed.length === 0) return;
    await this.photos.discard(
      tx,
      removed.flatMap(({ frontKey, backKey }) => [frontKey, backKey]),
    );
    await releaseNumbers(tx, userId);
  }
}

/** The status is read again under the rider's lock, so of two agents the second sees the first's decision. */
async function lockPending(tx: Db, id: string): Promise<Rider> {
  const read = async (): Promise<LicenceRow> =>
    found((await tx.select().from(licences).where(eq(licences.id, id)))[0]);
  const rider = await lockRider(tx, (await read()).userId);
  const { status } = await read();
  if (status !== 'pending')
    throw staffRefusal(409, 'licence_decided', `This licence is already ${status}`);
  return rider;
}
