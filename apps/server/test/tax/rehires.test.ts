import { expect, test } from 'vitest';
import { calculateRun, lock, lockRun, slipOf, terminate } from '../payroll/support';
import { createCompany, setUpServer } from '../support';
import { noBpjs } from './support';

const server = setUpServer({ today: '2027-01-08' });

const paidMonthly = { salary: 10_000_000, tax: 200_000 };

/** Five months of Rp10.000.000 leave a net of Rp47.500.000, which is under the PTKP of TK/0. */
async function leftInMay() {
  const { admin, hire, positionId } = await createCompany(server, { npwp: '099887766554000' });
  const formerId = await hire(noBpjs);
  await admin.compensation.saveOpening({ employeeId: formerId, from: '2026-01', to: '2026-04', ...paidMonthly });
  await terminate(admin, formerId, '2026-05-31');
  return {
    admin,
    formerId,
    lockLastPay: () => lockRun(admin, '2026-05', { employeeId: formerId }),
    async rehire(effectiveDate) {
      const { id } = await admin.movements.rehire({ employeeId: formerId, effectiveDate, toPositionId: positionId });
      const { revision, details } = await admin.employees.get({ id });
      await admin.employees.updateBpjs({ ...details, ...noBpjs, id, revision });
      return id;
    },
  };
}

async function decemberOf(admin, employeeId) {
  await admin.compensation.saveOpening({ employeeId, from: '2026-09', to: '2026-11', ...paidMonthly });
  const run = await calculateRun(admin, '2026-12');
  return { run, slip: await slipOf(admin, run, employeeId) };
}

test.each(['before', 'after'])(
  'a rehire in the same year has one PTKP, with the last pay locked %s it',
  async (when) => {
    const { admin, lockLastPay, rehire } = await leftInMay();
    if (when === 'before') await lockLastPay();
    const employeeId = await rehire('2026-09-01');
    if (when === 'after') await lockLastPay();

    // 5% of (47.500.000 + 38.000.000 - 54.000.000), less three months of 200.000.
    const { run, slip } = await decemberOf(admin, employeeId);
    expect(slip.pph21).toBe(975_000);
    await lock(admin, run);
    await admin.tax.issue({ year: 2026, employeeId });
    const [issued] = await admin.tax.listSlips({ employeeId });
    expect(issued.totals).toMatchObject({ previousNet: 47_500_000, tax: 1_575_000 });
  },
);

test('a merge that the admin removed does not come back with the earlier slip', async () => {
  const { admin, formerId, lockLastPay, rehire } = await leftInMay();
  await lockLastPay();
  const employeeId = await rehire('2026-09-01');
  await admin.compensation.deleteEarlierEmployer({ employeeId, year: 2026 });
  const { ids } = await admin.tax.issue({ year: 2026, employeeId: formerId });
  await admin.tax.setSlipNumber({ id: ids[0], number: '26000001' });
  expect((await decemberOf(admin, employeeId)).slip.pph21).toBe(-600_000);
});
