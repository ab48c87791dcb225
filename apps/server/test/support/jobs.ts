import { withConnection } from '#platform/database';
import type { TestServer } from './server';

/** Runs SQL as the database's owner, who alone may touch the job queue. */
export const asOwner = ({ services }: TestServer, query: string) =>
  withConnection(services.settings.DATABASE_URL, async (client) => (await client.query(query)).rows);

/** The queue keeps the database's time, which a test cannot set. */
export async function runLaterJobsNow(server: TestServer) {
  await asOwner(
    server,
    'select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) from graphile_worker.jobs',
  );
  await server.jobs.drain();
}
