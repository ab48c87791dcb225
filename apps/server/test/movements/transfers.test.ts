import { expect, test } from 'vitest';
import { addDocument } from '../employees/support';
import { calculateRun, slipOf } from '../payroll/support';
import { createCompany, expectRefusal, newAddress, setUpServer } from '../support';

const server = setUpServer();

async function groupWithSiti() {
  const from = await createCompany(server);
  const to = await from.createSister();
  const manager = await from.hireUser();
  const siti = await from.hireUser({
    fullName: 'Siti',
    managerId: manager.id,
    bankBic: 'CENAIDJA',
    bankAccount: '0012345678',
    dependants: [{ name: 'Ani', relation: 'child' }],
  });
  const transfer = {
    employeeId: siti.id,
    toCompanyId: to.id,
    toPositionId: to.positionId,
    effectiveDate: '2026-12-01',
    newSalary: 12_000_000,
  };
  return { from, to, manager, siti, transfer };
}

const rolesOf = async (user) =>
  Object.fromEntries((await user.auth.me()).memberships.map(({ companyName, roles }) => [companyName, roles]));

test('one step ends one employment and opens the next, with sign-in, personal data, documents and service date', async () => {
  const { from, to, siti, transfer } = await groupWithSiti();
  await addDocument(from.admin, siti.id);
  await from.admin.employees.setPtkp({ id: siti.id, fromYear: 2027, status: 'TK1' });
  await from.admin.movements.transfer(transfer);

  server.clock.set('2026-12-01');
  expect(await rolesOf(siti)).toEqual({ 'PT Maju Jaya': ['leaver'], 'PT Adik Usaha': ['employee'] });
  expect(await from.admin.employees.get({ id: siti.id })).toMatchObject({ status: 'inactive', endDate: '2026-11-30' });
  const there = siti.inCompany(to.id);
  const [{ id }] = (await there.employees.list()).items;
  expect(await there.employees.get({ id })).toMatchObject({
    fullName: 'Siti',
    joinDate: '2026-12-01',
    serviceDate: '2024-01-01',
    details: {
      baseSalary: 12_000_000,
      bankAccount: '0012345678',
      dependants: [{ name: 'Ani' }],
      ptkpYears: [
        { fromYear: 2027, status: 'TK1' },
        { fromYear: 2026, status: 'TK0' },
      ],
    },
  });
  const [document] = await there.employees.listDocuments({ employeeId: id });
  expect(await (await there.employees.downloadDocument({ id: document.id })).text()).toContain('%PDF');

  const sides = { effectiveDate: '2026-12-01', fromCompanyId: from.id, toCompanyId: to.id };
  expect((await from.admin.movements.list({ employeeId: siti.id })).movements[0]).toMatchObject({
    ...sides,
    title: { en: 'Transfer to PT Adik Usaha' },
  });
  expect((await there.movements.list({ employeeId: id })).movements).toMatchObject([
    { ...sides, title: { en: 'Transfer from PT Maju Jaya' } },
  ]);
});

test('withdrawing a coming transfer leaves both companies as they were', async () => {
  const { from, to, siti, transfer } = await groupWithSiti();
  const document = await addDocument(from.admin, siti.id);
  const { id } = await from.admin.movements.transfer(transfer);
  const [arriving] = (await to.admin.employees.list()).items;
  await expectRefusal(to.admin.employees.delete({ id: arriving.id }), 'employees.isLinked');
  await from.admin.movements.withdraw({ id });
  await server.jobs.drain();

  server.clock.set('2026-12-01');
  expect(await rolesOf(siti)).toEqual({ 'PT Maju Jaya': ['employee'] });
  expect((await to.admin.employees.list()).total).toBe(0);
  expect(await (await siti.employees.downloadDocument(document)).text()).toContain('%PDF');
});

