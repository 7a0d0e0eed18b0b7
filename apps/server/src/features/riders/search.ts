import { compactPhone, normaliseEmail } from '@scooter/core';
import { id } from '@scooter/core/api';
import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { toPage, type Db, type Page, type PageQuery } from '../../platform';
import { users, type Rider } from './tables';

/** What staff can find a rider by: the start of any of these, typed without case or accents. */
export function searchTermsOf({
  name,
  email,
  phone,
}: Pick<Rider, 'name' | 'email' | 'phone'>): string[] {
  const terms = wordsOf(name ?? '');
  if (email) terms.push(email, ...wordsOf(email.slice(0, email.indexOf('@'))));
  if (phone) terms.push(phone.slice(1), parsePhoneNumberFromString(phone)?.nationalNumber ?? phone);
  return [...new Set(terms)];
}

/** Newest first. */
export async function searchRiders(
  db: Db,
  query: PageQuery & { search?: string },
): Promise<Page<Rider>> {
  const rows = await db
    .select()
    .from(users)
    .where(
      and(
        query.search ? matches(query.search) : undefined,
        query.cursor ? lt(users.id, query.cursor) : undefined,
      ),
    )
    // Ordering a search by an expression keeps the planner from walking the id index past every
    // rider who does not match. Ids sort the same as text.
    .orderBy(desc(query.search ? sql`${users.id}::text collate "C"` : users.id))
    .limit(query.limit + 1);
  return toPage(rows, query);
}

function matches(typed: string): SQL {
  if (id.safeParse(typed).success) return eq(users.id, typed);
  const prefixes = prefixesOf(typed).map((prefix) => `'${prefix.replace(/['\\]/g, '\\$&')}':*`);
  if (prefixes.length === 0) return sql`false`;
  return sql`array_to_tsvector(${users.searchTerms}) @@ ${prefixes.join(' & ')}::text::tsquery`;
}

function prefixesOf(typed: string): string[] {
  if (typed.includes('@')) return [normaliseEmail(typed)];
  const digits = /^\+?(\d+)$/.exec(compactPhone(typed))?.[1];
  return digits ? [digits] : wordsOf(typed);
}

function wordsOf(text: string): string[] {
  const plain = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
  return plain.match(/[\p{L}\p{N}]{1,100}/gu) ?? [];
}
