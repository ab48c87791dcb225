import type { CompiledQuery, PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import type { Db } from './tables';

/** Each connection keeps every plan, so a query whose text varies after all must not add to them for ever. */
const MAX_STATEMENTS = 200;

const namesByText = new Map<string, string>();

/** Runs a busy query of fixed text as a named statement, which each connection parses and plans only once. */
export async function prepared<Row>(db: Db, query: { compile(db: Db): CompiledQuery<Row> }): Promise<Row[]> {
  const compiled = query.compile(db);
  if (!namesByText.has(compiled.sql) && namesByText.size < MAX_STATEMENTS)
    namesByText.set(compiled.sql, `statement_${namesByText.size}`);
  return (await db.executeQuery(compiled)).rows;
}

/** Kysely cannot name a statement, so the pool that it is given does. */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) => client.query({ name: namesByText.get(text), text, values });
      return { query: query as unknown as PostgresPoolClient['query'], release: client.release };
    },
    end: () => pool.end(),
  };
}
