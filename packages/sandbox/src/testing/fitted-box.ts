import type { Vehicle } from '@scooter/core/api';
import type { VehicleRow } from '@scooter/server';
import { openFleetOfOne } from './fleet';
import { slideToStart, type Ride } from './ride';
import { newImei, ScriptedBox, type Moment } from './scripted-box';
import type { TestSandbox } from './test-sandbox';
import { box as square, pointAt, polygon } from './zones';

const AREA_M = 1000;

/** An Askoll, alone in a new city, whose box a test plays. */
export class FittedBox {
  box!: ScriptedBox;
  private lastAtMs = 0;

  private constructor(
    private readonly sandbox: TestSandbox,
    readonly id: string,
    readonly cityId: string,
    readonly imei: string,
  ) {}

  /** It is connected and locked, and has reported. */
  static async create(sandbox: TestSandbox, row: Partial<VehicleRow> = {}): Promise<FittedBox> {
    const imei = newImei();
    const fitting = { imei, profile: 'askoll', isChecked: true, ...row } as const;
    const { id, cityId } = await openFleetOfOne(sandbox, fitting);
    const body = JSON.stringify(polygon(square(-AREA_M, -AREA_M, AREA_M, AREA_M)));
    await (
      await sandbox.admin()
    ).call('POST /ops/cities/:id/zones', { params: { id: cityId }, body });
    const fitted = new FittedBox(sandbox, id, cityId, imei);
    await fitted.connect();
    await fitted.report({ locked: true });
    return fitted;
  }

  async connect(): Promise<void> {
    this.box = await ScriptedBox.connect(
      this.sandbox.server.fleet.channels.boxes.port ?? 0,
      this.imei,
    );
  }

  /** Later than any before it, though the clock stands still. */
  moment(given: Partial<Moment>): Moment {
    this.lastAtMs = Math.max(this.lastAtMs + 1, this.sandbox.clock.now().getTime());
    return { atMs: this.lastAtMs, ...pointAt(0, 0), ...given };
  }

  report(given: Partial<Moment>): Promise<number | null> {
    return this.box.send(this.moment(given));
  }

  /** Responds to commands up to the next lock or unlock, reports that, and gives its words. */
  async obey(): Promise<string | null> {
    const words = await this.box.commands.next();
    this.box.respond();
    if (words !== null && !words.startsWith('askoll_unlock')) return this.obey();
    await this.report({ locked: words?.endsWith('1') });
    return words;
  }

  async beginRide(): Promise<Ride> {
    const ride = await slideToStart(this.sandbox, { vehicle: { id: this.id } as Vehicle });
    const started = ride.rider.call('POST /trips/:id/start', { params: ride.params });
    await this.obey();
    return { ...ride, trip: await started };
  }
}
