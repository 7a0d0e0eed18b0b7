import { desc } from 'drizzle-orm';
import { onlyRow, type Platform } from '../../platform';
import { sendPage } from '../public-page';
import { termsPage } from './page';
import { terms } from './tables';
import { publishTerms } from './versions';

export function addTermsRoutes(platform: Platform): void {
  const { db, http } = platform;
  const newestFirst = () => db.select().from(terms).orderBy(desc(terms.version));

  http.route('GET /terms', async ({ query, language, reply }) => {
    const current = onlyRow(await newestFirst().limit(1));
    return sendPage(reply, termsPage(current, query.language ?? language));
  });
  http.route('GET /ops/terms', async () => ({ items: await newestFirst() }));
  http.route('POST /ops/terms', ({ body }) => publishTerms(platform, body.texts));
}
