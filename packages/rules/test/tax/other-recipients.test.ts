import { expect, test } from 'vitest';
import { eachMonth, payOnce, payRuns } from './payroll';

test.each([
  ['III', 'commissionerIrregular', 60_000_000, 12_000_000, '21-100-10'],
  ['IV.2', 'nonPermanentMonthly', 8_000_000, 120_000, '21-100-35'],
  ['V.2', 'nonEmployee', 40_000_000, 1_000_000, '21-100-20'],
  ['V.4', 'nonEmployee', 4_500_000, 112_500, '21-100-20'],
  ['VI.1', 'activityParticipant', 200_000_000, 24_000_000, '21-100-17'],
  ['VI.2', 'pensionWithdrawal', 20_000_000, 1_000_000, '21-100-12'],
  ['VI.3', 'formerEmployee', 60_000_000, 3_000_000, '21-100-11'],
  ['VII.1', 'nonResident', 40_000_000, 8_000_000, '27-100-99'],
])('PMK 168/2023 Lampiran B %s: %s, the same in every month', (_example, treatment, gross, tax, objectCode) => {
  const { taxes, last } = payRuns(eachMonth('2024-01', '2024-12', { gross }), { treatment });
  expect(taxes).toEqual(Array(12).fill(tax));
  expect(last.filing.objectCode).toBe(objectCode);
});

test.each([
  { gross: 450_000, daysWorked: 1, tax: 0, working: 'the nil band includes its ceiling' },
  { gross: 450_001, daysWorked: 1, tax: 2_250, working: '0.5% of all of it' },
  { gross: 10_000_000, daysWorked: 20, tax: 50_000, working: '20 x 2,500, Lampiran B IV.1.1' },
  { gross: 2_500_000, daysWorked: 1, tax: 12_500, working: 'still 0.5%' },
  { gross: 15_000_000, daysWorked: 5, tax: 375_000, working: '5 x 75,000, Lampiran B IV.1.4' },
  { gross: 4_000_000, daysWorked: 1, tax: 100_000, working: '5% of half' },
  { gross: 1_000_000, daysWorked: 0, tax: 5_000, working: 'a job with no days counts as one' },
])('$gross for $daysWorked days bears $tax: $working', ({ gross, daysWorked, tax }) => {
  expect(payOnce(gross, { treatment: 'nonPermanentDaily' }, { daysWorked }).tax.amount).toBe(tax);
});

test('Coretax is told the deemed share and the highest slice reached', () => {
  expect(payOnce(200_000_000, { treatment: 'nonEmployee' }).filing).toMatchObject({
    form: 'BP21',
    deemed: 5000,
    rate: 1500,
  });
  const filingOfDay = (gross) => payOnce(gross, { treatment: 'nonPermanentDaily' }, { daysWorked: 1 }).filing;
  expect(filingOfDay(2_500_000)).toMatchObject({ objectCode: '21-100-24', deemed: 10_000, rate: 50 });
  expect(filingOfDay(2_500_001)).toMatchObject({ objectCode: '21-100-30', deemed: 5000, rate: 500 });
});

test('an employee paid after the month of leaving is a former employee', () => {
  const { tax, filing } = payOnce(60_000_000, { exitPeriod: '2026-04' }, { period: '2026-12' });
  expect([tax.amount, filing.form]).toEqual([3_000_000, 'BP21']);
});

test('PPh 26 is final, takes a treaty rate, even a nil one, and bears no surcharge', () => {
  const pay = (facts) => payOnce(40_000_000, { treatment: 'nonResident', hasTaxId: false, ...facts });
  expect([{}, { treatyRate: 1000 }, { treatyRate: 0 }].map((facts) => pay(facts).tax.amount)).toEqual([
    8_000_000, 4_000_000, 0,
  ]);
  expect(pay({}).filing).toMatchObject({ form: 'BP26', final: true });
});
