import { NativeSelect } from '@mantine/core';
import type { ReactNode } from 'react';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import type { Submit } from '../../types/data';
import type { ZoneFile, ZoneRole } from '../../types/zones';
import { optionsOf, ZONE_ROLE_LABELS } from '../format/labels';
import { FilePicker } from '../forms/FilePicker';
import { FormDialog } from '../forms/FormDialog';
import { isImportFile } from '../forms/rules';

export function ZoneImportDialog({ onPreview }: { onPreview: Submit<ZoneFile> }): ReactNode {
  const form = useSubmitForm<{ role: ZoneRole; file: File | null }>({
    initialValues: { role: 'service', file: null },
    validate: { file: isImportFile },
    afterRefusal: { file: null },
    onSubmit: async ({ role, file }) => file && onPreview({ role, file }),
  });
  return (
    <FormDialog
      form={form}
      title="Import zones"
      effect="You see the result on the map before anything is saved."
      submitLabel="Preview"
    >
      <FilePicker
        label="Zone file"
        description="GeoJSON, KML or GBFS geofencing, in WGS 84."
        accept=".geojson,.json,.kml"
        {...form.getInputProps('file')}
      />
      <NativeSelect
        label="It replaces"
        description="A GBFS file carries its own rules, and replaces both."
        data={optionsOf(ZONE_ROLE_LABELS)}
        {...form.getInputProps('role')}
      />
    </FormDialog>
  );
}
