import { isRead, RefusalBody } from '@cloud-hr/contract/core';
import fc from 'fast-check';
import { faultsAfter } from './aftermath';
import { mutationsOf } from './mutations';
import { inputFor, isRolledBack, rehearse } from './rehearse';
import { schemaOf } from './schemas';
import { carrierOf } from './wire';
import { admins, type World } from './world';

/** `SWEEP=deep` sends more, and follows up each extreme that is saved. It takes some minutes. */
const isThorough = process.env.SWEEP === 'deep';

/** What the schema refuses takes the same few steps in every operation, so a seeded few of those are sent. */
const SENT_OF_THE_REFUSED = isThorough ? 10 : 3;

/** Processor time, which a busy machine does not stretch as it does the time on the clock. */
export const MAX_CPU_SECONDS = 3;

function someOf(mutations, { name }) {
  const length = Math.min(SENT_OF_THE_REFUSED, mutations.length);
  const subsets = fc.subarray(mutations, { minLength: length, maxLength: length });
  return fc.sample(subsets, { seed: fc.hash(name), numRuns: 1 })[0];
}

/** Earlier calls may have signed this person out, given them a second step, or used up their attempts. */
async function withFreshAccount(server, caller) {
  for (const table of ['attempts', 'authenticators']) await server.services.database.db.deleteFrom(table).execute();
  if (await caller.auth.me().catch(() => null)) return;
  caller.connection.token = (await server.signIn(caller.address)).connection.token;
}

function faultOf({ status, reply, refusal }, mustBeRefused: boolean): string | null {
  if (status === 200) return mustBeRefused ? 'accepted' : null;
  const isClear = status < 500 && RefusalBody.safeParse(refusal).success && !/undefined|NaN|\[object/.test(reply);
  const isForTheInput = mustBeRefused ? [400, 404].includes(status) : refusal.code !== 'unauthorized' && status !== 429;
  return isClear && isForTheInput ? null : reply;
}

/** Sends an operation malformed and extreme inputs, and lists those that it takes badly. */
export async function sweep(world: World, cases, operation): Promise<string[]> {
  const { server, callers, company } = world;
  const accessCase = cases[operation.name.split('.')[1]];
  // An admin may set the most, so their input gets furthest.
  const caller =
    callers[accessCase.allowed.find((role) => admins.includes(role)) ?? accessCase.allowed[0]] ?? company.admin;
  async function validInput() {
    if (!isRolledBack(operation)) await withFreshAccount(server, caller);
    return (await inputFor(accessCase, caller)) ?? {};
  }
  let valid = await validInput();
  const [taken, refused] = [[], []];
  for (const mutation of mutationsOf(schemaOf(operation), valid))
    (operation.input.safeParse(mutation.apply(valid)).success ? taken : refused).push(mutation);

  const faults = [];
  for (const { label, path, sort, apply } of [...someOf(refused, operation), ...taken]) {
    const started = process.cpuUsage();
    const outcome = await rehearse(server, operation, apply(valid), caller.connection);
    if (process.cpuUsage(started).user > MAX_CPU_SECONDS * 1e6) faults.push(`${label}: slow`);
    const isTyped = carrierOf(operation, valid, path[0]) === 'json';
    const fault = faultOf(outcome, sort === 'malformed' || (sort === 'mistyped' && isTyped));
    if (fault) faults.push(`${label}: ${fault}`);
    if (outcome.status !== 200) continue;
    if (!isRolledBack(operation)) valid = await validInput();
    else if (isThorough && !isRead(operation))
      for (const later of await faultsAfter(world, cases, { operation, input: apply(valid), caller }))
        faults.push(`${label}: ${later}`);
  }
  return faults;
}
