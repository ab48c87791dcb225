import type { Mailer } from '#platform/mail';
import type { SmsSender } from '#platform/sms';

interface Message {
  to: string;
  subject?: string;
  text: string;
}

/** Takes the place of both SMTP and the SMS gateway. */
export type Postman = Mailer & SmsSender;

export const printingPostman: Postman = {
  async send({ to, subject = 'SMS', text }: Message) {
    console.log(`\nTo ${to}: ${subject}\n${text}\n`);
  },
};

export function createMailbox() {
  const messages: Message[] = [];
  return {
    async send(message: Message) {
      messages.push(message);
    },
    sentTo: (address: string) => messages.filter(({ to }) => to === address),
  };
}
