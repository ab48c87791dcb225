import { expect, test } from 'vitest';
import { readOpenings } from '#modules/compensation';
import { inCompany } from '#pipeline';
import { createCompany, expectRefusal, problemsOf, setUpServer } from '../support';

const server = setUpServer();

const month = { salary: 9_600_000, insurance: 400_000, oldAgeContributions: 280_000, tax: 200_000 };

test('opening months add up within their year, and entering one again replaces it', async () => {
  const company = await createCompany(server);
  const { compensation } = company.admin;
  const employeeId = await company.hire();
  await compensation.saveOpening({ employeeId, from: '2025-12', to: '2025-12', ...month });
  await compensation.saveOpening({ employeeId, from: '2026-01', to: '2026-04', ...month });
  await compensation.saveOpening({
    employeeId,
    from: '2026-03',
    to: '2026-03',
    ...month,
    bonus: 9_600_000,
    tax: 1_568_000,
  });
  await compensation.deleteOpening({ employeeId, period: '2026-04' });
  const openings = await inCompany(server.services, company.id, (scope) => readOpenings(scope, '2026-12'));
  expect(openings.get(employeeId)).toMatchObject({
    periods: ['2026-01', '2026-02', '2026-03'],
    totals: { gross: 39_600_000, oldAgeContributions: 840_000, tax: 1_968_000 },
  });
});

test('months outside the employment or still to come are refused, and so is a tax above the income', async () => {
  const company = await createCompany(server);
  const employeeId = await company.hire({ joinDate: '2026-03-16' });
  const save = (changes) =>
    company.admin.compensation.saveOpening({ employeeId, from: '2026-03', to: '2026-05', ...month, ...changes });
  await expectRefusal(save({ from: '2026-02' }), 'compensation.notEmployed', { period: '2026-02' });
  await expectRefusal(save({ to: '2026-12' }), 'compensation.notYetPaid', { period: '2026-12' });
  expect(await problemsOf(save({ tax: 20_000_000 }))).toHaveProperty('tax');
  expect(await problemsOf(save({ dtp: 300_000 }))).toHaveProperty('dtp');
  await save({});
});

test('an earlier employer belongs to the year of joining', async () => {
  const company = await createCompany(server);
  const { compensation } = company.admin;
  const employeeId = await company.hire({ joinDate: '2026-09-01' });
  const earlier = { name: 'PT Lama', months: 8, net: 135_200_000, tax: 6_180_000 };
  await expectRefusal(
    compensation.saveEarlierEmployer({ employeeId, year: 2027, ...earlier }),
    'compensation.notJoinedThatYear',
  );
  await compensation.saveEarlierEmployer({ employeeId, year: 2026, ...earlier });
  expect((await compensation.listOpenings({ year: 2026 })).items).toMatchObject([{ earlierEmployer: earlier }]);
});

test('of two admins who save the settings at once, the second is told', async () => {
  const { compensation } = (await createCompany(server)).admin;
  const settings = await compensation.getSettings();
  const outcomes = await Promise.allSettled(
    [20, 25].map((cutOffDay) => compensation.saveSettings({ ...settings, cutOffDay })),
  );
  expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'editedElsewhere' } },
  ]);
});
