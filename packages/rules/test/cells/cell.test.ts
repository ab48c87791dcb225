import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as cells from '../../src/cells';
import { outcome } from './outcome';

const context = { order: 'dayFirst', today: '2027-01-08' };
const readers = Object.entries(cells).filter(([name]) => name.startsWith('read'));

test.each(readers)('%s refuses a blank cell as blank', (_name, read) => {
  expect([null, '', ' \u00a0'].map((cell) => outcome(read(cell, context)))).toEqual(['blank', 'blank', 'blank']);
});

test.each(readers)('%s answers any cell without throwing', (_name, read) => {
  const nearMisses = fc.string({ unit: fc.constantFrom(...'0123456789.,:-/ ()') });
  const anyCell = fc.oneof(nearMisses, fc.string(), fc.double(), fc.date(), fc.boolean());
  fc.assert(
    fc.property(anyCell, (cell) => {
      expect(outcome(read(cell, context))).not.toBeNaN();
    }),
  );
});

test('an optional cell may be blank or a dash, but not wrong', () => {
  const read = cells.optional(cells.readNpwp);
  expect([null, '-', '123'].map(read).map(outcome)).toEqual([null, null, 'notNpwp']);
});

test('a dash is zero rupiah even where the amount is optional', () => {
  expect(['', '-'].map(cells.optional(cells.readMoney)).map(outcome)).toEqual([null, 0]);
});
