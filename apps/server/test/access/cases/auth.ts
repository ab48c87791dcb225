import { PASSWORD } from '../../../dev/accounts';
import { createClient } from '../../../dev/client';
import { newAddress } from '../../support';
import { appCode, turnOnTwoStep } from '../../support/two-step';
import { anyone, signedIn, type World } from '../world';

export default async ({ server, employee }: World) => {
  const address = newAddress();
  await server.register(address, 'Tamu');
  const withCode = (isNew: boolean) => async () => {
    const address = newAddress();
    if (!isNew) await server.register(address, 'Tamu');
    return { address, code: await server.receiveCode(address, isNew), name: 'Tamu', password: PASSWORD };
  };
  async function otherDevice() {
    const { token } = await server.signedOut.auth.signIn({ address: employee.address, password: PASSWORD });
    return (await createClient({ serverUrl: server.url, token }).auth.listDevices())[0];
  }

  // What is done to an account is not rolled back, so these set it up afresh each time.
  const withSecondCode = (codeOf) => async (caller) => {
    await server.services.database.db.deleteFrom('authenticators').execute();
    return { secondCode: caller.address ? await codeOf(caller) : '000000' };
  };
  const fromNewApp = withSecondCode(async ({ auth }) => appCode(server, (await auth.beginTwoStep()).secret));
  const recoveryCode = withSecondCode(async (caller) => (await turnOnTwoStep(server, caller)).recoveryCodes[0]);
  async function signedInAgain(caller) {
    if (caller.address) caller.connection.token = (await server.signIn(caller.address)).connection.token;
  }

  return {
    requestCode: { allowed: anyone, input: { address } },
    register: { allowed: anyone, input: withCode(true) },
    signIn: { allowed: anyone, input: { address, password: PASSWORD } },
    signInWithCode: { allowed: anyone, input: withCode(false) },
    resetPassword: { allowed: anyone, input: withCode(false) },
    getTwoStep: { allowed: signedIn },
    beginTwoStep: { allowed: signedIn },
    confirmTwoStep: { allowed: signedIn, input: fromNewApp },
    renewRecoveryCodes: { allowed: signedIn, input: recoveryCode },
    endTwoStep: { allowed: signedIn, input: recoveryCode },
    getSignInPolicy: { allowed: ['hrAdmin'] },
    setSignInPolicy: { allowed: ['hrAdmin'], input: { adminsNeedTwoStep: false } },
    me: { allowed: signedIn },
    updateMe: { allowed: signedIn, input: { language: 'en' } },
    changePassword: { allowed: signedIn, input: { password: PASSWORD } },
    signOut: { allowed: signedIn },
    listDevices: { allowed: signedIn, input: signedInAgain },
    signOutDevice: { allowed: ['employee'], input: otherDevice },
    signOutEverywhere: { allowed: signedIn },
  };
};
