import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Db, Query } from './tables';

/** Each connection keeps every plan, so a query whose text varies after all must not add to them for ever. */
const MAX_STATEMENTS = 200;

const namesByText = new Map<string, string>();

export const statementNameOf = (text: string): string | undefined => namesByText.get(text);

async function runNamed<Row>(db: Db, compiled: CompiledQuery<Row>): Promise<Row[]> {
  if (!namesByText.has(compiled.sql) && namesByText.size < MAX_STATEMENTS)
    namesByText.set(compiled.sql, `statement_${namesByText.size}`);
  return (await db.executeQuery(compiled)).rows;
}

/** Runs a busy query that has only a few texts as a named statement, which each connection parses and plans once. */
export function prepared<Row>(db: Db, query: Query<Row>): Promise<Row[]> {
  return runNamed(db, query.compile(db));
}

/** Stands for values that are given later. */
export type Slots<Values> = { [Name in keyof Values]: RawBuilder<Values[Name]> };

class Slot<Name> {
  constructor(readonly name: Name) {}
}

function slotsFor<Values extends object>(values: Values): Slots<Values> {
  return Object.fromEntries(Object.keys(values).map((name) => [name, sql.val(new Slot(name))])) as Slots<Values>;
}

/** Like `prepared`, for what runs on every request or clock: the query is also built only once. */
export function statement<Values extends object, Row>(build: (db: Db, slots: Slots<Values>) => Query<Row>) {
  const byNames = new Map<string, CompiledQuery<Row>>();
  return (db: Db, values: Values): Promise<Row[]> => {
    const names = Object.keys(values).join();
    const compiled = byNames.get(names) ?? build(db, slotsFor(values)).compile(db);
    byNames.set(names, compiled);
    const parameters = compiled.parameters.map((one) => (one instanceof Slot ? values[one.name as keyof Values] : one));
    return runNamed(db, { ...compiled, parameters });
  };
}
