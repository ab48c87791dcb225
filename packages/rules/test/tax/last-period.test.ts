import { describe, expect, test } from 'vitest';
import { noTaxTotals } from '../../src/tax';
import { eachMonth, payOnce, payRuns } from './payroll';

describe("the government's examples", () => {
  test('a flat salary all year (PP 58/2023 Penjelasan Pasal 2(1))', () => {
    const { taxes, lines, last } = payRuns(
      eachMonth('2024-01', '2024-12', { gross: 10_000_000, oldAgeContributions: 100_000 }),
      { ptkpStatus: 'K0' },
    );
    expect(taxes).toEqual([...Array(11).fill(200_000), 515_000]);
    expect(lines).toMatchObject({ pkp: 54_300_000, taxDue: 2_715_000 });
    expect(last.filing.form).toBe('BPA1');
  });

  test('overtime, a bonus, THR and zakat (PMK 168/2023 Lampiran B I.1)', () => {
    const usual = { gross: 30_080_000, oldAgeContributions: 100_000, zakat: 200_000 };
    const runs = eachMonth('2024-01', '2024-12', usual, {
      '2024-02': { gross: 35_080_000 },
      '2024-05': { gross: 35_080_000 },
      '2024-07': { gross: 50_080_000 },
      '2024-12': { gross: 90_080_000 },
    });
    expect(payRuns(runs, { ptkpStatus: 'K0' }).lines).toMatchObject({
      pkp: 382_860_000,
      taxDue: 64_715_000,
      withheldEarlier: 50_120_000,
      lastPeriodTax: 14_595_000,
    });
  });

  test('a September joiner gets four months of biaya jabatan, full PTKP and a refund (Lampiran B I.2.1.1)', () => {
    const runs = eachMonth('2024-09', '2024-12', { gross: 15_500_000, oldAgeContributions: 100_000 });
    const { taxes, lines } = payRuns(runs, { joinPeriod: '2024-09' });
    expect(lines).toMatchObject({ biayaJabatan: 2_000_000, ptkp: 54_000_000, taxDue: 280_000 });
    expect(taxes).toEqual([1_085_000, 1_085_000, 1_085_000, -2_975_000]);
  });

  test('someone who becomes resident in September is annualised (Lampiran B I.2.1.2)', () => {
    const runs = eachMonth('2024-09', '2024-12', { gross: 15_500_000, zakat: 775_000 });
    expect(payRuns(runs, { joinPeriod: '2024-09', annualised: true }).lines).toMatchObject({
      netForTax: 170_700_000,
      taxOnPkp: 11_505_000,
      taxDue: 3_835_000,
      lastPeriodTax: 580_000,
    });
  });

  test('one employer refunds in August, and the next merges its slip (Lampiran B I.2.2)', () => {
    const first = payRuns(eachMonth('2024-01', '2024-08', { gross: 17_500_000, oldAgeContributions: 100_000 }), {
      exitPeriod: '2024-08',
    }).lines;
    expect(first).toMatchObject({ net: 135_200_000, taxDueHere: 6_180_000, lastPeriodTax: -3_620_000 });

    const previousEmployer = { net: first.net, tax: first.taxDueHere };
    const second = payRuns(eachMonth('2024-09', '2024-12', { gross: 22_500_000, oldAgeContributions: 100_000 }), {
      joinPeriod: '2024-09',
      previousEmployer,
    });
    expect(second.lines).toMatchObject({ netForTax: 222_800_000, taxDue: 19_320_000, taxDueHere: 13_140_000 });
    expect(second.taxes).toEqual([2_025_000, 2_025_000, 2_025_000, 7_065_000]);
  });

  test('a pensioner deducts biaya pensiun (Lampiran B II)', () => {
    const { lines } = payRuns(eachMonth('2024-01', '2024-12', { gross: 6_300_000 }), {
      treatment: 'pensioner',
      ptkpStatus: 'K2',
    });
    expect(lines).toMatchObject({ biayaJabatan: 2_400_000, taxDue: 285_000, lastPeriodTax: 111_750 });
  });

  test("biaya jabatan is capped on the year's total, and PKP rounds down to a thousand (Lampiran C I.3)", () => {
    const earlierMonths = { ...noTaxTotals, gross: 104_290_000, tax: 2_068_300 };
    const { tax } = payOnce(8_745_000, { ptkpStatus: 'K1' }, { period: '2024-12', earlierMonths });
    expect(tax.working.lines).toMatchObject({ biayaJabatan: 5_651_750, pkp: 44_383_000, lastPeriodTax: 150_850 });
  });
});

test("the employee's JHT and JP are deducted in December", () => {
  const { lines } = payRuns(eachMonth('2026-01', '2026-12', { gross: 10_454_000, oldAgeContributions: 300_000 }));
  expect(lines).toMatchObject({ pkp: 61_848_000, lastPeriodTax: 402_350 });
});

test('a June leaver owes 5% of 13,200,000, and is refunded the rest of 2,400,000', () => {
  const runs = eachMonth('2026-01', '2026-06', { gross: 12_000_000, oldAgeContributions: 300_000 });
  expect(payRuns(runs, { exitPeriod: '2026-06' }).last.tax.amount).toBe(-1_740_000);
});

test('opening balances count like months paid here: 5% of 56,640,000, less 2,200,000', () => {
  const earlierMonths = { ...noTaxTotals, gross: 110_000_000, oldAgeContributions: 3_080_000, tax: 2_200_000 };
  const { totals } = payOnce(10_000_000, {}, { period: '2026-12', oldAgeContributions: 280_000, earlierMonths });
  expect(totals).toMatchObject({ gross: 10_000_000, tax: 632_000 });
});

test('December THR ahead of the salary uses TER, and the salary run settles 4,500,000 on PKP 70,000,000', () => {
  const thr = { period: '2026-12', gross: 10_000_000, salaryStillDue: true };
  const { taxes } = payRuns([
    ...eachMonth('2026-01', '2026-11', { gross: 10_000_000 }),
    thr,
    { period: '2026-12', gross: 10_000_000 },
  ]);
  expect(taxes.slice(-2)).toEqual([200_000, 2_100_000]);
});

test("without a tax number the year's 3,000,000 becomes 3,600,000", () => {
  expect(payRuns(eachMonth('2026-01', '2026-12', { gross: 10_000_000 }), { hasTaxId: false }).total.tax).toBe(
    3_600_000,
  );
});

test("annualising counts the earlier employer's months: (78,000,000 + 78,000,000) x 12 / 8", () => {
  const previousEmployer = { net: 78_000_000, tax: 1_200_000, months: 4 };
  const leaver = { joinPeriod: '2026-05', exitPeriod: '2026-08', annualised: true, previousEmployer };
  const { lines } = payRuns(eachMonth('2026-05', '2026-08', { gross: 20_000_000 }), leaver);
  expect(lines).toMatchObject({ netForTax: 234_000_000, taxOnPkp: 21_000_000, taxDue: 14_000_000 });
});
