import type { CommandMessage } from '@scooter/server/vehicles';
import type { SimulatedVehicle } from './vehicle';

interface LateCommand {
  vehicle: SimulatedVehicle;
  command: CommandMessage;
  dueAtMs: number;
  timer: NodeJS.Timeout;
}

const movesLock = ({ action }: CommandMessage): boolean => action === 'lock' || action === 'unlock';

/** Commands that `late` vehicles obey after a while, whether that time is real or skipped. */
export class LateCommands {
  private readonly waiting = new Set<LateCommand>();

  constructor(
    private readonly timing: { nowMs: () => number; lateMs: number },
    private readonly obey: (vehicle: SimulatedVehicle, command: CommandMessage) => void,
  ) {}

  postpone(vehicle: SimulatedVehicle, command: CommandMessage): void {
    const { nowMs, lateMs } = this.timing;
    const timer = setTimeout(() => this.obeyLate(late), lateMs).unref();
    const late: LateCommand = { vehicle, command, dueAtMs: nowMs() + lateMs, timer };
    this.waiting.add(late);
  }

  /** A lock or unlock overrules those that the vehicle has not got round to. */
  overrule(vehicle: SimulatedVehicle, command: CommandMessage): void {
    for (const late of movesLock(command) ? this.waiting : []) {
      if (late.vehicle === vehicle && movesLock(late.command)) this.forget(late);
    }
  }

  obeyOverdue(): void {
    for (const late of this.waiting) if (late.dueAtMs <= this.timing.nowMs()) this.obeyLate(late);
  }

  forgetAll(): void {
    for (const late of this.waiting) this.forget(late);
  }

  private obeyLate(late: LateCommand): void {
    this.forget(late);
    this.obey(late.vehicle, late.command);
  }

  private forget(late: LateCommand): void {
    clearTimeout(late.timer);
    this.waiting.delete(late);
  }
}
