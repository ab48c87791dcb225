import { isRead, type Operation, type Permission } from '@cloud-hr/contract/core';
import { admitToAccount, admitToCompany } from './admission';
import { writeAudit } from './audit';
import { atMostOnce, idempotencyKeyOf } from './idempotency';
import { readInput } from './input';
import { admitKey, presentKey } from './keys';
import type { Endpoint } from './module';
import { tryQuickRead } from './quick-reads';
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
  return performInCompany(endpoint, arrival, access, given);
}

async function performInCompany(endpoint: Endpoint, arrival: PublicScope, access: Permission, given: unknown) {
  const [{ operation }, { services, caller }] = [endpoint, arrival];
  const apiKey = await presentKey(arrival);
  // There can be a second attempt. It is the same call, with the very same input.
  let [input, isCounted]: [unknown, boolean] = [undefined, apiKey !== null];
  function proceed(scope: Scope): Promise<unknown> {
    if (!isCounted) services.allowances.countCall(scope.actor.id, scope.now);
    isCounted = true;
    demand(scope, access);
    input ??= acceptInput(scope, operation, given);
    return isRead(operation) ? handle(endpoint, scope, input) : write(endpoint, scope, caller, input);
  }

  const quick = apiKey ? null : await tryQuickRead(arrival, operation, proceed);
  if (quick) return quick.output;
  const admit = (scope: PublicScope) => (apiKey ? admitKey(scope, apiKey) : admitToCompany(scope));
  return allowingSlowWork(() => services.database.transaction(async (db) => proceed(await admit({ ...arrival, db }))));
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
