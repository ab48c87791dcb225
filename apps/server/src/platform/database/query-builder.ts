import { Kysely, type PostgresPool } from 'kysely';
import { rowsOf, SnakeCaseDialect } from './column-names';
import { statementNameOf } from './prepared';
import { inFewRoundTrips, type Client } from './round-trips';
import type { Db, Tables } from './tables';

interface Pool {
  connect(): Promise<Client>;
  end(): Promise<void>;
}

export function queryBuilderOn(pool: Pool): Db {
  async function connect() {
    const { run, release } = inFewRoundTrips(await pool.connect());
    return {
      release,
      async query(text: string, values: unknown[]) {
        // Kysely cannot name a statement itself.
        const result = await run({ name: statementNameOf(text), text, values, rowMode: 'array' });
        return { command: result.command, rowCount: result.rowCount, rows: rowsOf(result) };
      },
    };
  }
  const dialect = new SnakeCaseDialect({ pool: { connect, end: () => pool.end() } as unknown as PostgresPool });
  return new Kysely<Tables>({ dialect });
}
