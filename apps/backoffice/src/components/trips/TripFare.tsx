import type { CostLine, Trip } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { Facts, Readouts } from '../data/Facts';
import { formatDuration, formatTimeBetween } from '../format/dates';
import { sentence } from '../format/labels';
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

function lineLabel({ kind, minutes, rateCents }: CostLine, currency: string): string {
  if (minutes === null) return sentence(kind);
  return `${sentence(kind)}, ${minutes} min × ${formatMoney(rateCents, currency)}`;
}

/** How the fare was made up, and how it was met. Parts that are zero are left out. */
export function TripFare({ trip }: { trip: Trip }): ReactNode {
  const { currency, payment } = trip;
  const money = (cents?: number): string | null => (cents ? formatMoney(cents, currency) : null);
  const time = (seconds: number): string | null => (seconds ? formatDuration(seconds) : null);
  const lines = trip.costLines.map((line): [string, string] => [
    lineLabel(line, currency),
    formatMoney(line.amountCents, currency),
  ]);
  return (
    <Plate title="Fare">
      <Facts
        of={{
          ...Object.fromEntries(lines),
          'Time covered by a pass': time(trip.passCoveredSeconds),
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
