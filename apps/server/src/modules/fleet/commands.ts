import { randomUUID } from 'node:crypto';
import { isSurelyParked } from '@scooter/core';
import { Counter } from 'prom-client';
import {
  lockStateAfter,
  type Action,
  type Answer,
  type Channels,
  type CommandMessage,
  type ReportMessage,
} from '../../gateways/vehicles';
import type { FleetNeeds } from '.';
import { commandFailed, commandSent, whereabouts, type Cause } from './history';
import type { CommandOutcome, LiveVehicle, Report } from './types';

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

const OUTCOMES = { done: 'confirmed', moving: 'moving', unsupported: 'unsupported' } as const;

function answerTo(
  { id, action }: CommandMessage,
  message: ReportMessage,
  previous: Report | null,
): CommandOutcome | null {
  if (message.ack?.id === id) return OUTCOMES[message.ack.result];
  const locked = lockStateAfter(action);
  return locked !== null && showsLockTurned(locked, message, previous) ? 'confirmed' : null;
}

/** Sends commands, and matches reports to the requests that wait on this process. */
export class Commands {
  private readonly waits = new Map<string, Wait[]>();
  /** By vehicle. A process that did not take the request waits out a red light instead. */
  private readonly lockAskedAtMs = new Map<string, number>();
  private readonly outcomes: Counter<'action' | 'outcome'>;

  constructor(
    private readonly platform: FleetNeeds,
    private readonly channels: Channels,
  ) {
    this.outcomes = new Counter({
      name: 'vehicle_commands_total',
      help: 'Commands that were waited for, by how they ended',
      labelNames: ['action', 'outcome'],
      registers: [platform.metrics],
    });
  }

  async ask(
    vehicle: LiveVehicle,
    action: Action,
    cause: Cause,
    timeoutMs = this.platform.vehicleTimeoutMs(vehicle.id),
  ): Promise<CommandOutcome> {
    const { events, clock } = this.platform;
    if (action === 'lock' && cause.by === 'rider')
      this.lockAskedAtMs.set(vehicle.id, clock.now().getTime());
    await events.note(commandSent, { ...whereabouts(vehicle), ...cause, action });
    const outcome = await this.sendAndWait(vehicle, action, timeoutMs);
    this.outcomes.inc({ action, outcome });
    // It names no rider and no place, since the rider may have deleted their account meanwhile.
    if (outcome !== 'confirmed')
      await events.note(commandFailed, {
        vehicleId: vehicle.id,
        cityId: vehicle.cityId,
        action,
        outcome,
      });
    return outcome;
  }

  /** Sends at once, so that no later command can overtake this one while it is being logged. */
  tell(vehicle: LiveVehicle, action: Action, cause: Cause): void {
    const { events, jobs, vehicleTimeoutMs } = this.platform;
    this.send(vehicle, this.newCommand(action, vehicleTimeoutMs(vehicle.id)));
    jobs.spawn('logging a command', () =>
      events.note(commandSent, { ...whereabouts(vehicle), ...cause, action }),
    );
  }

  /** For a lock that no rider is waiting for. Nobody rides on with a flat battery. */
  lockIfParked(vehicle: LiveVehicle, cause: Cause): void {
    const { id, report } = vehicle;
    if (!report) return;
    const nowMs = this.platform.clock.now().getTime();
    const isStranded = report.batteryPct === 0 && report.speedKmh === 0;
    if (isStranded || isSurelyParked(report.track, nowMs, this.lockAskedAtMs.get(id)))
      this.tell(vehicle, 'lock', cause);
  }

  takeReport(vehicleId: string, message: ReportMessage, previous: Report | null): void {
    for (const wait of this.waits.get(vehicleId) ?? []) {
      const outcome = answerTo(wait.command, message, previous);
      if (outcome) wait.end(outcome);
    }
  }

  takeAnswer(vehicleId: string, { id, result }: Answer): void {
    const wait = this.waits.get(vehicleId)?.find(({ command }) => command.id === id);
    if (result) wait?.end(OUTCOMES[result]);
  }

  /** For a process that is stopping. */
  abandon(): void {
    for (const wait of [...this.waits.values()].flat()) wait.end('broker_down');
  }

  private newCommand(action: Action, timeoutMs: number): CommandMessage {
    return { id: randomUUID(), action, expiresAt: this.platform.clock.now().getTime() + timeoutMs };
  }

  /** A slow clock gets no less time, since it may only seem slow. */
  private send(vehicle: LiveVehicle, command: CommandMessage): void {
    const clockLeadMs = Math.max(0, vehicle.report?.timing.skewMs ?? 0);
    this.channels.of(vehicle).send(vehicle.id, command, clockLeadMs);
  }

  private sendAndWait(
    vehicle: LiveVehicle,
    action: Action,
    timeoutMs: number,
  ): Promise<CommandOutcome> {
    const vehicleId = vehicle.id;
    const channel = this.channels.of(vehicle);
    if (channel.listeningSinceMs === null) return Promise.resolve('broker_down');
    const { outages } = channel;
    const isOurFault = (): boolean =>
      channel.outages > outages || channel.awaitsReturnOf(vehicleId);
    return new Promise((resolve) => {
      const timer = setTimeout(
        () => wait.end(isOurFault() ? 'broker_down' : 'no_answer'),
        timeoutMs,
      );
      const wait: Wait = {
        command: this.newCommand(action, timeoutMs),
        end: (outcome) => {
          clearTimeout(timer);
          this.forget(vehicleId, wait);
          resolve(outcome);
        },
      };
      this.waits.set(vehicleId, [...(this.waits.get(vehicleId) ?? []), wait]);
      this.send(vehicle, wait.command);
    });
  }

  private forget(vehicleId: string, wait: Wait): void {
    const others = this.waits.get(vehicleId)?.filter((other) => other !== wait) ?? [];
    if (others.length > 0) this.waits.set(vehicleId, others);
    else this.waits.delete(vehicleId);
  }
}
