import { expect, test } from 'vitest';
import { MissingRule, ruleOn, shippedLaw } from '../../src/law';
import { withRow } from './with-row';

test('a lapsed figure is an error, never zero', () => {
  expect(ruleOn(shippedLaw, 'jpWageCap', '2027-02-28').value).toBe(11_086_300);
  expect(() => ruleOn(shippedLaw, 'jpWageCap', '2027-03-01')).toThrow(MissingRule);
});

test("a company's row replaces the shipped one on its own days only", () => {
  const law = withRow(shippedLaw, 'jpWageCap', { from: '2026-06-01', to: '2026-06-30', value: 1, source: 'Test' });
  const capOn = (date) => ruleOn(law, 'jpWageCap', date).value;
  expect(['2026-05-31', '2026-06-01', '2026-06-30', '2026-07-01'].map(capOn)).toEqual([11_086_300, 1, 1, 11_086_300]);
});

test.each(Object.entries(shippedLaw))('the shipped rows of %s are cited and never overlap', (_name, { rows }) => {
  expect(rows.filter((row) => !row.source)).toEqual([]);
  expect(rows.slice(1).filter((row, n) => rows[n].to === null || rows[n].to >= row.from)).toEqual([]);
});
