import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readDecimal, readMoney } from '../../src/cells';
import { expectEach, outcome } from './outcome';

test.each([
  [5_250_000, [5_250_000, '5250000', '5.250.000', 'Rp 5.250.000', 'Rp. 5.250.000,-', '5.250.000,00', '5,250,000.00']],
  [5_250_000, [' IDR\u00a05,250,000 ', "'5250000", '5 250 000', 5_249_999.999999999]],
  [500_000, ['500.000', '500,000', '５００，０００']],
  [0, ['-', 'Rp -', '0', '0,00', '(0)', 1e-12]],
  [-150_000, ['(150.000)', '-150.000', '-Rp150.000', 'Rp -150.000', 'Rp (150.000)', '(Rp 150.000,-)', '−150.000']],
  [44_853, [44_852.601, '44852.6011560694', '44.852,50']],
  ['unclearSeparator', [5.25, '5,25', '5250.000', '5.250,000', '5.000000']],
  ['digitsCut', ['5.25E+06', '5,25E+06']],
  [
    'notMoney',
    ['5.250.00', '52.50.000', '5,25 jt', '$500', 'Rp', '(-5)', '#REF!', '9'.repeat(16), NaN, true, new Date(0)],
  ],
])('money gives %s for %j', (expected, cells) => {
  expectEach(cells.map(readMoney), expected);
});

test.each([
  [7.5, [7.5, '7,5', '7.5', '7,50']],
  [0.125, ['0,125', '0.125']],
  [1.125, [1.125]],
  [-1234.5, ['-1.234,5', '-1,234.5']],
  ['unclearSeparator', ['1.500', '1,500']],
  ['notNumber', ['1.2.3', 'dua', Infinity]],
])('a decimal gives %s for %j', (expected, cells) => {
  expectEach(cells.map(readDecimal), expected);
});

const amounts = fc.integer({ min: 1, max: 13 }).chain((digits) => fc.integer({ min: 1, max: 10 ** digits }));
const locales = fc.constantFrom('id-ID', 'en-US');

test('an amount reads back from any way of writing it', () => {
  const styles = fc.record({
    locale: locales,
    currency: fc.constantFrom('', 'Rp', 'Rp ', 'RP. ', 'IDR '),
    format: fc.record({ useGrouping: fc.boolean(), minimumFractionDigits: fc.constantFrom(0, 2) }),
  });
  fc.assert(
    fc.property(amounts, styles, (amount, { locale, currency, format }) => {
      const text = currency + amount.toLocaleString(locale, format);
      const cells = [amount, text, `-${text}`, `(${text})`];
      expect(cells.map(readMoney).map(outcome)).toEqual([amount, amount, -amount, -amount]);
    }),
  );
});

test('millions with a digit missing from their last group are never read', () => {
  fc.assert(
    fc.property(amounts, locales, (amount, locale) => {
      expect(readMoney((amount + 1_000_000).toLocaleString(locale).slice(0, -1)).ok).toBe(false);
    }),
  );
});
