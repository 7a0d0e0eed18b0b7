import type { CostLine, Trip } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { Facts, Readouts } from '../data/Facts';
import { formatDuration, formatTimeBetween } from '../format/dates';
import { formatMoney, formatNumber } from '../format/numbers';
import { Plate } from '../layout/Plate';

export function TripReadouts({ trip }: { trip: Trip }): ReactNode {
  return (
    <Readouts
      of={{
        Fare: formatMoney(trip.costCents, trip.currency),
        Time: formatTimeBetween(trip.startAt, trip.endAt),
        Paused: formatDuration(trip.pausedSeconds),
        Distance: `${formatNumber(trip.distanceKm, 1)} km`,
      }}
    />
  );
}

const LINE_LABELS: Record<CostLine['kind'], string> = {
  unlock: 'Unlock',
  riding: 'Riding',
  paused: 'Paused',
  best_price: 'Best price',
  fault: 'Faulty vehicle',
  review: 'Taken off after review',
};

function lineLabel({ kind, minutes, rateCents }: CostLine, { currency, waiver }: Trip): string {
  if (kind === 'review' && waiver === 'review') return 'Held for review';
  if (minutes === null) return LINE_LABELS[kind];
  return `${LINE_LABELS[kind]}, ${minutes} min × ${formatMoney(rateCents, currency)}`;
}

/** How the fare was made up, and how it was met. Parts that are zero are left out. */
export function TripFare({ trip }: { trip: Trip }): ReactNode {
  const { currency, payment } = trip;
  const money = (cents?: number): string | null => (cents ? formatMoney(cents, currency) : null);
  const time = (seconds: number): string | null => (seconds ? formatDuration(seconds) : null);
  const lines = trip.costLines.map((line): [string, string] => [
    lineLabel(line, trip),
    formatMoney(line.amountCents, currency),
  ]);
  return (
    <Plate title="Fare">
      <Facts
        of={{
          ...Object.fromEntries(lines),
          'Time covered by a pass': time(trip.passCoveredSeconds),
          'Free in our outage': time(trip.freeSeconds.outage),
          'Free with no connection': time(trip.freeSeconds.no_connection),
          'Free while unlocking': time(trip.freeSeconds.slow_unlock),
          'Time not billed': time(trip.unbilledSeconds),
          Total: formatMoney(trip.costCents, currency),
          'Brought forward': money(payment?.broughtForwardCents),
          'Paid from credit': money(trip.creditUsedCents),
          [payment?.card ? `Paid by card ${payment.card.last4}` : 'Paid by card']: money(
            trip.cardChargeCents,
          ),
          Pending: money(payment?.pendingCents),
          Debt: money(payment?.debtCents),
          'Carried to the next charge': money(payment?.carriedCents),
          Waived: money(payment?.waivedCents),
          Refunded: money(payment?.refundedCents),
        }}
      />
    </Plate>
  );
}
