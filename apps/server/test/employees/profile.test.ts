import { expect, test } from 'vitest';
import { inCompany } from '#pipeline';
import { createCompany, expectRefusal, problemsOf, setUpServer, TODAY } from '../support';

const server = setUpServer();

const inEnglish = (phrases) => phrases.map(({ en }) => en).join(' ');

test("a manager sees a report's promotion, and no reply holds the pay, NIK or bank account", async () => {
  const { admin, hireUser, unitId } = await createCompany(server);
  const manager = await hireUser();
  const report = await hireUser({
    managerId: manager.id,
    baseSalary: 7_250_000,
    nik: '3171994101900777',
    bankBic: 'CENAIDJA',
    bankAccount: '0055443322',
  });
  const employeeId = report.id;
  const { id: toPositionId } = await admin.organization.createPosition({
    title: 'Mandor',
    grade: 4,
    orgUnitId: unitId,
  });
  await admin.movements.record({ employeeId, type: 'salaryChange', effectiveDate: '2025-01-01', newSalary: 8_125_000 });
  await admin.movements.record({
    employeeId,
    type: 'promotion',
    effectiveDate: TODAY,
    toPositionId,
    newSalary: 9_500_000,
    note: 'Naik ke 9,5 juta',
  });
  const repliesTo = async ({ employees, movements }) =>
    JSON.stringify([
      await employees.get({ id: employeeId }),
      await movements.list({ employeeId }),
      await employees.list({ managerId: manager.id }),
      await employees.list({ managerId: manager.id, asOf: '2024-06-01' }),
      await employees.search(),
    ]);
  const secrets = /9\.?500\.?000|8\.?125\.?000|7\.?250\.?000|3171994101900777|0055443322|salary|9,5 juta/gi;

  expect(await repliesTo(manager)).toContain('Mandor');
  expect((await repliesTo(manager)).match(secrets)).toBeNull();
  expect((await repliesTo(report)).match(secrets)).toEqual(
    expect.arrayContaining(['9500000', '3171994101900777', '0055443322']),
  );
  expect(await repliesTo(admin)).toContain('9,5 juta');
});

test('a citizen needs a NIK, and a foreigner a passport', async () => {
  const { admin, hire } = await createCompany(server);
  expect(await problemsOf(hire({ nik: null, fullName: '' }))).toEqual({
    fullName: 'This is required.',
    nik: 'An Indonesian citizen needs a NIK.',
  });
  expect(await problemsOf(hire({ nik: '317199' }))).toEqual({ nik: 'A NIK has 16 digits.' });
  expect(await problemsOf(hire({ nik: null, nationality: 'JPN' }))).toHaveProperty('passportNumber');

  const id = await hire({ nik: null, nationality: 'jpn', passportNumber: 'TK1234567' });
  const { details } = await admin.employees.get({ id });
  expect(details).toMatchObject({ nik: null, nationality: 'JPN' });
  expect(Object.keys(details.bpjsEnrolment).sort()).toEqual(['jht', 'jkk', 'jkm', 'kesehatan']);
});

test('a NIK that disagrees with the record, or that someone else has, is kept with a warning', async () => {
  const { admin, hire } = await createCompany(server);
  const nik = '3171996503900001';
  const right = await hire({ nik, fullName: 'Siti', birthDate: '1990-03-25', sex: 'female' });
  expect((await admin.employees.get({ id: right })).warnings).toEqual([]);

  const wrong = await hire({ nik, birthDate: '1990-03-26', sex: 'male' });
  expect(inEnglish((await admin.employees.get({ id: wrong })).warnings)).toMatch(
    /date of birth differs.*sex differs.*Siti .* has the same NIK/,
  );
});

test('numbers, machine PINs, banks and dates are refused at their field', async () => {
  const { hire } = await createCompany(server);
  await hire({ number: '001', machinePin: '7' });
  for (const wrong of [
    { number: '001' },
    { machinePin: '7' },
    { bankBic: 'NOSUCHBK' },
    { serviceDate: '2024-01-02' },
    { probationEnd: '2023-12-31' },
    { contractEnd: '2023-12-31' },
  ])
    expect(Object.keys(await problemsOf(hire(wrong)))).toEqual(Object.keys(wrong));
});

