import { isLiveTrip } from '@scooter/core';
import type { Position, Trip } from '@scooter/core/api';
import { standingAt } from '@scooter/sandbox/testing/ride';
import type { Dice } from '../shared/dice';
import { succeeded, type Phone } from '../shared/phone';
import type { Diary } from './fare-model';
import type { World } from './world';

export interface Traveller {
  phone: Phone;
  dice: Dice;
  /** Perhaps buys something. */
  browse(): Promise<void>;
}

type Command = 'start' | 'pause' | 'resume' | 'finish';

const IDLE_DEADLINE_MINUTES = 30;

/** One trip, from the slide to start until it is over, as a rider who never cheats would take it. */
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
    this.diary = { tripId, unlockedAt: null, pauses: [], stoppedAt: Infinity, isDisturbed: false };
    world.street.onUnlock(trip.vehicleId, () => (this.diary.unlockedAt ??= world.minute));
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
    this.stopMeter(this.world.minute);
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
    this.riskFault();
    this.world.street.rideAway(this.trip.vehicleId, this.rider.dice);
    await this.wait();
    await this.rider.browse();
  }

  private async pause(): Promise<void> {
    const from = this.world.minute;
    await this.insist('pause');
    await this.wait();
    const to = this.world.minute;
    this.diary.pauses.push({ from, to });
    await this.insist('resume');
    if (this.trip.endReason === 'no_resume') this.stopMeter(to);
  }

  private async parkAndThinkAgain(): Promise<void> {
    await this.park();
    await this.insist('resume');
  }

  private async finish(): Promise<void> {
    const { phone, dice } = this.rider;
    await this.park();
    if (!this.isLive) return;
    this.stopMeter(this.world.minute);
    const photoTakenAt = this.world.now().toISOString();
    // The phone has no signal where the vehicle is parked.
    while (dice.chance(0.06)) await this.wait();
    await this.insist('finish', { position: this.position, helmetStored: true, photoTakenAt });
    if (dice.chance(0.01))
      await phone.send('PUT /trips/:id/photo', { params: this.params, body: this.world.photo });
  }

  private async park(): Promise<void> {
    const request = { params: this.params, body: { position: this.position } };
    await this.see(this.rider.phone.send('POST /trips/:id/park', request));
  }

  /** A vehicle that does not answer is asked once more, at once or some minutes later. */
  private async insist(command: Command, body?: object): Promise<void> {
    const { phone, dice } = this.rider;
    const key = `POST /trips/:id/${command}` as const;
    const request = { params: this.params, body };
    const ask = (): Promise<number> => this.see(phone.send(key, request));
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
    const from = this.world.minute;
    await this.world.rounds.next();
    if (this.world.minute - from >= IDLE_DEADLINE_MINUTES) this.diary.isDisturbed = true;
  }

  private riskFault(): void {
    if (this.world.street.tempt(this.trip.vehicleId, this.rider.dice))
      this.diary.isDisturbed = true;
  }

  private stopMeter(minute: number): void {
    this.diary.stoppedAt = Math.min(this.diary.stoppedAt, minute);
  }
}
