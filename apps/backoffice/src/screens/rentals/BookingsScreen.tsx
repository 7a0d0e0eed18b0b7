import type { StaffRental } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { DataTable, type Column } from '../../components/data/DataTable';
import { StatusTag } from '../../components/data/StatusTag';
import { formatDate } from '../../components/format/dates';
import { BOOKING_STATUSES, riderName } from '../../components/format/labels';
import { formatMoney } from '../../components/format/numbers';
import { DialogButton } from '../../components/forms/buttons';
import { ConfirmDialog } from '../../components/forms/ConfirmDialog';
import { FilterSelect, namesById } from '../../components/forms/filters';
import { ListPage } from '../../components/layout/ListPage';
import { TextLink } from '../../components/navigation/links';
import { paths } from '../../components/navigation/paths';
import { useApiAction } from '../../hooks/api/useApiAction';
import { useApiList } from '../../hooks/api/useApiList';
import { useChoiceFilter } from '../../hooks/useFilter';

function Handover({ booking }: { booking: StaffRental }): ReactNode {
  const params = { id: booking.id };
  const pickUp = useApiAction('POST /ops/long-rentals/:id/pick-up', 'Picked up');
  const takeBack = useApiAction('POST /ops/long-rentals/:id/return', 'Returned');
  return (
    <>
      {booking.status === 'confirmed' && (
        <DialogButton label="Pick up" compact>
          <ConfirmDialog
            title={`Hand the ${booking.model} to ${riderName(booking.riderName)}?`}
            effect="Check their licence first. After pick-up the booking cannot be cancelled."
            submitLabel="Confirm pick-up"
            onConfirm={() => pickUp({ params })}
          />
        </DialogButton>
      )}
      {booking.status === 'active' && (
        <DialogButton label="Return" compact>
          <ConfirmDialog
            title={`Take the ${booking.model} back?`}
            effect="This closes the booking."
            submitLabel="Confirm return"
            onConfirm={() => takeBack({ params })}
          />
        </DialogButton>
      )}
    </>
  );
}

const columns: Column<StaffRental>[] = [
  {
    header: 'Rider',
    cell: (booking) => (
      <TextLink to={paths.rider(booking.userId)}>{riderName(booking.riderName)}</TextLink>
    ),
  },
  { header: 'Point', cell: ({ pointName }) => pointName },
  { header: 'Model', cell: ({ model }) => model },
  { header: 'From', cell: ({ startDate }) => formatDate(startDate) },
  { header: 'Until', cell: ({ endDate }) => formatDate(endDate) },
  { header: 'Status', cell: ({ status }) => <StatusTag {...BOOKING_STATUSES[status]} /> },
  {
    header: 'Price',
    kind: 'figure',
    cell: ({ priceCents, currency }) => formatMoney(priceCents, currency),
  },
  { header: 'Actions', kind: 'actions', cell: (booking) => <Handover booking={booking} /> },
];

export default function BookingsScreen(): ReactNode {
  const points = namesById(useApiList('GET /ops/rental-points').data ?? []);
  const [pointId, setPointId] = useChoiceFilter('point', points);
  const [status, setStatus] = useChoiceFilter('status', BOOKING_STATUSES);
  const bookings = useApiList('GET /ops/long-rentals', { query: { pointId, status } });
  const hint =
    (pointId ?? status) ? 'Try another point or status.' : 'Riders book long rentals in the app.';
  const filters = (
    <>
      <FilterSelect
        label="Rental point"
        all="Every point"
        choices={points}
        value={pointId}
        onChange={setPointId}
      />
      <FilterSelect
        label="Status"
        all="Every status"
        choices={BOOKING_STATUSES}
        value={status}
        onChange={setStatus}
      />
    </>
  );
  return (
    <ListPage title="Bookings" filters={filters}>
      <DataTable
        label="Bookings"
        list={bookings}
        columns={columns}
        empty={{ title: 'No bookings', hint }}
      />
    </ListPage>
  );
}
