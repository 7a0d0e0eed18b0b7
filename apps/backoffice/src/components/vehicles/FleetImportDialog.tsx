import type { FleetImport } from '@scooter/core/api';
import { useState, type ReactNode } from 'react';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { countOf } from '../format/numbers';
import { FilePicker } from '../forms/FilePicker';
import { FormDialog } from '../forms/FormDialog';
import { isImportFile } from '../forms/rules';
import { ImportPreview } from './ImportPreview';

interface Props {
  cityName: string;
  onPreview: (file: File) => Promise<FleetImport>;
  onImport: (file: File) => Promise<unknown>;
}

export function FleetImportDialog({ cityName, onPreview, onImport }: Props): ReactNode {
  const [checked, setChecked] = useState<{ file: File; preview: FleetImport }>();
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
        label="Excel or CSV file"
        description="Columns: plate and type, with lat and lng or with imei and profile. Model and vin are optional. A vehicle that is already known is updated. If any row is wrong, nothing is imported."
        accept=".xlsx,.csv,.txt,text/csv"
        {...form.getInputProps('file')}
      />
      {preview && <ImportPreview preview={preview} />}
    </FormDialog>
  );
}
