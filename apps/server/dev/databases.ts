import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { withConnection } from '#platform/database';
import { StartupError } from '#platform/settings';
import { developmentEnvironment } from './environment';

const nameOf = (url: string) => decodeURIComponent(new URL(url).pathname.slice(1));

const onSameServer = (url: string, database: string) => Object.assign(new URL(url), { pathname: database }).href;

export function createDatabaseIfMissing(url: string): Promise<void> {
  return withConnection(onSameServer(url, 'postgres'), async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [nameOf(url)]);
    if (rowCount) return;
    await client
      .query(`create database ${pg.escapeIdentifier(nameOf(url))} template template0 encoding 'UTF8'`)
      .catch((error: pg.DatabaseError) => {
        if (error.code !== '42501') throw error;
        throw new StartupError(
          `The user "${client.user}" may not create databases: run "alter user ${client.user} createdb" in psql.`,
        );
      });
  });
}

/** An empty database on the server that DATABASE_URL names, and an empty folder for its files. */
export async function createThrowawayStore() {
  const url = onSameServer(developmentEnvironment().DATABASE_URL, `cloud_hr_test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(url);
  const folder = await mkdtemp(join(tmpdir(), 'cloud-hr-'));
  return {
    environment: { DATABASE_URL: url, FILES_DIR: folder, S3_URL: '' },
    async remove() {
      await withConnection(onSameServer(url, 'postgres'), (client) => client.query(`drop database ${nameOf(url)}`));
      await rm(folder, { recursive: true });
    },
  };
}

/** Ends every connection to this one database, and says whether new ones may come. */
export function dropConnections(url: string, { mayReconnect }: { mayReconnect: boolean }): Promise<void> {
  const name = nameOf(url);
  return withConnection(onSameServer(url, 'postgres'), async (client) => {
    await client.query(`alter database ${pg.escapeIdentifier(name)} allow_connections ${mayReconnect}`);
    await client.query('select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = user', [
      name,
    ]);
  });
}
