import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on a local port, by default a free one. It keeps each message as it came over the wire. */
export async function startSmtpInbox(port = 0) {
  const arrivals = new EventEmitter();
  const messages: { to: string | undefined; text: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      readText(stream).then((text) => {
        messages.push({ to: envelope.rcptTo[0]?.address, text });
        arrivals.emit('message');
        done();
      }, done);
    },
  });
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  // A sender that is killed resets its connection.
  smtp.on('error', () => undefined);

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    messages,
    /** Waits until there is at least one. */
    async messagesTo(address: string) {
      while (!messages.some(({ to }) => to === address)) await once(arrivals, 'message');
      return messages.filter(({ to }) => to === address);
    },
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
