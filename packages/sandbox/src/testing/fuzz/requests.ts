import { endpoints, type Endpoint, type EndpointKey } from '@scooter/core/api';
import fc, { type Arbitrary } from 'fast-check';
import { z } from 'zod';
import { junk, junkText, mostly, valuesOf, type KnownValues } from './values';

export interface FuzzRequest {
  method: string;
  path: string;
  body: Uint8Array | undefined;
  headers: Record<string, string>;
}

/** A valid body for an endpoint that takes an upload. */
export interface Upload {
  type: string;
  bytes: Buffer;
}

const CONTENT_TYPES = ['text/plain', 'multipart/form-data', 'multipart/form-data; boundary=x', ';'];
const headerText = fc.string({ unit: 'grapheme-ascii', maxLength: 40 });

const fitting = (schema: z.ZodType, known: KnownValues, name?: string): Arbitrary<unknown> =>
  valuesOf(z.toJSONSchema(schema, { io: 'input' }), known, name);

const asText = (value: unknown): string =>
  typeof value === 'string' ? value : JSON.stringify(value);

export function requestsTo(
  key: EndpointKey,
  known: KnownValues,
  upload?: Upload,
): Arbitrary<FuzzRequest> {
  const endpoint: Endpoint = endpoints[key];
  const [method, pattern] = key.split(' ') as [string, string];
  const headers = {
    'content-type': mostly(
      fc.constant(upload?.type ?? 'application/json'),
      fc.constantFrom(...CONTENT_TYPES),
      15,
    ),
    'accept-language': headerText,
    'idempotency-key': headerText,
    'if-none-match': headerText,
  };
  return fc.record({
    method: fc.constant(method),
    path: fc
      .tuple(pathsOf(pattern, endpoint, known), queriesOf(endpoint, known))
      .map((parts) => parts.join('?')),
    body: method === 'GET' ? fc.constant(undefined) : bodiesOf(endpoint, known, upload),
    headers: fc.record(headers, { requiredKeys: ['content-type'] }),
  }) as Arbitrary<FuzzRequest>;
}

/** An `:id` is known by the segment before it, such as `trips`. */
function pathsOf(pattern: string, { params }: Endpoint, known: KnownValues): Arbitrary<string> {
  const segments = pattern.split('/').map((segment, index, all) => {
    if (!segment.startsWith(':')) return fc.constant(segment);
    const name = segment === ':id' ? all[index - 1] : segment.slice(1);
    const schema = (params?.shape[segment.slice(1)] ?? z.guid()) as z.ZodType;
    const values = mostly(fitting(schema, known, name), junkText, 15);
    return values.map((value) => encodeURIComponent(Buffer.from(asText(value)).toString()));
  });
  return fc.tuple(...segments).map((parts) => parts.join('/'));
}

function queriesOf({ query }: Endpoint, known: KnownValues): Arbitrary<string> {
  if (!query) return fc.constant('');
  const once = fitting(query, known).map((values) => {
    const pairs = Object.entries(values as object)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, asText(value)]);
    return new URLSearchParams(Object.fromEntries(pairs)).toString();
  });
  const twice = once.map((text) => `${text}&${text}`);
  return mostly(once, twice, 15) as Arbitrary<string>;
}

function bodiesOf({ body }: Endpoint, known: KnownValues, upload?: Upload): Arbitrary<unknown> {
  const toJson = (value: unknown): Buffer => Buffer.from(JSON.stringify(value));
  const wrong = fc.oneof(junk.map(toJson), fc.uint8Array());
  if (upload) return mostly(fc.oneof(fc.constant(upload.bytes), damaged(upload.bytes)), wrong, 5);
  return mostly(body ? fitting(body, known).map(toJson) : fc.constant(undefined), wrong, 10);
}

/** The bytes with a stretch replaced by junk. */
export function damaged(bytes: Buffer): Arbitrary<Buffer> {
  return fc
    .tuple(fc.nat(bytes.length), fc.constantFrom(0, 1, 8, bytes.length), junk)
    .map(([at, cut, filling]) =>
      Buffer.concat([
        bytes.subarray(0, at),
        Buffer.from(asText(filling)),
        bytes.subarray(at + cut),
      ]),
    );
}
