import { expect, test } from 'vitest';
import { createCompany, expectRefusal, setUpServer } from '../support';
import { addDocument } from './support';

const server = setUpServer();

const dueFor = async (reader) =>
  (await reader.employees.listReminders()).items.map(({ kind, dueOn }) => `${kind} ${dueOn}`);

test('each term is tested by the law of its first day, and kept with a warning', async () => {
  const { admin, hire } = await createCompany(server);
  const employeeId = await hire({ workerType: 'contract', joinDate: '2024-01-01', contractEnd: '2026-12-31' });
  const extension = { employeeId, startDate: '2027-01-01' };
  expect(await admin.employees.checkContract({ ...extension, endDate: '2027-12-31' })).toEqual([]);
  expect(await admin.employees.checkContract({ startDate: '2019-01-01', endDate: '2020-12-31' })).toEqual([]);
  await admin.employees.addContract({ ...extension, endDate: '2028-01-01' });

  const terms = await admin.employees.listContracts({ employeeId });
  expect(terms.map(({ warnings }) => warnings.map(({ en }) => en))).toEqual([
    [],
    [
      'This extension runs 13 months, and the limit is 12 (UU 27/2026 Pasal 82(2)).',
      'The terms come to 49 months in all, and the limit is 48 (UU 27/2026 Pasal 82(2)).',
    ],
  ]);
});

test('terms never overlap, also when sent together, and a permanent employee has none', async () => {
  const { admin, hire } = await createCompany(server);
  const term = { employeeId: await hire({ workerType: 'contract' }), startDate: '2026-01-01', endDate: '2026-12-31' };
  await Promise.allSettled([admin.employees.addContract(term), admin.employees.addContract(term)]);

  expect(await admin.employees.listContracts(term)).toHaveLength(1);
  await expectRefusal(admin.employees.addContract({ ...term, startDate: '2026-12-31' }), 'employees.contractsOverlap');
  await expectRefusal(admin.employees.addContract({ ...term, employeeId: await hire() }), 'employees.notOnContract');
});

test('a reminder stays until the contract is extended, made permanent or ended, or the document is replaced', async () => {
  const { admin, hire } = await createCompany(server);
  const onContract = () => hire({ workerType: 'contract', joinDate: '2025-12-01', contractEnd: '2026-11-30' });
  const [extended, kept, ended] = [await onContract(), await onContract(), await onContract()];
  await addDocument(admin, kept, { kind: 'drivingLicence', expiresOn: '2026-10-01' });
  server.clock.set('2026-12-05');
  expect(await dueFor(admin)).toEqual(['document 2026-10-01', ...Array(3).fill('contract 2026-11-30')]);

  await admin.employees.addContract({ employeeId: extended, startDate: '2026-12-01', endDate: '2027-11-30' });
  await admin.movements.record({
    employeeId: kept,
    type: 'mutation',
    effectiveDate: '2026-12-01',
    toWorkerType: 'permanent',
  });
  await admin.movements.record({
    employeeId: ended,
    type: 'termination',
    effectiveDate: '2026-11-30',
    leavingReason: 'contractEnd',
  });
  await addDocument(admin, kept, { kind: 'drivingLicence', expiresOn: '2031-10-01' });
  expect(await dueFor(admin)).toEqual([]);
});

test('HR, the manager and the owner are each told once at 30 days, at 7 and on the day, even after a missed night', async () => {
  const company = await createCompany(server);
  const [hr, manager] = [await company.inviteUser(['hrAdmin']), await company.hireUser()];
  const siti = await company.hireUser({ managerId: manager.id, joinDate: '2026-10-01', probationEnd: '2026-12-31' });
  await addDocument(siti, siti.id, { kind: 'certificate', expiresOn: '2026-12-31' });

  const remindersSent = [];
  for (const day of ['2026-11-30', '2026-12-01', '2026-12-02', '2026-12-26', '2026-12-26', '2026-12-31']) {
    server.clock.set(day);
    await server.runDailyJobs();
    const mails = await Promise.all([hr, manager, siti].map(({ address }) => server.messagesTo(address)));
    remindersSent.push(
      mails.map((all) => all.filter(({ text }) => /\/employees\/reminders|tab=documents/.test(text)).length).join(''),
    );
  }
  expect(remindersSent).toEqual(['000', '111', '111', '222', '222', '333']);
  const { text: toManager } = (await server.messagesTo(manager.address)).at(-1);
  expect(toManager).toMatch(/Karyawan \d+ · (Probation|Masa percobaan) · 31/);
  expect(toManager).not.toMatch(/· (Document|Dokumen)/);
  expect(await dueFor(manager)).toEqual(['probation 2026-12-31']);
  expect(await dueFor(siti)).toEqual(['document 2026-12-31']);
});
