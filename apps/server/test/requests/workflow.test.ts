import { expect, test } from 'vitest';
import { createCompany, expectRefusal, newAddress, pdfFile, problemsOf, setUpServer } from '../support';
import { addAnnualLeave, approve, createTeam, inboxOf, race, reject, stepOf } from './support';

const server = setUpServer();

const subjectsTo = async ({ address }) => (await server.messagesTo(address)).map(({ subject }) => subject);

test('each approval takes one step, in order, and each step is told in turn', async () => {
  const { admin, manager, employee, askLeave, setWorkflow, balance } = await createTeam(server);
  await setWorkflow('leave', 'directManager', 'hrAdmin');
  const request = await askLeave('2026-11-09');
  await expectRefusal(approve(admin, request), 'forbidden');
  expect([await inboxOf(manager), await inboxOf(admin)]).toEqual([[request.id], []]);
  expect(await subjectsTo(manager)).toContain('Pengajuan menunggu keputusan Anda');

  expect(await approve(manager, request, 'Silakan')).toEqual([{ id: request.id, status: 'pending' }]);
  expect([await inboxOf(manager), await inboxOf(admin)]).toEqual([[], [request.id]]);
  expect(await balance()).toMatchObject({ used: 0, pending: 1 });

  await approve(admin, request);
  expect(await employee.requests.get(request)).toMatchObject({
    status: 'approved',
    history: [
      { action: 'submitted', actorName: 'Siti Rahayu' },
      { action: 'approved', step: 0, actorName: 'Budi Santoso', comment: 'Silakan' },
      { action: 'approved', step: 1, actorName: 'Ratna Kusuma' },
    ],
  });
  expect(await subjectsTo(employee)).toEqual(
    expect.arrayContaining(['Pengajuan Anda maju ke tahap berikutnya', 'Pengajuan Anda disetujui']),
  );
});

test('a rejection ends it, and only a pending request can be cancelled, though not by its approver', async () => {
  const { admin, manager, employee, askLeave, setWorkflow } = await createTeam(server);
  await setWorkflow('leave', 'directManager', 'hrAdmin');
  const rejected = await askLeave('2026-11-09');
  await reject(manager, rejected);
  await expectRefusal(approve(admin, rejected), 'requests.notPending', { status: 'rejected' });
  await expectRefusal(employee.requests.cancel(rejected), 'requests.notPending');

  const cancelled = await askLeave('2026-11-09');
  await expectRefusal(manager.requests.cancel(cancelled), 'forbidden');
  await employee.requests.cancel(cancelled);
  await expectRefusal(approve(manager, cancelled), 'requests.notPending', { status: 'cancelled' });
});

test('a former manager goes on reading what they approved or rejected, and nothing else', async () => {
  const { company, admin, manager, employee, askLeave } = await createTeam(server);
  const [approved, rejected] = [await askLeave('2026-11-09'), await askLeave('2026-11-10')];
  await approve(manager, approved);
  await reject(manager, rejected);
  const move = { employeeId: employee.id, type: 'mutation', effectiveDate: '2026-11-02' };
  await admin.movements.record({ ...move, toManagerId: await company.hire() });

  await expectRefusal(manager.requests.get(await askLeave('2026-11-11')), 'notFound');
  for (const filter of [{}, { search: 'siti' }, { employeeId: employee.id }])
    expect((await manager.requests.list(filter)).items.map(({ id }) => id)).toEqual([rejected.id, approved.id]);
});

test('a request keeps the steps it was sent with, and with no steps it passes at once', async () => {
  const { admin, manager, askLeave, setWorkflow, balance } = await createTeam(server);
  const earlier = await askLeave('2026-11-09');
  await setWorkflow('leave');
  expect(await askLeave('2026-11-10')).toMatchObject({ status: 'approved' });
  expect(await inboxOf(manager)).toEqual([earlier.id]);
  expect(await balance()).toMatchObject({ used: 1, pending: 1 });
  await expectRefusal(admin.requests.saveWorkflow({ subject: 'leave', steps: [], revision: 0 }), 'editedElsewhere');
  const roleless = admin.requests.saveWorkflow({ subject: 'trip', steps: [{ approverType: 'role' }], revision: 0 });
  expect(await problemsOf(roleless)).toHaveProperty(['steps.0.role']);
});

test('a unit head who is one of two HR Admins cannot approve their own leave', async () => {
  const { company, admin, manager: head, askLeave, setWorkflow, appointHead } = await createTeam(server);
  await appointHead(head.id);
  await admin.companies.inviteUser({ address: head.address, name: 'Budi Santoso', roles: ['hrAdmin'] });
  await setWorkflow('leave', 'unitHead');
  const request = await askLeave('2026-11-27', '2026-11-27', {}, head);
  expect([await inboxOf(head), await inboxOf(admin)]).toEqual([[], [request.id]]);
  await expectRefusal(approve(head, request), 'forbidden');

  await admin.requests.createDelegation({ delegateId: head.id, from: '2026-11-02', to: '2026-11-30' });
  await expectRefusal(approve(head, request), 'forbidden');
  await approve(company.admin, request);
  expect((await head.requests.get(request)).history[1]).toMatchObject({ escalation: 'ownRequest' });
});

