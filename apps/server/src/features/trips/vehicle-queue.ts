import { coalesce } from '../../platform';

interface Lane {
  run: () => Promise<unknown>;
  last?: Promise<unknown>;
}

/** Runs a task for one vehicle at a time. However fast reports come, at most one more run waits. */
export class VehicleQueue {
  private readonly lanes = new Map<string, Lane>();

  constructor(private readonly task: (vehicleId: string) => Promise<unknown>) {}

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

  /** Waits for the runs under way. Their failures belong to whoever asked for them. */
  async idle(vehicleId: string): Promise<void> {
    await Promise.allSettled([this.lanes.get(vehicleId)?.last]);
  }

  async drain(): Promise<void> {
    await Promise.all([...this.lanes.keys()].map((vehicleId) => this.idle(vehicleId)));
  }
}
