import { eq } from 'drizzle-orm';
import type { VehicleLink } from '../../../gateways/vehicles';
import { claimDue, SECOND_MS, type Platform, type Tx } from '../../../platform';
import { vehicleEdited, vehicleRetired } from '../history';
import { brokerRevocations } from '../tables';

const SWEEP_EVERY_MS = 5 * SECOND_MS;
const RETRIES = { batch: 20, firstWaitSeconds: 10, longestWaitSeconds: 600 };

/** Takes its broker account from a vehicle that is retired, or whose MQTT box is swapped out. */
export class Revocations {
  constructor(
    private readonly platform: Platform,
    private readonly link: VehicleLink,
  ) {
    const { jobs, events, clock } = platform;
    const revokeDue = jobs.sweep('revoke broker accounts', SWEEP_EVERY_MS, () => this.revokeDue());
    const queue = async (tx: Tx, id: string): Promise<void> => {
      await tx.insert(brokerRevocations).values({ id, dueAt: clock.now() }).onConflictDoNothing();
      tx.afterCommit(revokeDue);
    };
    events.on(vehicleRetired, async (tx, { vehicleId, imei }) => {
      if (imei === null) await queue(tx, vehicleId);
    });
    events.on(vehicleEdited, async (tx, { vehicleId, changes: { imei } }) => {
      if (imei?.from === null) await queue(tx, vehicleId);
    });
  }

  /** For whoever is about to issue a password, which a later retry would otherwise take away. */
  async finishAll(): Promise<void> {
    for (const { id } of await this.platform.db.select().from(brokerRevocations))
      await this.revoke(id);
  }

  private async revokeDue(): Promise<boolean> {
    if (this.link.listeningSinceMs === null) return false;
    const due = await claimDue(this.platform, brokerRevocations, RETRIES);
    for (const { id } of due) await this.revoke(id);
    return due.length > 0;
  }

  private async revoke(id: string): Promise<void> {
    await this.link.revokeCredentials(id);
    await this.platform.db.delete(brokerRevocations).where(eq(brokerRevocations.id, id));
  }
}
