import type { Currency } from '@scooter/core';
import type { Pack } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { useApiAction } from '../../hooks/api/useApiAction';
import { useApiList } from '../../hooks/api/useApiList';
import { DataTable, type Column } from '../data/DataTable';
import { StatusTag } from '../data/StatusTag';
import { saleStatus } from '../format/labels';
import { formatMoney } from '../format/numbers';
import { ActionButton, DialogButton } from '../forms/buttons';
import { ConfirmDialog } from '../forms/ConfirmDialog';
import { AdminOnly } from '../layout/AdminOnly';
import { Plate } from '../layout/Plate';
import { PackDialog } from './PackDialog';

function PackAction({ pack }: { pack: Pack }): ReactNode {
  const change = useApiAction(
    'PATCH /ops/packs/:id',
    pack.active ? 'Pack withdrawn' : 'Pack on sale',
  );
  const toggle = (): Promise<unknown> =>
    change({ params: { id: pack.id }, body: { active: !pack.active } });
  if (!pack.active) return <ActionButton label="Restore" compact onRun={toggle} />;
  return (
    <DialogButton label="Withdraw" compact>
      <ConfirmDialog
        title={`Withdraw the ${formatMoney(pack.priceCents, pack.currency)} pack?`}
        effect="Riders can no longer buy it. Credit already bought stays theirs."
        submitLabel="Withdraw pack"
        destructive
        onConfirm={toggle}
      />
    </DialogButton>
  );
}

const columns: Column<Pack>[] = [
  { header: 'Status', cell: ({ active }) => <StatusTag {...saleStatus(active)} /> },
  {
    header: 'Price',
    kind: 'figure',
    cell: ({ priceCents, currency }) => formatMoney(priceCents, currency),
  },
  {
    header: 'Bonus',
    kind: 'figure',
    cell: ({ bonusCents, currency }) => formatMoney(bonusCents, currency),
  },
  {
    header: 'Credit',
    kind: 'figure',
    cell: (pack) => formatMoney(pack.priceCents + pack.bonusCents, pack.currency),
  },
  {
    header: 'Actions',
    kind: 'actions',
    cell: (pack) => (
      <AdminOnly>
        <PackAction pack={pack} />
      </AdminOnly>
    ),
  },
];

export function Packs({ currency }: { currency: Currency }): ReactNode {
  const packs = useApiList('GET /ops/packs');
  const create = useApiAction('POST /ops/packs', 'Pack on sale');
  const actions = (
    <AdminOnly>
      <DialogButton label="Add a pack" primary>
        <PackDialog currency={currency} onSubmit={(body) => create({ body })} />
      </DialogButton>
    </AdminOnly>
  );
  return (
    <Plate title="Credit packs" actions={actions} flush>
      <DataTable
        label="Packs"
        list={{ ...packs, data: packs.data?.filter((pack) => pack.currency === currency) }}
        columns={columns}
        empty={{
          title: `No packs in ${currency}`,
          hint: 'A pack sells credit with a bonus on top.',
        }}
      />
    </Plate>
  );
}
