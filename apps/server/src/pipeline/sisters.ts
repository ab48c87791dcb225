import { enterAs, openCompany } from './companies';
import { systemActor, type Scope } from './scope';

/** For what follows from a transfer that admins of both companies recorded. It asks no role of the present actor. */
export async function inSisterCompany<Result>(
  scope: Scope,
  companyId: string,
  work: (there: Scope) => Promise<Result>,
) {
  const result = await work(await enterAs(scope, companyId, systemActor));
  await openCompany(scope.db, scope.companyId);
  return result;
}
