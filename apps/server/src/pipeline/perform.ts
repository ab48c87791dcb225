import { refuseIssues, routeOf } from '@cloud-hr/contract/core';
import { admitToAccount, admitToCompany } from './admission';
import { writeAudit } from './audit';
import type { Endpoint } from './module';
import { demand, type Caller, type PublicScope, type Scope } from './scope';
import type { Services } from './services';

/** The way of every operation: session, membership, permission, input, handler, output, audit row, commit. */
export async function perform(services: Services, endpoint: Endpoint, caller: Caller, input: unknown) {
  const { operation } = endpoint;
  const { access } = operation;
  const arrival = { services, caller, db: services.database.db, now: services.clock.now() };
  if (access === 'public') return handle(endpoint, arrival, input);
  if (access === 'account') return handle(endpoint, await admitToAccount(arrival), input);

  return services.database.transaction(async (db) => {
    const scope = await admitToCompany({ ...arrival, db });
    demand(scope, access);
    const output = await handle(endpoint, scope, input);
    if (operation.audited ?? routeOf(operation).method !== 'GET') await writeAudit(scope, operation.name);
    return output;
  });
}

async function handle(endpoint: Endpoint, scope: PublicScope | Scope, input: unknown): Promise<unknown> {
  const parsed = endpoint.operation.input.safeParse(input ?? {}, { reportInput: true });
  if (!parsed.success) throw refuseIssues(parsed.error.issues);
  // Parsing drops any field that the contract does not list.
  return endpoint.operation.output.parse(await endpoint.handle(scope, parsed.data));
}
