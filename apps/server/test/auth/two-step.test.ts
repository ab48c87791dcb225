import { expect, test } from 'vitest';
import { PASSWORD } from '../../dev/accounts';
import { createCompany, expectRefusal, newAddress, setUpServer, TODAY } from '../support';
import { appCode, turnOnTwoStep } from '../support/two-step';

const server = setUpServer();

async function userWithTwoStep() {
  const address = newAddress();
  const account = await server.register(address, 'Ratna', 'en');
  const twoStep = await turnOnTwoStep(server, account);
  server.clock.set(TODAY, '09:05');
  const signIn = (secondCode?: string, password = PASSWORD) =>
    server.signedOut.auth.signIn({ address, password, secondCode });
  return { address, account, signIn, ...twoStep };
}

test.each(['signIn', 'signInWithCode', 'resetPassword', 'register'])(
  '%s changes nothing until the second step is passed',
  async (wayIn) => {
    const { address, account, secret } = await userWithTwoStep();
    const proof = { address, password: PASSWORD, name: 'Orang Lain', code: await server.receiveCode(address) };
    const enter = (secondCode?: string) => server.signedOut.auth[wayIn]({ ...proof, secondCode });
    await expectRefusal(enter(), 'auth.secondStepNeeded');
    await expectRefusal(enter('1234567'), 'auth.wrongSecondCode');
    await expect(account.auth.me()).resolves.toHaveProperty('name', 'Ratna');
    await expect(enter(appCode(server, secret))).resolves.toHaveProperty('token');
  },
);

test('a wrong password does not tell that there is a second step', async () => {
  const { signIn } = await userWithTwoStep();
  await expectRefusal(signIn(undefined, 'not the password'), 'auth.wrongCredentials');
});

test('a code from the app and a recovery code each work once, even when sent twice at the same moment', async () => {
  const { signIn, secret, recoveryCodes, account } = await userWithTwoStep();
  for (const code of [appCode(server, secret), recoveryCodes[0]]) {
    const tries = await Promise.allSettled([signIn(code), signIn(code)]);
    expect(tries.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  }
  expect(await account.auth.getTwoStep()).toEqual({ isOn: true, recoveryCodesLeft: 9 });
});

test('wrong second codes are limited, but being asked for one is not', async () => {
  const { signIn, secret } = await userWithTwoStep();
  const stale = appCode(server, secret);
  server.clock.set(TODAY, '09:07');
  await expectRefusal(signIn(), 'auth.secondStepNeeded');
  for (let guesses = 0; guesses < 10; guesses++) await expectRefusal(signIn(stale), 'auth.wrongSecondCode');
  await expectRefusal(signIn(appCode(server, secret)), 'tooManyAttempts');
});

test('turning it on needs the password, ends other sessions and is told by mail', async () => {
  const address = newAddress();
  const { auth } = await server.register(address, 'Ratna', 'en');
  const secondCode = appCode(server, (await auth.beginTwoStep()).secret);
  const otherDevice = await server.signIn(address);
  await expectRefusal(auth.confirmTwoStep({ secondCode }), 'auth.wrongCurrentPassword');
  await auth.confirmTwoStep({ secondCode, currentPassword: PASSWORD });
  await expectRefusal(otherDevice.auth.me(), 'unauthorized');
  await expectRefusal(auth.beginTwoStep(), 'auth.twoStepAlreadyOn');
  expect((await server.messagesTo(address)).at(-1).subject).toContain('turned on');
});

test('new recovery codes replace the old, and turning it off needs a code', async () => {
  const { account, signIn, recoveryCodes: old } = await userWithTwoStep();
  const { recoveryCodes } = await account.auth.renewRecoveryCodes({ secondCode: old[0] });
  await expectRefusal(account.auth.endTwoStep({ secondCode: old[1] }), 'auth.wrongSecondCode');
  await account.auth.endTwoStep({ secondCode: recoveryCodes[0] });
  await expect(signIn()).resolves.toHaveProperty('token');
});

test('a company that requires it is closed to an admin without it, and to nobody else', async () => {
  const company = await createCompany(server);
  const { admin } = company;
  const [payrollAdmin, employee] = [await company.inviteUser(['payrollAdmin']), await company.hireUser()];
  await expectRefusal(admin.auth.setSignInPolicy({ adminsNeedTwoStep: true }), 'auth.ownTwoStepFirst');
  await turnOnTwoStep(server, admin);
  await admin.auth.setSignInPolicy({ adminsNeedTwoStep: true });

  await expectRefusal(payrollAdmin.employees.list(), 'auth.twoStepRequired');
  expect((await payrollAdmin.auth.me()).memberships).toMatchObject([{ lacksTwoStep: true }]);
  expect((await admin.auth.getSignInPolicy()).admins).toMatchObject([{ hasTwoStep: false }, { hasTwoStep: true }]);
  await employee.employees.list();
  await turnOnTwoStep(server, payrollAdmin);
  await payrollAdmin.employees.list();
});

test("a company that invites a stranger and asks for two steps does not break the stranger's own overview", async () => {
  const [own, other] = [await createCompany(server), await createCompany(server)];
  await turnOnTwoStep(server, other.admin);
  await other.admin.auth.setSignInPolicy({ adminsNeedTwoStep: true });
  const { address } = await own.admin.auth.me();
  await other.admin.companies.inviteUser({ address, name: 'Ratna', roles: ['hrAdmin'] });
  expect(await own.admin.companies.list()).toMatchObject([{ id: own.id }]);
});
