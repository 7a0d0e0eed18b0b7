import { coalesce } from '../../../platform';

interface Lane<Result> {
  run: () => Promise<Result>;
  last?: Promise<Result>;
}

/** Runs a task for one vehicle at a time. However fast reports come, at most one more run waits. */
export class VehicleQueue<Result> {
  private readonly lanes = new Map<string, Lane<Result>>();

  constructor(private readonly task: (vehicleId: string) => Promise<Result>) {}

  async run(vehicleId: string): Promise<Result> {
    const lane = this.lanes.get(vehicleId) ?? { run: coalesce(() => this.task(vehicleId)) };
    this.lanes.set(vehicleId, lane);
    const run = lane.run();
    lane.last = run;
    try {
      return await run;
    } finally {
      if (this.lanes.get(vehicleId)?.last === run) this.lanes.delete(vehicleId);
    }
  }
}