test('a sole admin decides their own request, and the timeline says so', async () => {
  const address = newAddress();
  const company = await createCompany(server, {}, await server.register(address, 'Ratna Kusuma'));
  const { admin } = company;
  const employeeId = await company.hire({ email: address });
  const { id: leaveTypeId } = await addAnnualLeave(admin);
  const request = await admin.leave.request({ employeeId, leaveTypeId, from: '2026-11-09', to: '2026-11-09' });
  expect(request.status).toBe('pending');
  await approve(admin, request);
  expect((await admin.requests.get(request)).history[1]).toMatchObject({ action: 'approved', escalation: 'soleAdmin' });
});

test('a step escalates to HR when its approver has no sign-in, or leaves while it waits', async () => {
  const { company, admin, manager, askLeave, terminate } = await createTeam(server);
  const orphan = await company.hireUser({ managerId: await company.hire() });
  const unreachable = await askLeave('2026-11-09', '2026-11-09', {}, orphan);
  const waiting = await askLeave('2026-11-09');
  await terminate(manager.id, '2026-11-03');
  expect(await inboxOf(admin)).toEqual([unreachable.id]);

  server.clock.set('2026-11-04');
  expect(await inboxOf(admin)).toEqual([unreachable.id, waiting.id]);
  await approve(admin, waiting);
  expect((await admin.requests.get(waiting)).history[1]).toMatchObject({ escalation: 'noApprover' });
});

test('the preview names who would decide each step for a person', async () => {
  const { admin, employee } = await createTeam(server);
  const steps = ['directManager', 'unitHead', 'payrollAdmin'].map(stepOf);
  expect(await admin.requests.previewWorkflow({ employeeId: employee.id, steps })).toMatchObject([
    { deciders: [{ name: 'Budi Santoso' }], escalation: null },
    { deciders: [{ name: 'Ratna Kusuma' }], escalation: 'noApprover' },
    { deciders: [{ name: 'Ratna Kusuma' }], escalation: null },
  ]);
});

test('a delegate sees and decides requests only on the dates given', async () => {
  const { company, manager, askLeave } = await createTeam(server);
  const delegate = await company.hireUser({ fullName: 'Eko Nugroho' });
  const dates = { delegateId: delegate.id, from: '2026-11-04', to: '2026-11-05' };
  const delegation = await manager.requests.createDelegation(dates);
  await expectRefusal(manager.requests.createDelegation(dates), 'requests.delegationOverlap');
  await expectRefusal(
    manager.requests.createDelegation({ ...dates, delegateId: manager.id }),
    'requests.delegatedToSelf',
  );
  await expectRefusal(
    manager.requests.createDelegation({ ...dates, delegateId: await company.hire() }),
    'requests.cannotSignIn',
  );
  const [first, second] = [await askLeave('2026-11-16'), await askLeave('2026-11-17')];
  await expectRefusal(approve(delegate, first), 'notFound');

  server.clock.set('2026-11-05');
  expect((await delegate.requests.inbox()).items).toMatchObject([{ onBehalfOf: 'Budi Santoso' }, {}]);
  expect((await delegate.leave.get(first)).balances).toEqual([{ year: 2026, charged: 1, remaining: 12 }]);
  await approve(delegate, first);

  server.clock.set('2026-11-06');
  expect((await delegate.requests.get(first)).history[1]).toMatchObject({
    actorName: 'Eko Nugroho',
    onBehalfOf: 'Budi Santoso',
  });
  await expectRefusal(delegate.requests.get(second), 'notFound');
  for (const filter of [{}, { search: 'siti' }])
    expect((await delegate.requests.list(filter)).items).toMatchObject([{ id: first.id }]);
  expect([await inboxOf(delegate), await inboxOf(manager)]).toEqual([[], [second.id]]);

  server.clock.set('2026-11-05');
  const extended = { ...delegation, from: dates.from, to: '2026-11-06' };
  await expectRefusal(delegate.requests.redateDelegation(extended), 'forbidden');
  await manager.requests.redateDelegation(extended);
  server.clock.set('2026-11-06');
  expect(await inboxOf(delegate)).toEqual([second.id]);
});

test('of two approvers on one step, one decides and the leave is charged once', async () => {
  const { company, admin, askLeave, setWorkflow, balance } = await createTeam(server);
  const other = await company.inviteUser(['hrAdmin']);
  await setWorkflow('leave', 'hrAdmin');
  for (const date of ['2026-11-09', '2026-11-10', '2026-11-11']) {
    const request = await askLeave(date);
    expect(await race(approve(admin, request), approve(other, request))).toEqual(['ok', 'requests.notPending']);
    expect((await admin.requests.get(request)).history).toHaveLength(2);
  }
  expect(await balance()).toMatchObject({ used: 3, remaining: 9 });
});

