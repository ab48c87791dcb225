import { expect, test } from 'vitest';
import { shippedLaw } from '../../src/law';
import { qualifiesForDtp } from '../../src/tax';
import { eachMonth, payOnce, payRuns, recipientWith } from './payroll';

const borneByGovernment = true;

test("the whole year's tax is paid out in cash (PMK 105/2025 Lampiran B example 1)", () => {
  const { paid } = payRuns(eachMonth('2026-01', '2026-12', { gross: 8_000_000, borneByGovernment }));
  expect(paid.map(({ dtp }) => dtp.amount)).toEqual([...Array(11).fill(120_000), 540_000]);
});

test('an excess that the government bore is not refunded (PMK 105/2025 Lampiran B example 3)', () => {
  const runs = eachMonth(
    '2026-03',
    '2026-12',
    { gross: 9_000_000, borneByGovernment },
    { '2026-10': { gross: 14_000_000 } },
  );
  const { last, lines } = payRuns(runs, { joinPeriod: '2026-03' });
  expect(lines).toMatchObject({ biayaJabatan: 4_750_000, taxDue: 1_812_500 });
  expect(last.totals).toMatchObject({ tax: -287_500, dtp: -287_500 });
});

test('in a mixed year the refund is the excess less the DTP given (PMK 72/2025 Lampiran B example 8)', () => {
  const before = eachMonth('2025-01', '2025-09', { gross: 9_000_000 }, { '2025-03': { gross: 27_000_000 } });
  const during = eachMonth('2025-10', '2025-12', { gross: 9_000_000, borneByGovernment });
  const { tax, dtp } = payRuns([...before, ...during], { ptkpStatus: 'K3' }).last.totals;
  expect({ tax, refund: dtp - tax }).toEqual({ tax: -1_425_000, refund: 1_200_000 });
});

test('the cash is paid under gross-up too, and is not taxed (PMK 105/2025 Pasal 5)', () => {
  const { totals } = payOnce(7_880_000, { method: 'grossUp' }, { borneByGovernment });
  expect(totals).toMatchObject({ gross: 8_000_000, grossUpAllowance: 120_000, tax: 120_000, dtp: 120_000 });
});

test('a bonus paid after leaving is not covered', () => {
  expect(payOnce(8_000_000, { exitPeriod: '2026-01' }, { borneByGovernment }).dtp).toBeNull();
});

test.each([
  { who: 'fixed pay at the limit, with a large bonus', fixedPay: 10_000_000, gross: 40_000_000, qualifies: true },
  { who: 'fixed pay above the limit', fixedPay: 10_000_001, qualifies: false },
  { who: 'no tax number', hasTaxId: false, qualifies: false },
  { who: 'a month after the incentive lapsed', period: '2027-01', qualifies: false },
  { who: '500,000 a day', treatment: 'nonPermanentDaily', gross: 11_000_000, daysWorked: 22, qualifies: true },
  { who: 'more a day', treatment: 'nonPermanentDaily', gross: 1_000_001, daysWorked: 2, qualifies: false },
  { who: 'a casual month at the limit', treatment: 'nonPermanentMonthly', gross: 10_000_000, qualifies: true },
  { who: 'a casual month above it', treatment: 'nonPermanentMonthly', gross: 10_000_001, qualifies: false },
  { who: 'a non-employee', treatment: 'nonEmployee', qualifies: false },
])('PMK 105/2025 Pasal 4, $who: $qualifies', (example) => {
  const { period = '2026-03', fixedPay = 0, gross = 0, daysWorked = 0, qualifies, ...facts } = example;
  const candidate = { period, recipient: recipientWith(facts), fixedPay, pay: { gross, daysWorked } };
  expect(qualifiesForDtp(candidate, shippedLaw)).toBe(qualifies);
});
