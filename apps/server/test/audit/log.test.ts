import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { audit, inCompany, writeAudit } from '#pipeline';
import { createCompany, setUpServer } from '../support';
import { createKeyHolder } from '../support/keys';

const server = setUpServer();

test('the log says who changed what, when, from and to, and is searched by any of those words', async () => {
  const { admin, positionId, unitId, inviteUser } = await createCompany(server);
  const yohanes = await inviteUser(['hrAdmin'], 'Yohanes');
  server.clock.set('2026-11-04', '00:30');
  await yohanes.organization.updatePosition({
    id: positionId,
    revision: 0,
    title: 'Operator',
    grade: 3,
    orgUnitId: unitId,
  });

  const { items } = await admin.audit.list({ search: 'yohanes JABATAN operator' });
  expect(items).toMatchObject([
    {
      at: '2026-11-03T17:30:00.000Z',
      actorName: 'Yohanes',
      action: { en: 'Edit a position' },
      subject: 'Operator',
      changes: [{ field: { en: 'Grade' }, from: '2', to: '3', hidden: false }],
    },
  ]);
  expect((await admin.audit.list({ from: '2026-11-04', to: '2026-11-04' })).items).toEqual(items);
  expect((await admin.audit.list()).items[0]).toEqual(items[0]);
  expect((await admin.audit.list({ topic: 'calendar' })).total).toBe(0);
});

test('an HR Admin cannot tell from the log, its search or its count that someone has a loan', async () => {
  const { admin, hire, inviteUser } = await createCompany(server);
  const employeeId = await hire({ fullName: 'Siti' });
  const hr = await inviteUser(['hrAdmin']);
  const before = await hr.audit.list({ search: 'siti' });
  await admin.loans.create({
    employeeId,
    purpose: 'Berobat',
    principal: 3_000_000,
    installment: 500_000,
    firstPeriod: '2026-11',
  });

  expect(await hr.audit.list({ search: 'siti' })).toEqual(before);
  expect((await hr.audit.list({ topic: 'pay' })).total).toBe(0);
  expect((await admin.audit.list({ topic: 'pay', employeeId })).total).toBe(1);
});

test('values that need a permission are withheld from a reader without it, and are never searched', async () => {
  const { id, admin, inviteUser } = await createCompany(server);
  const field = { id: 'Gaji bersih', en: 'Net pay' };
  await inCompany(server.services, id, (scope) => {
    audit(scope, { subject: 'Rahasia', changes: [{ field, from: 'Rp7.777', to: 'Rp8.888', needs: 'payroll.read' }] });
    return writeAudit(scope, 'companies.update');
  });
  const hr = await inviteUser(['hrAdmin']);
  const changesSeenBy = async (reader) => (await reader.audit.list({ search: 'rahasia' })).items[0].changes;
  expect(await changesSeenBy(hr)).toEqual([{ field, from: null, to: null, hidden: true }]);
  expect(await changesSeenBy(admin)).toEqual([{ field, from: 'Rp7.777', to: 'Rp8.888', hidden: false }]);
  expect((await hr.audit.list({ search: '8.888' })).total).toBe(0);
});

test('the log of a transfer does not tell an HR Admin that a loan went with it', async () => {
  const { admin, hire, inviteUser, createSister } = await createCompany(server);
  const [employeeId, sister, hrAdmin] = [await hire(), await createSister(), await inviteUser(['hrAdmin'])];
  await admin.loans.create({
    employeeId,
    purpose: 'Motor',
    principal: 6_000_000,
    installment: 500_000,
    firstPeriod: '2026-11',
  });
  await admin.movements.transfer({
    employeeId,
    toCompanyId: sister.id,
    toPositionId: sister.positionId,
    effectiveDate: '2026-11-01',
  });

  const changesShownTo = async (reader) =>
    (await reader.audit.list({ employeeId, topic: 'people' })).items.flatMap(({ changes }) => changes);
  const { field } = (await changesShownTo(admin)).find(({ from }) => from === 'Rp6.000.000');
  expect(await changesShownTo(hrAdmin)).not.toContainEqual(expect.objectContaining({ field }));
});

test('a long log is counted ten thousand ahead, and its clocks are found by their employee', async () => {
  const { id, admin, hire } = await createCompany(server);
  const [siti, budi] = [await hire({ fullName: 'Siti' }), await hire({ fullName: 'Budi' })];
  const { total: changes } = await admin.audit.list();
  const clocks = sql`
    insert into audit_entries (at, actor_id, actor_name, operation, subject, employee_id, changes)
    select ${server.clock.now()}::timestamptz + (2.5 - n) * interval '1 minute', id, 'Operator', 'attendance.clock',
      to_jsonb(n::text), id, '[]'
    from generate_series(1, 10003) n, cast(case when n in (2, 10003) then ${budi} else ${siti} end as uuid) id`;
  await inCompany(server.services, id, ({ db }) => clocks.execute(db));
  const subjectsOf = async (filters) => (await admin.audit.list(filters)).items.map(({ subject }) => subject);

  expect(await admin.audit.list()).toMatchObject({ total: 10_000, totalIsCapped: true, nextOffset: 50 });
  const { items, ...counts } = await admin.audit.list({ offset: 10_000 });
  expect(counts).toEqual({ total: 10_003 + changes, nextOffset: null });
  expect(items.at(-1).subject).toBe('10003');
  expect(await subjectsOf({ search: 'budi' })).toEqual(['2', 'Budi', '10003']);
  expect(await subjectsOf({ search: 'absen budi' })).toEqual(['2', '10003']);
  expect(await subjectsOf({ employeeId: siti, limit: 3 })).toEqual(['1', 'Siti', '3']);
  expect(await subjectsOf({ employeeId: siti, topic: 'people' })).toEqual(['Siti']);
  expect((await (await createKeyHolder(admin, ['audit.read'])).audit.list({ topic: 'attendance' })).total).toBe(0);
});
