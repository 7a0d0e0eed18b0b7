import { isLiveTrip } from '@scooter/core';
import type { Position, Trip } from '@scooter/core/api';
import { standingAt } from '@scooter/sandbox/testing/ride';
import type { Dice } from '../shared/dice';
import { succeeded, type Phone } from '../shared/phone';
import type { Diary } from './fare-model';
import type { Move } from './traffic';
import type { World } from './world';

export interface Traveller {
  phone: Phone;
  desk: Phone;
  dice: Dice;
  /** Perhaps buys something. */
  browse(): Promise<void>;
}

type Command = 'start' | 'pause' | 'resume' | 'finish';

const MINUTE_MS = 60_000;
const IDLE_DEADLINE_MS = 30 * MINUTE_MS;
const LONGEST_PAUSE_MS = 360 * MINUTE_MS;

/** One trip, from the slide to start until it is over. */
export class Ride {
  private readonly diary: Diary;
  private readonly params: { id: string };

  constructor(
    private readonly world: World,
    private readonly rider: Traveller,
    private trip: Trip,
  ) {
    const tripId = trip.id;
    this.params = { id: tripId };
    this.diary = {
      tripId,
      unlockedAt: null,
      pauses: [],
      stoppedAt: Infinity,
      riddenM: 0,
      hasBox: world.street.hasBox(trip.vehicleId),
      hasOdometer: world.street.hasOdometer(trip.vehicleId),
      wasUnheard: false,
      wasTowed: false,
      isDisturbed: false,
    };
    world.street.onUnlock(trip.vehicleId, () => (this.diary.unlockedAt ??= world.nowMs));
  }

  /** Gives the trip as the rider last saw it. */
  async take(): Promise<Trip> {
    const { dice } = this.rider;
    await this.start();
    if (this.isLive) await this.travel();
    while (this.isLive && dice.chance(0.15)) {
      await (dice.chance(0.85) ? this.pause() : this.parkAndThinkAgain());
      if (this.isLive) await this.travel();
    }
    if (this.isLive) await this.finish();
    this.stopMeter(this.world.nowMs);
    this.diary.isDisturbed ||= this.trip.endReason !== 'finished';
    this.world.diaries.push(this.diary);
    return this.trip;
  }

  private get isLive(): boolean {
    return isLiveTrip(this.trip.state);
  }

  private get position(): Position {
    return standingAt(this.world.street.positionOf(this.trip.vehicleId));
  }

  private async start(): Promise<void> {
    if (!this.rider.dice.chance(0.01)) await this.insist('start');
    if (this.trip.state !== 'starting') return;
    await this.see(this.rider.phone.send('POST /trips/:id/cancel', { params: this.params }));
  }

  private async travel(): Promise<void> {
    const { world, diary } = this;
    const { dice } = this.rider;
    const { vehicleId } = this.trip;
    this.riskFault();
    const move = world.street.move(
      vehicleId,
      dice.chance(0.005) ? 'ride until flat' : 'ride',
      dice,
    );
    const isEndedByStaff = dice.chance(0.005);
    // What is ridden after staff have ended the trip is no part of it.
    let riddenUntilEndM: number | undefined;
    if (isEndedByStaff)
      world.interruptions.push(() => {
        riddenUntilEndM = move.riddenM;
        world.street.everMisused.add(vehicleId);
        return this.haveStaffEndIt();
      });
    const from = world.nowMs;
    diary.wasUnheard ||= world.street.isSilent(vehicleId);
    await this.wait();
    diary.riddenM += riddenUntilEndM ?? move.riddenM;
    // A pause that the rider never called off lasts until they ride away.
    const open = diary.pauses.find(({ to }) => to === Infinity);
    if (open) open.to = move.leftAtMs ?? Infinity;
    if (open?.to !== Infinity) this.noteIdling(move.arrivedAtMs ?? from);
    if (move.kind === 'ride until flat') await this.sitOutFlatBattery(move);
    await this.rider.browse();
  }

  private async haveStaffEndIt(): Promise<void> {
    const body = { reason: 'The rider called' };
    await this.see(this.rider.desk.send('POST /ops/trips/:id/end', { params: this.params, body }));
    this.stopMeter(this.world.nowMs);
  }

  private async sitOutFlatBattery({ arrivedAtMs = Infinity }: Move): Promise<void> {
    await this.look();
    this.world.tally.add('fault: flat battery');
    if (this.trip.endReason === 'flat_battery') this.stopMeter(arrivedAtMs);
    this.world.street.recharge(this.trip.vehicleId);
  }

  private noteIdling(since: number): void {
    // A minute's grace, since an earlier pause can cost one more minute that was only begun.
    const from = (Math.ceil(since / MINUTE_MS) + 1) * MINUTE_MS + IDLE_DEADLINE_MS;
    if (from >= this.world.nowMs) return;
    this.diary.pauses.push({ from, to: this.world.nowMs });
    if (this.world.nowMs > from + LONGEST_PAUSE_MS) this.stopMeter(from + LONGEST_PAUSE_MS);
  }

