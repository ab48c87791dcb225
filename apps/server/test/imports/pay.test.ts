import { say } from '@cloud-hr/rules/text';
import { describe, expect, test } from 'vitest';
import { calculateRun, lockRun, slipOf } from '../payroll/support';
import { createCompany, expectRefusal, setUpServer } from '../support';
import { changesIn, createSampleCompany, load, preview, problemsIn, sample, upload } from './support';

const server = setUpServer();

test('pay, manual inputs and loans reach the payslip, and load only once', async () => {
  const { admin, siti } = await createSampleCompany(server);
  const { id: runId } = await admin.payroll.createRun({ period: '2026-11' });
  for (const kind of ['pay', 'inputs', 'loans']) {
    await load(admin, kind, sample(`${kind}.csv`), { runId });
    expect(await load(admin, kind, sample(`${kind}.csv`), { runId })).toMatchObject({
      added: 0,
      changed: 0,
      unchanged: 3,
    });
  }
  const slip = await slipOf(admin, await admin.payroll.calculate({ id: runId }), siti);
  // 12 of 21 working days at 5,250,000, and 9 at 5,750,000 with the allowance of 250,000.
  expect(slip.amounts).toMatchObject({
    'Base salary': 5_464_286,
    'Tunjangan jabatan': 107_143,
    Overtime: 450_000,
    Bonus: 1_250_000,
    'Potongan koperasi': 50_000,
  });
  expect((await admin.loans.list({ employeeId: siti })).remaining).toBe(1_700_000);
});

test('a Payroll Admin loads allowances but cannot change a base salary, and an HR Admin learns of no loan', async () => {
  const { inviteUser } = await createSampleCompany(server);
  const [payrollAdmin, hrAdmin] = [await inviteUser(['payrollAdmin']), await inviteUser(['hrAdmin'])];
  expect(problemsIn(await preview(payrollAdmin, 'pay', sample('pay.csv')))).toEqual([
    expect.stringMatching(/Gaji Pokok] 3: .*only an HR Admin/),
  ]);
  await load(payrollAdmin, 'pay', sample('pay.csv'), { columns: [{ letter: 'C', field: null }] });
  await load(payrollAdmin, 'loans', sample('loans.csv'));
  expect(JSON.stringify(await payrollAdmin.audit.list({}))).toContain('Renovasi rumah');
  expect(JSON.stringify(await hrAdmin.audit.list({}))).not.toMatch(/Renovasi rumah|Amount lent|Loans/);
});

test('a raise for someone who has left by then is refused in the preview as it is on saving', async () => {
  const { admin, siti } = await createSampleCompany(server);
  const exit = { type: 'termination', effectiveDate: '2026-11-20', leavingReason: 'resignation' };
  await admin.movements.record({ employeeId: siti, ...exit });
  const raises = await upload(admin, 'pay', 'NIP,Gaji Pokok\n001,20000000\n002,7000000', { date: '2026-11-21' });
  expect(problemsIn(await admin.imports.preview(raises))).toEqual([expect.stringMatching(/Gaji Pokok] 3: .*20 Nov/)]);
  await expectRefusal(admin.imports.save(raises), 'imports.hasProblems');
  expect(await admin.imports.save({ ...raises, date: '2026-11-20' })).toMatchObject({ changed: 2 });
});

test('a new loan listed above one on record for the same amount is the one that is added', async () => {
  const { admin, siti } = await createSampleCompany(server);
  const [header, running] = ['NIP,Pokok Pinjaman,Sisa,Cicilan', '002,3000000,500000,500000'];
  await load(admin, 'loans', `${header}\n${running}`);
  await load(admin, 'loans', `${header}\n002,3000000,3000000,250000\n${running}`);
  expect((await admin.loans.list({ employeeId: siti })).remaining).toBe(3_500_000);
});

test('a payroll sheet with two header rows is asked about and checked against its totals', async () => {
  const { admin } = await createSampleCompany(server);
  const sheet = `GAJI OKTOBER 2026
No;NIP;Nama;Jabatan;P E N G H A S I L A N;;;;P O T O N G A N;;THP
;;;;Gaji Pokok;Tunjangan Jabatan;Tunjangan Makan;Insentif;BPJS Kesehatan;PPh 21;
1;001;Budi;Kepala Regu;10.000.000;1.500.000;600.000;-;(100.000);(400.000);11.600.000
2;003;Yohanes;Staf Gudang;5.500.000;-;500.000;200.000;(55.000);-;6.000.000`;
  const request = await upload(admin, 'pay', sheet);
  const doubted = (await admin.imports.preview(request)).columns.filter(({ doubt }) => doubt);
  expect(doubted.map(({ letter }) => letter)).toEqual(['G', 'H', 'I']);
  const columns = Object.entries({ G: 'otherEarning', H: 'otherEarning', I: 'otherDeduction' }).map(
    ([letter, field]) => ({ letter, field }),
  );
  const seen = await admin.imports.preview({ ...request, columns });
  expect(problemsIn(seen)).toEqual([expect.stringMatching(/^warning \[K · THP] 5: This total is not the sum/)]);
  expect(changesIn(seen)).toEqual([
    expect.stringContaining('Tunjangan jabatan: Rp1.500.000'),
    'unchanged Yohanes (003): ',
  ]);
});

