import fc, { type Arbitrary } from 'fast-check';
import type { z } from 'zod';

type Schema = z.core.JSONSchema.JSONSchema;

/** Values that the server knows, for a field or path parameter of this name. */
export type KnownValues = (name: string) => (string | number)[];

const AWKWARD_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '\u202e', '🛵', 'İß', '%', '_', '\\', "'", '"', '=1+1'],
  ...['$&', '{x}', '<b>', 'a\r\nb', '__proto__', 'constructor', 'null', '-1', '1e999', '../..'],
];
const DATES = ['0000-01-01', '0001-01-01', '0099-12-31', '1969-12-31', '2028-02-29', '9999-12-31'];
const NEAR_DATES = ['2000-01-01', '2030-03-04', '2030-03-14', '2030-03-31', '2031-03-04'];
const TIMES = ['T00:00:00Z', 'T09:00:00Z', 'T00:00:00+23:59', 'T23:59:59.999999999-23:59'];
const EDGE_NUMBERS = [0, 1, -1, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 1 - 2 ** 53];
const EDGE_FRACTIONS = [0.5, 5e-324, 1e39, 1.7e308, -1.7e308];

export const junkText = fc.oneof(fc.constantFrom(...AWKWARD_TEXTS), fc.string({ unit: 'binary' }));
export const junk = fc.oneof(
  junkText,
  fc.constantFrom(...EDGE_NUMBERS, ...EDGE_FRACTIONS, null, [], {}, { toString: 1 }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** The first, and one time in `oneIn` the second. */
export function mostly(
  usual: Arbitrary<unknown>,
  rare: Arbitrary<unknown>,
  oneIn: number,
): Arbitrary<unknown> {
  return fc.oneof({ arbitrary: usual, weight: oneIn - 1 }, { arbitrary: rare, weight: 1 });
}

/** Values that fit a JSON Schema, with a liking for its edges. A field is now and then junk. */
export function valuesOf(schema: Schema, known: KnownValues, name = ''): Arbitrary<unknown> {
  const inner = (each: unknown): Arbitrary<unknown> => valuesOf(each as Schema, known, name);
  if (schema.enum) return favouring(known(name), fc.constantFrom(...schema.enum));
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map(inner));
  if (Array.isArray(schema.type))
    return fc.oneof(...schema.type.map((type) => inner({ ...schema, type })));
  switch (schema.type) {
    case 'object':
      return objectsOf(schema, known);
    case 'array':
      return fc.array(inner(schema.items), { minLength: schema.minItems, maxLength: 3 });
    case 'string':
      return favouring(known(name), textsOf(schema));
    case 'integer':
    case 'number':
      return favouring(known(name), numbersOf(schema));
    case 'boolean':
      return fc.boolean();
    default:
      return junk;
  }
}

function objectsOf(schema: Schema, known: KnownValues): Arbitrary<unknown> {
  const { properties = {}, required = [], additionalProperties } = schema;
  const names = [...new Set([...Object.keys(properties), ...required])];
  const fields = names.map((name) => {
    const fitting = valuesOf((properties[name] ?? additionalProperties) as Schema, known, name);
    const given = mostly(fitting, junk, 8 * names.length);
    return [name, required.includes(name) ? given : mostly(given, fc.constant(undefined), 2)];
  });
  return fc.record(Object.fromEntries(fields));
}

function favouring(known: unknown[], others: Arbitrary<unknown>): Arbitrary<unknown> {
  return known.length > 0 ? mostly(fc.constantFrom(...known), others, 5) : others;
}

function textsOf({ format, maxLength = 300 }: Schema): Arbitrary<unknown> {
  const dates = fc.constantFrom(...DATES, ...NEAR_DATES);
  if (format === 'date') return dates;
  if (format === 'date-time')
    return fc.tuple(dates, fc.constantFrom(...TIMES)).map((parts) => parts.join(''));
  if (format === 'uuid') return fc.uuid();
  return fc.oneof(
    junkText,
    fc.stringMatching(/^[A-Z]{4,8}$/),
    fc.constantFrom('W', 'ß', '語').map((letter) => letter.repeat(maxLength)),
  );
}

function numbersOf({ type, minimum = -Infinity, maximum = Infinity }: Schema): Arbitrary<number> {
  const edges = [minimum, maximum, ...EDGE_NUMBERS, ...(type === 'number' ? EDGE_FRACTIONS : [])];
  const fitting = edges.filter((edge) => isFinite(edge) && edge >= minimum && edge <= maximum);
  return fc.oneof(
    fc.constantFrom(...fitting),
    fc.integer({ min: Math.max(minimum, 0), max: Math.min(maximum, 500) }),
  );
}
