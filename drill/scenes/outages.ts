import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { dropConnections } from '../../apps/server/dev/databases';
import { selfie, whileClocking } from '../clocks';
import { sides } from '../pair';
import { calculate, lock, openNextRun } from '../runs';
import { USERS, type Scene } from '../site';
import { replyOf, secondsFor, until } from '../waiting';

const [DROPS, OUTAGE_MS, REST_MS] = [10, 5000, 500];

/** Drops every connection during a calculation, a lock and clock-ins, then refuses new ones. Nothing is restarted. */
export const databaseOutage: Scene = async (site) => {
  const url = site.environment.DATABASE_URL;
  const readiness = () =>
    Promise.all(sides.map(async (side) => (await fetch(`${site.pair.urlOf(side)}/readyz`)).status));
  async function keepDropping(): Promise<void> {
    for (let drop = 0; drop < DROPS / 2; drop++) {
      await pause(randomInt(100, 600));
      await dropConnections(url, { mayReconnect: true });
    }
  }

  const id = await openNextRun(site);
  let seconds = 0;
  async function disturb(): Promise<void> {
    const [run] = await Promise.all([calculate(site, id), keepDropping()]);
    await Promise.all([lock(site, run), keepDropping()]);
    await dropConnections(url, { mayReconnect: false });
    const whileAway = await pause(OUTAGE_MS).then(readiness);
    await dropConnections(url, { mayReconnect: true });
    assert.deepEqual(whileAway, [503, 503]);
    const areReady = async () => (await readiness()).every((status) => status === 200);
    seconds = await secondsFor(() => until('both servers were ready', areReady));
  }
  const failedTries = await whileClocking(site, disturb, REST_MS);
  return {
    drops: DROPS,
    'seconds shut out': OUTAGE_MS / 1000,
    'clock tries failed': failedTries.length,
    'seconds to recover': seconds,
  };
};

/** A lock succeeds with no mail server, and its mail goes once there is one. */
export const mailOutage: Scene = async (site) => {
  const { ask, mail } = site;
  const countMails = async (state: string) =>
    (await ask(`select from graphile_worker.jobs where task_identifier = 'auth.sendMessage' and ${state}`)).length;
  const untilSent = () => until('all mail was sent', async () => (await countMails('true')) === 0, 500);
  const run = await calculate(site, await openNextRun(site));
  await untilSent();
  const before = mail.received().length;

  await mail.stop();
  await lock(site, run);
  await until('every mail had failed', async () => (await countMails('last_error is not null')) === USERS);
  await mail.resume();
  const seconds = await secondsFor(untilSent);
  assert.equal(mail.received().length - before, USERS);
  return { 'mails held back and then sent once': USERS, 'seconds to recover': seconds };
};

/** While no file can be written, nothing that needs one is acknowledged or recorded. */
export const diskOutage: Scene = async (site) => {
  const countRows = () => site.ask('select (select count(*) from files) as files, count(*) from clock_records');
  const before = [await countRows(), site.acknowledged.clockIds.length];
  await site.disk.fail();

  const failedTries = await whileClocking(site, async () => {
    try {
      assert.equal(await replyOf(site.admin().files.upload({ file: selfie })), null);
      await pause(OUTAGE_MS);
      assert.deepEqual([await countRows(), site.acknowledged.clockIds.length], before);
    } finally {
      await site.disk.mend();
    }
  });
  await site.admin().files.upload({ file: selfie });
  return { 'clock tries failed, leaving no row': failedTries.length };
};
