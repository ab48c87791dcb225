import { contract as api } from '@cloud-hr/contract';
import { callServer, type Connection } from '@cloud-hr/contract/client';
import type { InputOf, Operation } from '@cloud-hr/contract/core';
import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { brotliCompressSync } from 'node:zlib';
import { createThrowawayStore } from './databases';
import { seedDemo } from './demo';
import { startRehearsal } from './rehearsal';
import { fromServerRoot } from './source-layout';

// Stores the demo's database as this release leaves it, with this release's replies, for the upgrade test.

const [TODAY, YEAR] = ['2027-01-08', 2026];

async function recordReads(connection: Connection) {
  const calls: { operation: string; input: unknown; reply: unknown }[] = [];
  async function read<Op extends Operation>(op: Op, input: InputOf<Op>) {
    const reply = await callServer(op, input, connection);
    calls.push({ operation: op.name, input, reply });
    return reply;
  }
  const all = { limit: 200 };
  for (const { id: employeeId } of (await read(api.employees.list, all)).items) {
    await read(api.employees.get, { id: employeeId });
    await read(api.employees.listDocuments, { employeeId });
    await read(api.movements.list, { employeeId });
    await read(api.compensation.listAmounts, { employeeId });
    await read(api.leave.balances, { employeeId });
    await read(api.tax.listSlips, { employeeId });
  }
  for (const { id, period } of (await read(api.payroll.listRuns, all)).items) {
    await read(api.payroll.getRun, { id });
    await read(api.payroll.listComponentTotals, { id });
    for (const payslip of (await read(api.payroll.listRunPayslips, { id, ...all })).items)
      await read(api.payroll.getPayslip, { id: payslip.id });
    await read(api.closing.getBpjs, { period });
    await read(api.closing.listContributions, { period, ...all });
    await read(api.closing.getJournal, { period });
    await read(api.tax.checkCoretax, { period });
    await read(api.attendance.listRecap, { period, ...all });
    await read(api.attendance.listIncompleteDays, { period, ...all });
    await read(api.reports.attendance, { period });
    await read(api.reports.overview, { period });
  }
  for (const { id } of (await read(api.loans.list, all)).items) await read(api.loans.get, { id });
  await read(api.tax.listDue, { year: YEAR, ...all });
  await read(api.attendance.listRecords, all);
  await read(api.requests.list, all);
  await read(api.appraisal.list, all);
  await read(api.development.summarizeGaps, {});
  await read(api.integrations.listWebhooks, {});
  await read(api.audit.list, all);
  return calls;
}

const [version] = process.argv.slice(2);
if (!version) throw new Error('Name the release, as in: npm run record-release -- 1.0.0');
const store = await createThrowawayStore();
const server = await startRehearsal({ today: TODAY, environment: store.environment });
const { connection } = (await seedDemo(server, TODAY)).factory.admin;
const calls = await recordReads(connection);
await server.stop();

const options = ['--no-owner', '--no-privileges', '--rows-per-insert=1000', '--exclude-schema=graphile_worker'];
const dump = execFileSync('pg_dump', [...options, '--enable-row-security', store.environment.DATABASE_URL], {
  env: { ...process.env, PGOPTIONS: '-c app.all_companies=on' },
  maxBuffer: Infinity,
});
await store.remove();
// These two lines are commands for psql, which the test does without.
const sql = dump.toString().replace(/^\\(un)?restrict .*$/gm, '');
await writeFile(
  fromServerRoot(`test/releases/${version}.json.br`),
  brotliCompressSync(JSON.stringify({ today: TODAY, connection, sql, calls })),
);
