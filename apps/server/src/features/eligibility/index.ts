import type { Db } from '../../platform';
import { judge, type Requirements } from './judge';
import { lockStanding } from './standing';

export { riderStanding, type Standing } from './standing';
export { judge, type Requirements };

export interface Eligibility {
  /**
   * Locks the rider's row as `lockRider` does, and throws the 409 unless they may ride. Gives the
   * version of the terms that they accepted.
   */
  require(tx: Db, userId: string, requirements: Requirements): Promise<number>;
}

export const eligibility: Eligibility = {
  require: async (tx, userId, requirements) => judge(await lockStanding(tx, userId), requirements),
};
