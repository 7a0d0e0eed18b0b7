import type { Trip } from '@scooter/core/api';

/** The most that a review can charge. A fare that came to nothing has no `review` line. */
export function heldCentsOf({ costLines }: Trip): number {
  return Math.abs(costLines.find(({ kind }) => kind === 'review')?.amountCents ?? 0);
}