test('a transfer needs a sister company and the HR Admin role in both, and happens once or not at all', async () => {
  const { from, to, siti, transfer } = await groupWithSiti();
  const unrelated = await createCompany(server, {}, from.admin);
  const localAdmin = await from.inviteUser(['hrAdmin']);

  await expectRefusal(localAdmin.movements.transfer(transfer), 'notFound');
  await expectRefusal(
    from.admin.movements.transfer({ ...transfer, toCompanyId: unrelated.id, toPositionId: unrelated.positionId }),
    'movements.notASister',
  );
  await expectRefusal(from.admin.movements.transfer({ ...transfer, toCompanyId: from.id }), 'movements.notASister');
  await expectRefusal(from.admin.movements.transfer({ ...transfer, toPositionId: from.positionId }), 'notFound');
  expect(await from.admin.employees.get({ id: siti.id })).toMatchObject({ endDate: null });

  await Promise.allSettled([from.admin.movements.transfer(transfer), from.admin.movements.transfer(transfer)]);
  expect((await to.admin.employees.list()).total).toBe(1);
});

test('someone transferred back signs in to the new employment, with their first service date', async () => {
  const { from, to, siti, transfer } = await groupWithSiti();
  await from.admin.movements.transfer(transfer);
  const [{ id: employeeId }] = (await to.admin.employees.list()).items;
  const back = { employeeId, toCompanyId: from.id, toPositionId: from.positionId, effectiveDate: '2027-06-01' };
  await expectRefusal(to.admin.movements.transfer(back), 'movements.notStarted');

  server.clock.set('2027-06-01');
  await to.admin.movements.transfer(back);
  const [{ id }] = (await siti.employees.list()).items;
  expect(await siti.employees.get({ id })).toMatchObject({ joinDate: '2027-06-01', serviceDate: '2024-01-01' });
});

test('a manager with no role in the sister company can approve a transfer to it', async () => {
  const { from, to, manager, transfer } = await groupWithSiti();
  await from.admin.requests.saveWorkflow({
    subject: 'movement',
    steps: [{ approverType: 'directManager' }],
    revision: 0,
  });
  const { requestId } = await from.admin.movements.transfer(transfer);
  expect((await to.admin.employees.list()).total).toBe(0);

  await manager.requests.act({ ids: [requestId], action: 'approve' });
  expect((await to.admin.employees.list()).items).toMatchObject([{ fullName: 'Siti', baseSalary: 12_000_000 }]);
});

test('a new bank account or PTKP status reaches the new company until the day of the transfer', async () => {
  const { from, to, siti, transfer } = await groupWithSiti();
  await from.admin.movements.transfer(transfer);
  const [{ id }] = (await to.admin.employees.list()).items;
  const { employees } = await from.inviteUser(['hrAdmin']);
  const changeAccount = async (bankAccount) =>
    employees.updateBank({ ...(await employees.get({ id: siti.id })), bankBic: 'CENAIDJA', bankAccount });

  await to.admin.employees.updateContact({ id, revision: 0, address: 'Mes Surabaya' });
  await changeAccount('0099999999');
  await employees.setPtkp({ id: siti.id, fromYear: 2025, status: 'K1' });
  server.clock.set('2026-12-01');
  await changeAccount('0011111111');
  expect((await to.admin.employees.get({ id })).details).toMatchObject({
    address: 'Mes Surabaya',
    bankAccount: '0099999999',
    ptkpYears: [{ fromYear: 2026, status: 'K1' }],
  });
});

