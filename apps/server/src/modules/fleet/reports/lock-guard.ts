import type { Answer, ReportMessage } from '../../../gateways/vehicles';
import type { Clock, Platform } from '../../../platform';
import { showsLockTurned, type Commands } from '../commands';
import { BY_SERVER } from '../history';
import { AWAITING_LOCK, changeState, readCustody, type Custody } from '../states';
import type { LiveVehicle, Report } from '../types';

function needsLock(
  { state, unlockedUntil, needsCheck }: Custody,
  locked: boolean,
  clock: Clock,
): boolean {
  if (state === AWAITING_LOCK) return true;
  if (locked) return false;
  if (unlockedUntil) return unlockedUntil <= clock.now();
  // An unchecked box may have its polarity wrong, and a lock would then open it.
  return !needsCheck && (state === 'available' || state === 'reserved');
}

/**
 * Locks vehicles that nobody is riding, and returns a held one to service once it confirms. Each
 * report is the prompt to try again, so nothing is lost with a process or a message.
 */
export class LockGuard {
  constructor(
    private readonly platform: Platform,
    private readonly commands: Commands,
  ) {}

  takeReport(
    vehicle: LiveVehicle,
    message: ReportMessage,
    previous: Report | null,
  ): Promise<void> | undefined {
    if (!needsLock(vehicle, message.locked, this.platform.clock)) return undefined;
    const answersLock = message.ack?.action === 'lock';
    if (message.locked && (answersLock || showsLockTurned(true, message, previous)))
      return this.release(vehicle);
    // Answering a refusal with another lock would never end.
    if (answersLock || message.speedKmh > 0) return undefined;
    return this.lock(vehicle);
  }

  takeAnswer(vehicle: LiveVehicle, { action, result }: Answer): Promise<void> | undefined {
    const isConfirmed = action === 'lock' && result === 'done' && vehicle.report?.locked;
    return isConfirmed && vehicle.state === AWAITING_LOCK ? this.release(vehicle) : undefined;
  }

  private async lock(vehicle: LiveVehicle): Promise<void> {
    // Memory may lag a trip that another process has just begun, and that rider must not be locked out.
    const custody = await readCustody(this.platform.db, vehicle.id);
    if (custody && needsLock(custody, vehicle.report?.locked ?? false, this.platform.clock))
      this.commands.lockIfParked(vehicle, BY_SERVER);
  }

  private async release(vehicle: LiveVehicle): Promise<void> {
    const { db, changes } = this.platform;
    await db.transaction((tx) =>
      changeState(tx, vehicle, { from: AWAITING_LOCK, to: 'available' }, BY_SERVER),
    );
    await changes.catchUp();
  }
}
