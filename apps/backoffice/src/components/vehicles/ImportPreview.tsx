import { Text } from '@mantine/core';
import type { FleetImport } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { RowTable, type Column } from '../data/DataTable';
import { Readouts } from '../data/Facts';
import { Notice } from '../data/Notice';
import { VEHICLE_TYPE_LABELS } from '../format/labels';
import { countOf, formatNumber } from '../format/numbers';
import classes from '../data/data.module.css';

const PREVIEW_ROWS = 5;

/** Two short values, one above the other, so that every column fits. */
const pair = (upper?: string, lower?: string): ReactNode =>
  (upper ?? lower) && (
    <>
      <Text inherit textWrap="nowrap">
        {upper}
      </Text>
      <Text inherit c="dimmed">
        {lower}
      </Text>
    </>
  );

const COLUMNS: Column<FleetImport['vehicles'][number]>[] = [
  { header: 'Plate', cell: (row) => pair(row.plate, VEHICLE_TYPE_LABELS[row.type]) },
  { header: 'Model and VIN', cell: (row) => pair(row.model, row.vin) },
  { header: 'Box', cell: (row) => pair(row.imei, row.profile) },
  { header: 'Latitude', kind: 'figure', cell: (row) => row.lat?.toFixed(5) },
  { header: 'Longitude', kind: 'figure', cell: (row) => row.lng?.toFixed(5) },
];

function Remark({ count, title, text }: { count: number; title: string; text: string }): ReactNode {
  if (count === 0) return null;
  return (
    <Notice tone="warning" title={title}>
      <div className={classes.faults} tabIndex={0} role="group" aria-label={title}>
        {text}
      </div>
    </Notice>
  );
}

function Ignored({ names, what }: { names: string[]; what: string }): ReactNode {
  const title = `${countOf(names.length, what)} will be ignored`;
  return <Remark count={names.length} title={title} text={names.join(', ')} />;
}

export function ImportPreview({ preview }: { preview: FleetImport }): ReactNode {
  const { vehicles, added, updated, skipped, toCheck, correctedPlates } = preview;
  const columns = COLUMNS.filter(({ cell }) => vehicles.some((row) => cell(row) !== undefined));
  return (
    <>
      <Readouts of={{ New: formatNumber(added), Updated: formatNumber(updated) }} />
      <Ignored names={preview.ignoredColumns} what="column" />
      <Ignored names={preview.ignoredSheets} what="sheet" />
      <Remark
        count={correctedPlates.length}
        title={`${countOf(correctedPlates.length, 'plate')} will change, going by VIN or IMEI`}
        text={correctedPlates.map(({ from, to }) => `${from} becomes ${to}`).join('\n')}
      />
      <Remark
        count={toCheck}
        title={`${countOf(toCheck, 'vehicle')} will have a new box`}
        text="Each stays off the map until it has passed the check on its page."
      />
      <Remark
        count={skipped}
        title={`${countOf(skipped, 'vehicle')} in use will stay unchanged`}
        text="Import the file again once riders have returned them."
      />
      <RowTable
        label="Vehicles as read"
        columns={columns}
        rows={vehicles.slice(0, PREVIEW_ROWS)}
        rowKey={(row) => row.plate}
      />
      {vehicles.length > PREVIEW_ROWS && (
        <Text size="sm" c="dimmed">
          And {formatNumber(vehicles.length - PREVIEW_ROWS)} more.
        </Text>
      )}
    </>
  );
}
