import { expect, test } from 'vitest';
import { readSettings } from '#platform/settings';
import { developmentEnvironment } from '../../dev/environment';
import { findFreePort } from '../../dev/free-port';
import { startRehearsal } from '../../dev/rehearsal';
import { expectRefusal, newAddress, startTestServer, TODAY } from '../support';

test('a missing setting is named with what it takes', () => {
  expect(() => readSettings({ ...developmentEnvironment(), APP_SECRET: undefined })).toThrow(
    'Set APP_SECRET to at least 32 random characters.',
  );
});

test('an unreachable database gets one sentence, without the password', async () => {
  const host = `localhost:${await findFreePort()}`;
  const start = startRehearsal({ today: TODAY, environment: { DATABASE_URL: `postgres://hr:secret@${host}/hr` } });
  await expect(start).rejects.toThrow(`Cannot connect to PostgreSQL at ${host}: start it, or correct DATABASE_URL.`);
});

test('an operator can close registration', async ({ onTestFinished }) => {
  const server = await startTestServer({ environment: { REGISTRATION: 'closed' } });
  onTestFinished(server.stop);
  await expectRefusal(server.register(newAddress(), 'Tamu'), 'auth.registrationClosed');
});
