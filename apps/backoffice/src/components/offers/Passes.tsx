import type { Currency } from '@scooter/core';
import type { PassOffer } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { useApiAction } from '../../hooks/api/useApiAction';
import { useApiList } from '../../hooks/api/useApiList';
import { RowTable, type Column } from '../data/DataTable';
import { Loaded } from '../data/Loaded';
import { StatusTag } from '../data/StatusTag';
import { saleStatus } from '../format/labels';
import { formatMoney } from '../format/numbers';
import { DialogButton } from '../forms/buttons';
import { AdminOnly } from '../layout/AdminOnly';
import { Plate } from '../layout/Plate';
import { PassDialog } from './PassDialog';

const DURATIONS_HOURS = [24, 48] as const;

/** Both passes of a currency. One that was never priced has no price, and is not on sale. */
function passesIn(currency: Currency, offers: PassOffer[]): PassOffer[] {
  return DURATIONS_HOURS.map(
    (durationHours) =>
      offers.find(
        (offer) => offer.currency === currency && offer.durationHours === durationHours,
      ) ?? {
        durationHours,
        currency,
        priceCents: NaN,
        active: false,
      },
  );
}

function EditPass({ pass }: { pass: PassOffer }): ReactNode {
  const save = useApiAction('PUT /ops/passes', 'Pass saved');
  return (
    <AdminOnly>
      <DialogButton label="Edit" compact>
        <PassDialog pass={pass} onSubmit={(body) => save({ body })} />
      </DialogButton>
    </AdminOnly>
  );
}

const columns: Column<PassOffer>[] = [
  { header: 'Pass', cell: ({ durationHours }) => `${durationHours} hours` },
  { header: 'Status', cell: ({ active }) => <StatusTag {...saleStatus(active)} /> },
  {
    header: 'Price',
    kind: 'figure',
    cell: ({ priceCents, currency }) =>
      Number.isNaN(priceCents) ? 'Not set' : formatMoney(priceCents, currency),
  },
  { header: 'Actions', kind: 'actions', cell: (pass) => <EditPass pass={pass} /> },
];

export function Passes({ currency }: { currency: Currency }): ReactNode {
  return (
    <Plate title="Passes" flush>
      <Loaded query={useApiList('GET /ops/passes')}>
        {(offers) => (
          <RowTable
            label="Passes"
            rows={passesIn(currency, offers)}
            columns={columns}
            rowKey={(pass) => pass.durationHours}
          />
        )}
      </Loaded>
    </Plate>
  );
}
