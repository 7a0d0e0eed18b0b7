import { isInTouch, readsLockAlike } from '@scooter/core';
import type { BoxProfileData } from '@scooter/core/api';
import type { KnownVehicle } from '../channel';
import { lockStateAfter, MAX_ANSWER_LENGTH, type Action, type Answer } from '../protocol';
import type { Errand } from './errands';

export interface CourierNeeds {
  nowMs(): number;
  errands(): Errand[];
  lastReport(): KnownVehicle['report'];
  /** Undefined once the box is no longer this vehicle's. */
  profile(): BoxProfileData | undefined;
  write(words: string): void;
  answer(answer: Answer): void;
  /** Throws away whatever the box has not received, with the connection. */
  recall(): void;
}

/**
 * Makes a box obey as a vehicle should. A box does whatever it is told, whenever that arrives, and
 * its responses carry no id and prove nothing. So commands go one at a time, a moving vehicle is
 * sent no lock, and only a record confirms one.
 */
export class Courier {
  private readonly sent = new WeakSet<Errand>();
  /** Locks asked for before this connection, when the vehicle may since have been ridden off. */
  private fromBefore: Errand[];
  private unresponded: Errand | null = null;
  /** Runs while the next command must wait for a response. */
  private turn: NodeJS.Timeout | undefined;
  private lastSignOfLife = 0;
  /** What the last record showed of the lock, unless we have since asked for the opposite. */
  private showsLocked: boolean | null = null;
  /** A corrected profile would have read that record another way. */
  private readBy: BoxProfileData['lock'] | null = null;

  constructor(private readonly needs: CourierNeeds) {
    this.fromBefore = needs.errands().filter(({ action }) => action === 'lock');
  }

  take(errand: Errand): void {
    // Its rider may have stopped since the last record, so the next gets a moment to say so.
    if (errand.action === 'lock' && this.isMoving())
      setTimeout(() => this.refuseLocksIfMoving(), errand.lifeMs / 3).unref();
    this.sendNext();
  }

  /** For a record that has become the vehicle's last report. Without `readBy`, it left the lock out. */
  takeRecord(locked: boolean, readBy: BoxProfileData['lock'] | null): void {
    this.lastSignOfLife += 1;
    if (readBy) {
      this.showsLocked = locked;
      this.readBy = readBy;
    }
    const errands = this.needs.errands();
    if (errands.length === 0) return;
    for (const errand of errands) if (this.sent.has(errand)) this.confirmIfShown(errand);
    if (!this.isInTouch()) return;
    this.fromBefore = [];
    this.refuseLocksIfMoving();
    this.sendNext();
  }

  takeResponse(words: string): void {
    const errand = this.unresponded;
    this.lastSignOfLife += 1;
    if (!errand) return;
    this.unresponded = null;
    const result = lockStateAfter(errand.action) === null ? 'done' : undefined;
    this.answer(errand, result, words.slice(0, MAX_ANSWER_LENGTH));
    // A lock that is already as asked causes no record.
    this.confirmIfShown(errand);
    this.sendNext();
  }

  sendNext(): void {
    if (this.turn && this.needs.nowMs() < (this.unresponded?.expiresAt ?? 0)) return;
    clearTimeout(this.turn);
    this.turn = undefined;
    for (const errand of this.needs.errands()) {
      if (this.sent.has(errand) || this.fromBefore.includes(errand)) continue;
      if (errand.action === 'lock' && this.isMoving()) continue;
      const words = this.needs.profile()?.commands[errand.action];
      if (words) return this.send(errand, words);
      this.answer(errand, 'unsupported');
    }
  }

  private send(errand: Errand, words: string): void {
    const locked = lockStateAfter(errand.action);
    if (locked !== null && locked !== this.showsLocked) this.showsLocked = null;
    this.sent.add(errand);
    this.unresponded = errand;
    this.turn = setTimeout(() => {
      this.turn = undefined;
      this.sendNext();
    }, errand.lifeMs / 2).unref();
    if (locked) this.recallIfUnheard(errand);
    this.needs.write(words);
  }

  /** TCP would go on offering a lock for minutes, and deliver it to a rider who has ridden on. */
  private recallIfUnheard({ lifeMs }: Errand): void {
    const { lastSignOfLife } = this;
    setTimeout(() => this.lastSignOfLife === lastSignOfLife && this.needs.recall(), lifeMs).unref();
  }

  private confirmIfShown(errand: Errand): void {
    const { showsLocked, readBy } = this;
    if (showsLocked === null || showsLocked !== lockStateAfter(errand.action)) return;
    const profile = this.needs.profile();
    if (profile && readBy && readsLockAlike(readBy, profile.lock))
      this.answerAll(errand.action, 'done');
  }

  /** One that went silent while moving gets no lock either, but that counts as no answer. */
  private refuseLocksIfMoving(): void {
    if (this.isMoving() && this.isInTouch()) this.answerAll('lock', 'moving');
  }

  private isInTouch(): boolean {
    const report = this.needs.lastReport();
    return report !== null && isInTouch(report.track, this.needs.nowMs());
  }

  private isMoving(): boolean {
    const report = this.needs.lastReport();
    return report !== null && !report.locked && report.speedKmh > 0;
  }

  /** Several processes may each have asked for the same. */
  private answerAll(action: Action, result: Answer['result']): void {
    for (const errand of this.needs.errands())
      if (errand.action === action && (result === 'done' || !this.sent.has(errand)))
        this.answer(errand, result);
  }

  private answer({ id, action }: Errand, result: Answer['result'], words?: string): void {
    this.needs.answer({ id, action, result, words });
  }
}
