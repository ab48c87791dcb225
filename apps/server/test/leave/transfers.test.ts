import { expect, test } from 'vitest';
import { addStandardTypes, approve, createTeam, reject } from '../requests/support';
import { setUpServer } from '../support';
import { carryOver, transferring } from './support';

const server = setUpServer();

test('the balance follows a transfer within the group, and so do days that come free later', async () => {
  const { manager, pending, balance, there } = await transferring(server, '2026-11-01');
  expect([(await balance()).available, await there(2026)]).toEqual([0, 6]);
  await reject(manager, pending);
  await server.runDailyJobs();
  await server.runDailyJobs();
  expect([(await balance()).remaining, await there(2026)]).toEqual([0, 7]);
});

test("before a transfer at New Year the days can still be taken, and the new year's grant is not lost", async () => {
  const { manager, pending, askLeave, there } = await transferring(server, '2027-01-01');
  await approve(manager, pending);
  await approve(manager, await askLeave('2026-12-07', '2026-12-10'));
  server.clock.set('2027-01-01');
  await server.runDailyJobs();
  expect(await there(2027)).toBe(12 + 2);
});

test('carried days lapse on their own date at a new company that carries none over', async () => {
  const { manager, pending, there, takeThere } = await transferring(server, '2027-02-01');
  await reject(manager, pending);
  server.clock.set('2027-02-01');
  await server.runDailyJobs();
  await server.runDailyJobs();
  expect(await there(2027)).toBe(12 + carryOver.maxDays);

  await takeThere('2027-02-02', '2027-02-03');
  server.clock.set('2027-03-31');
  expect(await there(2027)).toBe(12 + carryOver.maxDays - 2);
  server.clock.set('2027-04-01');
  expect(await there(2027)).toBe(12);
});

test('a rehire that keeps the service date is not granted again what the earlier employment had', async () => {
  const { company, admin, terminate } = await createTeam(server);
  await addStandardTypes(admin);
  const veteran = await company.hire({ joinDate: '2020-01-06' });
  await terminate(veteran, '2026-10-30');
  const { id: employeeId } = await admin.movements.rehire({
    employeeId: veteran,
    effectiveDate: '2026-11-02',
    toPositionId: company.positionId,
    keepsService: true,
  });
  const annualAndLongRest = async (year) =>
    (await admin.leave.balances({ employeeId, year })).map(({ remaining }) => remaining);
  expect(await annualAndLongRest(2026)).toEqual([0, 0]);
  expect(await annualAndLongRest(2027)).toEqual([12, 0]);
});
