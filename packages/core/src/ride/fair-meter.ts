/** Wheeling a vehicle this far, as into a better spot, is no ride. */
export const STAYED_PUT_M = 25;

/** A phone's clock can be wrong and its owner can lie, so a claim only counts inside this window. */
export function clampPhotoTime(claimedAt: number, slidAt: number, now: number): number {
  return Math.min(Math.max(claimedAt, slidAt), now);
}

export interface FinishEvidence {
  /** When the parking photo was taken, already clamped. Null without a photo. */
  photoAt: number | null;
  /** When the rider first asked for the lock. */
  lockRequestedAt: number | null;
  /** The last moment at which the vehicle was surely being ridden. */
  movedAt: number;
  /** The confirmed lock, or the moment at which the server stopped waiting for it. */
  closedAt: number;
}

/**
 * Where the meter stops: at the photo if the vehicle has stayed put since, and otherwise at the
 * lock. A working lock confirms at once, so a slow one is dated from the request.
 */
export function meterStop({ photoAt, lockRequestedAt, movedAt, closedAt }: FinishEvidence): number {
  const stayedPutSince = (at: number | null): at is number => at !== null && movedAt <= at;
  return Math.min(closedAt, ...[photoAt, lockRequestedAt].filter(stayedPutSince));
}
