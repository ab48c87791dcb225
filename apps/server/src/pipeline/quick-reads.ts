import { isDownload, isRead, type Operation } from '@cloud-hr/contract/core';
import type { Db } from '#platform/database';
import { admitAsBefore, forgetAdmission, lastAdmissionOf } from './admission';
import type { PublicScope, Scope } from './scope';

/** A download is too much work to risk doing twice. */
const onlyReads = (operation: Operation) => isRead(operation) && !isDownload(operation) && !operation.storesWork;

/**
 * Tries a read for someone whom this process has admitted before, with no round trip to admit them or to commit.
 * Null if that is not possible or fails in any way: only the ordinary way may refuse a call.
 */
export async function tryQuickRead(
  arrival: PublicScope,
  operation: Operation,
  read: (scope: Scope) => Promise<unknown>,
) {
  const admission = onlyReads(operation) && lastAdmissionOf(arrival);
  if (!admission) return null;
  const admitAndRead = async (db: Db) => read(await admitAsBefore({ ...arrival, db }, admission));
  try {
    return { output: await arrival.services.database.transaction(admitAndRead, { readOnly: true }) };
  } catch {
    forgetAdmission(admission);
    return null;
  }
}
