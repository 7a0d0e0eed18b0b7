import { eq } from 'drizzle-orm';
import { found, type Platform, type Tx } from '../../platform';
import { VEHICLE_TOPIC } from './registry/loader';
import { vehicles } from './tables';
import type { StoredVehicle } from './vehicle';

export async function lockVehicle(tx: Tx, id: string): Promise<StoredVehicle> {
  const [stored] = await tx.select().from(vehicles).where(eq(vehicles.id, id)).for('no key update');
  return found(stored);
}

/** Every process hears of it. A change of state goes through `changeState` instead. */
export async function writeVehicle(
  { changes }: Platform,
  tx: Tx,
  id: string,
  fields: Partial<Omit<StoredVehicle, 'state'>>,
): Promise<void> {
  await tx.update(vehicles).set(fields).where(eq(vehicles.id, id));
  await changes.publish(tx, VEHICLE_TOPIC, [id]);
}
