import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import pg from 'pg';

async function readMigrations(folder: string): Promise<Record<string, Migration>> {
  const migration = (name: string): Migration => ({
    async up(db) {
      await sql.raw(await readFile(join(folder, name), 'utf8')).execute(db);
    },
  });
  return Object.fromEntries((await readdir(folder)).map((name) => [name, migration(name)]));
}

/** Applies the folder's new SQL files in name order, all in one transaction. */
export async function migrate(url: string, folder: string): Promise<void> {
  const pool = new pg.Pool({
    connectionString: url,
    max: 1,
    // Row security would otherwise hide every row from a migration that changes data.
    onConnect: (client) => client.query("set app.all_companies = 'on'"),
  });
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: () => readMigrations(folder) },
  }).migrateToLatest();
  await db.destroy();
  if (error) throw error;
}
