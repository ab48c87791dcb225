import { minutesBetween } from '@cloud-hr/rules/time';
import dns from 'node:dns';
import { Webhook } from 'standardwebhooks';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { lockRun } from '../payroll/support';
import { createCompany, expectRefusal, problemsOf, setUpServer } from '../support';
import { runLaterJobsNow } from '../support/jobs';
import { createKeyHolder } from '../support/keys';
import { startReceiver } from './receiver';

const server = setUpServer();

beforeEach(() => void (server.services.settings.WEBHOOK_PRIVATE_NETWORKS = ['127.0.0.1/32']));

async function companyWithWebhook(events = ['employee.changed']) {
  const [company, receiver] = [await createCompany(server), await startReceiver()];
  const { integrations } = company.admin;
  const details = { label: 'ERP', url: receiver.url, events };
  const { id, secret } = await integrations.createWebhook(details);
  const log = async () => (await integrations.listDeliveries()).items;
  // A retry left waiting would go to a port that is no longer the test's.
  onTestFinished(() => integrations.deleteWebhook({ id }));
  return { company, receiver, integrations, details, id, secret, log };
}

test('a hire is delivered with a signature that the Standard Webhooks library also makes', async () => {
  const { company, receiver, secret, log } = await companyWithWebhook();
  const employeeId = await company.hire({ fullName: 'Wulandari' });
  await server.jobs.drain();
  expect(receiver.received).toMatchObject([
    { type: 'employee.changed', companyId: company.id, data: { employeeIds: [employeeId] } },
  ]);
  const [{ headers, body, id }] = receiver.received;
  expect(headers).toMatchObject({
    'webhook-id': id,
    'webhook-signature': new Webhook(secret).sign(id, new Date(headers['webhook-timestamp'] * 1000), body),
  });
  expect(body).not.toContain('Wulandari');
  expect(await log()).toMatchObject([{ id, status: 'delivered', attempts: 1, responseStatus: 204 }]);
});

test('deleting an employee is told, and a refused deletion is not', async () => {
  const { company, receiver } = await companyWithWebhook(['employee.deleted']);
  const paid = await company.hire();
  await lockRun(company.admin, '2026-10');
  await expectRefusal(company.admin.employees.delete({ id: paid }), 'employees.hasRecords');
  const employeeId = await company.hire();
  await company.admin.employees.delete({ id: employeeId });
  await server.jobs.drain();
  expect(receiver.received).toMatchObject([{ type: 'employee.deleted', data: { employeeId } }]);
});

test('nothing is sent for a refused change, another event, another company, or while paused', async () => {
  const { company, receiver, integrations, details, id } = await companyWithWebhook(['payroll.locked']);
  await company.hire({ number: '7' });
  await integrations.updateWebhook({ ...details, id, revision: 0, events: ['employee.changed'] });
  await expectRefusal(company.hire({ number: '7' }), 'employees.numberTaken');
  await (await createCompany(server)).hire();
  await integrations.updateWebhook({ ...details, id, revision: 1, events: ['employee.changed'], active: false });
  await company.hire();
  await expectRefusal(integrations.testWebhook({ id }), 'integrations.webhookPaused');
  await server.jobs.drain();
  expect(receiver.connections).toBe(0);
});

test('a refused delivery is retried after ever longer waits, given up, and can be sent again', async () => {
  const { receiver, integrations, id, log } = await companyWithWebhook();
  receiver.status = 500;
  await integrations.testWebhook({ id });
  await server.jobs.drain();
  expect(receiver.received).toHaveLength(1);
  const waits = [];
  for (let [delivery] = await log(); delivery.nextAttemptAt; [delivery] = await log()) {
    waits.push(minutesBetween(server.clock.now(), delivery.nextAttemptAt));
    await runLaterJobsNow(server);
  }
  expect(waits).toEqual([1, 5, 30, 120, 360, 720, 1440]);
  expect(await log()).toMatchObject([{ status: 'failed', attempts: 8, problem: 'refused', responseStatus: 500 }]);
  expect(await integrations.listWebhooks()).toMatchObject([{ lastProblem: 'refused' }]);

  receiver.status = 200;
  const delivery = { id: receiver.received[0].id };
  await Promise.all([integrations.redeliver(delivery), integrations.redeliver(delivery)]);
  await server.jobs.drain();
  expect(receiver.received.map(({ id }) => id)).toEqual(Array(9).fill(delivery.id));
  expect(await log()).toMatchObject([{ status: 'delivered' }]);
});

test('a redirect is not followed', async () => {
  const { receiver, integrations, id, log } = await companyWithWebhook();
  receiver.status = 307;
  await integrations.testWebhook({ id });
  await server.jobs.drain();
  expect(receiver.connections).toBe(1);
  expect(await log()).toMatchObject([{ status: 'pending', problem: 'refused', responseStatus: 307 }]);
});

