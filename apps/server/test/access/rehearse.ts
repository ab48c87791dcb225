import { send, toMessage } from './wire';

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

export const isRolledBack = ({ access }) => !['public', 'account'].includes(access);

/** Calls a company's operation and rolls back what it did, so that every caller meets the same records. */
export async function rehearse({ services: { database } }, operation, input, connection) {
  const { transaction: committing } = database;
  if (isRolledBack(operation)) {
    database.transaction = async (work) => {
      const transaction = await database.db.startTransaction().execute();
      return work(transaction).finally(() => transaction.rollback().execute());
    };
  }
  try {
    return await send(await toMessage(operation, input), connection);
  } finally {
    database.transaction = committing;
  }
}
