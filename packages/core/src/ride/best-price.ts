export const BEST_PRICE_DAY_MS = 24 * 3_600_000;

/** The 24 hours that a billed trip opened, and what the rider's fares have come to in them. */
export interface BestPriceDay {
  from: number;
  spentCents: number;
}

export interface BestPrice {
  /** The price of the 24-hour pass when the trip began. */
  capCents: number;
  /** As the rider's last trip left it. It may be over by now. */
  day: BestPriceDay | null;
}

/** What a trip costs beyond each day's cap. One that outlasts its day opens the next. */
export function capByDay(
  { capCents, day: earlier }: BestPrice,
  { startAt, endAt }: { startAt: number; endAt: number },
  costUntil: (at: number) => number,
): { excessCents: number; day: BestPriceDay | null } {
  let day =
    earlier && startAt < earlier.from + BEST_PRICE_DAY_MS
      ? earlier
      : { from: startAt, spentCents: 0 };
  let paidCents = 0;
  for (let countedCents = 0; ;) {
    const dayEnd = day.from + BEST_PRICE_DAY_MS;
    const costCents = costUntil(Math.min(endAt, dayEnd));
    const dueCents = Math.min(costCents - countedCents, Math.max(0, capCents - day.spentCents));
    const spentCents = day.spentCents + dueCents;
    paidCents += dueCents;
    if (endAt <= dayEnd)
      return {
        excessCents: costCents - paidCents,
        day: spentCents > 0 ? { from: day.from, spentCents } : null,
      };
    countedCents = costCents;
    day = { from: dayEnd, spentCents: 0 };
  }
}
