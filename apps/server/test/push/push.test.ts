import { afterAll, beforeEach, expect, test } from 'vitest';
import { notify } from '#modules/notifications';
import { inCompany } from '#pipeline';
import { pushService } from '#platform/push';
import { createTeam } from '../requests/support';
import { setUpServer } from '../support';
import { startExpoMock } from './expo-mock';

const expo = await startExpoMock();
afterAll(() => void expo.stop());
beforeEach(() => void Object.assign(expo, { calls: [], isDown: false }));

const server = setUpServer({ environment: { PUSH_URL: expo.url, PUSH_ACCESS_TOKEN: 'rahasia' } });

async function phoneOf({ address }, name) {
  const phone = await server.signIn(address);
  await phone.push.register({ token: `ExponentPushToken[${name}]` });
  return phone;
}

async function pushed() {
  await server.jobs.drain();
  return expo.calls.splice(0).filter(({ path }) => path.endsWith('send'));
}

const recipients = async () =>
  (await pushed()).flatMap(({ body }) => body.map(({ to }) => /\[(.*)\]/.exec(to)[1])).sort();

test("a request reaches the approver's phone in their language, until they sign out of it", async () => {
  const { company, manager, askLeave } = await createTeam(server);
  const phone = await phoneOf(manager, 'budi');
  const { id } = await askLeave('2026-11-09');
  const message = {
    title: 'Pengajuan menunggu keputusan Anda',
    body: 'Siti Rahayu · Cuti · 9 Nov 2026',
    data: { link: `/requests/${id}`, companyId: company.id },
  };
  expect(await pushed()).toMatchObject([{ authorization: 'Bearer rahasia', body: [message] }]);

  await phone.auth.signOut();
  await askLeave('2026-11-10');
  expect(await pushed()).toEqual([]);
});

test("a phone that someone else signs in on stops getting the first person's news", async () => {
  const { manager, employee, askLeave } = await createTeam(server);
  await phoneOf(manager, 'shared');
  await phoneOf(employee, 'shared');
  await askLeave('2026-11-09');
  expect(await pushed()).toEqual([]);
});

test('a phone is forgotten when its ticket or its receipt says that the app has gone', async () => {
  const { manager, askLeave } = await createTeam(server);
  for (const name of ['gone', 'kept', 'late']) await phoneOf(manager, name);
  await askLeave('2026-11-09');
  expect(await recipients()).toEqual(['gone', 'kept', 'late']);
  await askLeave('2026-11-10');
  expect(await recipients()).toEqual(['kept', 'late']);

  server.clock.set('2026-11-03', '00:10');
  await server.runDailyJobs();
  await pushed();
  await askLeave('2026-11-11');
  expect(await recipients()).toEqual(['kept']);
});

test('messages go a hundred at a time', async () => {
  const { company, employee } = await createTeam(server);
  await phoneOf(employee, 'siti');
  const news = {
    to: { employeeId: employee.id },
    title: { id: 'Halo', en: 'Hello' },
    body: { id: 'Kabar', en: 'News' },
    link: '/',
  };
  await inCompany(server.services, company.id, (scope) => notify(scope, Array(101).fill(news)));
  expect((await pushed()).map(({ body }) => body.length).sort()).toEqual([1, 100]);
});

test('a refusal by the service fails the job, so that it is tried again; with no address, nothing is sent', async () => {
  expo.isDown = true;
  await expect(pushService(server.services.settings).send([])).rejects.toThrow('429');
  expect(pushService({ ...server.services.settings, PUSH_URL: undefined })).toBeNull();
});
