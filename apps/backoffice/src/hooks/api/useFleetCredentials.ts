import type { City, ResponseOf } from '@scooter/core/api';
import { useState } from 'react';
import type { Submit } from '../../types/data';
import { saveFile } from '../../contexts/saveFile';
import { useApiCall } from './useApiAction';

type Page = ResponseOf<'POST /ops/cities/:id/credentials'>;
type Count = 'issued' | 'kept' | 'keptUnused';

interface FleetCredentials {
  issue: Submit<{ replaceUnused: boolean }>;
  outcome?: Record<Count, number> & { saveAgain: () => void };
}

/** Joins the server's pages into one file. Passwords that arrived before a failure are saved too. */
export function useFleetCredentials({ id, name }: City): FleetCredentials {
  const call = useApiCall('POST /ops/cities/:id/credentials');
  const [outcome, setOutcome] = useState<FleetCredentials['outcome']>();

  async function issue({ replaceUnused }: { replaceUnused: boolean }): Promise<void> {
    const pages: Page[] = [];
    const total = (count: Count): number => pages.reduce((sum, page) => sum + page[count], 0);
    const save = (): void => {
      const csv = new Blob(
        pages.map((page) => page.csv),
        { type: 'text/csv' },
      );
      if (total('issued') > 0) saveFile(csv, `credentials-${name}.csv`);
    };
    try {
      do {
        const cursor = pages.at(-1)?.nextCursor;
        pages.push(await call({ params: { id }, body: { replaceUnused, cursor } }));
      } while (pages.at(-1)?.nextCursor);
    } finally {
      save();
    }
    setOutcome({
      issued: total('issued'),
      kept: total('kept'),
      keptUnused: total('keptUnused'),
      saveAgain: save,
    });
  }

  return { issue, outcome };
}
