import { periodsBetween } from '@cloud-hr/rules/time';
import { expect, test } from 'vitest';
import { createCompany, setUpServer } from '../support';
import { lockRun, slipOf } from './support';

const server = setUpServer();

test('TK/0 on Rp10.000.000 is taxed by TER until November, and December settles the year', async () => {
  const { admin, hire } = await createCompany(server);
  const id = await hire();
  const slips = [];
  for (const period of periodsBetween('2026-01', '2026-12'))
    slips.push(await slipOf(admin, await lockRun(admin, period), id));

  // 10.000.000 + JKK 24.000 + JKM 30.000 + Kesehatan 400.000, at 2,5%; less JHT 2%, JP 1% and Kesehatan 1%.
  expect(slips[0]).toMatchObject({ taxableGross: 10_454_000, pph21: 261_350, bpjsEmployee: 400_000, net: 9_338_650 });
  // 125.448.000 - 6.000.000 - 3.600.000 - 54.000.000 = 61.848.000, taxed 3.277.200, less 11 x 261.350.
  expect(slips[11]).toMatchObject({ pph21: 402_350, yearToDate: { taxableGross: 125_448_000, pph21: 3_277_200 } });
  expect(slips[0].decemberEstimate).toEqual({ pph21: 402_350, yearTax: 3_277_200 });
  expect(await admin.payroll.getPayslip({ id: slips[0].id })).toMatchObject({ yearToDate: { pph21: 261_350 } });
});
