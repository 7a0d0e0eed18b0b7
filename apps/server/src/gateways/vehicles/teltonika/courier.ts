import type { KnownVehicle } from '../channel';
import { lockStateAfter, MAX_ANSWER_LENGTH, type Action, type Answer } from '../protocol';
import type { Errand } from './errands';

/** Two records of an unlocked vehicle, with a little to spare. An older one says nothing of its speed. */
const FRESH_RECORD_MS = 12_000;

export interface CourierNeeds {
  errands(): Errand[];
  lastReport(): KnownVehicle['report'];
  wordsFor(action: Action): string | null;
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

  constructor(private readonly needs: CourierNeeds) {
    this.fromBefore = needs.errands().filter(({ action }) => action === 'lock');
  }

  take(errand: Errand): void {
    // Its rider may have stopped since the last record, so the next gets a moment to say so.
    if (errand.action === 'lock' && this.isMoving())
      setTimeout(() => this.refuseLocksIfMoving(), errand.lifeMs / 3).unref();
    this.sendNext();
  }

  /** For a record that has become the vehicle's last report. */
  takeRecord(ageMs: number, locked: boolean | null): void {
    this.lastSignOfLife += 1;
    this.showsLocked = locked ?? this.showsLocked;
    const errands = this.needs.errands();
    if (errands.length === 0) return;
    for (const errand of errands) if (this.sent.has(errand)) this.confirmIfShown(errand);
    if (ageMs > FRESH_RECORD_MS) return;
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
    this.endTurn();
  }

  sendNext(): void {
    if (this.turn) return;
    for (const errand of this.needs.errands()) {
      if (this.sent.has(errand) || this.fromBefore.includes(errand)) continue;
      if (errand.action === 'lock' && this.isMoving()) continue;
      const words = this.needs.wordsFor(errand.action);
      if (words !== null) return this.send(errand, words);
      this.answer(errand, 'unsupported');
    }
  }

  private send(errand: Errand, words: string): void {
    const locked = lockStateAfter(errand.action);
    if (locked !== null && locked !== this.showsLocked) this.showsLocked = null;
    this.sent.add(errand);
    this.unresponded = errand;
    this.turn = setTimeout(() => this.endTurn(), errand.lifeMs / 2).unref();
    if (locked) this.recallIfUnheard(errand);
    this.needs.write(words);
  }

  /** TCP would go on offering a lock for minutes, and deliver it to a rider who has ridden on. */
  private recallIfUnheard({ lifeMs }: Errand): void {
    const { lastSignOfLife } = this;
    setTimeout(() => this.lastSignOfLife === lastSignOfLife && this.needs.recall(), lifeMs).unref();
  }

  private endTurn(): void {
    clearTimeout(this.turn);
    this.turn = undefined;
    this.sendNext();
  }

  private confirmIfShown(errand: Errand): void {
    if (this.showsLocked !== null && this.showsLocked === lockStateAfter(errand.action))
      this.answerAll(errand.action, 'done');
  }

  private refuseLocksIfMoving(): void {
    if (this.isMoving()) this.answerAll('lock', 'moving');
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
