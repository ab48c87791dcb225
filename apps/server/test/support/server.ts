import { createThrowawayStore } from '../../dev/databases';
import { startRehearsal, type RehearsalOptions } from '../../dev/rehearsal';

/** A Monday. November 2026 has 21 working days and no holiday. */
export const TODAY = '2026-11-02';

/** The real server on a database of its own, which goes when it stops. */
export async function startTestServer(options: Partial<RehearsalOptions> = {}) {
  const store = await createThrowawayStore();
  const environment = { ...store.environment, ...options.environment };
  const server = await startRehearsal({ today: TODAY, ...options, environment });
  return { ...server, stop: () => server.stop().then(store.remove) };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
