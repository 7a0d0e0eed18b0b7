import type { StaffRental } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { DataTable, type Column } from '../../components/data/DataTable';
import { StatusTag } from '../../components/data/StatusTag';
import { formatDate } from '../../components/format/dates';
import { BOOKING_STATUSES, bookingStatus, riderName } from '../../components/format/labels';
import { formatMoney } from '../../components/format/numbers';
import { FilterSelect, namesById } from '../../components/forms/filters';
import { SearchInput } from '../../components/forms/SearchInput';
import { ListPage } from '../../components/layout/ListPage';
import { TextLink } from '../../components/navigation/links';
import { paths } from '../../components/navigation/paths';
import { HandoverButton } from '../../components/rentals/HandoverButton';
import { useApiList } from '../../hooks/api/useApiList';
import { useChoiceFilter, useFilter } from '../../hooks/useFilter';

const columns: Column<StaffRental>[] = [
  {
    header: 'Reference',
    cell: ({ id, reference }) => <TextLink to={paths.booking(id)}>{reference}</TextLink>,
  },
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
  { header: 'Status', cell: (booking) => <StatusTag {...bookingStatus(booking)} /> },
  {
    header: 'Price',
    kind: 'figure',
    cell: ({ priceCents, currency }) => formatMoney(priceCents, currency),
  },
  {
    header: 'Actions',
    kind: 'actions',
    cell: (booking) => <HandoverButton booking={booking} compact />,
  },
];

export default function BookingsScreen(): ReactNode {
  const points = namesById(useApiList('GET /ops/rental-points').data ?? []);
  const [pointId, setPointId] = useChoiceFilter('point', points);
  const [status, setStatus] = useChoiceFilter('status', BOOKING_STATUSES);
  const [typed, setTyped] = useFilter('reference');
  const reference = typed || undefined;
  const bookings = useApiList('GET /ops/long-rentals', { query: { pointId, status, reference } });
  const hint =
    (pointId ?? status ?? reference)
      ? 'Try another reference, point or status.'
      : 'Riders book long rentals in the app.';
  const filters = (
    <>
      <SearchInput
        label="Search by reference"
        maxLength={20}
        defaultValue={typed}
        onSearch={setTyped}
      />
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
