import { expect, test } from 'vitest';
import { letterOf, smtpMailer } from '#platform/mail';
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
  expect(text).toContain('Content-Type: text/html');
  await expect(
    server.signedOut.auth.register({ address, code: codeIn(text), name: 'Siti', password: PASSWORD }),
  ).resolves.toHaveProperty('token');
});

test("nothing that a user typed becomes markup or a link; the product's own link becomes the button", () => {
  const typed = '<a href="https://example.com/palsu">Klik</a>';
  const text = `${typed}\n\nhttps://hr.example.com/announcements`;
  const letter = letterOf({ to: 'siti@example.com', subject: typed, sender: typed, text, button: 'Buka' });
  expect(letter.match(/<a href="[^"]*"/g)).toEqual(['<a href="https://hr.example.com/announcements"']);
});
