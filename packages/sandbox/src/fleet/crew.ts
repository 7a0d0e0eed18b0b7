import { droppedOff, jobDone, takenInHand, type Server } from '@scooter/server';
import type { Adjustment } from './condition';
import type { Simulator } from './simulator';
import type { SimulatedVehicle } from './vehicle';

const WORTH_SWAPPING_PCT = 50;

/** Outside a trip, a move that is no theft is the crew's, who tell the server where they put it. */
export async function announceMove(
  { fleet, platform }: Server,
  twin: SimulatedVehicle,
  adjustment: Adjustment,
): Promise<void> {
  if (adjustment.towed || twin.distanceToM(adjustment) === 0) return;
  await platform.changes.fresh();
  if (fleet.require(twin.id).state === 'in_trip') return;
  const { lat = twin.condition.lat, lng = twin.condition.lng } = adjustment;
  await platform.db.transaction((tx) => fleet.handling.place(tx, twin.id, { lat, lng }));
}

/**
 * Does with its hands what a member of the crew says on their page: it carries a twin to where it
 * is dropped off, and swaps the low battery of one that was opened during the job.
 */
export function playCrew(
  { platform: { events } }: Server,
  simulator: Simulator,
  change: (twin: SimulatedVehicle, adjustment: Adjustment) => Promise<void>,
): void {
  const openingsBefore = new Map<string, number | undefined>();
  events.on(takenInHand, async (_tx, { vehicleId = '' }) =>
    openingsBefore.set(vehicleId, simulator.get(vehicleId)?.condition.topCaseOpenings),
  );
  events.on(droppedOff, async (tx, { vehicleId, lat, lng }) => {
    const twin = simulator.get(vehicleId);
    if (twin) tx.afterCommit(() => change(twin, { lat, lng }));
  });
  events.on(jobDone, async (tx, { vehicleId }) => {
    const twin = simulator.get(vehicleId);
    if (!twin || twin.condition.topCaseOpenings === openingsBefore.get(vehicleId)) return;
    if (twin.condition.batteryPct < WORTH_SWAPPING_PCT)
      tx.afterCommit(() => change(twin, { batteryPct: 100 }));
  });
}
