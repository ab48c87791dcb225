import { contract } from '@cloud-hr/contract';
import { isRead } from '@cloud-hr/contract/core';
import { sql } from 'kysely';
import { TODAY } from '../support';
import { inputFor, isRolledBack } from './rehearse';
import { send, toMessage } from './wire';
import type { World } from './world';

/** Makes the calls of `work` in one transaction, so that each sees what the last did, and then rolls all back. */
async function undoing({ services: { database } }, work: () => Promise<void>) {
  const { transaction: committing } = database;
  const whole = await database.db.startTransaction().execute();
  database.transaction = async (call) => {
    await sql`savepoint call`.execute(whole);
    return call(whole).catch(async (error) => {
      await sql`rollback to call`.execute(whole);
      throw error;
    });
  };
  try {
    await work();
  } finally {
    database.transaction = committing;
    await whole.rollback().execute();
  }
}

async function payEveryone(call) {
  const { payroll, reports } = contract;
  const period = TODAY.slice(0, 7);
  await call(payroll.createRun, { period });
  const id = (await call(payroll.listRuns, { period }))?.items[0]?.id;
  if (!id) return;
  const run = await call(payroll.calculate, { id });
  await call(payroll.listProblems, { id });
  if (run && (await call(payroll.lock, { id, revision: run.revision }))) await call(reports.overview, { period });
}

/** An extreme can be stored well and break what reads it. So this saves one, reads its whole area and runs payroll. */
export async function faultsAfter(world: World, cases, write: { operation; input; caller }): Promise<string[]> {
  const faults = [];
  async function call(operation, input, { connection } = world.company.admin) {
    const { status, reply } = await send(await toMessage(operation, input), connection);
    if (status >= 500) faults.push(`${operation.name} fails afterwards`);
    return status === 200 && reply.startsWith('{') ? JSON.parse(reply) : null;
  }

  await undoing(world.server, async () => {
    await call(write.operation, write.input, write.caller);
    for (const [name, read] of Object.entries(contract[write.operation.name.split('.')[0]])) {
      if (!isRead(read) || !isRolledBack(read)) continue;
      const reader = world.callers[cases[name].allowed.at(0)];
      await call(read, await inputFor(cases[name], reader), reader);
    }
    await payEveryone(call);
  });
  return faults;
}
