import type { Channel, Hearer, KnownVehicle } from './channel';
import { VehicleLink } from './link';
import { Relay } from './relay';
import { TeltonikaChannel, type TeltonikaNeeds } from './teltonika/channel';

/** Every way of reaching vehicles, so that nothing beyond this knows which one a vehicle uses. */
export class Channels {
  readonly broker: VehicleLink;
  readonly boxes: TeltonikaChannel;
  private readonly relay = new Relay();

  constructor(private readonly needs: TeltonikaNeeds & { url: string }) {
    this.broker = new VehicleLink(needs, this.relay);
    this.boxes = new TeltonikaChannel(needs, this.relay);
  }

  of({ imei }: Pick<KnownVehicle, 'imei'>): Channel {
    return imei === null ? this.broker : this.boxes;
  }

  async open(hearer: Hearer): Promise<void> {
    const { directory } = this.needs;
    await this.boxes.open(hearer);
    await this.broker.open((vehicleId, report) => {
      // A vehicle that was given a box is no longer spoken for by its old controller.
      if (!directory.get(vehicleId)?.imei) hearer.hear(vehicleId, report);
    });
  }

  /** By its end, the broker has all that was sent before. */
  drain(): Promise<void> {
    this.relay.publish();
    return this.broker.drain();
  }

  async close(): Promise<void> {
    this.boxes.close();
    this.relay.publish();
    await this.broker.close();
  }
}
