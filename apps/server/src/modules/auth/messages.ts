import { defineTask, type Services } from '#pipeline';
import type { Mail } from '#platform/mail';

export const isEmail = (address: string): boolean => address.includes('@');

/** Reaches an address by e-mail or by SMS, whichever it is. */
export async function sendMessage({ mailer, sms, log }: Services, message: Mail): Promise<void> {
  if (isEmail(message.to)) await mailer.send(message);
  else if (sms) await sms.send(message);
  else log.warn('an SMS was not sent, as no gateway is set');
}

export const sendMessageLater = defineTask('auth.sendMessage', sendMessage, 'bulk');
