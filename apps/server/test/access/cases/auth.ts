import { PASSWORD } from '../../../dev/accounts';
import { newAddress } from '../../support';
import { anyone, signedIn, type World } from '../world';

export default async ({ server }: World) => {
  const address = newAddress();
  await server.register(address, 'Tamu');
  const withCode = (isNew: boolean) => async () => {
    const address = newAddress();
    if (!isNew) await server.register(address, 'Tamu');
    return { address, code: await server.receiveCode(address, isNew), name: 'Tamu', password: PASSWORD };
  };
  return {
    requestCode: { allowed: anyone, input: { address } },
    register: { allowed: anyone, input: withCode(true) },
    signIn: { allowed: anyone, input: { address, password: PASSWORD } },
    signInWithCode: { allowed: anyone, input: withCode(false) },
    resetPassword: { allowed: anyone, input: withCode(false) },
    me: { allowed: signedIn },
    updateMe: { allowed: signedIn, input: { language: 'en' } },
    changePassword: { allowed: signedIn, input: { password: PASSWORD } },
    signOut: { allowed: signedIn },
  };
};
