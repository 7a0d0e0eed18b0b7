import type { Language } from '@scooter/core';
import { desc, eq, sql } from 'drizzle-orm';
import {
  found,
  html,
  inEveryLanguage,
  onlyRow,
  refuse,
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

/** The version to record as accepted. A client that does not say which it showed is taken at its word. */
export async function requireCurrentTerms(db: Db, shown: number | undefined): Promise<number> {
  const current = await readTermsVersion(db);
  if (shown !== undefined && shown !== current) throw refuse.terms_changed();
  return current;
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

  http.route('GET /terms', async ({ query, language, reply }) => {
    const isAsked = eq(terms.version, query.version ?? currentTermsVersion);
    const [asked] = await db.select().from(terms).where(isAsked);
    return sendPage(reply, termsPage(found(asked), query.language ?? language));
  });
  http.route('GET /ops/terms', async () => ({
    items: await db.select().from(terms).orderBy(desc(terms.version)),
  }));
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
