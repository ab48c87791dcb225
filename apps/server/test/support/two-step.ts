import { TOTP } from 'otpauth';
import { PASSWORD } from '../../dev/accounts';
import type { TestServer } from './server';

/** What an authenticator app shows at the server's time. */
export const appCode = (server: TestServer, secret: string) =>
  new TOTP({ secret }).generate({ timestamp: Date.parse(server.clock.now()) });

export async function turnOnTwoStep(server: TestServer, { auth }) {
  const { secret } = await auth.beginTwoStep();
  const codes = await auth.confirmTwoStep({ secondCode: appCode(server, secret), currentPassword: PASSWORD });
  return { secret, ...codes };
}
