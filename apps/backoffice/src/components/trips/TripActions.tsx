import { isLiveTrip } from '@scooter/core';
import type { StaffTrip } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { useApiAction } from '../../hooks/api/useApiAction';
import { DialogButton } from '../forms/buttons';
import { ReasonDialog } from '../forms/ReasonDialog';
import { RefundDialog } from '../forms/RefundDialog';
import { ReviewFareDialog } from './ReviewFareDialog';

export function TripActions({ trip }: { trip: StaffTrip }): ReactNode {
  const params = { id: trip.id };
  const end = useApiAction('POST /ops/trips/:id/end', 'Trip ended');
  const uphold = useApiAction('POST /ops/trips/:id/uphold', 'Fare upheld');
  const refund = useApiAction('POST /ops/trips/:id/refund', 'Refund made');
  const review = useApiAction('POST /ops/trips/:id/review-fare', 'Fare settled');
  const isHeld = trip.waiver === 'review';
  const refundableCents = trip.payment?.refundableCents ?? 0;

  if (isLiveTrip(trip.state)) {
    return (
      <DialogButton label="End trip" primary>
        <ReasonDialog
          title="End this trip?"
          effect={
            isHeld
              ? 'The meter stops and the rider is told. Nothing is charged until you review the fare.'
              : 'Use this for a trip that the rider cannot finish. The meter stops and the fare is billed.'
          }
          submitLabel="End trip"
          destructive
          onSubmit={(reason) => end({ params, body: { reason } })}
        />
      </DialogButton>
    );
  }
  return (
    <>
      {trip.dispute?.status === 'open' && (
        <DialogButton label="Uphold fare" hotkey="U">
          <ReasonDialog
            title="Uphold this fare"
            effect="The rider reads your reason on the receipt."
            submitLabel="Uphold fare"
            onSubmit={(note) => uphold({ params, body: { note } })}
          />
        </DialogButton>
      )}
      {isHeld && (
        <DialogButton label="Review fare" primary>
          <ReviewFareDialog trip={trip} onSubmit={(body) => review({ params, body })} />
        </DialogButton>
      )}
      {refundableCents > 0 && (
        <DialogButton label="Refund" hotkey="R" primary>
          <RefundDialog
            title="Refund this trip"
            currency={trip.currency}
            state={{ isDisputed: trip.state === 'disputed', refundableCents }}
            onSubmit={(body) => refund({ params, body })}
          />
        </DialogButton>
      )}
    </>
  );
}