test('a repeated tap does not take the next step too', async () => {
  const { manager, askLeave, setWorkflow, appointHead } = await createTeam(server);
  await appointHead(manager.id);
  await setWorkflow('leave', 'directManager', 'unitHead');
  const { id } = await askLeave('2026-11-09');
  const tap = () => manager.requests.act({ ids: [id], steps: [0], action: 'approve' });
  expect(await race(tap(), tap())).toEqual(['ok', 'requests.stepDecided']);
  expect(await manager.requests.get({ id })).toMatchObject({ status: 'pending', currentStep: 1 });
});

test('several are decided together, or none if one is no longer pending', async () => {
  const { manager, employee, askLeave, balance } = await createTeam(server);
  const ids = [(await askLeave('2026-11-09')).id, (await askLeave('2026-11-10')).id];
  const withdrawn = await askLeave('2026-11-11');
  await employee.requests.cancel(withdrawn);
  await expectRefusal(manager.requests.act({ ids: [...ids, withdrawn.id], action: 'approve' }), 'requests.notPending');
  expect(await balance()).toMatchObject({ used: 0 });
  await manager.requests.act({ ids: [...ids, ...ids], action: 'approve' });
  expect(await balance()).toMatchObject({ used: 2 });
});

test('a draft holds nothing, is private, and keeps its attachment until it is sent', async () => {
  const { admin, manager, employee, askLeave, balance } = await createTeam(server);
  const { id: attachmentId } = await employee.files.upload({ file: pdfFile() });
  const draft = await askLeave('2026-11-09', '2026-12-09', { asDraft: true, attachmentId });
  expect(await balance()).toMatchObject({ available: 12 });
  expect((await admin.requests.list()).total).toBe(0);
  await expectRefusal(manager.requests.get(draft), 'notFound');

  server.clock.set('2026-11-05');
  await server.runDailyJobs();
  const { payload } = await employee.requests.get(draft);
  const send = () => employee.leave.request({ ...payload, to: '2026-11-10', draftId: draft.id });
  expect(await race(send(), send())).toEqual(['notFound', 'ok']);
  expect((await manager.requests.getAttachment({ id: draft.id, fileId: attachmentId })).name).toBe('surat.pdf');
  await expectRefusal(employee.requests.deleteDraft(draft), 'notFound');

  await employee.requests.deleteDraft(await askLeave('2026-11-20', '2026-11-20', { asDraft: true }));
  expect((await employee.requests.list()).items).toMatchObject([{ id: draft.id, status: 'pending' }]);
});

test('an approver is reminded every second day until they decide', async () => {
  const { manager, askLeave } = await createTeam(server);
  const request = await askLeave('2026-11-16');
  async function remindersBy(date) {
    server.clock.set(date);
    await server.runDailyJobs();
    return (await subjectsTo(manager)).filter((subject) => subject.startsWith('Pengingat')).length;
  }
  expect([await remindersBy('2026-11-03'), await remindersBy('2026-11-04'), await remindersBy('2026-11-04')]).toEqual([
    0, 1, 1,
  ]);
  await approve(manager, request);
  expect(await remindersBy('2026-11-09')).toBe(1);
});

test('a manager decides a raise without seeing it, and the employee is not told of the proposal', async () => {
  const { admin, manager, employee, setWorkflow } = await createTeam(server);
  await setWorkflow('movement', 'directManager');
  await admin.movements.record({
    employeeId: employee.id,
    type: 'salaryChange',
    effectiveDate: '2026-12-01',
    newSalary: 12_345_000,
  });
  const inbox = await manager.requests.inbox();
  const [{ id }] = inbox.items;
  const seenBy = async (user) =>
    JSON.stringify([await user.requests.get({ id }), await user.movements.getProposal({ requestId: id })]);
  expect(JSON.stringify(inbox) + (await seenBy(manager))).not.toMatch(/12\.?345\.?000/);
  expect(await seenBy(admin)).toMatch(/12\.?345\.?000/);
  await expectRefusal(employee.requests.get({ id }), 'notFound');
  expect(await approve(manager, { id })).toMatchObject([{ status: 'approved' }]);
});

test('the list filters by name, status and time of change', async () => {
  const { admin, manager, askLeave } = await createTeam(server);
  const [first] = [await askLeave('2026-11-16'), await askLeave('2026-11-16', '2026-11-16', {}, manager)];
  server.clock.set('2026-11-03');
  await approve(manager, first);
  for (const filter of [{ search: 'siti' }, { status: 'approved' }, { changedSince: '2026-11-03T00:00:00+07:00' }])
    expect((await admin.requests.list(filter)).items).toMatchObject([{ id: first.id }]);
});
