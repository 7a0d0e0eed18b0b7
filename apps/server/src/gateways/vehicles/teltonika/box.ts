import type { BoxProfileData } from '@scooter/core/api';
import type { KnownVehicle, VehicleDirectory } from '../channel';
import type { Answer, ReportMessage } from '../protocol';
import type { Connection, Session } from './connection';
import { Courier } from './courier';
import type { Errands } from './errands';
import { Interpreter } from './interpreter';
import type { BoxRecord } from './records';

/** The gateway, as its boxes see it. */
export interface Post {
  directory: VehicleDirectory;
  errands: Errands;
  nowMs: () => number;
  arrive(box: Box): void;
  leave(box: Box): void;
  report(vehicleId: string, reports: ReportMessage[]): Promise<unknown> | undefined;
  answer(vehicleId: string, answer: Answer): void;
}

/** A vehicle's box, for as long as it is connected to this process. */
export class Box implements Session {
  readonly courier: Courier;
  private readonly interpreter: Interpreter;
  private isGone = false;
  readonly vehicleId: string;

  constructor(
    vehicle: KnownVehicle,
    private readonly imei: string,
    private readonly connection: Connection,
    private readonly post: Post,
  ) {
    const vehicleId = vehicle.id;
    this.vehicleId = vehicleId;
    this.interpreter = new Interpreter(imei, vehicle);
    this.courier = new Courier({
      nowMs: post.nowMs,
      errands: () => (this.isGone ? [] : post.errands.of(vehicleId)),
      lastReport: () => post.directory.get(vehicleId)?.report ?? null,
      profile: () => this.fitting()?.profile,
      write: (words) => connection.sendCommand(words),
      answer: (answer) => post.answer(vehicleId, answer),
      recall: () => this.drop(),
    });
  }

  begin(): void {
    this.post.arrive(this);
    this.courier.sendNext();
  }

  takeRecords(records: BoxRecord[]): Promise<unknown> | undefined {
    const fitting = this.fitting();
    if (!fitting) return void this.drop();
    const { vehicle, profile } = fitting;
    const nowMs = this.post.nowMs();
    const before = vehicle.report;
    if (records.length > 1) records.sort((a, b) => a.atMs - b.atMs);
    const reports = records.map((record) => this.interpreter.read(record, profile, nowMs));
    const keeping = this.post.report(this.vehicleId, reports);
    const { report } = vehicle;
    if (report && report !== before) {
      const { sentAt } = report.timing;
      const showsLock = records.some(({ atMs, io }) => atMs === sentAt && io.has(profile.lock.id));
      this.courier.takeRecord(report.locked, showsLock ? profile.lock : null);
    }
    return keeping;
  }

  takeResponse(words: string): void {
    this.courier.takeResponse(words);
  }

  drop(): void {
    this.end();
    this.connection.drop();
  }

  end(): void {
    this.isGone = true;
    this.post.leave(this);
  }

  /** Null once the box is no longer this vehicle's. */
  private fitting(): { vehicle: KnownVehicle; profile: BoxProfileData } | null {
    const { directory } = this.post;
    const vehicle = directory.get(this.vehicleId);
    return vehicle?.imei === this.imei && vehicle.profile
      ? { vehicle, profile: directory.profile(vehicle.profile) }
      : null;
  }
}
