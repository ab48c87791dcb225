import pg from 'pg';

export type Client = Pick<pg.Client, 'query' | 'connection'>;
type Answer = Pick<pg.QueryArrayResult, 'command' | 'rowCount' | 'fields' | 'rows'>;

const NOT_YET_SENT: Answer = { command: '', rowCount: null, fields: [], rows: [] };

const earlierFailures = new WeakSet<object>();

/** Whether PostgreSQL refused a statement that had been held back, and so all that was sent with it. */
export const isEarlierFailure = (error: unknown) => error instanceof pg.DatabaseError && earlierFailures.has(error);

async function sendTogether(client: Client, held: pg.QueryArrayConfig[], last: pg.QueryArrayConfig): Promise<Answer> {
  const { stream } = client.connection;
  stream.cork();
  const earlier = Promise.all(held.map((query) => client.query(query))).catch((error: Error) => {
    earlierFailures.add(error);
    throw error;
  });
  const answer = client.query(last);
  stream.uncork();
  // After one failure the rest only say that the transaction is aborted.
  await Promise.allSettled([earlier, answer]);
  await earlier;
  return answer;
}

/**
 * Gives the function that runs statements on a borrowed connection. In a transaction, one that `canWait` is held back
 * and travels with the next, which saves a round trip. If it fails, that next one throws its error.
 */
export function inFewRoundTrips(client: Client, canWait: (text: string) => boolean) {
  const held: pg.QueryArrayConfig[] = [];
  let isInTransaction = false;
  return (query: pg.QueryArrayConfig): Answer | Promise<Answer> => {
    if (query.text === 'begin') isInTransaction = true;
    if (query.text === 'begin' || (isInTransaction && canWait(query.text))) {
      held.push(query);
      return NOT_YET_SENT;
    }
    // What a rollback would undo is not sent: it could fail, or wait for a lock.
    const earlier = held.splice(0).filter(({ text }) => query.text !== 'rollback' || text === 'begin');
    return earlier.length > 0 ? sendTogether(client, earlier, query) : client.query(query);
  };
}
