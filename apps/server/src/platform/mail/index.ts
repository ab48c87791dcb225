import { createTransport } from 'nodemailer';
import { letterOf, type Mail } from './letter';

export { letterOf, type Mail };

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function smtpMailer(url: string, from: string): Mailer {
  const address = new URL(url);
  // By default a silent mail server would hold a job's place for up to ten minutes.
  for (const timeout of ['connectionTimeout', 'greetingTimeout', 'socketTimeout'])
    if (!address.searchParams.has(timeout)) address.searchParams.set(timeout, '20000');
  const transport = createTransport(address.href, { from });
  return {
    async send(mail) {
      await transport.sendMail({ to: mail.to, subject: mail.subject, text: mail.text, html: letterOf(mail) });
    },
  };
}
