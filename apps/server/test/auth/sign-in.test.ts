import { expect, test } from 'vitest';
import { PASSWORD } from '../../dev/accounts';
import { createClient } from '../../dev/client';
import { createCompany, expectRefusal, newAddress, setUpServer, TODAY } from '../support';

const server = setUpServer({ environment: { SESSION_DAYS: '30' } });

async function registered() {
  const address = newAddress();
  return { address, account: await server.register(address, 'Siti') };
}

const clientFor = ({ token }) => createClient({ serverUrl: server.url, token });

test('a registered user signs in with their password, however they type the address', async () => {
  const { address } = await registered();
  const session = await server.signedOut.auth.signIn({ address: ` ${address.toUpperCase()} `, password: PASSWORD });
  expect(await clientFor(session).auth.me()).toMatchObject({ address, name: 'Siti', memberships: [] });
});

test('no reply tells a known address from an unknown one', async () => {
  const [known, unknown] = [(await registered()).address, newAddress()];
  const repliesFor = (address) =>
    Promise.all(
      [
        server.signedOut.auth.requestCode({ address }),
        server.signedOut.auth.signIn({ address, password: 'not the password' }),
        server.signedOut.auth.signInWithCode({ address, code: '000000' }),
        server.signedOut.auth.resetPassword({ address, code: '000000', password: PASSWORD }),
      ].map((call) => call.catch((error) => error.body)),
    );
  expect(await repliesFor(unknown)).toEqual(await repliesFor(known));
  expect(await server.messagesTo(unknown)).toEqual([]);
});

test('a code works once, even when sent twice at the same moment', async () => {
  const { address } = await registered();
  const proof = { address, code: await server.receiveCode(address) };
  const tries = await Promise.allSettled([1, 2].map(() => server.signedOut.auth.signInWithCode(proof)));
  expect(tries.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a code lapses after ten minutes', async () => {
  const { address } = await registered();
  const code = await server.receiveCode(address);
  server.clock.set(TODAY, '09:10');
  await expectRefusal(server.signedOut.auth.signInWithCode({ address, code }), 'auth.wrongCode');
});

test('ten wrong passwords pause that account for a quarter of an hour, but not the office around it', async () => {
  const [{ address }, colleague] = [await registered(), await registered()];
  const signIn = (who, password) => server.signedOut.auth.signIn({ address: who, password });
  const guesses = await Promise.all(
    Array.from({ length: 14 }, () => signIn(address, 'a guess').catch(({ code }) => code)),
  );
  expect(guesses.filter((code) => code === 'auth.wrongCredentials')).toHaveLength(10);
  await expectRefusal(signIn(address, PASSWORD), 'tooManyAttempts', { retryAfterSeconds: 900 });
  await expect(signIn(colleague.address, PASSWORD)).resolves.toHaveProperty('token');
  server.clock.set(TODAY, '09:15');
  await expect(signIn(address, PASSWORD)).resolves.toHaveProperty('token');
});

test('resetting the password ends every earlier session', async () => {
  const { address, account } = await registered();
  await server.signedOut.auth.resetPassword({
    address,
    code: await server.receiveCode(address),
    password: 'kata sandi baru',
  });
  await expectRefusal(account.auth.me(), 'unauthorized');
  await expectRefusal(server.signedOut.auth.signIn({ address, password: PASSWORD }), 'auth.wrongCredentials');
  await expect(server.signedOut.auth.signIn({ address, password: 'kata sandi baru' })).resolves.toHaveProperty('token');
});

test('changing the password needs the current one and keeps only this session', async () => {
  const { address, account } = await registered();
  const otherDevice = await server.signIn(address);
  await expectRefusal(account.auth.changePassword({ password: 'kata sandi baru' }), 'auth.wrongCurrentPassword');
  await account.auth.changePassword({ currentPassword: PASSWORD, password: 'kata sandi baru' });
  await expect(account.auth.me()).resolves.toHaveProperty('address', address);
  await expectRefusal(otherDevice.auth.me(), 'unauthorized');
});

test('a session ends on signing out, or thirty days after the app was last opened', async () => {
  const [signedOut, idle, regular] = [await registered(), await registered(), await registered()];
  await signedOut.account.auth.signOut();
  await expectRefusal(signedOut.account.auth.me(), 'unauthorized');
  server.clock.set('2026-11-20');
  await regular.account.auth.me();
  server.clock.set('2026-12-03');
  await expectRefusal(idle.account.auth.me(), 'unauthorized');
  await expect(regular.account.auth.me()).resolves.toHaveProperty('name', 'Siti');
});

test('the database holds no password, token or code as it was given', async () => {
  const { address, account } = await registered();
  const code = await server.receiveCode(address);
  const { db } = server.services.database;
  const user = await db.selectFrom('users').selectAll().where('address', '=', address).executeTakeFirst();
  const session = await db.selectFrom('sessions').selectAll().where('userId', '=', user.id).executeTakeFirst();
  const stored = await db.selectFrom('signInCodes').selectAll().where('address', '=', address).executeTakeFirst();
  expect(user.passwordHash).toMatch(/^\$argon2id\$/);
  expect(session.tokenHash.toString('base64url')).not.toBe(account.connection.token);
  expect(stored.codeHash.includes(code)).toBe(false);
});

test('an invited employee is told how to sign in, and then finds the company', async () => {
  const company = await createCompany(server);
  const employee = await company.hireUser();
  expect((await server.messagesTo(employee.address)).map(({ subject }) => subject)).toContain(
    'Undangan dari PT Maju Jaya',
  );
  expect((await employee.auth.me()).memberships).toMatchObject([
    { companyId: company.id, employeeId: employee.id, roles: ['employee'] },
  ]);
});

test('two employees cannot share one sign-in', async () => {
  const company = await createCompany(server);
  const { address } = await company.hireUser();
  await expectRefusal(company.hire({ email: address }), 'companies.addressTaken', { address });
});

test("a browser's session is a cookie that scripts cannot read and other sites cannot use", async () => {
  const { address } = await registered();
  const reply = await fetch(`${server.url}/api/v1/auth/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', origin: server.url },
    body: JSON.stringify({ address, password: PASSWORD, sessionIn: 'cookie' }),
  });
  expect(await reply.json()).toMatchObject({ token: null });
  expect(reply.headers.get('set-cookie')).toMatch(/HttpOnly; SameSite=Strict/);

  const [cookie] = reply.headers.get('set-cookie').split(';');
  const signOutFrom = async (origin) =>
    (await fetch(`${server.url}/api/v1/auth/sign-out`, { method: 'POST', headers: { cookie, origin } })).status;
  expect(await signOutFrom('https://elsewhere.example')).toBe(403);
  expect(await signOutFrom(server.url)).toBe(200);
});
