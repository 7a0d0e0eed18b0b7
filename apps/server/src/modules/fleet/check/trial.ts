import type { CheckProblem, VehicleCheck } from '@scooter/core/api';
import type { Action, Answer } from '../../../gateways/vehicles';
import type { Fleet } from '../fleet';
import type { Cause } from '../history';

type Step = VehicleCheck['steps'][number];

/** Lock, unlock, lock, top case and horn. */
export const MAX_STEPS = 5;
/** The top case and the horn decide nothing, so nobody is kept waiting long for them. */
const ACCESSORY_TIMEOUT_MS = 5000;

/**
 * Makes a vehicle's lock turn both ways. If either its command or its report has the wrong polarity,
 * the first command asks for the state that the lock is really in: nothing moves, and the trial stops.
 */
export class Trial {
  readonly steps: Step[] = [];

  constructor(
    private readonly fleet: Fleet,
    private readonly vehicleId: string,
    private readonly cause: Cause,
  ) {}

  /** Whether it may still obey an unlock that it has not confirmed. */
  get mayYetUnlock(): boolean {
    return this.steps.at(-1)?.action === 'unlock';
  }

  async run(lockedAtStart: boolean | null): Promise<CheckProblem | null> {
    // A command that asks for the present state would prove nothing.
    const first: Action[] = lockedAtStart === false ? ['lock'] : [];
    for (const action of [...first, 'unlock', 'lock'] as const) {
      const { outcome, locked } = await this.take(action);
      if (outcome === 'moving' || outcome === 'broker_down') return outcome;
      if (outcome !== 'confirmed' || locked !== (action === 'lock')) return 'not_turned';
    }
    await this.take('open_top_case', ACCESSORY_TIMEOUT_MS);
    const { locked } = await this.take('horn', ACCESSORY_TIMEOUT_MS);
    return locked ? null : 'not_turned';
  }

  /** A box's words may follow the record that ended their step. */
  hear({ action, words }: Answer): void {
    const step = this.steps.findLast((each) => each.action === action);
    if (step && words) step.words = words;
  }

  private async take(action: Action, timeoutMs?: number): Promise<Step> {
    const { fleet, vehicleId } = this;
    const step: Step = { action, outcome: 'no_answer', locked: null, words: null };
    this.steps.push(step);
    step.outcome = await fleet.command(vehicleId, action, this.cause, timeoutMs);
    step.locked = fleet.require(vehicleId).report?.locked ?? null;
    return step;
  }
}
