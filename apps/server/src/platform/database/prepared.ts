import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Db, Query } from './tables';

/** Each connection keeps every plan, so queries whose text varies must not add to them for ever. */
const MAX_STATEMENTS = 80;

const namesByText = new Map<string, string>();

export const statementNameOf = (text: string): string | undefined => namesByText.get(text);

function nameStatement(text: string): void {
  if (!namesByText.has(text)) namesByText.set(text, `statement_${namesByText.size}`);
}

/** Runs a busy query that has only a few texts as a named statement, which each connection parses and plans once. */
export async function prepared<Row>(db: Db, query: Query<Row>): Promise<Row[]> {
  const compiled = query.compile(db);
  if (namesByText.size < MAX_STATEMENTS) nameStatement(compiled.sql);
  return (await db.executeQuery(compiled)).rows;
}

/** Stands for values that are given later. */
export type Slots<Values> = { [Name in keyof Values]: RawBuilder<Values[Name]> };

class Slot<Name> {
  constructor(readonly name: Name) {}
}

function slotsFor<Values extends object>(values: Values): Slots<Values> {
  return Object.fromEntries(Object.keys(values).map((name) => [name, sql.val(new Slot(name))])) as Slots<Values>;
}

type Build<Values, Row> = (db: Db, slots: Slots<Values>) => Query<Row>;

/** Like `prepared`, for what runs on every request or clock: the query is also built only once. */
export function statement<Values extends object, Row>(build: Build<Values, Row>) {
  const byNames = new Map<string, CompiledQuery<Row>>();
  return async (db: Db, values: Values): Promise<Row[]> => {
    const names = Object.keys(values).join();
    const compiled = byNames.get(names) ?? build(db, slotsFor(values)).compile(db);
    byNames.set(names, compiled);
    nameStatement(compiled.sql);
    const parameters = compiled.parameters.map((one) => (one instanceof Slot ? values[one.name as keyof Values] : one));
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}

const commandTexts = new Set<string>();

export const isCommand = (text: string): boolean => commandTexts.has(text);

/**
 * A `statement` whose answer nobody reads. In a transaction it is sent with the next query or the commit, and runs
 * before it. So that is also where it fails.
 */
export function command<Values extends object>(build: Build<Values, unknown>) {
  const run = statement<Values, unknown>((db, slots) => {
    const query = build(db, slots);
    commandTexts.add(query.compile(db).sql);
    return query;
  });
  return async (db: Db, values: Values): Promise<void> => void (await run(db, values));
}
