import { expect, test } from 'vitest';
import { calculateRun, lock, lockRun } from '../payroll/support';
import { createCompany, expectRefusal, setUpServer } from '../support';
import { rowsOf } from './support';

const server = setUpServer();

const period = '2026-11';
const NAME = '=José <A> & Putri, S.E.';

/** Each takes home Rp5.000.000: that is under the lowest TER band, and none is in BPJS. */
async function setUp() {
  const company = await createCompany(server);
  const { admin } = company;
  const hire = (fullName: string, bankBic?: string, bankAccount?: string) =>
    company.hire({ fullName, bankBic, bankAccount, baseSalary: 5_000_000, bpjsEnrolment: {} });
  const make = (run, format: string, options = {}) =>
    admin.closing.createPaymentFiles({
      runId: run.id,
      format,
      debitAccount: '0011223344',
      transferDate: '2026-11-25',
      ...options,
    });
  const read = async ({ id }, sheet?: string) => rowsOf(await admin.closing.downloadPaymentFile({ id }), sheet);
  return { admin, hire, make, read };
}

test('across several runs and files of a month, each payslip is paid exactly once', async () => {
  const { admin, hire, make } = await setUp();
  const early = await hire('Ani', 'CENAIDJA', '0000000001');
  await hire('Bayu', 'CENAIDJA', '0000000002');
  await hire('Citra', 'BMRIIDJA', '0000000000003');
  await hire('Dodi');
  expect(await make(await lockRun(admin, period, { employeeId: early }), 'bca')).toMatchObject([{ payments: 1 }]);

  const everyone = await calculateRun(admin, period);
  await expectRefusal(make(everyone, 'bca'), 'closing.notLocked');
  await lock(admin, everyone);
  const bonus = await lockRun(admin, period, {
    kind: 'bonus',
    inputs: [{ employeeId: early, componentId: 'bonus', amount: 300_000 }],
  });
  expect(await make(everyone, 'mandiri', { ownBankOnly: true })).toMatchObject([{ payments: 1 }]);
  const raced = await Promise.allSettled([make(everyone, 'bca'), make(everyone, 'bri')]);
  expect(raced.flatMap((outcome) => outcome.value ?? [])).toMatchObject([{ payments: 1, total: 5_000_000 }]);
  expect(await make(bonus, 'bca')).toMatchObject([{ payments: 1, total: 300_000 }]);
  expect((await admin.closing.getPayments({ period })).differences).toMatchObject([
    { name: 'Dodi', amount: 5_000_000, reason: { en: 'No bank account.' } },
  ]);

  expect(await make(everyone, 'sheet')).toMatchObject([{ payments: 1 }]);
  await expectRefusal(make(everyone, 'sheet'), 'closing.nobodyToPay');
  const { runs, files, differences } = await admin.closing.getPayments({ period });
  expect(runs.map(({ net }) => net)).toEqual([5_000_000, 15_000_000, 300_000]);
  expect(files.reduce((sum, { total }) => sum + total, 0)).toBe(20_300_000);
  expect(differences).toEqual([]);
});

test('a transfer that the bank refused leaves its file, and only it goes into the next', async () => {
  const { admin, hire, make, read } = await setUp();
  await hire('Ani', 'BMRIIDJA', '0000000000001');
  await hire('Bayu', 'BMRIIDJA', '0000000000002');
  const run = await lockRun(admin, period);
  const [file] = await make(run, 'mandiri');
  const sent = await read(file);
  expect(await read(file)).toEqual(sent);

  const [refused] = (await admin.closing.listPayments({ id: file.id })).items;
  const withdrawal = { id: file.id, paymentId: refused.id, reason: 'Rekening ditutup' };
  await admin.closing.withdrawPayments(withdrawal);
  expect(await read(file)).toEqual([['P', '20261125', '0011223344', '1', '5000000'], sent[2]]);
  expect(await make(run, 'mandiri')).toMatchObject([{ payments: 1 }]);
  await expectRefusal(admin.closing.withdrawPayments(withdrawal), 'notFound');
  await expectRefusal(make(run, 'mandiri'), 'closing.nobodyToPay');
});

test('every layout keeps leading zeros, keeps a name as text and carries its control totals', async () => {
  const { admin, hire, make, read } = await setUp();
  await hire(NAME, 'BNINIDJA', '0012345678');
  await hire('Bayu', 'CENAIDJA', '0098765432');
  const run = await lockRun(admin, period);
  async function tryOut(format: string, sheet?: string) {
    const files = await make(run, format);
    const contents = await Promise.all(files.map((file) => read(file, sheet)));
    for (const { id } of files) await admin.closing.withdrawPayments({ id, reason: 'Tidak diunggah' });
    return contents;
  }
  const [plain, any] = ['Jose A Putri S.E.', expect.any(String)];

  const [bca] = await tryOut('bca', 'Data');
  expect(bca[1]).toEqual([
    1,
    any,
    'LLG',
    null,
    '0012345678',
    plain,
    5_000_000,
    any,
    'Gaji Nov 2026',
    null,
    'BNINIDJA',
    '1',
    '1',
  ]);
  expect(bca[2][2]).toBe('BCA');

  const [mandiri] = await tryOut('mandiri');
  expect(mandiri[0]).toEqual(['P', '20261125', '0011223344', '2', '10000000']);
  expect(mandiri[1].join()).toMatch(
    /^0012345678,Jose A Putri S\.E\.,,,,IDR,5000000,Gaji Nov 2026,\w{16},BAU,BNINIDJA,BNI,{5}N,{22}OUR,1,E,,,$/,
  );

  const [withinBni, toOthers] = await tryOut('bni');
  expect(withinBni.slice(1).map((row) => row.join())).toEqual([
    'P,20261125,0011223344,1,5000000,,,,,,,,,,,,,,,',
    `0012345678,${plain},5000000,Gaji Nov 2026,,,,,,,,,,,,,N,,,N`,
  ]);
  expect(toOthers[2].slice(6, 8)).toEqual(['014', 'BCA']);

  const [bri] = await tryOut('bri', 'Transaction Records');
  expect(bri[7]).toHaveLength(36);
  expect(bri[8].slice(2, 11)).toEqual([
    'LLG',
    '202611250800',
    '0011223344',
    'PT Maju Jaya',
    'BNINIDJA',
    '0012345678',
    plain,
    null,
    5_000_000,
  ]);
  expect(bri.slice(10).map((row) => [row[0], row[2]])).toEqual([
    ['Total Records', 2],
    ['Total Amount', 10_000_000],
  ]);

  const [sheet] = await tryOut('sheet');
  expect(sheet[1].slice(2, 7)).toEqual([NAME, 'BNI', '009', '0012345678', 5_000_000]);
  expect(sheet[3][6]).toBe(10_000_000);
});
