import type { Condition } from './condition';
import { readKept, writeKept } from './kept-file';
import type { SimulatedVehicle } from './vehicle';

const WRITE_DELAY_MS = 100;

/** Keeps between runs the vehicles that anything has happened to. The server's records cover the rest. */
export class FleetMemory {
  private readonly conditions: Map<string, Condition>;
  private timer: NodeJS.Timeout | undefined;

  constructor(private readonly file: string) {
    this.conditions = new Map(readKept<[string, Condition][]>(file));
  }

  /** A file from an earlier version lacks the newer fields. */
  recall(id: string): Partial<Condition> | undefined {
    return this.conditions.get(id);
  }

  keep({ id, condition }: SimulatedVehicle): void {
    this.conditions.set(id, condition);
    this.timer ??= setTimeout(() => this.write(), WRITE_DELAY_MS);
  }

  write(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    writeKept(this.file, [...this.conditions]);
  }
}
