import { commonRefusals } from '../../platform';
import { releaseStock } from '../rental-points';
import { lockRider } from '../riders';
import { lockBooking, refundIfCancelledCents, updateBooking } from './records';
import { refusals } from './refusals';
import type { RentalDesk } from './types';

export async function cancel(
  { db, clock, till }: RentalDesk,
  userId: string,
  id: string,
  expectedRefundCents = 0,
): Promise<void> {
  await db.transaction(async (tx) => {
    await lockRider(tx, userId);
    const booking = await lockBooking(tx, id);
    if (booking.userId !== userId) throw commonRefusals.not_found();
    if (booking.status === 'cancelled') return;
    const refundCents = refundIfCancelledCents(booking, clock.now());
    if (refundCents === null) throw refusals.already_picked_up();
    if (refundCents < expectedRefundCents) throw refusals.refund_changed();

    await releaseStock(tx, booking);
    await updateBooking(tx, id, { status: 'cancelled', refundCents });
    if (booking.status === 'requested') await till.abandon(tx, id);
    else if (refundCents > 0)
      await till.refund(tx, { purchaseId: id, amountCents: refundCents, key: `cancel:${id}` });
  });
  await till.flush();
}
