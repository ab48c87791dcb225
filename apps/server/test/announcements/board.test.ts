import { expect, test } from 'vitest';
import { createCompany, expectRefusal, pdfFile, setUpServer, TODAY } from '../support';

const server = setUpServer();

test('a planned announcement and its attachment are out of reach outside its dates, and it is mailed once', async () => {
  const { admin, hireUser } = await createCompany(server);
  const [siti, leaver] = [await hireUser(), await hireUser()];
  await admin.movements.record({
    employeeId: leaver.id,
    type: 'termination',
    effectiveDate: TODAY,
    leavingReason: 'resignation',
  });
  const fileId = (await admin.files.upload({ file: pdfFile('memo.pdf') })).id;
  const posted = await admin.announcements.create({
    title: 'Bonus',
    body: 'Isi',
    from: '2026-11-09',
    to: '2026-11-10',
    fileId,
    notifies: true,
  });
  const mailsTo = async ({ address }) =>
    (await server.messagesTo(address)).filter(({ subject }) => subject.includes('Bonus'));

  expect((await siti.announcements.listCurrent()).total).toBe(0);
  await expectRefusal(siti.announcements.getAttachment(posted), 'notFound');
  expect(await mailsTo(siti)).toHaveLength(0);

  for (const date of ['2026-11-09', '2026-11-10']) {
    server.clock.set(date);
    await server.runDailyJobs();
    expect((await siti.announcements.getAttachment(posted)).name).toBe('memo.pdf');
  }
  expect(await mailsTo(siti)).toHaveLength(1);
  expect(await mailsTo(leaver)).toHaveLength(0);

  server.clock.set('2026-11-11');
  expect((await siti.announcements.listCurrent()).total).toBe(0);
});

test('pinned announcements come first, and an edit can replace the attachment', async () => {
  const { announcements, files } = (await createCompany(server)).admin;
  const upload = async (name) => (await files.upload({ file: pdfFile(name) })).id;
  const old = { title: 'Lama', body: 'Isi', from: '2026-10-01' };
  const { id } = await announcements.create({ ...old, fileId: await upload('satu.pdf') });
  await announcements.create({ title: 'Baru', body: 'Isi', from: TODAY });
  await announcements.update({ ...old, id, revision: 0, pinned: true, fileId: await upload('dua.pdf') });
  expect((await announcements.listCurrent()).items).toMatchObject([
    { title: 'Lama', fileName: 'dua.pdf' },
    { title: 'Baru' },
  ]);

  await announcements.delete({ id });
  expect((await announcements.list({ search: 'lama' })).total).toBe(0);
});