test('employees keep their own contact details, and an admin who read the record earlier is told', async () => {
  const { admin, hireUser } = await createCompany(server);
  const { id, employees, address } = await hireUser();
  await employees.updateOwnContact({
    revision: 0,
    email: 'baru@example.com',
    phone: '0812-3456-7890',
    emergencyName: 'Ibu',
  });
  await expectRefusal(admin.employees.updateContact({ id, revision: 0, address: 'Jl. Melati 1' }), 'editedElsewhere');

  expect(await admin.employees.get({ id })).toMatchObject({
    email: 'baru@example.com',
    phone: '+6281234567890',
    details: { emergencyName: 'Ibu', address: null, signInAddress: address },
  });
});

test.each([
  ['by e-mail', { email: 'rekening@example.com' }, 'rekening@example.com'],
  ['by SMS', { phone: '0811222333' }, '+62811222333'],
  ['without a sign-in', { email: 'tanpa.akun@example.com', invite: false }, 'tanpa.akun@example.com'],
])('a change of bank account is audited and reaches the employee %s, once', async (_, contact, address) => {
  const company = await createCompany(server);
  const id = await company.hire({ ...contact, bankBic: 'CENAIDJA', bankAccount: '0011111111' });
  const account = { id, bankBic: 'BMRIIDJA', bankAccount: '1220002222222' };
  await company.admin.employees.updateBank({ ...account, revision: 0 });
  await company.admin.employees.updateBank({ ...account, revision: 1 });

  const told = (await server.messagesTo(address)).filter(({ text }) => text.includes('rekening gaji'));
  expect(told).toHaveLength(1);
  expect(told[0].text).toContain('Ratna Kusuma');
  expect(told[0].text).not.toContain('1220002222222');
  const [{ changes }] = await inCompany(server.services, company.id, ({ db }) =>
    db
      .selectFrom('auditEntries')
      .select('changes')
      .where('operation', '=', 'employees.updateBank')
      .orderBy('id')
      .execute(),
  );
  expect(changes).toMatchObject([
    { from: 'BCA', to: 'Bank Mandiri' },
    { from: '0011111111', to: '1220002222222', needs: 'pay.read' },
  ]);
});

test('a PTKP status holds from its tax year until the next one entered', async () => {
  const { admin, hire } = await createCompany(server);
  const id = await hire();
  const statusToday = async () => (await admin.employees.get({ id })).details.ptkpStatus;
  await expectRefusal(admin.employees.deletePtkp({ id, fromYear: 2024 }), 'employees.onlyPtkp');
  await admin.employees.setPtkp({ id, fromYear: 2027, status: 'K0' });

  server.clock.set('2026-12-31');
  expect(await statusToday()).toBe('TK0');
  server.clock.set('2028-01-01');
  expect(await statusToday()).toBe('K0');
  await admin.employees.deletePtkp({ id, fromYear: 2027 });
  expect(await statusToday()).toBe('TK0');
});

test('each part of the record is saved without touching the others', async () => {
  const { admin, hire } = await createCompany(server);
  const id = await hire({ address: 'Jl. Melati 1' });
  const parts = {
    updatePersonal: { nik: '3171990101900009', birthPlace: 'Solo' },
    updateFamily: { dependants: [{ name: 'Ani', relation: 'child', birthDate: '2020-02-29' }] },
    updateEmployment: { machinePin: '0042' },
    updatePay: { overtimeExempt: true },
    updateTax: { taxTreatment: 'nonResident', taxMethod: 'grossUp', treatyRate: 1000 },
    updateBpjs: { bpjsEnrolment: { jp: { from: null, to: '2027-03' } }, extraHealthMembers: 2 },
  };
  for (const [revision, [operation, values]] of Object.entries(parts).entries())
    await admin.employees[operation]({ id, revision, fullName: 'Sutrisno', number: '9', mustClock: false, ...values });

  expect(await admin.employees.get({ id })).toMatchObject({
    fullName: 'Sutrisno',
    number: '9',
    mustClock: false,
    details: Object.assign({ address: 'Jl. Melati 1' }, ...Object.values(parts)),
  });
});

test('someone entered by mistake is deleted with their sign-in, but not someone whom others report to', async () => {
  const { admin, hire, hireUser } = await createCompany(server);
  const managerId = await hire();
  const mistake = await hireUser({ managerId, number: '0002' });

  await expectRefusal(admin.employees.delete({ id: managerId }), 'employees.hasRecords');
  await admin.employees.delete({ id: mistake.id });
  await expectRefusal(admin.employees.get({ id: mistake.id }), 'notFound');
  expect((await mistake.auth.me()).memberships).toEqual([]);
  await hire({ number: '0002', email: mistake.address });
});
