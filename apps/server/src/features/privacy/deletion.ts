import { Refusal, SECOND_MS, type Db, type Platform, type RiderDataHolder } from '../../platform';
import { lockLiveRider } from '../riders';
import { within } from '../stripe-work';

/** Carries out now what a deletion staged for an outside service. It never rejects: a job retries. */
export type OutsideRemoval = () => Promise<unknown>;

const OUTSIDE_WAIT_MS = 5 * SECOND_MS;
/** A running meter costs the rider money, so that is the first thing they hear of. */
const FOREMOST_REFUSAL = 'trip_active';

export async function deleteAccount(
  { db, riderData, changes }: Platform,
  removals: OutsideRemoval[],
  userId: string,
): Promise<void> {
  const holders = [...riderData];
  for (const holder of holders) await holder.catchUp?.(userId);
  await db.transaction(async (tx) => {
    await lockLiveRider(tx, userId);
    await checkDeletable(tx, holders, userId);
    // Last built first, so that each holder still finds the records that it rests on.
    for (const holder of holders.toReversed()) await holder.erase(tx, userId);
  });
  await changes.catchUp();
  await within(OUTSIDE_WAIT_MS, Promise.all(removals.map((remove) => remove())));
}

async function checkDeletable(tx: Db, holders: RiderDataHolder[], userId: string): Promise<void> {
  const refusals: Refusal[] = [];
  for (const holder of holders) {
    try {
      await holder.checkDeletable?.(tx, userId);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refusals.push(error);
    }
  }
  const refusal = refusals.find(({ code }) => code === FOREMOST_REFUSAL) ?? refusals[0];
  if (refusal) throw refusal;
}
