/**
 * Riders act together at one instant of the server's clock. Once each has done all that it can,
 * time moves on and they act again. So the requests of a round race, and waiting costs nothing.
 */
export class Rounds {
  private active = 0;
  private sleepers: (() => void)[] = [];
  private onQuiet = (): void => undefined;

  /** Resolves in the next round. */
  next(): Promise<void> {
    return new Promise((resolve) => {
      this.sleepers.push(resolve);
      this.leave();
    });
  }

  /** Resolves when every life is over, and rejects with the first failure. */
  async play(lives: (() => Promise<void>)[], betweenRounds: () => Promise<void>): Promise<void> {
    const failures: unknown[] = [];
    const live = (life: () => Promise<void>) => (): void =>
      void life()
        .catch((error: unknown) => failures.push(error))
        .finally(() => this.leave());
    this.sleepers = lives.map(live);
    while (this.sleepers.length > 0) {
      await betweenRounds();
      await this.wakeAll();
      if (failures.length > 0) throw failures[0];
    }
  }

  private wakeAll(): Promise<void> {
    return new Promise((resolve) => {
      this.onQuiet = resolve;
      this.active = this.sleepers.length;
      for (const wake of this.sleepers.splice(0)) wake();
    });
  }

  private leave(): void {
    this.active -= 1;
    if (this.active === 0) this.onQuiet();
  }
}
