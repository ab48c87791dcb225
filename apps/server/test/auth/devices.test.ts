import { expect, test } from 'vitest';
import { PASSWORD } from '../../dev/accounts';
import { createClient } from '../../dev/client';
import { expectRefusal, newAddress, setUpServer, startTestServer } from '../support';

const server = setUpServer();

const ANDROID_CHROME = 'Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 Chrome/140.0.0.0 Mobile Safari/537.36';

async function userWithTwoDevices({ url, register }) {
  const address = newAddress();
  const laptop = await register(address, 'Siti');
  const reply = await fetch(`${url}/api/v1/auth/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'user-agent': ANDROID_CHROME, 'x-forwarded-for': '203.0.113.7' },
    body: JSON.stringify({ address, password: PASSWORD }),
  });
  return { laptop, phone: createClient({ serverUrl: url, token: (await reply.json()).token }) };
}

test('a user sees their devices and signs one out', async () => {
  const { laptop, phone } = await userWithTwoDevices(server);
  const devices = await laptop.auth.listDevices();
  expect(devices).toMatchObject([{ isCurrent: true }, { isCurrent: false, name: 'Chrome · Android', ip: '127.0.0.1' }]);
  await laptop.auth.signOutDevice({ id: devices[1].id });
  await expectRefusal(phone.auth.me(), 'unauthorized');
  expect(await laptop.auth.listDevices()).toHaveLength(1);
});

test("signing out everywhere ends all of a user's sessions, and nobody else's", async () => {
  const [{ laptop, phone }, colleague] = [await userWithTwoDevices(server), await userWithTwoDevices(server)];
  await phone.auth.signOutEverywhere();
  for (const device of [laptop, phone]) await expectRefusal(device.auth.me(), 'unauthorized');
  expect(await colleague.phone.auth.listDevices()).toHaveLength(2);
});

test('a forwarded address is believed from a trusted proxy', async ({ onTestFinished }) => {
  const behindProxy = await startTestServer({ environment: { TRUSTED_PROXIES: '127.0.0.1/32' } });
  onTestFinished(behindProxy.stop);
  const { laptop } = await userWithTwoDevices(behindProxy);
  expect((await laptop.auth.listDevices())[1].ip).toBe('203.0.113.7');
});
