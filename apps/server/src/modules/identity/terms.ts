import type { Language } from '@scooter/core';
import { desc, sql } from 'drizzle-orm';
import {
  html,
  inEveryLanguage,
  onlyRow,
  sendPage,
  TEXTS,
  type Db,
  type Html,
  type Platform,
  type PublicPage,
  type Translated,
} from '../../platform';
import { terms, type Terms } from './tables';

/** For use inside another query. */
export const currentTermsVersion = sql<number>`(select max(version) from ${terms})`;

export async function readTermsVersion(db: Db): Promise<number> {
  const { rows } = await db.execute<{ version: number }>(
    sql`select ${currentTermsVersion} as version`,
  );
  return onlyRow(rows).version;
}

async function publishTerms(platform: Platform, texts: Translated): Promise<Terms> {
  const [published] = await platform.db
    .insert(terms)
    .values({ version: sql`${currentTermsVersion} + 1`, texts, publishedAt: platform.clock.now() })
    .onConflictDoNothing()
    .returning();
  // Another administrator took that number first.
  return published ?? publishTerms(platform, texts);
}

/** The catalogues' terms are in force until an administrator publishes the operator's own. */
export async function addTerms(platform: Platform): Promise<void> {
  const { db, http, clock } = platform;
  const texts = inEveryLanguage((language) => TEXTS[language].defaultTerms.join('\n\n'));
  await db
    .insert(terms)
    .values({ version: 1, texts, publishedAt: clock.now() })
    .onConflictDoNothing();
  const newestFirst = () => db.select().from(terms).orderBy(desc(terms.version));

  http.route('GET /terms', async ({ query, language, reply }) => {
    const current = onlyRow(await newestFirst().limit(1));
    return sendPage(reply, termsPage(current, query.language ?? language));
  });
  http.route('GET /ops/terms', async () => ({ items: await newestFirst() }));
  http.route('POST /ops/terms', ({ body }) => publishTerms(platform, body.texts));
}

function termsPage({ version, publishedAt, texts }: Terms, language: Language): PublicPage {
  const words = TEXTS[language].termsPage;
  // Bare English would put the month first.
  const locale = language === 'en' ? 'en-GB' : language;
  const date = publishedAt.toLocaleDateString(locale, { dateStyle: 'long', timeZone: 'UTC' });
  const lines = texts[language].split(/[\r\n]+/).filter((line) => line.trim());
  return {
    language,
    title: words.title,
    content: html`<p class="muted">${words.version} ${String(version)} · ${date}</p>
      ${lines.map(toBlock)}`,
  };
}

function toBlock(line: string): Html {
  const heading = /^#+ (.*)/.exec(line)?.[1];
  return heading ? html`<h2>${heading}</h2>` : html`<p>${line}</p>`;
}