test('a replaced secret signs the next delivery, and the log is kept for thirty days', async () => {
  const { receiver, integrations, id, log } = await companyWithWebhook();
  const { secret } = await integrations.replaceWebhookSecret({ id });
  await integrations.testWebhook({ id });
  await server.jobs.drain();
  const [ping] = receiver.received;
  expect(ping.headers['webhook-signature']).toBe(
    new Webhook(secret).sign(ping.id, new Date(server.clock.now()), ping.body),
  );
  server.clock.set('2026-12-03');
  await server.runDailyJobs();
  expect(await log()).toEqual([]);
});

test('by default a private address is refused when it is saved, and again when it is used', async () => {
  const { receiver, integrations, details, id, log } = await companyWithWebhook();
  server.services.settings.WEBHOOK_PRIVATE_NETWORKS = [];
  await expectRefusal(integrations.createWebhook(details), 'integrations.privateAddress');
  expect(await problemsOf(integrations.createWebhook({ ...details, url: 'erp/hooks' }))).toEqual({
    url: 'Enter a valid web address.',
  });
  await integrations.testWebhook({ id });
  await server.jobs.drain();
  expect(await log()).toMatchObject([{ problem: 'privateAddress' }]);
  expect(receiver.connections).toBe(0);
});

test('a name is judged by the address that it has when it is connected to', async () => {
  const { receiver, integrations, details, id, log } = await companyWithWebhook();
  const { lookup } = dns;
  const toReceiver = vi
    .spyOn(dns, 'lookup')
    .mockImplementation((name, ...rest) => lookup(name === 'erp.test' ? '127.0.0.1' : name, ...rest));
  onTestFinished(() => toReceiver.mockRestore());
  const { settings } = server.services;

  settings.WEBHOOK_PRIVATE_NETWORKS = [];
  await integrations.updateWebhook({ ...details, id, revision: 0, url: receiver.url.replace('localhost', 'erp.test') });
  await integrations.testWebhook({ id });
  await server.jobs.drain();
  expect(await log()).toMatchObject([{ problem: 'privateAddress' }]);
  expect(receiver.connections).toBe(0);

  settings.WEBHOOK_PRIVATE_NETWORKS = ['127.0.0.1/32'];
  await runLaterJobsNow(server);
  expect(await log()).toMatchObject([{ status: 'delivered' }]);
});

test("a decision, a machine's clock sent with a key, and a payroll lock are each told", async () => {
  const { company, receiver } = await companyWithWebhook(['request.decided', 'clock.recorded', 'payroll.locked']);
  const employee = await company.hireUser({ machinePin: '17' });
  const request = await employee.overtime.request({ date: '2026-11-03', start: '18:00', end: '19:00', reason: 'Stok' });
  await company.admin.requests.act({ ids: [request.id], action: 'approve' });
  const machine = await createKeyHolder(company.admin, ['attendance.manage']);
  await machine.attendance.sendScans({ scans: [{ pin: '17', at: '2026-11-02T07:58:00' }] });
  const run = await lockRun(company.admin, '2026-11');
  await server.jobs.drain();
  expect(Object.fromEntries(receiver.received.map(({ type, data }) => [type, data]))).toEqual({
    'request.decided': { requestId: request.id, employeeId: employee.id, subject: 'overtime', outcome: 'approved' },
    'clock.recorded': {
      records: [{ id: expect.any(String), employeeId: employee.id, kind: 'in', at: '2026-11-02T00:58:00.000Z' }],
    },
    'payroll.locked': { runId: run.id, period: '2026-11' },
  });
});

test('a raise recorded ahead is told again on the day that it takes effect', async () => {
  const { company, receiver } = await companyWithWebhook();
  const employeeId = await company.hire();
  await company.admin.movements.record({
    employeeId,
    type: 'salaryChange',
    effectiveDate: '2026-11-16',
    newSalary: 11_000_000,
  });
  await server.runDailyJobs();
  expect(receiver.received).toHaveLength(2);
  server.clock.set('2026-11-16');
  await server.runDailyJobs();
  expect(receiver.received).toHaveLength(3);
});

test('what took effect on missed nights is told on the next, and only once', async () => {
  const { company, receiver } = await companyWithWebhook();
  const { record } = company.admin.movements;
  const [raised, leaving, later] = [await company.hire(), await company.hire(), await company.hire()];
  const joining = await company.hire({ joinDate: '2026-11-17' });
  await record({ employeeId: raised, type: 'salaryChange', effectiveDate: '2026-11-16', newSalary: 11_000_000 });
  await record({ employeeId: leaving, type: 'termination', effectiveDate: '2026-11-15', leavingReason: 'resignation' });
  await record({ employeeId: later, type: 'termination', effectiveDate: '2026-11-18', leavingReason: 'resignation' });
  server.clock.set('2026-11-15');
  await server.runDailyJobs();
  const toldBefore = receiver.received.length;

  server.clock.set('2026-11-18');
  await server.runDailyJobs();
  await server.runDailyJobs();
  const told = receiver.received.slice(toldBefore).flatMap(({ data }) => data.employeeIds);
  expect(told.sort()).toEqual([raised, leaving, joining].sort());
});
