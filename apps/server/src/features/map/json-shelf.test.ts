import fc from 'fast-check';
import { expect, it } from 'vitest';
import { JsonShelf } from './json-shelf';

const ITEM_COUNT = 12;
const index = fc.nat(ITEM_COUNT - 1);
const step = fc.record({
  changed: index,
  plate: fc.string({ unit: 'binary', maxLength: 60 }),
  asked: fc.uniqueArray(index),
});

it('lists items as they now are, however their JSON grows and shrinks', () => {
  const property = fc.property(fc.array(step, { maxLength: 40 }), (steps) => {
    const items = Array.from({ length: ITEM_COUNT }, (_, at) => ({ at, plate: '' }));
    const shelf = new JsonShelf((at) => items[at]);
    for (const { at } of items) shelf.forget(at);

    const answers = steps.map(({ changed, plate, asked }) => {
      items[changed] = { at: changed, plate };
      shelf.forget(changed);
      const expected = JSON.stringify(asked.map((at) => items[at]));
      const joined = shelf.join('[', Int32Array.from(asked), ']');
      expect(shelf.text(changed)).toBe(JSON.stringify(items[changed]));
      return { expected, joined };
    });

    // Read only now, as an answer may wait for its socket while later ones are made.
    for (const { expected, joined } of answers) expect(joined.toString()).toBe(expected);
  });
  fc.assert(property, { seed: 7, numRuns: 200 });
});
