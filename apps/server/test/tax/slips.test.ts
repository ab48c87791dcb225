import { unzipSync } from 'fflate';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { inCompany } from '#pipeline';
import { calculateRun, lock, lockRun, slipOf } from '../payroll/support';
import { createCompany, expectRefusal, setUpServer, textOfPdf } from '../support';
import { linesOfPdf, movedInForDecember, noBpjs } from './support';

const server = setUpServer({ today: '2027-01-08' });

const year = { year: 2026 };

test('a slip names the month that is not locked, and once it is covers the months paid elsewhere too', async () => {
  const { admin, employee, employeeId } = await movedInForDecember(server);
  const december = await calculateRun(admin, '2026-12');
  await expectRefusal(admin.tax.issue({ ...year, employeeId }), 'tax.monthNotLocked', { period: '2026-12' });
  await lock(admin, december);
  await admin.tax.issue({ ...year, employeeId });

  const [slip] = await employee.tax.listSlips();
  expect(slip).toMatchObject({ variant: 'final', fromMonth: 1, toMonth: 12, version: 0 });
  const pdf = await employee.tax.downloadSlip({ id: slip.id });
  const lines = await linesOfPdf(pdf);
  expect(Object.keys(lines)).toHaveLength(23);
  expect(lines).toMatchObject({
    8: 120_000_000,
    9: 6_000_000,
    17: 60_000_000,
    21: 3_000_000,
    22: 2_200_000,
    23: 800_000,
  });
  for (const text of ['Nguyễn <Thị> & Dewi, S.E.', '0171990101900001', '0099887766554000000000', 'TIDAK FINAL'])
    expect(await textOfPdf(pdf)).toContain(text);
  await expectRefusal(
    admin.compensation.saveOpening({ employeeId, from: '2026-11', to: '2026-12' }),
    'compensation.paidHere',
    { period: '2026-12' },
  );
});

