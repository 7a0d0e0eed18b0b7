import type { Action, VehicleCredentials, VehicleLink } from '../../gateways/vehicles';
import { commonRefusals, type Platform } from '../../platform';
import type { Fleet, LiveVehicle } from '../fleet';
import { refuse } from './refusals';

/** What staff can do to a vehicle. */
export class StaffActions {
  constructor(
    private readonly platform: Platform,
    private readonly fleet: Fleet,
    private readonly link: VehicleLink,
  ) {}

  async takeOutOfService({ id }: LiveVehicle): Promise<void> {
    const { db, changes } = this.platform;
    const isOut = await this.fleet.changeState(
      db,
      id,
      ['available', 'offline', 'maintenance'],
      'maintenance',
    );
    if (!isOut) throw refuse.held();
    await changes.catchUp();
  }

  /** One that the crew left unlocked is locked at its next report, and shown to riders only then. */
  async returnToService({ id }: LiveVehicle): Promise<void> {
    await this.fleet.changeState(this.platform.db, id, 'maintenance', 'available');
    await this.platform.changes.catchUp();
  }

  async lock(vehicle: LiveVehicle): Promise<void> {
    await this.platform.changes.catchUp();
    // The meter would go on running for a rider who could no longer ride.
    if (vehicle.state === 'in_trip') throw refuse.held();
    await this.command(vehicle, 'lock');
    await this.fleet.idle();
  }

  async command({ id }: LiveVehicle, action: Action): Promise<void> {
    const outcome = await this.fleet.command(id, action);
    if (outcome === 'moving') throw refuse.moving();
    if (outcome === 'broker_down') throw refuse.brokerDown();
    if (outcome === 'no_answer') throw commonRefusals.vehicle_no_response();
  }

  async issueCredentials({ id }: LiveVehicle): Promise<VehicleCredentials> {
    try {
      return await this.link.issueCredentials(id);
    } catch (err) {
      this.platform.log.error({ err }, 'issuing vehicle credentials failed');
      throw refuse.brokerDown();
    }
  }
}