  private async pause(): Promise<void> {
    const { world, diary } = this;
    const { dice } = this.rider;
    const { vehicleId } = this.trip;
    const pause = { from: world.nowMs, to: Infinity };
    diary.pauses.push(pause);
    await this.insist('pause', undefined, () => (pause.from = world.nowMs));
    if (this.isLive && world.street.isLocked(vehicleId) && dice.chance(0.03)) {
      world.street.move(vehicleId, 'tow', dice);
      world.tally.add('fault: tow');
      diary.wasTowed = diary.isDisturbed = true;
    }
    await this.wait();
    if (world.nowMs > pause.from + LONGEST_PAUSE_MS) this.stopMeter(pause.from + LONGEST_PAUSE_MS);
    // A vehicle that never locked needs no asking.
    if (!world.street.isLocked(vehicleId) && dice.chance(0.5)) return this.look();
    pause.to = world.nowMs;
    await this.insist('resume');
    if (this.trip.endReason === 'no_resume') this.stopMeter(pause.to);
  }

  private async parkAndThinkAgain(): Promise<void> {
    await this.park();
    await this.insist('resume');
  }

  private async finish(): Promise<void> {
    const { world } = this;
    const { phone, dice } = this.rider;
    const offlineSince = dice.chance(0.03) ? world.now() : undefined;
    if (offlineSince) await this.wait();
    await this.park(offlineSince);
    if (!this.isLive) return;
    const photoTakenAt = world.now().toISOString();
    const ridesOn = !offlineSince && dice.chance(0.03);
    if (offlineSince) {
      world.tally.add('fault: no connection at the destination');
      this.stopMeter(offlineSince.getTime());
    } else if (ridesOn) {
      world.tally.add('rides on after the photo');
      await this.travel();
    } else this.stopMeter(world.nowMs);
    // The phone has no signal where the vehicle is parked.
    while (dice.chance(0.06)) await this.wait();
    // A photo that was ridden on from stops nothing, so the meter runs until the lock is asked for.
    this.stopMeter(world.nowMs);
    const body = { position: this.position, helmetStored: true, photoTakenAt };
    await this.insist('finish', body, () => ridesOn && (this.diary.stoppedAt = world.nowMs));
    if (dice.chance(0.01))
      await phone.send('PUT /trips/:id/photo', { params: this.params, body: world.photo });
  }

  private async park(offlineSince?: Date): Promise<void> {
    const body = { position: this.position, offlineSince: offlineSince?.toISOString() };
    await this.see(this.rider.phone.send('POST /trips/:id/park', { params: this.params, body }));
    this.closePauses();
  }

  private closePauses(): void {
    for (const pause of this.diary.pauses) pause.to = Math.min(pause.to, this.world.nowMs);
  }

  private async look(): Promise<void> {
    await this.see(this.rider.phone.send('GET /trips/:id', { params: this.params }));
  }

  /** A vehicle that does not answer is asked once more, at once or some minutes later. */
  private async insist(command: Command, body?: object, onPutOff?: () => unknown): Promise<void> {
    const { phone, dice } = this.rider;
    const key = `POST /trips/:id/${command}` as const;
    const request = { params: this.params, body };
    const ask = async (): Promise<number> => {
      const answer = phone.send(key, request);
      const status = await this.see(answer);
      const { code } = (await answer).body as { code?: string };
      // A box is sent no lock while its last record shows it moving, and the next may be held up.
      if (code !== 'vehicle_moving' || !this.diary.hasBox) return status;
      this.diary.isDisturbed = true;
      this.world.tally.add(`put off, as a box last moved: ${command}`);
      await this.wait();
      onPutOff?.();
      return ask();
    };
    this.riskFault();
    if ((await ask()) !== 504) return;
    this.diary.isDisturbed = true;
    this.world.tally.add(`unanswered: ${command}`);
    if (dice.chance(0.5)) await this.wait();
    await ask();
  }

  /** Like the app, reads the trip again after a refusal. Gives the answer's status. */
  private async see(answer: Promise<{ status: number; body: Trip }>): Promise<number> {
    const reply = await answer;
    const { body } = succeeded(reply)
      ? reply
      : await this.rider.phone.send('GET /trips/:id', { params: this.params });
    this.trip = body;
    return reply.status;
  }

  private async wait(): Promise<void> {
    const from = this.world.nowMs;
    await this.world.rounds.next();
    if (this.world.nowMs - from >= IDLE_DEADLINE_MS) this.diary.isDisturbed = true;
  }

  private riskFault(): void {
    if (this.world.street.tempt(this.trip.vehicleId, this.rider.dice))
      this.diary.isDisturbed = true;
  }

  private stopMeter(at: number): void {
    this.diary.stoppedAt = Math.min(this.diary.stoppedAt, at);
  }
}
