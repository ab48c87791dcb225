import { expect, test } from 'vitest';
import { advancesOwed, approvedTrips, markSettlementsPaid, settlementsOwed } from '#modules/trips';
import { inCompany } from '#pipeline';
import { approve, createTeam, race, reject } from '../requests/support';
import { expectRefusal, pdfFile, problemsOf, setUpServer } from '../support';

const server = setUpServer();

const surabaya = {
  destination: 'Surabaya',
  from: '2026-11-09',
  to: '2026-11-11',
  purpose: 'Audit gudang',
  advance: 2_000_000,
};
const receipt = (amount, details = {}) => ({ date: '2026-11-09', description: 'Hotel', amount, ...details });

async function travelling() {
  const team = await createTeam(server);
  const trip = await team.employee.trips.request(surabaya);
  const within = (work) => inCompany(server.services, team.company.id, work);
  return {
    ...team,
    trip,
    within,
    settle: (receipts, perDiem = 0) =>
      team.employee.trips.claim({ tripId: trip.id, description: 'Surabaya', receipts, perDiem }),
    owed: async (through = '2026-11-30') =>
      (await within((scope) => settlementsOwed(scope, null, through))).get(team.employee.id),
  };
}

test('a trip counts once approved, and excludes leave and other trips on its days', async () => {
  const { manager, employee, trip, askLeave, within } = await travelling();
  const counted = async () => (await within((scope) => approvedTrips(scope, null, surabaya))).get(employee.id);
  expect(await counted()).toBeUndefined();
  await approve(manager, trip);
  expect(await counted()).toMatchObject([{ from: '2026-11-09', to: '2026-11-11' }]);

  await expectRefusal(askLeave('2026-11-11'), 'requests.overlap', { subject: 'trip', requestId: trip.id });
  await expectRefusal(employee.trips.request(surabaya), 'requests.overlap');
  await askLeave('2026-11-12');
  await expectRefusal(
    employee.trips.request({ ...surabaya, from: '2026-11-12', to: '2026-11-13' }),
    'requests.overlap',
    { subject: 'leave' },
  );
});

test('a trip is settled once, after it is approved and has begun', async () => {
  const { admin, manager, trip, settle } = await travelling();
  await expectRefusal(settle([]), 'trips.notApproved');
  await approve(manager, trip);
  await expectRefusal(settle([]), 'trips.notStarted', { from: '2026-11-09' });

  server.clock.set('2026-11-12');
  expect((await admin.trips.listUnsettled()).items).toMatchObject([{ id: trip.id, advance: 2_000_000 }]);
  expect(await race(settle([]), settle([]))).toEqual(['ok', 'trips.settled']);
  expect((await admin.trips.listUnsettled()).total).toBe(0);
  await expectRefusal(admin.requests.reverse({ id: trip.id, reason: 'Batal' }), 'trips.settled');
  await reject(manager, (await admin.trips.get(trip)).settlement);
  expect(await settle([receipt(500_000)])).toMatchObject({ status: 'pending' });
});

test.each([
  { spent: [1_500_000, 900_000], amount: 400_000, left: undefined },
  { spent: [1_800_000], amount: -200_000, left: undefined },
  { spent: [1_250_000], amount: -450_000, left: 300_000 },
])(
  'an advance of two million is set against receipts of $spent and then the per diem',
  async ({ spent, amount, left }) => {
    const { manager, employee, trip, settle, owed, within } = await travelling();
    await approve(manager, trip);
    server.clock.set('2026-11-12');
    const settlement = await settle(
      spent.map((cost) => receipt(cost)),
      450_000,
    );
    expect(await owed()).toBeUndefined();
    await approve(manager, settlement);
    expect(await owed()).toMatchObject([
      { id: settlement.id, kind: 'tripCosts', amount },
      { kind: 'perDiem', amount: 450_000 },
    ]);
    const advances = await within((scope) => advancesOwed(scope, [employee.id], '2026-11-30'));
    expect(advances.get(employee.id)?.[0].remaining).toBe(left);
  },
);

test('a claim needs a receipt, is paid once, and cannot be reversed afterwards', async () => {
  const { admin, manager, employee, owed, within } = await travelling();
  const claimWith = (receipts) => employee.trips.claim({ description: 'Jamuan klien', receipts });
  expect(await problemsOf(claimWith([]))).toEqual({ receipts: 'Add at least one receipt.' });
  const others = await manager.files.upload({ file: pdfFile() });
  await expectRefusal(claimWith([receipt(350_000, { fileId: others.id })]), 'notFound');

  const { id: fileId } = await employee.files.upload({ file: pdfFile('nota.pdf') });
  const claim = await claimWith([receipt(350_000, { fileId })]);
  expect((await manager.requests.getAttachment({ id: claim.id, fileId })).name).toBe('nota.pdf');
  await approve(manager, claim);
  expect(await owed('2026-10-31')).toBeUndefined();
  expect(await owed()).toMatchObject([{ kind: 'claim', amount: 350_000, description: 'Jamuan klien' }]);

  await within((scope) => markSettlementsPaid(scope, [claim.id], '2026-11'));
  expect(await owed('2026-12-31')).toBeUndefined();
  await expectRefusal(admin.requests.reverse({ id: claim.id, reason: 'Salah' }), 'trips.paid', { period: '2026-11' });
});
