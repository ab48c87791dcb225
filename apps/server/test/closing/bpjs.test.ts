import { expect, test } from 'vitest';
import { lockRun } from '../payroll/support';
import { createCompany, expectRefusal, pdfFile, setUpServer } from '../support';
import { rowsOf, sippTemplate } from './support';

const server = setUpServer({ today: '2026-02-27' });

const period = '2026-02';

test('a bill that lacks a joiner is explained by name, and joiners and leavers are listed for SIPP', async () => {
  const { admin, hire } = await createCompany(server);
  const leaver = await hire({ fullName: 'Ani', bpjsKpj: '00012345678' });
  await lockRun(admin, '2026-01');
  await hire({ fullName: 'Bayu', joinDate: '2026-02-16', baseSalary: 6_000_000, nik: '0171990101900002' });
  await admin.movements.record({
    employeeId: leaver,
    type: 'termination',
    effectiveDate: '2026-02-28',
    leavingReason: 'resignation',
  });
  await lockRun(admin, period);

  // Health takes 5% of the wage. JHT, JP, JKK and JKM take 5.7%, 3%, 0.24% and 0.3%.
  await admin.closing.setBpjsBill({ period, agency: 'kesehatan', amount: 800_000 });
  await admin.closing.setBpjsBill({ period, agency: 'ketenagakerjaan', amount: 924_000 });
  expect(await admin.closing.getBpjs({ period })).toMatchObject([
    { total: 800_000, suspects: [], programmes: [{ employer: 640_000, employee: 160_000 }] },
    {
      total: 1_478_400,
      explained: true,
      suspects: [{ name: 'Bayu', amount: 554_400 }],
      joiners: ['Bayu'],
      leavers: ['Ani'],
    },
  ]);
  expect((await admin.closing.listContributions({ period, search: 'bayu' })).items).toMatchObject([
    { wage: 6_000_000, programmes: { jht: { employer: 222_000, employee: 120_000 } } },
  ]);

  const [headings, joiner] = await rowsOf(
    await admin.closing.downloadBpjsList({ period, list: 'joiners' }),
    'data_tk_baru',
  );
  expect(Object.fromEntries(headings.map((heading, n) => [heading, joiner[n]]))).toMatchObject({
    NOMOR_IDENTITAS: '0171990101900002',
    TANGGAL_KEPESERTAAN: '16-02-2026',
    UPAH: 6_000_000,
    STATUS_PEGAWAI: 'T',
  });
  const [, left] = await rowsOf(await admin.closing.downloadBpjsList({ period, list: 'leavers' }), 'data_tk_na');
  expect(left.slice(0, 5)).toEqual(['00012345678', 'Ani', null, 'A1', '28-02-2026']);
});

test("SIPP's template comes back with only wages and back pay changed, and says who does not match", async () => {
  const { admin, hire } = await createCompany(server);
  const raised = await hire({ fullName: 'Ani', bpjsKpj: '00012345678' });
  await hire({ fullName: 'Bayu', nik: '0171990101900002' });
  await hire({ fullName: 'Citra' });
  await lockRun(admin, '2026-01');
  await admin.movements.record({
    employeeId: raised,
    type: 'salaryChange',
    effectiveDate: '2026-01-01',
    newSalary: 12_500_000,
  });
  await lockRun(admin, period);

  const file = await sippTemplate('01-02-2026', [
    { nik: '0171990101900002', kpj: '999', name: 'BAYU', wage: 10_000_000 },
    { kpj: '888', name: 'DODI & <X>', wage: 7_000_000 },
    { kpj: '00012345678', name: 'ANI', wage: 10_000_000 },
  ]);
  expect(await admin.closing.checkSippWages({ period, file })).toEqual({
    filled: 2,
    onlyInSipp: ['DODI & <X>'],
    onlyInPayroll: ['Citra'],
    changed: [{ name: 'ANI', from: 10_000_000, to: 12_500_000 }],
  });
  const filled = await admin.closing.fillSippWages({ period, file });
  const expected = await rowsOf(file, 'data_upah');
  expected[2].splice(6, 2, 10_000_000, 0);
  expected[6].splice(6, 2, 12_500_000, 2_500_000);
  expect(filled.name).toBe(file.name);
  expect(await rowsOf(filled, 'data_upah')).toEqual(expected);
  expect(await rowsOf(filled, 'petunjuk')).toEqual([['Jangan ubah urutan baris']]);

  await expectRefusal(admin.closing.fillSippWages({ period: '2026-01', file }), 'closing.sippOtherMonth', { period });
  await expectRefusal(admin.closing.fillSippWages({ period, file: pdfFile() }), 'closing.notSippTemplate');
});
