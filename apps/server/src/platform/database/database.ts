import pg from 'pg';
import { migrateJobQueue } from '../jobs';
import type { Log } from '../log';
import { StartupError, type Settings } from '../settings';
import { withConnection } from './connect';
import { migrate } from './migrate';
import { queryBuilderOn } from './query-builder';
import { prepareRequestRole } from './request-role';
import { inSnapshot, type Snapshot } from './snapshot';
import type { Db } from './tables';
import { inTransaction } from './transactions';

export interface Database {
  /** Outside a transaction no company is open, so this sees no company's rows. */
  db: Db;
  /** One that is `readOnly` gives its result without waiting for the commit. */
  transaction<Result>(work: (db: Db) => Promise<Result>, options?: { readOnly: boolean }): Promise<Result>;
  snapshot<Result>(work: (snapshot: Snapshot) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const [TEXT_ARRAY, DATE_ARRAY] = [1009, 1182];

// By default a date arrives as midnight in the machine's zone, and a bigint as text.
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, (text) => text);
types.setTypeParser(DATE_ARRAY, types.getTypeParser(TEXT_ARRAY) as never);
types.setTypeParser(TIMESTAMPTZ, (text) => new Date(text).toISOString());
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);

// PostgreSQL's usual page cost and working memory make it scan whole tables, and spill to disk, for a large payroll.
// Starting a parallel worker takes longer than the reads that it would share.
// The keepalives free, within a minute, the locks of a machine that vanished without closing its connections.
const SESSION_SETTINGS = `set timezone = 'UTC'; set datestyle = 'ISO'; set jit = off; set app.all_companies = 'off';
  set random_page_cost = 1.1; set work_mem = '32MB'; set max_parallel_workers_per_gather = 0;
  set tcp_keepalives_idle = 30; set tcp_keepalives_interval = 10; set tcp_keepalives_count = 3;`;

/** Brings the schema up to date, one process at a time, and says which role requests must take. */
function prepare(url: string, migrationsFolder: string, log: Log): Promise<string | null> {
  return withConnection(url, async (client) => {
    await client.query("select pg_advisory_lock(hashtext('cloud-hr:prepare'))");
    await migrateJobQueue(url, log);
    await migrate(url, migrationsFolder);
    return prepareRequestRole(client);
  }).catch((error: unknown) => {
    if (!(error instanceof pg.DatabaseError) || error.code !== '42501') throw error;
    throw new StartupError(
      `The user in DATABASE_URL lacks a privilege (${error.message}): make it the database's owner.`,
    );
  });
}

function openPool(settings: Settings, role: string | null, log: Log, { pipeline }: { pipeline: boolean }): pg.Pool {
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_CONNECTIONS,
    connectionTimeoutMillis: 30_000,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    pipeline,
    types,
    // A statement, since `options` in the address would replace options given here, and the role with them.
    onConnect: async (client) => {
      // A connection dropped in mid-request fails that request; without a listener it would end the process.
      client.on('error', (err) => log.warn({ err }, 'database connection lost'));
      await client.query(`${SESSION_SETTINGS} set role ${role ?? 'none'}`);
    },
  });
  return pool.on('error', () => undefined);
}

export async function openDatabase(settings: Settings, migrationsFolder: string, log: Log): Promise<Database> {
  const role = await prepare(settings.DATABASE_URL, migrationsFolder, log);
  const db = queryBuilderOn(openPool(settings, role, log, { pipeline: true }));
  // A pipelined connection cannot COPY.
  const forSnapshots = openPool(settings, role, log, { pipeline: false });
  return {
    db,
    transaction: (work, options) =>
      options?.readOnly ? db.transaction().setAccessMode('read only').execute(work) : inTransaction(db, log, work),
    snapshot: (work) => inSnapshot(forSnapshots, work),
    close: async () => void (await Promise.all([db.destroy(), forSnapshots.end()])),
  };
}
