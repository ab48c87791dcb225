import type { Log } from '../log';
import { StartupError, type Settings } from '../settings';
import type { SmsSender } from './sms';

const TIMEOUT_MS = 15_000;

const isMessagingService = (sender: string) => /^MG[\da-f]{32}$/i.test(sender);

/** Twilio's Messages API, or null where no account is set. A failure throws, so that the job is tried again. */
export function twilioSms(settings: Settings, log: Log): SmsSender | null {
  const { TWILIO_URL, TWILIO_ACCOUNT_SID: account, TWILIO_AUTH_TOKEN: token, SMS_FROM: from } = settings;
  if (!account && !token && !from) return null;
  if (!account || !token || !from)
    throw new StartupError('Set all of TWILIO_ACCOUNT_SID, TWILIO_AUTH_TOKEN and SMS_FROM, or none.');

  const url = new URL(`/2010-04-01/Accounts/${encodeURIComponent(account)}/Messages.json`, TWILIO_URL);
  const authorization = `Basic ${Buffer.from(`${account}:${token}`).toString('base64')}`;
  const senderField = isMessagingService(from) ? 'MessagingServiceSid' : 'From';

  return {
    async send({ to, text }) {
      const response = await fetch(url, {
        method: 'POST',
        headers: { authorization },
        body: new URLSearchParams({ To: to, [senderField]: from, Body: text }),
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      // Only the code is kept: Twilio's message repeats the phone number.
      const { code } = Object(await response.json().catch(() => null)) as { code?: number };
      if (response.ok) return;
      // A 400 faults this message, as with a landline's number, so sending it again cannot help.
      if (response.status === 400) log.warn({ code }, 'the SMS gateway refused a message');
      else throw new Error(`The SMS gateway answered ${response.status}, with code ${code ?? 'none'}`);
    },
  };
}
