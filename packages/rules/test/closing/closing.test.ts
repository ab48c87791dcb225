import fc from 'fast-check';
import { expect, test } from 'vitest';
import { journalOf, netPosting, postingsOf, suspectsOf } from '../../src/closing';
import { slipSections, standardComponents } from '../../src/payroll';

const postings = [
  netPosting,
  ...Object.entries(standardComponents).flatMap(([id, component]) => postingsOf(id, component)),
];
const accounts = new Map(postings.map((posting) => [posting.posting, posting]));

test('a journal balances whatever the lines, refunds included', () => {
  const line = fc.record({
    componentId: fc.constantFrom(...Object.keys(standardComponents)),
    section: fc.constantFrom(...slipSections),
    amount: fc.integer({ min: -5_000_000, max: 50_000_000 }),
  });
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      expect(journalOf(lines, accounts).reduce((sum, { debit, credit }) => sum + debit - credit, 0)).toBe(0);
    }),
  );
});

test('tax that the government bears is neither a cost nor owed', () => {
  const lines = [
    { componentId: 'pph21', section: 'tax', amount: 100_000 },
    { componentId: 'dtp', section: 'earning', amount: 100_000 },
  ];
  expect(journalOf(lines, accounts)).toEqual([]);
});

test('a difference from the bill is traced to all of the changes, to one, to one whole contribution, or to none', () => {
  const people = [
    { name: 'joiner', before: 0, now: 500 },
    { name: 'leaver', before: 300, now: 0 },
    { name: 'steady', before: 700, now: 700 },
  ];
  const traced = (difference: number) => {
    const { explained, suspects } = suspectsOf(people, difference);
    return [explained, ...suspects.map(({ person }) => person.name)];
  };
  expect([200, -300, 700, 1].map(traced)).toEqual([
    [true, 'joiner', 'leaver'],
    [true, 'leaver'],
    [true, 'steady'],
    [false, 'joiner', 'leaver'],
  ]);
});
