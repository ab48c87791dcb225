import { sql } from 'kysely';
import type { Db } from '#platform/database';
import { companyScope, systemActor, type Actor, type BaseScope, type Scope } from './scope';
import type { Services } from './services';

/** From here until the transaction ends, `db` sees this company's rows and no others. Checks nobody's access. */
export async function openCompany(db: Db, companyId: string): Promise<void> {
  await sql`select set_config('app.company_id', ${companyId}, true)`.execute(db);
}

/** Opens the company for an actor whose right to it is already settled. */
export async function enterAs(base: BaseScope, companyId: string, actor: Actor): Promise<Scope> {
  await openCompany(base.db, companyId);
  const company = base.db.selectFrom('companies').select('timeZone').where('id', '=', companyId);
  return companyScope(base, companyId, (await company.executeTakeFirstOrThrow()).timeZone, actor);
}

/** A transaction in a company for work that no request waits on. */
export function inCompany<Result>(services: Services, companyId: string, work: (scope: Scope) => Promise<Result>) {
  return services.database.transaction(async (db) =>
    work(await enterAs({ services, db, now: services.clock.now() }, companyId, systemActor)),
  );
}

export function listCompanyIds({ database }: Services): Promise<string[]> {
  return database.transaction(async (db) => {
    await sql`select set_config('app.listing_companies', 'on', true)`.execute(db);
    return (await db.selectFrom('companies').select('id').execute()).map(({ id }) => id);
  });
}
