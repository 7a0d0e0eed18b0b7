import { coalesce } from '../../platform';

interface Lane<Result> {
  run: () => Promise<Result>;
  last?: Promise<Result>;
}

/** Runs a task for one vehicle at a time. However fast reports come, at most one more run waits. */
export class VehicleQueue<Result> {
  private readonly lanes = new Map<string, Lane<Result>>();

  constructor(private readonly task: (vehicleId: string) => Promise<Result>) {}

  async run(vehicleId: string): Promise<void> {
    const lane = this.lanes.get(vehicleId) ?? { run: coalesce(() => this.task(vehicleId)) };
    this.lanes.set(vehicleId, lane);
    const run = lane.run();
    lane.last = run;
    try {
      await run;
    } finally {
      if (this.lanes.get(vehicleId)?.last === run) this.lanes.delete(vehicleId);
    }
  }

  /** The result of the last run under way, if there is one. A failure belongs to whoever asked for it. */
  async latest(vehicleId: string): Promise<Result | undefined> {
    return this.lanes.get(vehicleId)?.last?.catch(() => undefined);
  }

  async drain(): Promise<void> {
    await Promise.all([...this.lanes.keys()].map((vehicleId) => this.latest(vehicleId)));
  }
}