test('issuing twice at once gives one slip, which never changes; a correction is a new version', async () => {
  const { company, admin, employee, employeeId } = await movedInForDecember(server);
  await lockRun(admin, '2026-12');
  const outcomes = await Promise.allSettled([admin.tax.issue(year), admin.tax.issue(year)]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(await admin.tax.getProgress(year)).toEqual({ issued: 1, printed: 0 });
  await expectRefusal(admin.tax.downloadAll(year), 'tax.notPrinted');
  expect((await server.messagesTo(employee.address)).at(-1).text).toContain('1721-A1');
  const [{ id }] = await employee.tax.listSlips();
  const original = await (await employee.tax.downloadSlip({ id })).arrayBuffer();

  await lockRun(admin, '2026-12', {
    kind: 'correction',
    inputs: [{ employeeId, componentId: 'bonus', amount: 10_000_000 }],
  });
  expect((await admin.tax.listDue(year)).items).toMatchObject([{ status: 'outdated', tax: 4_500_000 }]);
  await admin.tax.issue(year);
  await server.jobs.drain();
  expect(await employee.tax.listSlips()).toMatchObject([
    { version: 1, superseded: false, totals: { tax: 4_500_000, lastPeriodTax: 2_300_000 } },
    { version: 0, superseded: true, totals: { tax: 3_000_000 } },
  ]);
  expect(Buffer.from(await (await employee.tax.downloadSlip({ id })).arrayBuffer()).equals(Buffer.from(original))).toBe(
    true,
  );
  const archive = unzipSync(new Uint8Array(await (await admin.tax.downloadAll(year)).arrayBuffer()));
  expect(Object.keys(archive)).toEqual([expect.stringMatching(/^1721-A1 2026 .* pembetulan 1\.pdf$/)]);
  await expect(
    inCompany(server.services, company.id, ({ db }) => sql`update tax_slips set content = '{}'`.execute(db)),
  ).rejects.toThrow('cannot change');
});

test('a slip is cancelled once, with its reason, and the one issued after it is a new slip', async () => {
  const { admin, employee, employeeId } = await movedInForDecember(server);
  await lockRun(admin, '2026-12');
  expect(await textOfPdf(await admin.tax.previewSlip({ ...year, employeeId }))).toMatch(/PRATINJAU[^]*3\.000\.000/);
  const [id] = (await admin.tax.issue(year)).ids;
  await admin.tax.setSlipNumber({ id, number: '2600ABCDE' });
  await server.jobs.drain();
  const outcomes = await Promise.allSettled([1, 2].map(() => admin.tax.cancelSlip({ id, reason: 'Salah NIK' })));
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect((await server.messagesTo(employee.address)).at(-1).subject).toMatch(/dibatalkan|cancelled/);

  const [cancellation] = await employee.tax.listSlips();
  expect(await textOfPdf(await employee.tax.downloadSlip(cancellation))).toMatch(
    /2600ABCDE[^]*DIBATALKAN[^]*Salah NIK/,
  );
  await expectRefusal(admin.tax.cancelSlip({ id: cancellation.id, reason: 'Lagi' }), 'tax.notInForce');
  await expectRefusal(admin.tax.downloadAll(year), 'tax.notPrinted');
  await expectRefusal(admin.tax.issue(year), 'tax.nothingToIssue');

  await admin.tax.issue({ ...year, employeeId });
  const [fresh] = await employee.tax.listSlips();
  expect(fresh).toMatchObject({ version: 2, correction: 0, number: null, cancelReason: null });
  expect(await textOfPdf(await employee.tax.downloadSlip(fresh))).toMatch(/NORMAL[^]*Dengan ini saya menyatakan/);
});

test('figures that change after December hold the slip back until a correction run settles the tax', async () => {
  const { admin, employeeId } = await movedInForDecember(server);
  await lockRun(admin, '2026-12');
  await admin.compensation.saveOpening({
    employeeId,
    from: '2026-03',
    to: '2026-03',
    salary: 10_000_000,
    tax: 150_000,
  });
  await expectRefusal(admin.tax.issue(year), 'tax.notSettled', { due: 3_000_000, withheld: 2_950_000 });
  await lockRun(admin, '2026-12', {
    kind: 'correction',
    inputs: [{ employeeId, componentId: 'shortfall', amount: 50_000 }],
  });
  await admin.tax.issue(year);
});

test('after a backdated exit, the slip leaves out the month that was paid and taken back', async () => {
  const { admin, hire } = await createCompany(server);
  const employeeId = await hire({ ...noBpjs, joinDate: '2026-09-01' });
  for (const period of ['2026-09', '2026-10', '2026-11']) await lockRun(admin, period);
  await admin.movements.record({
    employeeId,
    type: 'termination',
    effectiveDate: '2026-10-31',
    leavingReason: 'resignation',
  });
  const wrongMonth = await calculateRun(admin, '2026-11', { kind: 'correction' });
  expect(wrongMonth.totals.people).toBe(0);
  expect((await admin.payroll.getRun({ id: wrongMonth.id })).notices[0].code).toBe('leaversOwed');

  const differencesIn = async (period) => (await admin.tax.checkCoretax({ period })).differences;
  expect(await differencesIn('2026-11')).toMatchObject([{ fixAt: expect.stringContaining('period=2026-10') }]);

  const correction = await lockRun(admin, '2026-10', { kind: 'correction' });
  expect((await slipOf(admin, correction, employeeId)).yearToDate).toMatchObject({
    taxableGross: 20_000_000,
    pph21: 0,
  });
  expect(await differencesIn('2026-10')).toMatchObject([
    { amount: -200_000, reason: { en: expect.stringContaining('The file is right') } },
  ]);
  expect((await admin.tax.listDue(year)).items[0].kind.en).toBe('Sep–Oct · Year end or exit');
  await admin.tax.issue(year);
  expect(await admin.tax.listSlips({ employeeId })).toMatchObject([
    { toMonth: 10, totals: { gross: 20_000_000, tax: 0, withheldEarlier: 200_000 } },
  ]);
  expect(await admin.tax.checkCoretax({ period: '2026-11' })).toMatchObject({
    files: [],
    differences: [{ amount: 200_000, reason: { en: expect.stringContaining('took this pay back') } }],
  });
});

test('months that had a BP21 stay off the annual slip of someone who then became permanent', async () => {
  const { admin, hire } = await createCompany(server);
  const id = await hire({ ...noBpjs, joinDate: '2026-10-01', taxTreatment: 'nonPermanentMonthly' });
  await lockRun(admin, '2026-10');
  await admin.employees.updateTax({
    id,
    revision: (await admin.employees.get({ id })).revision,
    taxTreatment: 'permanent',
  });
  await lockRun(admin, '2026-11');
  expect((await lockRun(admin, '2026-12')).totals.pph21).toBe(-200_000);
  await admin.tax.issue(year);
  expect(await admin.tax.listSlips({ employeeId: id })).toMatchObject([
    { fromMonth: 11, totals: { gross: 20_000_000 } },
  ]);
  expect((await admin.tax.listDue({ ...year, month: 10 })).items).toMatchObject([{ gross: 10_000_000, tax: 200_000 }]);
});

// PMK 168/2023 Lampiran B, Bagian Kedua, I.2.2.1 and I.2.2.2 (Tuan D).
test("a transfer within the group gives the two slips of the government's example", async () => {
  server.clock.set('2026-08-20');
  const first = await createCompany(server, { npwp: '0099887766554000' });
  const second = await first.createSister({ npwp: '0099887755443000' });
  async function takePension({ admin: { compensation } }, employeeId) {
    const { id } = await compensation.createComponent({
      name: 'Iuran pensiun',
      kind: 'deduction',
      source: 'fixed',
      taxLine: 'oldAgeContributions',
    });
    await compensation.setAmounts({ componentId: id, employeeIds: [employeeId], from: '2026-01-01', amount: 100_000 });
  }
  const employee = await first.hireUser({ ...noBpjs, baseSalary: 17_500_000 });
  await takePension(first, employee.id);
  for (const month of [1, 2, 3, 4, 5, 6, 7]) await lockRun(first.admin, `2026-0${month}`);
  await first.admin.movements.transfer({
    employeeId: employee.id,
    toCompanyId: second.id,
    toPositionId: second.positionId,
    effectiveDate: '2026-09-01',
    newSalary: 22_500_000,
  });
  const [arrival] = (await second.admin.compensation.listOpenings(year)).items;
  expect(arrival.earlierEmployer).toMatchObject({ origin: 'awaited' });
  await takePension(second, arrival.employee.id);
  await lockRun(first.admin, '2026-08');

  server.clock.set('2027-01-08');
  for (const month of ['09', '10', '11', '12']) await lockRun(second.admin, `2026-${month}`);
  const slipAt = async ({ admin, id }) => {
    await admin.tax.issue(year);
    const [slip] = await employee.inCompany(id).tax.listSlips();
    return { ...slip, lines: await linesOfPdf(await employee.inCompany(id).tax.downloadSlip({ id: slip.id })) };
  };
  const left = await slipAt(first);
  expect(left).toMatchObject({
    ...{ variant: 'notFinal', fromMonth: 1, toMonth: 8 },
    lines: {
      8: 140_000_000,
      9: 4_000_000,
      10: 800_000,
      13: 135_200_000,
      17: 81_200_000,
      21: 6_180_000,
      22: 9_800_000,
      23: -3_620_000,
    },
  });
  expect(await slipAt(second)).toMatchObject({
    ...{ variant: 'final', fromMonth: 9, toMonth: 12 },
    lines: {
      8: 90_000_000,
      13: 87_600_000,
      14: 135_200_000,
      17: 168_800_000,
      19: 19_320_000,
      20: 6_180_000,
      21: 13_140_000,
      22: 6_075_000,
      23: 7_065_000,
    },
  });

  const december = { period: '2026-12', form: 'BPA1' };
  await expectRefusal(second.admin.tax.downloadCoretax(december), 'tax.missingData');
  await first.admin.tax.setSlipNumber({ id: left.id, number: '2608ABCDE' });
  expect(await (await second.admin.tax.downloadCoretax(december)).text()).toContain('<PrevWhTaxSlip>2608ABCDE<');
  expect((await second.admin.tax.checkCoretax(december)).differences).toEqual([]);
  await first.admin.tax.cancelSlip({ id: left.id, reason: 'Salah NIK' });
  expect((await second.admin.tax.checkCoretax(december)).files).toMatchObject([{ incomplete: 1 }]);
});

test("a non-employee's fee and a leaver's severance each get a BP21", async () => {
  server.clock.set('2026-01-30');
  const { admin, hire, hireUser } = await createCompany(server);
  await hire({ fullName: 'Ani', workerType: 'nonEmployee', baseSalary: 8_000_000 });
  const leaver = await hireUser({ ...noBpjs, fullName: 'Bayu', joinDate: '2025-01-01' });
  await admin.movements.record({
    employeeId: leaver.id,
    type: 'termination',
    effectiveDate: '2026-01-31',
    leavingReason: 'closureWithoutLoss',
  });
  await lockRun(admin, '2026-01', {
    inputs: [{ employeeId: leaver.id, componentId: 'pesangon', amount: 110_000_000 }],
  });
  server.clock.set('2026-02-10');
  const january = { ...year, month: 1 };
  expect((await admin.tax.listDue(january)).items).toMatchObject([
    { status: 'ready', gross: 8_000_000, tax: 200_000 },
    { status: 'ready', gross: 110_000_000, tax: 4_000_000 },
  ]);
  await admin.tax.issue(january);
  await admin.tax.issue(year);
  const [annual, severance] = await leaver.tax.listSlips();
  expect(annual).toMatchObject({ form: 'BPA1', variant: 'final', toMonth: 1, totals: { gross: 10_000_000 } });
  expect(await textOfPdf(await leaver.tax.downloadSlip({ id: severance.id }))).toMatch(
    /Sifat FINAL[^]*21-401-01[^]*110\.000\.000 100% 15% 4\.000\.000/,
  );
});
