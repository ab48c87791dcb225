import { expect, test } from 'vitest';
import { findCalendars } from '#modules/calendar';
import { approvedOvertime } from '#modules/overtime';
import { inCompany } from '#pipeline';
import { approve, createTeam, inboxOf, race, reject } from '../requests/support';
import { expectRefusal, problemsOf, setUpServer } from '../support';

const server = setUpServer();

const hours = (date, start, end, details = {}) => ({ date, start, end, reason: 'Kejar kiriman', ...details });

test('the estimate follows the kind of day, and is kept from the manager', async () => {
  const { company, admin, manager } = await createTeam(server);
  const worker = await company.hireUser({ managerId: manager.id, baseSalary: 5_173_000 });
  // 5,173,000 / 173 an hour: times 1.5; then 3.5 less 1.5; then 2 for each of eight hours.
  const first = await worker.overtime.request(hours('2026-11-03', '17:00', '18:00'));
  expect(await worker.overtime.get(first)).toMatchObject({
    minutes: 60,
    dayKind: { en: 'Working day' },
    estimatedPay: 44_853,
    warnings: [],
  });
  expect(await worker.overtime.preview(hours('2026-11-03', '18:00', '19:00'))).toMatchObject({
    estimatedPay: 104_656 - 44_853,
  });
  for (const [date, en] of [
    ['2026-11-07', 'Rest day'],
    ['2026-12-25', 'Public holiday'],
  ])
    expect(await worker.overtime.preview(hours(date, '08:00', '17:00', { breakMinutes: 60 }))).toMatchObject({
      dayKind: { en },
      estimatedPay: 478_428,
      warnings: [],
    });
  expect((await manager.overtime.get(first)).estimatedPay).toBeNull();
  expect((await admin.overtime.get(first)).estimatedPay).toBe(44_853);
});

test('hours past midnight belong to the day they start, and payroll gets one sum for each date', async () => {
  const { company, manager, employee } = await createTeam(server);
  const ask = (...when) => employee.overtime.request(hours(...when));
  await approve(manager, await ask('2026-11-06', '22:00', '01:00'));
  await approve(manager, await ask('2026-11-06', '17:00', '18:00'));
  await expectRefusal(ask('2026-11-07', '00:30', '02:00'), 'overtime.overlap', { hours: '22.00–01.00' });
  expect(await race(ask('2026-11-07', '01:00', '02:00'), ask('2026-11-07', '01:00', '02:00'))).toEqual([
    'ok',
    'overtime.overlap',
  ]);
  expect(await problemsOf(ask('2026-11-09', '17:00', '17:00'))).toHaveProperty('end');

  const [ids, week] = [[employee.id], { from: '2026-11-02', to: '2026-11-08' }];
  const paid = await inCompany(server.services, company.id, async (scope) =>
    approvedOvertime(scope, ids, week, await findCalendars(scope, ids, week)),
  );
  expect(paid.get(employee.id)).toMatchObject([{ date: '2026-11-06', kind: 'workday', minutes: 240 }]);
});

test('going past four hours a day or eighteen a week is a warning, not a refusal', async () => {
  const { employee } = await createTeam(server);
  const warningsFor = async (...when) =>
    (await employee.overtime.get(await employee.overtime.request(hours(...when)))).warnings.map(({ en }) => en);
  for (const day of ['02', '03', '04', '05']) expect(await warningsFor(`2026-11-${day}`, '17:00', '21:00')).toEqual([]);
  expect(await warningsFor('2026-11-06', '16:30', '21:00')).toEqual([
    'Overtime of 4 h 30 min on 6 Nov 2026 is over the limit of 4 h a day.',
    'Overtime of 20 h 30 min in the week from 2 Nov 2026 is over the limit of 18 h a week.',
    'Some of it falls within the normal shift, 08.00–17.00.',
  ]);
});

test('an order for a crew waits for each member, and then only for the steps that are not the manager’s own', async () => {
  const { company, admin, manager, employee, setWorkflow } = await createTeam(server);
  await setWorkflow('overtime', 'directManager', 'hrAdmin');
  const colleague = await company.hireUser({ fullName: 'Agus Salim', managerId: manager.id });
  const order = (employeeIds) => manager.overtime.order(hours('2026-11-07', '08:00', '12:00', { employeeIds }));
  await expectRefusal(order([employee.id, await company.hire()]), 'notFound');

  const tooLong = hours('2026-11-06', '17:00', '22:00', { employeeIds: [colleague.id] });
  expect(await manager.overtime.previewOrder(tooLong)).toMatchObject([{ employeeName: 'Agus Salim', warnings: [{}] }]);

  const [hers, his] = await order([employee.id, colleague.id]);
  await expectRefusal(approve(manager, hers), 'forbidden');
  expect((await employee.requests.inbox()).items).toMatchObject([{ id: hers.id, awaitsConsent: true }]);
  await approve(employee, hers);
  expect(await reject(colleague, his, 'Ada acara keluarga')).toMatchObject([{ status: 'rejected' }]);
  expect([await inboxOf(manager), await inboxOf(admin)]).toEqual([[], [hers.id]]);
  expect(await approve(admin, hers)).toMatchObject([{ status: 'approved' }]);
});

test('overtime that was approved for a day after the last day is not paid', async () => {
  const { company, manager, employee, terminate } = await createTeam(server);
  for (const date of ['2026-11-10', '2026-11-11'])
    await approve(manager, await employee.overtime.request(hours(date, '17:00', '18:00')));
  await terminate(employee.id, '2026-11-10');
  const [ids, november] = [[employee.id], { from: '2026-11-01', to: '2026-11-30' }];
  const payable = await inCompany(server.services, company.id, async (scope) =>
    approvedOvertime(scope, ids, november, await findCalendars(scope, ids, november)),
  );
  expect(payable.get(employee.id)).toMatchObject([{ date: '2026-11-10' }]);
});

test('a manager hears how their orders are answered, but not once they have left', async () => {
  const { manager, employee, terminate } = await createTeam(server);
  const order = async (date) =>
    (await manager.overtime.order(hours(date, '17:00', '18:00', { employeeIds: [employee.id] })))[0];
  const [first, second] = [await order('2026-11-10'), await order('2026-11-11')];
  await terminate(manager.id, '2026-11-02');
  await approve(employee, first);
  server.clock.set('2026-11-03');
  await approve(employee, second);
  expect((await server.messagesTo(manager.address)).filter(({ text }) => text.includes('Siti'))).toMatchObject([
    { subject: expect.stringMatching(/bersedia lembur|order was accepted/) },
  ]);
});
