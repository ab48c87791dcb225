import { expect, test } from 'vitest';
import { smtpMailer } from '#platform/mail';
import { codeIn, PASSWORD } from '../../dev/accounts';
import { startSmtpInbox } from '../../dev/stand-ins/smtp-inbox';
import { startTestServer } from '../support';

test('a code sent through a real SMTP server registers its reader', async ({ onTestFinished }) => {
  const inbox = await startSmtpInbox();
  const server = await startTestServer({
    surroundings: { mailer: smtpMailer(inbox.url, 'Cloud HR <hr@example.com>') },
  });
  onTestFinished(() => server.stop().then(inbox.stop));

  const address = 'siti@example.com';
  await server.signedOut.auth.requestCode({ address, toRegister: true });
  await server.jobs.drain();
  const [{ text }] = await inbox.messagesTo(address);
  expect(text).toContain('From: Cloud HR <hr@example.com>');
  await expect(
    server.signedOut.auth.register({ address, code: codeIn(text), name: 'Siti', password: PASSWORD }),
  ).resolves.toHaveProperty('token');
});
