import { Text } from '@mantine/core';
import type { ResponseOf } from '@scooter/core/api';
import { useState, type ReactNode } from 'react';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { RowTable, type Column } from '../data/DataTable';
import { Readouts } from '../data/Facts';
import { Notice } from '../data/Notice';
import { VEHICLE_TYPE_LABELS } from '../format/labels';
import { countOf, formatNumber } from '../format/numbers';
import { FilePicker } from '../forms/FilePicker';
import { FormDialog } from '../forms/FormDialog';
import { isImportFile } from '../forms/rules';

type Preview = ResponseOf<'POST /ops/cities/:id/vehicles'>;

const PREVIEW_ROWS = 5;

const columns: Column<Preview['vehicles'][number]>[] = [
  { header: 'Plate', cell: (row) => row.plate },
  { header: 'Type', cell: (row) => VEHICLE_TYPE_LABELS[row.type] },
  { header: 'Latitude', kind: 'figure', cell: (row) => row.lat?.toFixed(5) },
  { header: 'Longitude', kind: 'figure', cell: (row) => row.lng?.toFixed(5) },
];

function ImportPreview({ preview }: { preview: Preview }): ReactNode {
  const { vehicles, added, updated, skipped } = preview;
  return (
    <>
      <Readouts of={{ New: formatNumber(added), Updated: formatNumber(updated) }} />
      {skipped > 0 && (
        <Notice tone="warning" title={`${countOf(skipped, 'vehicle')} in use will stay unchanged`}>
          <Text size="sm">Import the file again once riders have returned them.</Text>
        </Notice>
      )}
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

interface Props {
  cityName: string;
  onPreview: (file: File) => Promise<Preview>;
  onImport: (file: File) => Promise<unknown>;
}

export function FleetImportDialog({ cityName, onPreview, onImport }: Props): ReactNode {
  const [checked, setChecked] = useState<{ file: File; preview: Preview }>();
  const form = useSubmitForm<{ file: File | null }>({
    initialValues: { file: null },
    validate: { file: isImportFile },
    afterRefusal: { file: null },
    onSubmit: async ({ file }) => {
      if (!file) return;
      if (file === checked?.file) await onImport(file);
      else setChecked({ file, preview: await onPreview(file) });
    },
  });
  const preview = form.values.file === checked?.file ? checked.preview : undefined;

  return (
    <FormDialog
      form={form}
      wide
      title={`Import vehicles into ${cityName}`}
      submitLabel={
        preview ? `Import ${countOf(preview.added + preview.updated, 'vehicle')}` : 'Preview'
      }
      staysOpen={!preview}
    >
      <FilePicker
        label="CSV file"
        description="Columns: plate, type, lat and lng. A plate that is already known is updated. If any row is wrong, nothing is imported."
        accept=".csv,.txt,text/csv"
        {...form.getInputProps('file')}
      />
      {preview && <ImportPreview preview={preview} />}
    </FormDialog>
  );
}
