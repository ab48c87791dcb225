import { expect, test } from 'vitest';
import { inCompany } from '#pipeline';
import { createLog } from '#platform/log';
import { createCompany, expectRefusal, problemsOf, setUpServer } from '../support';

const logged: string[] = [];
const server = setUpServer({ surroundings: { log: createLog('info', { write: (line) => logged.push(line) }) } });

test('bad input is named field by field', async () => {
  const company = await createCompany(server);
  const bad = { fullName: ' ', nik: '3171', npwp: '12.345', joinDate: '2026-02-30', baseSalary: -1, number: 'a\0' };
  expect(await problemsOf(company.hire(bad))).toEqual({
    number: 'A character here cannot be stored.',
    fullName: 'This is required.',
    nik: 'A NIK has 16 digits.',
    npwp: 'An NPWP has 15 or 16 digits.',
    joinDate: 'Enter a real date.',
    baseSalary: 'Must be at least 0.',
  });
});

test('a number is refused with what is wrong, and its limit is written as each language would', async () => {
  const { admin, hire } = await createCompany(server);
  expect(await problemsOf(hire({ baseSalary: '5,5jt' }))).toEqual({ baseSalary: 'Enter a number.' });
  expect(await problemsOf(hire({ baseSalary: 5.5 }))).toEqual({ baseSalary: 'Enter a whole number.' });
  const settings = { ...(await admin.attendance.getSettings()), faceThreshold: 2 };
  await expect(admin.attendance.updateSettings(settings)).rejects.toMatchObject({
    body: { problems: [{ message: { id: 'Maksimal 0,8.', en: 'Must be at most 0.8.' } }] },
  });
});

test('an NPWP may have its dots and dashes, and an employee number may not repeat', async () => {
  const company = await createCompany(server);
  await company.hire({ number: '007', npwp: '01.234.567.8-901.000' });
  expect(await problemsOf(company.hire({ number: '007' }))).toEqual({ number: 'Another employee has this number.' });
});

test('a list comes in pages that know their total', async () => {
  const company = await createCompany(server);
  for (const fullName of ['Citra', 'Agus', 'Budi']) await company.hire({ fullName });
  expect(await company.admin.employees.list({ limit: 2 })).toMatchObject({
    items: [{ fullName: 'Agus' }, { fullName: 'Budi' }],
    total: 3,
    nextOffset: 2,
  });
  expect(await company.admin.employees.list({ limit: 2, offset: 2 })).toMatchObject({
    items: [{ fullName: 'Citra' }],
    total: 3,
    nextOffset: null,
  });
});

test('of two edits to one record the second is refused, and only the first is audited', async () => {
  const { admin, id, unitId, positionId } = await createCompany(server);
  const edit = (title) =>
    admin.organization.updatePosition({ id: positionId, revision: 0, title, grade: 2, orgUnitId: unitId });
  await edit('Teknisi');
  await expectRefusal(edit('Mandor'), 'editedElsewhere');
  const entries = await inCompany(server.services, id, ({ db }) =>
    db.selectFrom('auditEntries').selectAll().where('operation', '=', 'organization.updatePosition').execute(),
  );
  expect(entries).toMatchObject([
    { actorName: 'Ratna Kusuma', changes: [{ field: { en: 'Title' }, from: 'Operator', to: 'Teknisi' }] },
  ]);
});

test.each([
  ['cut-off JSON', 'application/json', '{"address":'],
  ['another type of body', 'text/plain', 'hello'],
])('%s gets the one error shape', async (_what, type, body) => {
  const reply = await fetch(`${server.url}/api/v1/auth/sign-in`, {
    method: 'POST',
    headers: { 'content-type': type },
    body,
  });
  expect(await reply.json()).toMatchObject({ code: 'malformed', status: reply.status });
});

test('the log names operations, but no person and no secret', async () => {
  const company = await createCompany(server);
  await company.hire({ fullName: 'Wulandari' });
  await company.admin.employees.list({ search: 'Wulandari' });
  server.services.log.error(
    { err: Object.assign(new Error('550 no such user Wulandari'), { code: 'EENVELOPE' }) },
    'job failed',
  );
  expect(logged.join()).toContain('employees.create');
  for (const secret of ['Wulandari', '@example.com', company.admin.connection.token])
    expect(logged.join()).not.toContain(secret);
});
