import { createHash } from 'node:crypto';

/** Seeded chance. Each actor has its own, so one's choices never shift another's. */
export class Dice {
  private throws = 0;

  constructor(private readonly seed: string) {}

  for(actor: string | number): Dice {
    return new Dice(`${this.seed}/${actor}`);
  }

  /** From 0 up to, but not including, 1. */
  fraction(): number {
    const hash = createHash('sha256').update(`${this.seed} ${this.throws++}`).digest();
    return hash.readUInt32BE() / 2 ** 32;
  }

  chance(probability: number): boolean {
    return this.fraction() < probability;
  }

  /** A whole number. Both ends can come up. */
  between(min: number, max: number): number {
    return min + Math.floor(this.fraction() * (max - min + 1));
  }

  pick<Item>(items: readonly Item[]): Item {
    const item = items[this.between(0, items.length - 1)];
    if (item === undefined) throw new Error('There is nothing to pick from');
    return item;
  }
}
