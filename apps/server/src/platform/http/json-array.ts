import { setImmediate } from 'node:timers/promises';
import { RawJson } from './types';

const BATCH_SIZE = 2000;

/**
 * `fields` as a JSON object, with `items` under `name`. A whole fleet is written a batch at a time,
 * with other requests served in between, and `toJson` may drop an item that has gone meanwhile.
 */
export async function withJsonArray<Item>(
  fields: object,
  name: string,
  items: readonly Item[],
  toJson: (item: Item) => string | null,
): Promise<RawJson> {
  const opening = JSON.stringify({ ...fields, [name]: [] }).slice(0, -']}'.length);
  const chunks = [Buffer.from(opening)];
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    if (start > 0) await setImmediate();
    const batch = items
      .slice(start, start + BATCH_SIZE)
      .map(toJson)
      .filter((json) => json !== null);
    if (batch.length > 0)
      chunks.push(Buffer.from((chunks.length > 1 ? ',' : '') + batch.join(',')));
  }
  return new RawJson(Buffer.concat([...chunks, Buffer.from(']}')]));
}
