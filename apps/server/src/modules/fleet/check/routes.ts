import type { CheckProblem } from '@scooter/core/api';
import type { FleetNeeds } from '..';
import { MINUTE_MS, staffRefusal, type Refusal, type Tx } from '../../../platform';
import type { BoxDirectory } from '../boxes/directory';
import type { Fleet } from '../fleet';
import { vehicleChecked, whereabouts } from '../history';
import { requireInService, requireUnheld } from '../life/guards';
import { lockVehicle, writeVehicle } from '../stored';
import { Fittings } from './fittings';
import { MAX_STEPS, Trial } from './trial';

/** For a box that unlocks after the check has given up, to be locked again. */
const GRACE_MS = 3 * MINUTE_MS;

const stillOpen = (): Refusal =>
  staffRefusal(409, 'vehicle_open', 'A check or the crew has just unlocked it. Try again shortly');

/**
 * A box whose command and report are both reversed seems perfect, and would open its vehicle if told to
 * lock. Only the word of someone at the vehicle shows that, so nothing is sent against it.
 */
function doubtAbout(locked: boolean | null, seenLocked: boolean | undefined): CheckProblem | null {
  if (seenLocked === undefined || seenLocked === locked) return null;
  return locked === null ? 'no_report' : 'contradicted';
}

/** A vehicle is off the map from the start of a check until it passes one. */
export function addCheckRoute(needs: FleetNeeds, fleet: Fleet, directory: BoxDirectory): void {
  const { http, db, changes, clock, vehicleTimeoutMs } = needs;
  const fittings = new Fittings(fleet, directory);
  const running = new Map<string, Trial>();
  fleet.onAnswer(({ id }, answer) => running.get(id)?.hear(answer));

  /** In hand it raises no alarm, and is locked again afterwards even if this process dies. */
  async function hold(tx: Tx, id: string, staffId: string, unlockedForMs: number): Promise<void> {
    await fleet.handling.take(tx, id, staffId, { forMs: unlockedForMs + GRACE_MS, unlockedForMs });
  }

  async function takeOffMap(tx: Tx, id: string): Promise<void> {
    const stored = requireUnheld(requireInService(await lockVehicle(tx, id)));
    if (stored.unlockedUntil && stored.unlockedUntil > clock.now()) throw stillOpen();
    await writeVehicle(needs, tx, id, { needsCheck: true });
  }

  http.route('POST /ops/vehicles/:id/check', async ({ params: { id }, body, staffId }) => {
    await changes.catchUp();
    const cause = { by: 'staff', staffId } as const;
    const vehicle = fleet.require(id);
    const fitting = fittings.of(vehicle);
    const lockedAtStart = fittings.lockOf(vehicle);
    const doubt = doubtAbout(lockedAtStart, body.seenLocked);
    await db.transaction(async (tx) => {
      await takeOffMap(tx, id);
      if (!doubt) await hold(tx, id, staffId, MAX_STEPS * vehicleTimeoutMs(id));
    });

    const trial = new Trial(fleet, id, cause);
    running.set(id, trial);
    const found = doubt ?? (await trial.run(lockedAtStart));
    running.delete(id);

    await changes.catchUp();
    const problem = await db.transaction(async (tx) => {
      const problem = fittings.isStill(await lockVehicle(tx, id), fitting) ? found : 'box_changed';
      if (!problem) await writeVehicle(needs, tx, id, { needsCheck: false });
      if (trial.mayYetUnlock) await hold(tx, id, staffId, 0);
      else if (!doubt) await fleet.handling.handBack(tx, id, staffId);
      tx.record(vehicleChecked, { ...whereabouts(vehicle), ...cause, problem });
      return problem;
    });
    const topCaseOpen = vehicle.report?.signals?.topCaseOpen ?? null;
    return { passed: !problem, problem, lockedAtStart, steps: trial.steps, topCaseOpen };
  });
}
