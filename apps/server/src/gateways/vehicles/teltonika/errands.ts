import { lockStateAfter, type CommandMessage } from '../protocol';

export interface Errand extends CommandMessage {
  /** How long it had left when it reached this process, in real time. */
  readonly lifeMs: number;
  readonly expiry: NodeJS.Timeout;
}

/**
 * The commands that are neither answered nor expired. Every gateway keeps them all, so that a box
 * which reconnects to any of them still gets its own.
 */
export class Errands {
  private readonly byVehicle = new Map<string, Errand[]>();

  constructor(private readonly nowMs: () => number) {}

  /** Oldest first. */
  of(vehicleId: string): Errand[] {
    return this.byVehicle.get(vehicleId)?.filter(({ expiresAt }) => expiresAt > this.nowMs()) ?? [];
  }

  /** A lock cancels the unlocks before it, and the other way round, so that no repeat can undo it. */
  add(vehicleId: string, command: CommandMessage): Errand {
    const locked = lockStateAfter(command.action);
    for (const { id, action } of this.of(vehicleId))
      if (locked !== null && lockStateAfter(action) === !locked) this.remove(vehicleId, id);
    const lifeMs = command.expiresAt - this.nowMs();
    const expiry = setTimeout(() => this.remove(vehicleId, command.id), lifeMs).unref();
    const errand = { ...command, lifeMs, expiry };
    this.byVehicle.set(vehicleId, [...(this.byVehicle.get(vehicleId) ?? []), errand]);
    return errand;
  }

  remove(vehicleId: string, commandId: string): void {
    const errands = this.byVehicle.get(vehicleId) ?? [];
    clearTimeout(errands.find(({ id }) => id === commandId)?.expiry);
    const others = errands.filter(({ id }) => id !== commandId);
    if (others.length > 0) this.byVehicle.set(vehicleId, others);
    else this.byVehicle.delete(vehicleId);
  }
}
