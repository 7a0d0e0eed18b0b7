/** Counts what happened, so that a run which passes also shows what it went through. */
export class Tally {
  private readonly counts = new Map<string, number>();

  add(event: string, count = 1): void {
    this.counts.set(event, this.of(event) + count);
  }

  of(event: string): number {
    return this.counts.get(event) ?? 0;
  }

  toString(): string {
    return [...this.counts]
      .sort(([a], [b]) => a.localeCompare(b))
      .map(([event, count]) => `${count.toLocaleString('en').padStart(9)}  ${event}`)
      .join('\n');
  }
}
