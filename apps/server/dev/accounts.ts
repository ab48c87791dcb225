import type { Language } from '@cloud-hr/rules/text';
import { createClient } from './client';

export const PASSWORD = 'selamat-pagi';

export const codeIn = (text: string): string | undefined => /: (\d{6})\./.exec(text)?.[1];

/** Registers and signs in as a person does. `messagesTo` waits for the mail or SMS that was just asked for. */
export function accountsAt(serverUrl: string, messagesTo: (address: string) => Promise<{ text: string }[]>) {
  const signedOut = createClient({ serverUrl });

  async function receiveCode(address: string, toRegister = false): Promise<string> {
    await signedOut.auth.requestCode({ address, toRegister });
    const code = (await messagesTo(address)).map(({ text }) => codeIn(text)).findLast(Boolean);
    if (!code) throw new Error(`No code was sent to ${address}`);
    return code;
  }

  return {
    signedOut,
    receiveCode,
    /** Also gives an invited person a password. */
    async register(address: string, name: string, language: Language = 'id') {
      const code = await receiveCode(address, true);
      const { token } = await signedOut.auth.register({ address, code, name, language, password: PASSWORD });
      return createClient({ serverUrl, token });
    },
    async signIn(address: string) {
      const { token } = await signedOut.auth.signInWithCode({ address, code: await receiveCode(address) });
      return createClient({ serverUrl, token });
    },
  };
}