test('documents added, changed or deleted before the day of a transfer follow the person; later ones do not', async () => {
  const { from, to, siti, transfer } = await groupWithSiti();
  const { employees } = from.admin;
  const misfiled = await addDocument(from.admin, siti.id, { title: 'Milik orang lain' });
  const renamed = await addDocument(from.admin, siti.id, { kind: 'certificate', title: 'K3' });
  await from.admin.movements.transfer(transfer);
  const [{ id: employeeId }] = (await to.admin.employees.list()).items;

  await addDocument(to.admin, employeeId, { title: 'Arsip Surabaya' });
  const diploma = await addDocument(siti, siti.id, { kind: 'diploma', title: 'S1' });
  await employees.updateDocument({ ...renamed, revision: 0, kind: 'certificate', title: 'Ahli K3' });
  await employees.deleteDocument(misfiled);
  server.clock.set('2026-12-01');
  await addDocument(from.admin, siti.id, { title: 'Paklaring' });
  await employees.deleteDocument(diploma);
  await server.jobs.drain();

  const arrived = await to.admin.employees.listDocuments({ employeeId });
  expect(arrived.map(({ title }) => title).sort()).toEqual(['Ahli K3', 'Arsip Surabaya', 'S1']);
  for (const { id } of arrived)
    expect(await (await to.admin.employees.downloadDocument({ id })).text()).toContain('%PDF');
});

test('a new name, child and home address follow a coming transfer', async () => {
  const { from, to, siti, transfer } = await groupWithSiti();
  await from.admin.movements.transfer(transfer);
  const { details, ...record } = await from.admin.employees.get({ id: siti.id });
  const dependants = [...details.dependants, { name: 'Bayu', relation: 'child' }];
  await from.admin.employees.updatePersonal({ ...record, ...details, fullName: 'Siti Aminah' });
  await from.admin.employees.updateFamily({ id: siti.id, revision: 1, dependants });
  await siti.employees.updateOwnContact({ revision: 2, address: 'Jl. Darmo 5' });

  const [{ id }] = (await to.admin.employees.list()).items;
  expect(await to.admin.employees.get({ id })).toMatchObject({
    fullName: 'Siti Aminah',
    details: { address: 'Jl. Darmo 5', dependants: [{ name: 'Ani' }, { name: 'Bayu' }] },
  });
});

test('a sign-in that is corrected or first given before a transfer opens the new company, and the wrong one does not', async () => {
  const { from, siti, transfer } = await groupWithSiti();
  const [right, late] = [newAddress(), newAddress()];
  const uninvited = await from.hire({ email: late, invite: false });
  await from.admin.movements.transfer(transfer);
  await from.admin.movements.transfer({ ...transfer, employeeId: uninvited });
  await from.admin.employees.setSignInAddress({ id: siti.id, address: right });
  await from.admin.employees.invite({});

  server.clock.set('2026-12-01');
  expect(await rolesOf(siti)).toEqual({});
  for (const address of [right, late])
    expect(await rolesOf(await server.signIn(address))).toEqual({
      'PT Maju Jaya': ['leaver'],
      'PT Adik Usaha': ['employee'],
    });
});

test('an HR Admin of the old company alone shuts a wrong sign-in out of the new one, and lets nobody in', async () => {
  const { from, to, siti, transfer } = await groupWithSiti();
  await from.admin.movements.transfer(transfer);
  const address = newAddress();
  await (await from.inviteUser(['hrAdmin'])).employees.setSignInAddress({ id: siti.id, address });

  expect(await rolesOf(siti)).toEqual({});
  expect(await rolesOf(await server.signIn(address))).toEqual({ 'PT Maju Jaya': ['employee'] });
  expect((await to.admin.employees.listUninvited({})).items).toMatchObject([{ address, obstacle: null }]);
});

test('the month of a transfer bears BPJS once, at the company that began it', async () => {
  const { from, to, siti, transfer } = await groupWithSiti();
  await from.admin.movements.transfer({ ...transfer, effectiveDate: '2026-11-18' });
  const ownShare = async ({ admin }, period) => (await calculateRun(admin, period)).totals.bpjsEmployee;
  const slip = await slipOf(from.admin, await calculateRun(from.admin, '2026-11'), siti.id);
  // 1% each for health and JP, and 2% for JHT. JP stops at a wage of Rp11.086.300.
  expect(slip.deductions).toBe(400_000);
  expect([await ownShare(to, '2026-11'), await ownShare(to, '2026-12')]).toEqual([0, 360_000 + 110_863]);
});
