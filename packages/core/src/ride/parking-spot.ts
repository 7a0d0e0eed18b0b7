import type { LatLng } from '../api';
import { mayPark, type ParkingIndex } from '../geo';

/** A vehicle's last word says where it is, and what it is doing, for this long. */
export const FRESH_REPORT_MS = 60_000;

export interface Whereabouts {
  vehicle: LatLng;
  /** When the vehicle was last known to be there. Null if it has since left with no believable fix. */
  locatedAt: number | null;
  phone?: LatLng | null;
  now: number;
}

/** The one rule behind both the app's badge and the server's verdict. */
export function judgeParking(
  index: ParkingIndex,
  { vehicle, locatedAt, phone, now }: Whereabouts,
): { spot: LatLng; isLegal: boolean } {
  const isLocated = locatedAt !== null && now - locatedAt <= FRESH_REPORT_MS;
  const spot = isLocated || !phone ? vehicle : phone;
  return { spot, isLegal: mayPark(index, { vehicle: spot, phone }) };
}
