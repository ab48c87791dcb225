import pg from 'pg';
import { StartupError } from '../settings';

/** One connection as the user in the address, for work at start-up. Failures come back as one sentence. */
export async function withConnection<Result>(url: string, work: (client: pg.Client) => Promise<Result>) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: { code?: string }) => {
    throw new StartupError(whyNotConnected(new URL(url), error.code));
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

function whyNotConnected({ host, username, pathname }: URL, code?: string): string {
  if (code === '28P01' || code === '28000') {
    return `PostgreSQL at ${host} refused the user "${username}": correct DATABASE_URL, or create the user as the README shows.`;
  }
  if (code === '3D000')
    return `PostgreSQL at ${host} has no database "${pathname.slice(1)}": create it, or correct DATABASE_URL.`;
  if (code === '42501')
    return `The user "${username}" may not connect to "${pathname.slice(1)}": make it that database's owner.`;
  return `Cannot connect to PostgreSQL at ${host}: start it, or correct DATABASE_URL.`;
}
