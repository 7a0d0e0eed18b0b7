import { useState } from 'react';
import type { ZoneDraft, ZoneFile, ZonePreview } from '../../types/zones';
import { useApiAction, useApiCall } from './useApiAction';

export interface ZoneEditor {
  draft: ZoneDraft | undefined;
  preview: ZonePreview | undefined;
  hasUnsavedWork: boolean;
  setDraft: (draft: ZoneDraft | undefined) => void;
  check: (source: ZoneFile) => Promise<void>;
  /** Goes back to the drawing, or to the saved zones if the preview was of a file. */
  leavePreview: () => void;
  save: () => Promise<void>;
}

/** A change to a city's zones. Only a file that has been previewed can be saved. */
export function useZoneEditor(cityId: string): ZoneEditor {
  const dryRun = useApiCall('POST /ops/cities/:id/zones');
  const replace = useApiAction('POST /ops/cities/:id/zones', 'Zones saved');
  const [draft, setDraft] = useState<ZoneDraft>();
  const [checked, setChecked] = useState<ZoneFile & { preview: ZonePreview }>();
  const params = { id: cityId };

  return {
    draft,
    preview: checked?.preview,
    hasUnsavedWork: checked !== undefined || draft?.isChanged === true,
    setDraft,
    check: async ({ role, file }) => {
      const preview = await dryRun({ params, query: { role, dryRun: 'true' }, body: file });
      setChecked({ role, file, preview });
    },
    leavePreview: () => setChecked(undefined),
    save: async () => {
      if (!checked) return;
      await replace({ params, query: { role: checked.role }, body: checked.file });
      setChecked(undefined);
      setDraft(undefined);
    },
  };
}
