import { expect, onTestFinished, test } from 'vitest';
import { CRONTAB } from '#pipeline';
import { withConnection } from '#platform/database';
import { createLog } from '#platform/log';
import { createThrowawayStore, dropConnections } from '../../dev/databases';
import { startRehearsal } from '../../dev/rehearsal';
import { createWorkplace, newClock } from '../attendance/workplace';
import { createCompany, newAddress, startTestServer, TODAY } from '../support';
import { asOwner } from '../support/jobs';

const eventually = (read) => expect.poll(read, { timeout: 90_000 });

async function serverMailingTo(send) {
  const server = await startTestServer({
    surroundings: { mailer: { send }, log: createLog('error', { write: () => true }) },
  });
  onTestFinished(server.stop);
  return {
    ...server,
    requestMail: () => server.signedOut.auth.requestCode({ address: newAddress(), toRegister: true }),
  };
}

test('three servers that start at once on an empty database all come up', async () => {
  const { environment, remove } = await createThrowawayStore();
  const servers = await Promise.all([1, 2, 3].map(() => startRehearsal({ today: TODAY, environment })));
  for (const { url } of servers) expect((await fetch(`${url}/readyz`)).status).toBe(200);
  await Promise.all(servers.map(({ stop }) => stop()));
  await remove();
});

test('the job of a runner that fell silent is run by another, but not that of one still at work', async () => {
  const sent = [];
  const server = await serverMailingTo(async (mail) => sent.push(mail));
  await server.requestMail();
  await server.requestMail();
  // What two other processes leave in the queue, a minute after one of them was killed.
  await asOwner(
    server,
    `update graphile_worker._private_jobs set locked_by = 'runner ' || id, locked_at = now() - interval '1 minute';
    insert into job_runners values ('runner 2', now())`,
  );
  await server.jobs.start(CRONTAB);
  await eventually(() => asOwner(server, 'select locked_by from graphile_worker.jobs')).toEqual([
    { locked_by: 'runner 2' },
  ]);
  expect(sent).toHaveLength(1);
});

test('when the database goes away in the middle of a job, the server says so and carries on once it is back', async () => {
  const sent = [];
  const server = await serverMailingTo(async (mail) => {
    if (sent.length === 0) await dropConnections(server.services.settings.DATABASE_URL, { mayReconnect: false });
    sent.push(mail);
  });
  const statusOf = async (path) => (await fetch(server.url + path)).status;
  await server.jobs.start(CRONTAB);
  await server.requestMail();
  await eventually(() => sent).toHaveLength(1);
  expect([await statusOf('/readyz'), await statusOf('/healthz')]).toEqual([503, 200]);

  await dropConnections(server.services.settings.DATABASE_URL, { mayReconnect: true });
  await eventually(() => statusOf('/readyz')).toBe(200);
  await server.requestMail();
  await eventually(() => sent.length).toBeGreaterThan(1);
});

test('a clock that is sent again after a lost reply is in the audit log once', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const [{ employee }, clock] = [await createWorkplace(server), await newClock(server)];
  await employee.attendance.clock(clock);
  await employee.attendance.clock(clock);
  const logged = "select from audit_entries where operation = 'attendance.clock'";
  const [, { rows }] = await withConnection(server.services.settings.DATABASE_URL, (client) =>
    client.query(`set app.all_companies = 'on'; ${logged}`),
  );
  expect(rows).toHaveLength(1);
});

test("a backup's or a migration's connection sees every company, in every table", async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  await createCompany(server);
  await createCompany(server);
  const [, { rows }] = await withConnection(server.services.settings.DATABASE_URL, (client) =>
    client.query("set app.all_companies = 'on'; select from companies join org_units on company_id = companies.id"),
  );
  expect(rows).toHaveLength(2);
  const leftOut = `select relname from pg_class where relforcerowsecurity
    and not exists (select from pg_policy where polrelid = pg_class.oid and polname = 'all_companies')`;
  expect(await asOwner(server, leftOut)).toEqual([]);
});
