import { unique } from '@cloud-hr/rules/lists';
import assert from 'node:assert/strict';
import { basename } from 'node:path';
import { readFolder } from '../folders';
import { isWhollyLocked } from '../runs';
import type { Scene, Site } from '../site';
import { secondsFor, until } from '../waiting';

const column = async ({ ask }: Site, query: string) =>
  (await ask<Record<string, string>>(query)).flatMap((row) => Object.values(row)).sort();

async function reckonRecords(site: Site) {
  const { clockIds, lockedRunIds } = site.acknowledged;
  const told = "select data #>> '{records,0,id}' from webhook_deliveries where event = 'clock.recorded'";
  assert.deepEqual(await column(site, 'select id from clock_records'), clockIds.toSorted());
  assert.deepEqual(await column(site, told), clockIds.toSorted());
  for (const id of lockedRunIds) assert(await isWhollyLocked(site, id), 'An acknowledged lock was lost');

  const audited = async (name: string) =>
    (await site.ask('select from audit_entries where operation = $1', [name])).length;
  assert.equal(await audited('attendance.clock'), clockIds.length);
  assert.equal(await audited('payroll.lock'), lockedRunIds.length);
  return { 'clocks acknowledged and stored once': clockIds.length, 'runs locked once': lockedRunIds.length };
}

async function reckonFiles({ ask, environment }: Site) {
  const sizes = new Map((await readFolder(environment.FILES_DIR)).map(({ path, size }) => [basename(path), size]));
  const rows = await ask<{ id: string; size: number }>('select id, size from files');
  for (const { id, size } of rows) assert.equal(sizes.get(id), size, 'A file is missing or cut short');
  assert.deepEqual(await ask('select selfie_file_id from clock_records except select id from files'), []);
  return { 'files whole': rows.length, 'stray files that no row names': sizes.size - rows.length };
}

/** Sending and recording that it was sent cannot be one step, so these may repeat. None may be missing. */
async function reckonMessages(site: Site) {
  const mails = site.mail.received().flatMap(({ to, text }) => {
    const link = /\/payslips\/[\da-f-]{36}/.exec(text.replaceAll('=\r\n', ''));
    return link ? [`${to} ${link}`] : [];
  });
  const notices = await column(
    site,
    "select address || ' ' || link from notifications join users on users.id = user_id where link like '/payslips/%'",
  );
  const deliveries = await column(site, 'select id from webhook_deliveries');
  assert.deepEqual(unique(mails).toSorted(), notices);
  assert.deepEqual(unique(site.webhooks.received).toSorted(), deliveries);
  return {
    'payslip mails received': notices.length,
    'mails repeated': mails.length - notices.length,
    'webhooks received': deliveries.length,
    'webhooks repeated under the same id': site.webhooks.received.length - deliveries.length,
  };
}

/** Sets all that the servers acknowledged beside what the database, the disk and the outside world now hold. */
export const reckoning: Scene = async (site) => {
  const isIdle = async () => (await site.ask('select from graphile_worker.jobs')).length === 0;
  return {
    'seconds until no job was left': await secondsFor(() => until('no job was left', isIdle, 500)),
    ...(await reckonRecords(site)),
    ...(await reckonFiles(site)),
    ...(await reckonMessages(site)),
  };
};