test("a row whose name is not its number's is refused, as is a locked run", async () => {
  const { admin } = await createSampleCompany(server);
  expect(
    problemsIn(await preview(admin, 'pay', 'NIP,Nama,Tunjangan Jabatan\n001,Yohanes,1000000\n404,Siapa,5000')),
  ).toEqual([
    expect.stringMatching(/B · Nama] 2: .*belongs to Budi/),
    expect.stringMatching(/A · NIP] 3: No such employee/),
  ]);
  const { id: runId } = await lockRun(admin, '2026-10');
  await expectRefusal(preview(admin, 'inputs', sample('inputs.csv'), { runId }), 'payroll.locked');
  const months =
    'NIP,Masa,Gaji,Premi Asuransi,Iuran Pensiun,PPh 21\n001,Okt 2026,10000000,0,0,0\n001,2027-01,10000000,0,0,0';
  expect(problemsIn(await preview(admin, 'opening', months))).toEqual([
    expect.stringMatching(/2: .*already locked here/),
    expect.stringMatching(/3: .*has not begun/),
  ]);
});

test('a company that moves in during August settles the whole year in December', async () => {
  server.clock.set('2026-08-01');
  const { admin, hireUser } = await createCompany(server, { npwp: '099887766554000' });
  const employee = await hireUser({ number: '7', baseSalary: 10_000_000, bpjsEnrolment: {} });
  const employeeId = employee.id;
  await admin.leave.addStandardTypes({});
  await admin.compensation.createComponent({
    name: 'Iuran pensiun',
    kind: 'deduction',
    source: 'fixed',
    taxLine: 'oldAgeContributions',
  });
  await load(admin, 'pay', 'NIP,Iuran Pensiun\n7,280.000');
  await load(admin, 'leave', 'NIP,Hak Cuti,Terpakai\n7,12,5');
  const months = [
    'NIP,Tahun,Bulan,Gaji Pokok,Iuran Pensiun,PPh-21 Bulanan',
    ...[1, 2, 3, 4, 5, 6, 7].map((month) => `7,2.026,${month},10000000,280000,200000`),
  ].join('\n');
  expect(await load(admin, 'opening', months)).toMatchObject({ added: 7 });
  expect(await load(admin, 'opening', months)).toMatchObject({ added: 0, unchanged: 7 });
  expect((await admin.leave.balances({ employeeId }))[0].remaining).toBe(7);

  const july = await calculateRun(admin, '2026-07');
  expect(await slipOf(admin, july, employeeId)).toBeUndefined();
  await admin.payroll.deleteRun(july);
  server.clock.set('2026-12-31');
  for (const month of ['08', '09', '10', '11']) await lockRun(admin, `2026-${month}`);
  // 5% of (120,000,000 - 6,000,000 - 3,360,000 - 54,000,000), less eleven months of 200,000.
  const december = await slipOf(admin, await lockRun(admin, '2026-12'), employeeId);
  expect([december.pph21, december.yearToDate.pph21]).toEqual([632_000, 2_832_000]);
  await admin.tax.issue({ year: 2026, employeeId });
  expect(await employee.tax.listSlips()).toMatchObject([{ fromMonth: 1, toMonth: 12 }]);
});

describe('a parallel run', () => {
  const compare = async (admin, choices = {}) =>
    admin.imports.compare(await upload(admin, 'parallel', sample('parallel.csv'), { period: '2026-10', ...choices }));

  test('sets each figure beside ours with the working, and stores nothing', async () => {
    const { admin } = await createSampleCompany(server);
    const { items, totals } = await compare(admin);
    // Budi: TER B is 1.5% of 10,454,000. Siti: TER A is 0.5% of 5,938,350.
    expect(items.map(({ number, verdict }) => `${number} ${verdict}`)).toEqual([
      '002 different',
      '009 onlyTheirs',
      '003 onlyOurs',
      '001 same',
    ]);
    const [tax, net] = items[0].lines.filter(({ differs }) => differs);
    expect([tax.theirs, tax.ours, net.ours]).toEqual([25_000, 29_692, 5_460_308]);
    expect(tax.workings[0].steps.map(({ en }) => en).join()).toContain('Rp5.938.350');
    expect(totals.filter((total) => total.peopleDiffering > 0).map(({ label }) => say(label, 'id'))).toEqual([
      'PPh 21',
      'Gaji bersih',
    ]);
    expect(await compare(admin, { search: 'siti' })).toMatchObject({
      items: [items[0]],
      counts: { different: 1, same: 0 },
    });
    const brief = await compare(admin, { brief: true, limit: 1 });
    expect([brief.items.length, brief.items[0].lines.map(({ ours }) => ours)]).toEqual([4, [29_692, 5_460_308]]);
    expect((await admin.payroll.listRuns({})).total).toBe(0);
  });

  test('can use our own overtime, forgive small differences, and compare a month that was imported', async () => {
    const { admin } = await createSampleCompany(server);
    await load(admin, 'opening', 'NIP,Gaji Pokok,PPh 21\n001,10000000,156810', { period: '2026-10' });
    expect((await compare(admin, { tolerance: 5000 })).counts).toMatchObject({ same: 2, different: 0 });
    expect((await compare(admin, { borrowsVariablePay: false })).items[0].lines[1]).toMatchObject({
      theirs: 450_000,
      ours: 0,
    });
  });
});
