import { Readable } from 'node:stream';
import type { Platform } from '../../../platform';

/** Every module's part as JSON, as it all stood at one moment. */
export function exportRiderData(
  { db, clock, riderData }: Platform,
  userId: string,
): Promise<Readable> {
  return db.transaction(
    async (tx) => {
      // As bytes, since a long history would take ten times the memory as objects.
      const chunks = [Buffer.from(`{"exportedAt": ${JSON.stringify(clock.now())}`)];
      for (const holder of riderData) {
        if (!holder.export) continue;
        chunks.push(Buffer.from(`,\n${JSON.stringify(holder.name)}: `));
        for await (const text of toJson(holder.export(tx, userId))) chunks.push(Buffer.from(text));
      }
      return Readable.from([...chunks, Buffer.from('}\n')], { objectMode: false });
    },
    { mode: { isolationLevel: 'repeatable read', accessMode: 'read only' } },
  );
}

/** A list that comes in pages is written as it comes, with a record on each line. */
async function* toJson(part: Promise<unknown> | AsyncIterable<object[]>): AsyncGenerator<string> {
  if (!(Symbol.asyncIterator in part)) return yield JSON.stringify(await part, null, 2);
  let separator = '';
  yield '[';
  for await (const page of part) {
    yield separator + page.map((record) => `\n  ${JSON.stringify(record)}`).join(',');
    separator = ',';
  }
  yield '\n]';
}
