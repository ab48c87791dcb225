import { expect, test } from 'vitest';
import { createCompany, expectRefusal, pdfFile, setUpServer, TODAY } from '../support';
import { createKeyHolder } from '../support/keys';

const server = setUpServer({ environment: { USER_CALLS_PER_MINUTE: '20', UPLOAD_MEGABYTES_PER_DAY: '1' } });

test('a person who calls too often waits for the next minute on every device, and holds up nobody else', async () => {
  const company = await createCompany(server);
  const employee = await company.hireUser();
  const otherDevice = await server.signIn(employee.address);
  for (let n = 0; n < 20; n++) await employee.notifications.countUnread();

  await expectRefusal(employee.notifications.countUnread(), 'tooManyAttempts', { retryAfterSeconds: 60 });
  await expectRefusal(otherDevice.auth.me(), 'tooManyAttempts');
  await company.admin.notifications.countUnread();
  server.clock.set(TODAY, '09:01');
  await employee.notifications.countUnread();
});

test("each person and key has a day's megabytes to upload, and a file that does not fit uses none", async () => {
  const { admin } = await createCompany(server);
  const upload = ({ files }, bytes) => files.upload({ file: new File([pdfFile(), new Uint8Array(bytes)], 'a.pdf') });
  for (const uploader of [admin, await createKeyHolder(admin, ['company.read'])]) {
    await upload(uploader, 700_000);
    await expectRefusal(upload(uploader, 700_000), 'tooManyUploads', { megabytes: 1, retryAfterSeconds: 22 * 3600 });
    await upload(uploader, 300_000);
  }
  server.clock.set('2026-11-03');
  expect(await upload(admin, 700_000)).toMatchObject({ type: 'application/pdf' });
});
