import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { twilioSms } from '#platform/sms';
import { codeIn } from '../../dev/accounts';
import { createCompany, expectRefusal, startTestServer } from '../support';

const ACCOUNT = `AC${'0'.repeat(32)}`;
const sms = { to: '+6281234567890', text: 'Halo' };

/** Answers as Twilio documents: 201 for a message, and an error body with any other status given. */
async function startGateway({ status = 201, from = 'CloudHR' } = {}) {
  const received = [];
  const gateway = createServer(async (request, response) => {
    const form = Object.fromEntries(new URLSearchParams(await text(request)));
    received.push({ method: request.method, path: request.url, headers: request.headers, form });
    const body =
      status === 201 ? { sid: 'SM1', status: 'queued' } : { status, code: 21211, message: `Invalid ${form.To}` };
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(gateway, 'listening');
  onTestFinished(() => void gateway.close());

  const settings = {
    TWILIO_URL: `http://127.0.0.1:${gateway.address().port}`,
    TWILIO_ACCOUNT_SID: ACCOUNT,
    TWILIO_AUTH_TOKEN: 'token',
    SMS_FROM: from,
  };
  const log = { warn: vi.fn() };
  return { received, settings, log, sender: twilioSms(settings, log) };
}

test('a code sent through the gateway signs an employee in', async () => {
  const { sender, received } = await startGateway();
  const server = await startTestServer({ surroundings: { sms: sender } });
  onTestFinished(server.stop);
  await (await createCompany(server)).hire({ phone: '0812 3456 7890' });
  await server.jobs.drain();
  await server.signedOut.auth.requestCode({ address: '081234567890' });
  await server.jobs.drain();

  expect(received[1]).toMatchObject({
    method: 'POST',
    path: `/2010-04-01/Accounts/${ACCOUNT}/Messages.json`,
    headers: {
      authorization: `Basic ${btoa(`${ACCOUNT}:token`)}`,
      'content-type': expect.stringContaining('application/x-www-form-urlencoded'),
    },
    form: { To: sms.to, From: 'CloudHR' },
  });
  const code = codeIn(received[1].form.Body);
  await expect(server.signedOut.auth.signInWithCode({ address: sms.to, code })).resolves.toHaveProperty('token');
});

test('a Messaging Service is named in its own field', async () => {
  const from = `MG${'a'.repeat(32)}`;
  const { sender, received } = await startGateway({ from });
  await sender.send(sms);
  expect(received[0].form).toEqual({ To: sms.to, Body: 'Halo', MessagingServiceSid: from });
});

test.each([401, 429, 503])('a %i fails the job, so that it is tried again', async (status) => {
  const { sender } = await startGateway({ status });
  await expect(sender.send(sms)).rejects.toThrow(`answered ${status}`);
});

test('a refused number is not tried again, and stays out of the log', async () => {
  const { sender, log } = await startGateway({ status: 400 });
  await sender.send(sms);
  expect(log.warn.mock.calls).toEqual([[{ code: 21211 }, 'the SMS gateway refused a message']]);
});

test('half of the settings stop the start, and none of them turn SMS off', async () => {
  const { settings, log } = await startGateway();
  expect(() => twilioSms({ ...settings, SMS_FROM: undefined }, log)).toThrow('SMS_FROM');
  expect(twilioSms({ TWILIO_URL: settings.TWILIO_URL }, log)).toBeNull();
});

test('with no gateway, HR is told that a mobile number cannot be invited', async () => {
  const server = await startTestServer({ surroundings: { sms: null } });
  onTestFinished(server.stop);
  const { admin, hire } = await createCompany(server);
  const id = await hire({ phone: sms.to });

  expect((await admin.employees.listUninvited()).items).toMatchObject([{ id, obstacle: 'noSms' }]);
  await expectRefusal(admin.employees.setSignInAddress({ id, address: sms.to }), 'employees.noSms');
});
