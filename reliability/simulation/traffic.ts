import type { TestSandbox } from '@scooter/sandbox/testing/test-sandbox';
import type { Dice } from '../shared/dice';
import { planJourney, type Moment } from './journey';

export type Simulator = TestSandbox['standIns']['fleet']['simulator'];
export type Twin = NonNullable<ReturnType<Simulator['get']>>;

/** What a vehicle is to do in the coming round. It is filled in as that happens. */
export interface Move {
  kind: 'ride' | 'ride until flat' | 'tow';
  dice: Dice;
  riddenM: number;
  /** When it first moved, and when it came to rest for good. */
  leftAtMs?: number;
  arrivedAtMs?: number;
}

/** Moves vehicles along their journeys, and knows which of them have a rider on the road. */
export class Traffic {
  private readonly wanted = new Map<Twin, Move>();
  private readonly underWay = new Map<Twin, { move: Move; ahead: Moment[] }>();

  order(twin: Twin, kind: Move['kind'], dice: Dice): Move {
    const move = { kind, dice, riddenM: 0 };
    this.wanted.set(twin, move);
    return move;
  }

  /** A red light is part of a ride. */
  isRidden(twin: Twin): boolean {
    const move = this.underWay.get(twin)?.move;
    return move?.leftAtMs !== undefined && move.kind !== 'tow';
  }

  setOff(seconds: number): void {
    for (const [twin, move] of this.wanted) {
      const ahead = planJourney(twin.condition, seconds - move.dice.between(0, 20), move.dice);
      this.underWay.set(twin, { move, ahead });
    }
    this.wanted.clear();
  }

  /** Plays the seconds that have just passed. */
  advance(seconds: number, nowMs: number): void {
    for (const [twin, { move, ahead }] of this.underWay) {
      const moments = ahead.splice(0, seconds);
      const last = moments.at(-1);
      // A lock that turned before the rider had moved off keeps them there.
      if (!last || twin.condition.locked !== (move.kind === 'tow')) {
        this.underWay.delete(twin);
        continue;
      }
      const endOf = (index: number): number => nowMs - (seconds - index - 1) * 1000;
      const firstMoving = moments.findIndex(({ coveredM }) => coveredM > 0);
      if (firstMoving >= 0) move.leftAtMs ??= endOf(firstMoving - 1);
      if (move.kind === 'tow') twin.arriveAt(last.place, { speedKmh: 0, rolledM: 0 });
      else {
        const rolledM = moments.reduce((sum, { coveredM }) => sum + coveredM, 0);
        twin.arriveAt(last.place, { speedKmh: last.speedKmh, rolledM });
        move.riddenM += rolledM;
      }
      if (ahead.length > 0) continue;
      move.arrivedAtMs = endOf(moments.length - 1);
      if (move.kind === 'ride until flat') twin.adjust({ batteryPct: 0 });
      this.underWay.delete(twin);
    }
  }
}
