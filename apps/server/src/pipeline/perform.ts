import type { Operation } from '@cloud-hr/contract/core';
import type { Db } from '#platform/database';
import { admitToAccount, admitToCompany } from './admission';
import { writeAudit } from './audit';
import { atMostOnce, idempotencyKeyOf } from './idempotency';
import { readInput } from './input';
import { admitKey, presentKey } from './keys';
import type { Endpoint } from './module';
import { demand, type Caller, type PublicScope, type Scope } from './scope';
import type { Services } from './services';
import { allowingSlowWork } from './slow-work';

/** The way of every operation: session or key, membership, permission, input, handler, output, audit row, commit. */
export async function perform(services: Services, endpoint: Endpoint, caller: Caller, given: unknown) {
  const { operation } = endpoint;
  const { access } = operation;
  const arrival = { services, caller, db: services.database.db, now: services.clock.now() };
  if (access === 'public') return handle(endpoint, arrival, readInput(operation, given));
  if (access === 'account') {
    const scope = await admitToAccount(arrival);
    services.allowances.countCall(scope.userId, scope.now);
    return handle(endpoint, scope, readInput(operation, given));
  }

  const apiKey = await presentKey(arrival);
  // After slow work there is a second attempt. It is the same call, with the very same input.
  let input: unknown;
  const attempt = async (db: Db) => {
    const scope = await (apiKey ? admitKey({ ...arrival, db }, apiKey) : admitToCompany({ ...arrival, db }));
    if (!apiKey && !input) services.allowances.countCall(scope.actor.id, scope.now);
    demand(scope, access);
    input ??= acceptInput(scope, operation, given);
    return operation.route.startsWith('GET') ? handle(endpoint, scope, input) : write(endpoint, scope, caller, input);
  };
  return allowingSlowWork(() => services.database.transaction(attempt));
}

function write(endpoint: Endpoint, scope: Scope, caller: Caller, input: unknown): Promise<unknown> {
  const { operation } = endpoint;
  const handleAndAudit = async () => {
    const output = await handle(endpoint, scope, input);
    if (operation.audited ?? true) await writeAudit(scope, operation.name);
    return output;
  };
  const key = idempotencyKeyOf(operation, caller);
  return key ? atMostOnce(scope, { key, operation, input, caller }, handleAndAudit) : handleAndAudit();
}

function acceptInput({ services, actor, now }: Scope, operation: Operation, given: unknown): unknown {
  const input = readInput(operation, given);
  services.allowances.countUploads(actor.id, input, now);
  return input;
}

async function handle(endpoint: Endpoint, scope: PublicScope | Scope, input: unknown): Promise<unknown> {
  // Parsing drops any field that the contract does not list.
  return endpoint.operation.output.parse(await endpoint.handle(scope, input));
}
