import type { Submit } from '../../types/data';
import { useSession } from '../useContexts';

/** Browsers read the link after the click has returned. */
const LINK_LIFETIME_MS = 60_000;

export interface ExportRequest {
  kind: 'trips' | 'transactions';
  from: string;
  to: string;
}

/** Saves a CSV export. A plain link cannot, because it would carry no token. */
export function useExport(): Submit<ExportRequest> {
  const { api } = useSession();
  return async ({ kind, from, to }) => {
    const csv = await api.download(`GET /ops/exports/${kind}`, { query: { from, to } });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(csv);
    link.download = `${kind}-${from}-to-${to}.csv`;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFETIME_MS);
  };
}
