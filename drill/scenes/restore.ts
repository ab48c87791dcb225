import { MAX_PAGE_SIZE } from '@cloud-hr/contract/core';
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createThrowawayStore } from '../../apps/server/dev/databases';
import type { Environment } from '../../apps/server/src/platform/settings';
import { textOfPdf } from '../../apps/server/test/support/files';
import { startProduction } from '../../bench/production';
import { digestOf, readFolder } from '../folders';
import { calculate, isWhollyLocked, lock, openNextRun } from '../runs';
import type { Scene, Site } from '../site';

/** Runs the very commands that operators are given. */
async function backUpAndRestore(from: Environment, to: Environment): Promise<void> {
  const page = await readFile(new URL('../../docs/operations.md', import.meta.url), 'utf8');
  const blocks = [...page.matchAll(/```sh\n(.*?)```/gs)].map(([, commands = '']) => commands);
  const cwd = await mkdtemp(join(tmpdir(), 'cloud-hr-backup-'));
  async function run(program: string, environment: Environment): Promise<void> {
    const commands = blocks.find((block) => block.includes(program));
    assert(commands, `docs/operations.md does not show ${program}`);
    await promisify(execFile)('sh', ['-ec', commands], { cwd, env: { ...process.env, ...environment } });
  }
  try {
    await run('pg_dump', from);
    await run('pg_restore', to);
  } finally {
    await rm(cwd, { recursive: true });
  }
}

async function readTables({ ask }: Site, url: string) {
  const tables = await ask<{ name: string }>(
    "select tablename as name from pg_tables where schemaname = 'public'",
    [],
    url,
  );
  const summaries = tables.map(
    ({ name }) => `select '${name}' as name, count(*)::int, md5(string_agg(md5(t::text), '' order by md5(t::text))),
      (select count(*) from pg_policies where tablename = '${name}') as policies from ${name} t`,
  );
  return ask<{ count: number }>(`${summaries.join(' union all ')} order by name`, [], url);
}

/** What an admin gets from a server: every payslip's figures, one of each run in full and as a PDF, and every selfie. */
async function readAsAdmin({ clientAt, acknowledged }: Site, serverUrl: string) {
  const { payroll, attendance } = clientAt(serverUrl);
  const seen = { payslips: [] as unknown[], printed: [] as unknown[], selfies: [] as string[] };
  for (const runId of acknowledged.lockedRunIds) {
    const { items } = await payroll.listRunPayslips({ id: runId, limit: MAX_PAGE_SIZE });
    seen.payslips.push(...items);
    for (const { id } of items.slice(0, 1))
      seen.printed.push([await payroll.getPayslip({ id }), await textOfPdf(await payroll.downloadPayslip({ id }))]);
  }
  for (const id of acknowledged.clockIds)
    seen.selfies.push(digestOf(new Uint8Array(await (await attendance.getSelfie({ id })).arrayBuffer())));
  return seen;
}

async function payAnotherMonth(site: Site, serverUrl: string, databaseUrl: string): Promise<void> {
  const copy: Site = {
    ...site,
    admin: () => site.clientAt(serverUrl),
    ask: (query, values) => site.ask(query, values, databaseUrl),
  };
  const run = await calculate(copy, await openNextRun(copy));
  await lock(copy, run);
  assert(await isWhollyLocked(copy, run.id));
}

/** A backup restored into an empty database and folder holds the same, serves the same, and carries on. */
export const restore: Scene = async (site) => {
  const [original, store] = [site.environment, await createThrowawayStore()];
  const restored = { ...original, ...store.environment };
  let server;
  try {
    await backUpAndRestore(original, restored);
    const [tables, files] = [await readTables(site, original.DATABASE_URL), await readFolder(original.FILES_DIR)];
    assert.deepEqual(await readTables(site, restored.DATABASE_URL), tables);
    assert.deepEqual(await readFolder(restored.FILES_DIR), files);

    server = await startProduction(restored);
    const seen = await readAsAdmin(site, site.pair.urlOf('left'));
    assert.deepEqual(await readAsAdmin(site, server.url), seen);
    await payAnotherMonth(site, server.url, restored.DATABASE_URL);
    return {
      'tables identical': tables.length,
      'rows identical': tables.reduce((rows, { count }) => rows + count, 0),
      'files identical': files.length,
      'payslips served alike': seen.payslips.length,
      'payslip PDFs served alike': seen.printed.length,
      'selfies served alike': seen.selfies.length,
    };
  } finally {
    await server?.stop();
    await store.remove();
  }
};
