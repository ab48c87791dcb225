import { sql } from 'kysely';
import { timingSafeEqual } from 'node:crypto';
import { setTimeout as after } from 'node:timers/promises';
import type { Database } from '../database';
import { METRICS_TYPE, type Metrics } from '../metrics';
import { hashToken } from '../secrets';
import type { Http } from './http';

const READY_WITHIN_MS = 3000;

function isAnswering({ db }: Database): Promise<boolean> {
  const answer = sql`select`.execute(db).then(Boolean, () => false);
  return Promise.race([answer, after(READY_WITHIN_MS, false, { ref: false })]);
}

interface Probed {
  database: Database;
  metrics: Metrics;
  /** Without one, there is no `/metrics`. */
  metricsToken: string | undefined;
}

/** What a supervisor, a load balancer and Prometheus ask. */
export function serveProbes(http: Http, { database, metrics, metricsToken }: Probed): void {
  http.get('/healthz', () => ({ status: 'ok' }));

  http.get('/readyz', async (_request, reply) =>
    (await isAnswering(database)) ? { status: 'ok' } : reply.code(503).send({ status: 'database unreachable' }),
  );

  http.get('/metrics', async ({ headers: { authorization = '' } }, reply) => {
    if (!metricsToken) return reply.code(404).send();
    if (!timingSafeEqual(hashToken(authorization), hashToken(`Bearer ${metricsToken}`)))
      return reply.code(401).header('www-authenticate', 'Bearer').send();
    return reply.type(METRICS_TYPE).send(await metrics.report());
  });
}
