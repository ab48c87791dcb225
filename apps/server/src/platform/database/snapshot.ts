import type { RawBuilder } from 'kysely';
import type pg from 'pg';
import { to as copyTo } from 'pg-copy-streams';
import { queryBuilderOn } from './query-builder';
import type { Db } from './tables';

/** The database as of one moment, to read only. */
export interface Snapshot {
  db: Db;
  /** A query's rows under their column names. It takes no parameters, and must be read to its end before any other. */
  csvOf(query: RawBuilder<unknown>): AsyncIterable<Uint8Array>;
}

export async function inSnapshot<Result>(pool: pg.Pool, work: (snapshot: Snapshot) => Promise<Result>) {
  const client = await pool.connect();
  const lent = { query: client.query.bind(client), connection: client.connection, release() {} };
  const db = queryBuilderOn({ connect: async () => lent, end: async () => undefined });
  const csvOf: Snapshot['csvOf'] = (query) =>
    client.query(copyTo(`copy (${query.compile(db).sql}) to stdout (format csv, header)`));
  try {
    await client.query('begin isolation level repeatable read, read only');
    return await work({ db, csvOf });
  } finally {
    // Only closing the connection stops a copy that is under way.
    client.release(true);
  }
}
