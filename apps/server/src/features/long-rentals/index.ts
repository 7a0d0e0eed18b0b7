import type { Platform } from '../../platform';
import type { Purchases } from '../purchases';
import { bookingFulfilment } from './booking';
import { bookingData } from './rider-data';
import { addRoutes } from './routes';
import type { RentalDesk } from './types';

type Needs = Pick<RentalDesk, 'eligibility' | 'wallet'> & { purchases: Purchases };

export function addLongRentals(
  { http, db, clock, riderData }: Platform,
  { eligibility, wallet, purchases }: Needs,
): void {
  addRoutes(http, {
    db,
    clock,
    eligibility,
    wallet,
    till: purchases.define('booking', bookingFulfilment),
  });
  riderData.add(bookingData);
}
