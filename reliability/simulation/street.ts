import type { LatLng, Vehicle } from '@scooter/core/api';
import { found } from '@scooter/server';
import type { Dice } from '../shared/dice';
import type { Tally } from '../shared/tally';
import { Traffic, type Move, type Simulator, type Twin } from './traffic';

const FAULTS = ['deaf', 'silent', 'late', 'twice'] as const;
const FAULT_RATE = 0.04;
const RECOVERY_RATE = 0.5;
/** How often a rider goes for the vehicle that another has just chosen. */
const RIVALRY_RATE = 0.04;
const WORST_DRIFT = { sigmaM: 20, share: 0.3 };
const SHARE_WITHOUT_ODOMETER = 1 / 3;

/** The vehicles as they really are, whatever the server believes. */
export class Street {
  readonly traffic = new Traffic();
  readonly lockedUnderRiders: string[] = [];
  /** Towed, or ridden on after staff ended the trip. */
  readonly everMisused = new Set<string>();
  private readonly faulty = new Set<Twin>();
  private readonly unlockListeners = new Map<string, () => void>();
  private onMap: Vehicle[] = [];
  private lastChosen: Vehicle | undefined;

  constructor(
    private readonly simulator: Simulator,
    private readonly tally: Tally,
  ) {
    simulator.on('changed', (twin) => {
      if (!twin.condition.locked) this.unlockListeners.get(twin.id)?.();
      else if (this.traffic.isRidden(twin)) this.lockedUnderRiders.push(twin.id);
    });
  }

  startNoise(vehicleIds: string[], dice: Dice): void {
    for (const twin of vehicleIds.map((id) => this.twin(id))) {
      const driftSigmaM =
        WORST_DRIFT.sigmaM * (dice.chance(WORST_DRIFT.share) ? 1 : dice.fraction());
      twin.enterStreet(dice.fraction(), { driftSigmaM });
      twin.adjust({ basicReports: dice.chance(SHARE_WITHOUT_ODOMETER) });
    }
  }

  stopNoise(vehicleIds: string[]): void {
    for (const id of vehicleIds) this.twin(id).adjust({ street: false });
  }

  showMap(vehicles: Vehicle[]): void {
    this.onMap = vehicles;
  }

  choose(dice: Dice): Vehicle | undefined {
    if (!dice.chance(RIVALRY_RATE))
      [this.lastChosen] = this.onMap.splice(dice.between(0, this.onMap.length - 1), 1);
    return this.lastChosen;
  }

  /** Replaces the vehicle's earlier listener. */
  onUnlock(vehicleId: string, listener: () => void): void {
    this.unlockListeners.set(vehicleId, listener);
  }

  positionOf(vehicleId: string): LatLng {
    const { lat, lng } = this.twin(vehicleId).condition;
    return { lat, lng };
  }

  isLocked(vehicleId: string): boolean {
    return this.twin(vehicleId).condition.locked;
  }

  hasOdometer(vehicleId: string): boolean {
    return !this.twin(vehicleId).condition.basicReports;
  }

  hasBox(vehicleId: string): boolean {
    return this.simulator.hasBox(vehicleId);
  }

  isSilent(vehicleId: string): boolean {
    return this.twin(vehicleId).condition.fault === 'silent';
  }

  /** It happens between this round and the next. */
  move(vehicleId: string, kind: Move['kind'], dice: Dice): Move {
    if (kind === 'tow') this.everMisused.add(vehicleId);
    return this.traffic.order(this.twin(vehicleId), kind, dice);
  }

  recharge(vehicleId: string): void {
    this.twin(vehicleId).adjust({ batteryPct: 100 });
  }

  /** May give the vehicle a fault, and answers whether it has one now. */
  tempt(vehicleId: string, dice: Dice): boolean {
    const twin = this.twin(vehicleId);
    if (dice.chance(FAULT_RATE)) {
      const fault = dice.pick(FAULTS);
      twin.adjust({ fault });
      this.faulty.add(twin);
      this.tally.add(`fault: vehicle ${fault}`);
    }
    return this.faulty.has(twin);
  }

  repairSome(dice: Dice): void {
    for (const twin of this.faulty) if (dice.chance(RECOVERY_RATE)) this.repair(twin);
  }

  repairAll(): void {
    for (const twin of this.faulty) this.repair(twin);
  }

  private repair(twin: Twin): void {
    twin.adjust({ fault: 'none' });
    this.faulty.delete(twin);
  }

  private twin(vehicleId: string): Twin {
    return found(this.simulator.get(vehicleId));
  }
}
