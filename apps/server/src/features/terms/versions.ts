import { sql } from 'drizzle-orm';
import { onlyRow, type Db, type Platform, type Translated } from '../../platform';
import { DEFAULT_TERMS } from './default-terms';
import { terms, type Terms } from './tables';

/** For use inside another query. */
export const currentTermsVersion = sql<number>`(select max(version) from ${terms})`;

export async function readTermsVersion(db: Db): Promise<number> {
  const { rows } = await db.execute<{ version: number }>(
    sql`select ${currentTermsVersion} as version`,
  );
  return onlyRow(rows).version;
}

export async function seedTerms({ db, clock }: Platform): Promise<void> {
  await db
    .insert(terms)
    .values({ version: 1, texts: DEFAULT_TERMS, publishedAt: clock.now() })
    .onConflictDoNothing();
}

export async function publishTerms(platform: Platform, texts: Translated): Promise<Terms> {
  const [published] = await platform.db
    .insert(terms)
    .values({ version: sql`${currentTermsVersion} + 1`, texts, publishedAt: platform.clock.now() })
    .onConflictDoNothing()
    .returning();
  // Another administrator took that number first.
  return published ?? publishTerms(platform, texts);
}
