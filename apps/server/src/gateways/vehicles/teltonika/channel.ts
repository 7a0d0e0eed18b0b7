import { Counter, Gauge, type Registry } from 'prom-client';
import type { Channel, ChannelNeeds, Hearer, VehicleDirectory } from '../channel';
import type { Answer, CommandMessage } from '../protocol';
import type { Relay } from '../relay';
import type { Relayed } from '../relay-packets';
import { Box, type Post } from './box';
import type { Reception } from './connection';
import { Errands } from './errands';
import { listenForBoxes, type GatewaySettings, type Listener } from './listener';
import { Presence, PULSE_MS } from './presence';

export interface TeltonikaNeeds extends ChannelNeeds {
  /** Without them this process takes no connections, and reaches boxes through those that do. */
  gateway: GatewaySettings | undefined;
  directory: VehicleDirectory;
  metrics: Registry;
}

/** Reaches vehicles through their Teltonika boxes, whichever process each is connected to. */
export class TeltonikaChannel implements Channel {
  private readonly boxes = new Map<string, Box>();
  private readonly errands: Errands;
  private readonly presence: Presence;
  private readonly refusals: Counter<'reason'>;
  private hearer: Hearer | undefined;
  private listener: Listener | undefined;
  private pulses: NodeJS.Timeout | undefined;

  constructor(
    private readonly needs: TeltonikaNeeds,
    private readonly relay: Relay,
  ) {
    this.errands = new Errands(needs.nowMs);
    this.presence = new Presence(relay, needs.nowMs);
    this.refusals = addMetrics(needs.metrics, this.boxes, this.presence);
    needs.directory.onBoxRemoved((vehicleId) => this.boxes.get(vehicleId)?.drop());
    relay.onMessage = (message, peer) => this.takeRelayed(message, peer);
    relay.onJoinedOrLeft = () => {
      relay.send({ kind: 'roll_call' });
      this.presence.review();
      this.presence.pulse();
    };
  }

  get listeningSinceMs(): number | null {
    return this.presence.listeningSinceMs;
  }

  get outages(): number {
    return this.presence.outages;
  }

  get port(): number | undefined {
    return this.listener?.port;
  }

  async open(hearer: Hearer): Promise<void> {
    const { gateway, log } = this.needs;
    this.hearer = hearer;
    if (gateway) {
      this.listener = await listenForBoxes(gateway, this.reception());
      this.presence.isGateway = true;
      log.info({ port: this.port }, 'Listening to Teltonika boxes');
    }
    this.pulses = setInterval(() => this.presence.pulse(), PULSE_MS).unref();
  }

  close(): void {
    clearInterval(this.pulses);
    this.listener?.close();
    if (this.listener) this.relay.send({ kind: 'stopped' });
  }

  isInUse(): boolean {
    return this.needs.directory.hasBoxes();
  }

  /** A box that has never reported was never connected. */
  awaitsReturnOf(vehicleId: string): boolean {
    const hasReported = Boolean(this.needs.directory.get(vehicleId)?.report);
    return hasReported && this.presence.awaitsReturnOf(vehicleId);
  }

  send(vehicleId: string, command: CommandMessage): void {
    this.relay.send({ kind: 'command', vehicleId, command });
    this.takeCommand(vehicleId, command);
  }

  private takeRelayed(message: Relayed, peer: string): void {
    switch (message.kind) {
      case 'report':
        this.presence.hearFrom(message.vehicleId);
        return this.hearer?.hear(message.vehicleId, message.report);
      case 'command':
        return this.takeCommand(message.vehicleId, message.command);
      case 'answer':
        return this.takeAnswer(message.vehicleId, message.answer);
      case 'connected':
        this.presence.hearFrom(message.vehicleId);
        return this.boxes.get(message.vehicleId)?.drop();
      case 'roll_call':
        return this.presence.pulse();
      case 'pulse':
        return this.presence.hearPulse(peer);
      case 'stopped':
        return this.presence.lose(peer);
    }
  }

  private takeCommand(vehicleId: string, command: CommandMessage): void {
    if (!this.listener) return;
    const errand = this.errands.add(vehicleId, command);
    this.boxes.get(vehicleId)?.courier.take(errand);
  }

  private takeAnswer(vehicleId: string, answer: Answer): void {
    if (answer.result) this.errands.remove(vehicleId, answer.id);
    this.hearer?.hearAnswer(vehicleId, answer);
  }

  private reception(): Reception {
    const { directory, log } = this.needs;
    const post = this.post();
    return {
      admit: async (imei, connection) => {
        const vehicle = await directory.findByImei(imei);
        return vehicle ? new Box(vehicle, imei, connection, post) : null;
      },
      countRefusal: (reason) => this.refusals.inc({ reason }),
      logFailure: (err) => log.error({ err }, 'serving a Teltonika box failed'),
    };
  }

  private post(): Post {
    const { boxes, relay, presence, errands } = this;
    const { directory, nowMs } = this.needs;
    return {
      directory,
      errands,
      nowMs,
      arrive: (box) => {
        const { vehicleId } = box;
        boxes.get(vehicleId)?.drop();
        boxes.set(vehicleId, box);
        presence.hearFrom(vehicleId);
        relay.send({ kind: 'connected', vehicleId });
      },
      leave: (box) => {
        if (boxes.get(box.vehicleId) === box) boxes.delete(box.vehicleId);
      },
      report: (vehicleId, reports) => {
        presence.hearFrom(vehicleId);
        for (const report of reports) relay.sendReport(vehicleId, report);
        const keeping = this.hearer?.keep(vehicleId, reports);
        // What is worth storing may be what a rider on another process is waiting for.
        if (keeping) relay.hurry();
        return keeping;
      },
      answer: (vehicleId, answer) => {
        relay.send({ kind: 'answer', vehicleId, answer });
        this.takeAnswer(vehicleId, answer);
      },
    };
  }
}

function addMetrics(
  metrics: Registry,
  boxes: Map<string, Box>,
  presence: Presence,
): Counter<'reason'> {
  const registers = [metrics];
  new Gauge({
    name: 'teltonika_boxes_connected',
    help: 'Boxes that are connected to this process',
    registers,
    collect() {
      this.set(boxes.size);
    },
  });
  new Gauge({
    name: 'teltonika_gateway_reachable',
    help: '1 while this process runs a gateway or hears one, and the broker relays for it',
    registers,
    collect() {
      this.set(presence.listeningSinceMs === null ? 0 : 1);
    },
  });
  return new Counter({
    name: 'teltonika_refusals_total',
    help: 'Connections and frames that were refused, by reason',
    labelNames: ['reason'],
    registers,
  });
}
