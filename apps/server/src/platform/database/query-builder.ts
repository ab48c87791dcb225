import { CamelCasePlugin, Kysely, PostgresDialect, type PluginTransformResultArgs, type PostgresPool } from 'kysely';
import type pg from 'pg';
import { isCommand, statementNameOf } from './prepared';
import { inFewRoundTrips, type Client } from './round-trips';
import type { Db, Tables } from './tables';

/** Names a result's columns once, where the plugin itself would copy and rename every row. */
class CamelCaseColumns extends CamelCasePlugin {
  override async transformResult({ result }: PluginTransformResultArgs) {
    return result;
  }

  rowsOf({ fields, rows }: Pick<pg.QueryArrayResult, 'fields' | 'rows'>): Record<string, unknown>[] {
    const names = fields.map(({ name }) => this.camelCase(name));
    const blank = Object.fromEntries<unknown>(names.map((name) => [name, null]));
    return rows.map((values) => {
      const row = { ...blank };
      names.forEach((name, column) => (row[name] = values[column]));
      return row;
    });
  }
}

interface Pool {
  connect(): Promise<Client & Pick<pg.PoolClient, 'release'>>;
  end(): Promise<void>;
}

export function queryBuilderOn(pool: Pool): Db {
  const columns = new CamelCaseColumns();
  async function connect() {
    const client = await pool.connect();
    const run = inFewRoundTrips(client, isCommand);
    return {
      release: client.release,
      async query(text: string, values: unknown[]) {
        // Kysely cannot name a statement itself.
        const result = await run({ name: statementNameOf(text), text, values, rowMode: 'array' });
        return { command: result.command, rowCount: result.rowCount, rows: columns.rowsOf(result) };
      },
    };
  }
  const dialect = new PostgresDialect({ pool: { connect, end: () => pool.end() } as unknown as PostgresPool });
  return new Kysely<Tables>({ dialect, plugins: [columns] });
}
