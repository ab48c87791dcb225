import { callServer } from '@cloud-hr/contract/client';
import { Refusal } from '@cloud-hr/contract/core';
import { vi } from 'vitest';

/**
 * `cases/<area>.ts` exports a function from a fresh world to one case for each operation of the area:
 *
 * - `input`: valid, or a function from the caller to one
 * - `allowed`: the callers for whom it succeeds; all others must be turned away
 * - `sees` (for lists): those of them whose reply mentions the employee
 * - `key`: a key with every scope succeeds where an admin does, unless this is `false`. A list names the further
 *   scopes with which the operation's own is enough.
 */
export const casesByArea = Object.fromEntries(
  Object.entries(import.meta.glob('./cases/*.ts', { eager: true, import: 'default' })).map(([path, cases]) => [
    path.replace(/^.*\/|\.ts$/g, ''),
    cases,
  ]),
);

export const inputFor = async ({ input }, caller) => (typeof input === 'function' ? input(caller) : input);

/** Calls a company's operation and rolls back what it did, so that every caller meets the same records. */
export async function rehearse({ services: { database } }, operation, input, connection) {
  const undo = vi.spyOn(database, 'transaction');
  if (!['public', 'account'].includes(operation.access)) {
    undo.mockImplementation(async (work) => {
      const transaction = await database.db.startTransaction().execute();
      return work(transaction).finally(() => transaction.rollback().execute());
    });
  }
  try {
    return { status: 200, reply: JSON.stringify(await callServer(operation, input, connection)) ?? '' };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { status: error.body.status, reply: error.message, facts: error.body.facts };
  } finally {
    undo.mockRestore();
  }
}
