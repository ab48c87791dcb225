import pg from 'pg';
import type { Log } from '../log';
import { isEarlierFailure } from './round-trips';
import type { Db } from './tables';

type Undo = () => Promise<void>;

const undosOf = new WeakMap<Db, Undo[]>();

/**
 * Undoes something outside the database, once the transaction `db` is known not to have committed.
 * If the outcome is unknown, as when the answer to a commit is lost, it does not run.
 * Nor does it for a savepoint, or for a transaction that `inTransaction` did not begin.
 */
export function afterRollback(db: Db, undo: Undo): void {
  undosOf.get(db)?.push(undo);
}

/** A deferred constraint, a serialization failure or a deadlock. Any other error can come after the commit took hold. */
const isRefusedCommit = (error: unknown) =>
  error instanceof pg.DatabaseError && /^(23...|40001|40P01)$/.test(error.code ?? '');

export async function inTransaction<Result>(pool: Db, log: Log, work: (db: Db) => Promise<Result>): Promise<Result> {
  const undos: Undo[] = [];
  const commit = { wasSent: false };
  try {
    return await pool.transaction().execute(async (db) => {
      undosOf.set(db, undos);
      const result = await work(db);
      commit.wasSent = true;
      return result;
    });
  } catch (error) {
    if (!commit.wasSent || isEarlierFailure(error) || isRefusedCommit(error))
      for (const undo of undos) await undo().catch((err: unknown) => log.error({ err }, 'not undone after a rollback'));
    throw error;
  }
}
