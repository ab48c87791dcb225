import { expect, test } from 'vitest';
import { createCompany, setUpServer, TODAY } from '../support';

const server = setUpServer();

test('each reader has their own unread count, and old notifications go', async () => {
  const { admin, hireUser } = await createCompany(server);
  const { notifications } = await hireUser();
  for (const title of ['Satu', 'Dua', 'Tiga'])
    await admin.announcements.create({ title, body: 'Isi', from: TODAY, notifies: true });

  await notifications.markRead({ id: (await notifications.list()).items[0].id });
  expect(await notifications.countUnread()).toEqual({ unread: 2 });
  expect((await notifications.list({ unreadOnly: true })).total).toBe(2);
  await notifications.markAllRead();
  expect(await notifications.countUnread()).toEqual({ unread: 0 });
  expect(await admin.notifications.countUnread()).toEqual({ unread: 3 });

  server.clock.set('2027-06-01');
  await server.runDailyJobs();
  expect((await notifications.list()).total).toBe(0);
});
