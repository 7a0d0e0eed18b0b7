import { randomUUID } from 'node:crypto';
import { Counter } from 'prom-client';
import type { Action, CommandMessage, ReportMessage, VehicleLink } from '../../gateways/vehicles';
import type { Platform } from '../../platform';
import type { CommandOutcome, Report } from './types';

interface Wait {
  command: CommandMessage;
  end(outcome: CommandOutcome): void;
}

/** A lock that changed is as good as an acknowledgement, which may be lost or belong to an earlier try. */
export const showsLockTurned = (
  locked: boolean,
  message: ReportMessage,
  previous: Report | null,
): boolean => message.locked === locked && previous?.locked === !locked;

function answerTo(
  { id, action }: CommandMessage,
  message: ReportMessage,
  previous: Report | null,
): CommandOutcome | null {
  if (message.ack?.id === id) return message.ack.result === 'done' ? 'confirmed' : 'moving';
  const turnsLock = action === 'lock' || action === 'unlock';
  return turnsLock && showsLockTurned(action === 'lock', message, previous) ? 'confirmed' : null;
}

/** Sends commands, and matches reports to the requests that wait on this process. */
export class Commands {
  private readonly waits = new Map<string, Wait[]>();
  private readonly outcomes: Counter<'action' | 'outcome'>;

  constructor(
    private readonly platform: Platform,
    private readonly link: VehicleLink,
  ) {
    this.outcomes = new Counter({
      name: 'vehicle_commands_total',
      help: 'Commands that were waited for, by how they ended',
      labelNames: ['action', 'outcome'],
      registers: [platform.metrics],
    });
  }

  async ask(vehicleId: string, action: Action): Promise<CommandOutcome> {
    const outcome =
      this.link.listeningSinceMs === null
        ? 'broker_down'
        : await this.sendAndWait(vehicleId, action);
    this.outcomes.inc({ action, outcome });
    return outcome;
  }

  /** Sends without waiting for the vehicle. */
  tell(vehicleId: string, action: Action): void {
    this.link.send(vehicleId, this.newCommand(action));
  }

  takeReport(vehicleId: string, message: ReportMessage, previous: Report | null): void {
    for (const wait of this.waits.get(vehicleId) ?? []) {
      const outcome = answerTo(wait.command, message, previous);
      if (outcome) wait.end(outcome);
    }
  }

  /** For a process that is stopping. */
  abandon(): void {
    for (const wait of [...this.waits.values()].flat()) wait.end('broker_down');
  }

  private newCommand(action: Action): CommandMessage {
    const { clock, config } = this.platform;
    return { id: randomUUID(), action, expiresAt: clock.now().getTime() + config.vehicleTimeoutMs };
  }

  private sendAndWait(vehicleId: string, action: Action): Promise<CommandOutcome> {
    const { link } = this;
    const { outages } = link;
    return new Promise((resolve) => {
      const timer = setTimeout(
        () => wait.end(link.outages === outages ? 'no_answer' : 'broker_down'),
        this.platform.config.vehicleTimeoutMs,
      );
      const wait: Wait = {
        command: this.newCommand(action),
        end: (outcome) => {
          clearTimeout(timer);
          this.forget(vehicleId, wait);
          resolve(outcome);
        },
      };
      this.waits.set(vehicleId, [...(this.waits.get(vehicleId) ?? []), wait]);
      link.send(vehicleId, wait.command);
    });
  }

  private forget(vehicleId: string, wait: Wait): void {
    const others = this.waits.get(vehicleId)?.filter((other) => other !== wait) ?? [];
    if (others.length > 0) this.waits.set(vehicleId, others);
    else this.waits.delete(vehicleId);
  }
}
