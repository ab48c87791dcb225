import { expect, test } from 'vitest';
import { draftPromotion } from '#modules/movements';
import { inCompany } from '#pipeline';
import { load } from '../imports/support';
import { createCompany, expectRefusal, setUpServer } from '../support';

const server = setUpServer();

async function companyWithWorkflow() {
  const company = await createCompany(server);
  const { admin, unitId } = company;
  await admin.requests.saveWorkflow({ subject: 'movement', steps: [{ approverType: 'directManager' }], revision: 0 });
  const foreman = await admin.organization.createPosition({ title: 'Mandor', grade: 4, orgUnitId: unitId });
  const manager = await company.hireUser();
  const siti = await company.hireUser({ fullName: 'Siti', managerId: manager.id });
  return {
    ...company,
    manager,
    siti,
    promotion: {
      employeeId: siti.id,
      type: 'promotion',
      effectiveDate: '2026-12-01',
      toPositionId: foreman.id,
      newSalary: 12_345_000,
    } as const,
    history: () => admin.movements.list({ employeeId: siti.id }),
  };
}

test('a promotion counts only once approved, by a manager who is shown the position and not the pay', async () => {
  const { admin, manager, siti, promotion, history } = await companyWithWorkflow();
  const { id, requestId } = await admin.movements.record(promotion);
  expect(await history()).toMatchObject({ movements: [{ type: 'hire' }], pending: [{ requestId }] });
  expect(await siti.movements.list({ employeeId: siti.id })).toMatchObject({ pending: [] });

  const shown = JSON.stringify([
    await manager.movements.getProposal({ requestId }),
    await manager.requests.get({ id: requestId }),
    await manager.requests.inbox(),
    await server.messagesTo(manager.address),
  ]);
  expect(shown).toContain('Mandor');
  expect(shown).not.toMatch(/12\.?345\.?000/);
  expect(JSON.stringify(await admin.movements.getProposal({ requestId }))).toContain('Rp12.345.000');

  await manager.requests.act({ ids: [requestId], action: 'approve' });
  expect(await history()).toMatchObject({ movements: [{ id, requestId, newSalary: 12_345_000 }, {}], pending: [] });

  await admin.movements.withdraw({ id });
  expect((await history()).movements).toHaveLength(1);
  expect(await admin.requests.get({ id: requestId })).toMatchObject({ status: 'cancelled' });
});

test('imported raises each go to their own manager, and count one by one', async () => {
  const { admin, manager, siti, hireUser } = await companyWithWorkflow();
  const other = await hireUser();
  const wati = await hireUser({ fullName: 'Wati', managerId: other.id });
  await load(admin, 'pay', 'Nama,Gaji Pokok\nSiti,11000000\nWati,12000000');

  const inboxes = [(await manager.requests.inbox()).items, (await other.requests.inbox()).items];
  expect(inboxes).toMatchObject([[{ employee: { id: siti.id } }], [{ employee: { id: wati.id } }]]);
  const [, [{ id }]] = inboxes;
  expect((await admin.requests.get({ id })).history).toMatchObject([
    { action: 'submitted', actorName: 'Ratna Kusuma' },
  ]);
  expect(JSON.stringify(await admin.movements.getProposal({ requestId: id }))).toContain('Rp12.000.000');
  expect(JSON.stringify(await server.messagesTo(other.address))).toContain(`/requests/${id}`);

  await other.requests.act({ ids: [id], action: 'approve' });
  const salaryOf = async ({ id }) => (await admin.employees.get({ id })).details.baseSalary;
  expect([await salaryOf(siti), await salaryOf(wati)]).toEqual([10_000_000, 12_000_000]);
});

test('a rejected movement changes nothing, and an impossible one never reaches the approver', async () => {
  const { admin, manager, promotion, history } = await companyWithWorkflow();
  await expectRefusal(admin.movements.record({ ...promotion, type: 'demotion' }), 'movements.wrongWay');
  const { requestId } = await admin.movements.record(promotion);
  await manager.requests.act({ ids: [requestId], action: 'reject', comment: 'Belum siap' });
  expect(await history()).toMatchObject({ movements: [{ type: 'hire' }], pending: [] });
});

test('a drafted promotion reaches HR, who change it and submit it once', async () => {
  const { id: companyId, admin, promotion, history } = await companyWithWorkflow();
  const id = await inCompany(server.services, companyId, (scope) => draftPromotion(scope, promotion));
  expect((await server.messagesTo((await admin.auth.me()).address)).at(-1).text).toContain(
    'A promotion for Siti is drafted',
  );

  await admin.movements.saveDraft({ ...promotion, newSalary: 13_000_000, draft: { id, revision: 0 } });
  await expectRefusal(admin.movements.record({ ...promotion, draft: { id, revision: 0 } }), 'editedElsewhere');
  const [draft] = (await history()).drafts;
  await Promise.allSettled([1, 2].map(() => admin.movements.record({ ...draft.movement, draft })));
  expect(await history()).toMatchObject({ drafts: [], pending: [{ id, changes: [{}, { to: 'Rp13.000.000' }] }] });
});

test('a proposed termination is kept from the employee, and from a manager who need not decide it', async () => {
  const { admin, hireUser, inviteUser } = await createCompany(server);
  const [manager, decider] = [await hireUser(), await inviteUser(['hrAdmin'])];
  const employee = await hireUser({ managerId: manager.id });
  await admin.requests.saveWorkflow({
    subject: 'movement',
    revision: 0,
    steps: [{ approverType: 'role', role: 'hrAdmin' }],
  });
  const { requestId: id } = await admin.movements.record({
    employeeId: employee.id,
    type: 'termination',
    effectiveDate: '2026-12-31',
    leavingReason: 'resignation',
  });

  expect(await decider.requests.get({ id })).toMatchObject({ canDecide: true });
  for (const outsider of [employee, manager]) {
    await expectRefusal(outsider.requests.get({ id }), 'notFound');
    expect((await outsider.requests.list()).items).toEqual([]);
    expect((await outsider.movements.list({ employeeId: employee.id })).pending).toEqual([]);
  }
});
