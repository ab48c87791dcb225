import pg from 'pg';
import { isCommand } from './prepared';

export type Client = Pick<pg.PoolClient, 'query' | 'connection' | 'release'>;
type Answer = Pick<pg.QueryArrayResult, 'command' | 'rowCount' | 'fields' | 'rows'>;

const NOT_YET_SENT: Answer = { command: '', rowCount: null, fields: [], rows: [] };

/** As Kysely words them. */
const [BEGIN, BEGIN_READING] = ['begin', 'start transaction read only'];
const begins = (text: string) => text === BEGIN || text === BEGIN_READING;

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
 * A borrowed connection that waits for as few answers as it can. A transaction's start and its commands are held back,
 * and travel with the next query, which throws their error. One that could only read is ended after its caller goes on.
 */
export function inFewRoundTrips(client: Client) {
  const held: pg.QueryArrayConfig[] = [];
  const transaction = { begunBy: '', lastQueryWorked: false, isLeftOpen: false };

  async function run(query: pg.QueryArrayConfig): Promise<Answer> {
    const { text } = query;
    if (begins(text)) transaction.begunBy = text;
    if (begins(text) || (transaction.begunBy && isCommand(text))) {
      held.push(query);
      return NOT_YET_SENT;
    }
    transaction.isLeftOpen = text === 'commit' && transaction.begunBy === BEGIN_READING && transaction.lastQueryWorked;
    if (transaction.isLeftOpen) return NOT_YET_SENT;

    // What a rollback would undo is not sent: it could fail, or wait for a lock.
    const earlier = held.splice(0).filter((one) => text !== 'rollback' || begins(one.text));
    transaction.lastQueryWorked = false;
    const answer = await (earlier.length > 0 ? sendTogether(client, earlier, query) : client.query(query));
    transaction.lastQueryWorked = true;
    return answer;
  }

  const endAndRelease = () => client.query('commit').then(() => client.release(), client.release);

  return {
    run,
    release: (isBroken?: boolean) =>
      void (transaction.isLeftOpen ? setImmediate(endAndRelease) : client.release(isBroken)),
  };
}
