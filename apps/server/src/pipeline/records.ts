import { refusals } from '@cloud-hr/contract/core';
import type { Kysely, Selectable, Updateable } from 'kysely';
import type { RevisedRecord, Tables } from '#platform/database';
import type { Scope } from './scope';

/** The query's one row. What the caller may not see is missing in just the same way. */
export async function findOne<Row>(query: { executeTakeFirst(): Promise<Row | undefined> }): Promise<Row> {
  const row = await query.executeTakeFirst();
  if (row === undefined) throw refusals.notFound();
  return row;
}

type Revised = Pick<RevisedRecord, 'revision'>;
type RevisedTable = { [Table in keyof Tables]: Tables[Table] extends Revised ? Table : never }[keyof Tables];

/** Saves an edit, unless the record has changed since the caller read that revision. Returns the row as it was. */
export async function updateRecord<Table extends RevisedTable>(
  scope: Scope,
  table: Table,
  { id, revision, ...changes }: Updateable<Tables[Table]> & { id: string; revision: number },
): Promise<Selectable<Tables[Table]>> {
  // Kysely cannot follow a table name that is a type parameter.
  const db = scope.db as unknown as Kysely<Record<string, { id: string; revision: number }>>;
  const name: string = table;
  const before = await findOne(db.selectFrom(name).selectAll().where('id', '=', id).forNoKeyUpdate());
  if (before.revision !== revision) throw refusals.editedElsewhere();
  await db
    .updateTable(name)
    .set({ ...changes, revision: revision + 1 })
    .where('id', '=', id)
    .execute();
  return before as unknown as Selectable<Tables[Table]>;
}
