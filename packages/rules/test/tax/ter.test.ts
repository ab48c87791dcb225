import { expect, test } from 'vitest';
import { MissingRule, shippedLaw } from '../../src/law';
import { ptkpStatuses } from '../../src/taxpayer';
import { withRow } from '../law/with-row';
import { payOnce, payRuns } from './payroll';

// PP 58/2023 Lampiran: each ceiling in thousands of rupiah, with its rate in percent. Above the last is 34%.
const printedBands = {
  TK0: `5400:0 5650:0.25 5950:0.5 6300:0.75 6750:1 7500:1.25 8550:1.5 9650:1.75 10050:2 10350:2.25 10700:2.5 11050:3
    11600:3.5 12500:4 13750:5 15100:6 16950:7 19750:8 24150:9 26450:10 28000:11 30050:12 32400:13 35400:14
    39100:15 43850:16 47800:17 51400:18 56300:19 62200:20 68600:21 77500:22 89000:23 103000:24 125000:25
    157000:26 206000:27 337000:28 454000:29 550000:30 695000:31 910000:32 1400000:33`,
  K1: `6200:0 6500:0.25 6850:0.5 7300:0.75 9200:1 10750:1.5 11250:2 11600:2.5 12600:3 13600:4 14950:5 16400:6
    18450:7 21850:8 26000:9 27700:10 29350:11 31450:12 33950:13 37100:14 41100:15 45800:16 49500:17 53800:18
    58500:19 64000:20 71000:21 80000:22 93000:23 109000:24 129000:25 163000:26 211000:27 374000:28 459000:29
    555000:30 704000:31 957000:32 1405000:33`,
  K3: `6600:0 6950:0.25 7350:0.5 7800:0.75 8850:1 9800:1.25 10950:1.5 11200:1.75 12050:2 12950:3 14150:4 15550:5
    17050:6 19500:7 22700:8 26600:9 28100:10 30100:11 32600:12 35400:13 38900:14 43000:15 47400:16 51200:17
    55800:18 60400:19 66700:20 74500:21 83200:22 95600:23 110000:24 134000:25 169000:26 221000:27 390000:28
    463000:29 561000:30 709000:31 965000:32 1419000:33`,
};

test.each(Object.keys(printedBands))(
  'every band for %s includes its ceiling, and the next starts a rupiah above',
  (ptkpStatus) => {
    const bands = printedBands[ptkpStatus].split(/\s+/).map((band) => band.split(':').map(Number));
    const percentAt = (gross) => payOnce(gross, { ptkpStatus }).filing.rate / 100;
    const percents = bands.map(([, percent]) => percent);
    expect(bands.map(([ceiling]) => percentAt(ceiling * 1000))).toEqual(percents);
    expect(bands.map(([ceiling]) => percentAt(ceiling * 1000 + 1))).toEqual([...percents.slice(1), 34]);
  },
);

test('the category follows the PTKP status (PP 58/2023 Pasal 2(4))', () => {
  const categories = ptkpStatuses.map((ptkpStatus) => [ptkpStatus, payOnce(0, { ptkpStatus }).tax.working.category]);
  expect(Object.fromEntries(categories)).toEqual({
    TK0: 'A',
    TK1: 'A',
    K0: 'A',
    TK2: 'B',
    TK3: 'B',
    K1: 'B',
    K2: 'B',
    K3: 'C',
  });
});

test.each([
  { gross: 5_400_000, tax: 0, working: 'the ceiling of the nil band' },
  { gross: 5_400_001, tax: 13_500, working: '0.25% of all of it' },
  { gross: 10_454_000, tax: 261_350, working: '2.5% of salary with JKK, JKM and Kesehatan' },
  { gross: 8_000_300, tax: 120_005, working: '1.5% is 120,004.50, and a half goes up' },
  { gross: 60_000_000, ptkpStatus: 'K1', tax: 12_000_000, working: '20% in category B, not 21%' },
  { gross: 55_000_000, ptkpStatus: 'K1', tax: 10_450_000, working: '19%, PMK 168/2023 Lampiran B I.6' },
  { gross: -500_000, tax: 0, working: 'a month corrected below zero' },
])('$gross bears $tax: $working', ({ gross, ptkpStatus = 'TK0', tax }) => {
  expect(payOnce(gross, { ptkpStatus }).tax.amount).toBe(tax);
});

test('in 2024 the fraction was dropped (PER-2/PJ/2024 Lampiran I)', () => {
  expect(payOnce(8_000_300, {}, { period: '2024-11' }).tax.amount).toBe(120_004);
  expect(payOnce(8_000_300, {}, { period: '2025-01' }).tax.amount).toBe(120_005);
});

test('an unrounded gross is refused, so that cents cannot tip it into the next band', () => {
  expect(() => payOnce(5_400_000.11)).toThrow(RangeError);
});

test('THR in a run of its own is taxed with the salary: 9% of 20,000,000 in all', () => {
  const run = { period: '2026-03', gross: 10_000_000 };
  const { taxes, last } = payRuns([run, run]);
  expect(taxes).toEqual([200_000, 1_600_000]);
  expect(last.filing).toEqual({ form: 'BPMP', objectCode: '21-100-01', deemed: 10_000, rate: 900, final: false });
});

test('with neither NPWP nor valid NIK the tax is 20% higher (UU PPh Pasal 21(5a))', () => {
  expect(payOnce(10_000_000, { hasTaxId: false }).tax.amount).toBe(240_000);
});

test('a month before TER existed is an error, never zero', () => {
  expect(() => payOnce(10_000_000, {}, { period: '2023-11' })).toThrow(MissingRule);
});

test("a company's new table applies from its date, and is cited", () => {
  const law = withRow(shippedLaw, 'terA', {
    from: '2027-04-01',
    to: null,
    value: [{ upTo: null, rate: 100 }],
    source: 'New rule',
  });
  const { taxes, last } = payRuns(
    ['2027-03', '2027-04'].map((period) => ({ period, gross: 10_000_000 })),
    {},
    law,
  );
  expect(taxes).toEqual([200_000, 100_000]);
  expect(last.tax.working.source).toBe('New rule');
});
