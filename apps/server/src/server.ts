import { createAllowances, refuseAsMalformed, serveApi, tasksOf, type Services, type Surroundings } from '#pipeline';
import { openDatabase } from '#platform/database';
import { createHttp, serveProbes, type WebApp } from '#platform/http';
import { openJobQueue, type JobQueue } from '#platform/jobs';
import { createMetrics, type Metrics } from '#platform/metrics';
import { StartupError } from '#platform/settings';
import { createWorkers, type WorkerEntry } from '#platform/workers';
import { modules } from './modules';

/** Where things are, which differs between the source and the build. */
interface Layout {
  migrationsFolder: string;
  workerEntry: WorkerEntry;
  webApp?: WebApp;
}

export interface Server {
  url: string;
  services: Services;
  /** Not started: the entry point decides whether jobs run in the background or on demand. */
  jobs: JobQueue;
  metrics: Metrics;
  /** Answers the requests that have begun, and finishes the running jobs. */
  stop(): Promise<void>;
}

export async function startServer(surroundings: Surroundings, layout: Layout): Promise<Server> {
  const { settings, log } = surroundings;
  const database = await openDatabase(settings, layout.migrationsFolder, log);
  const workers = createWorkers(layout.workerEntry);
  const services = { ...surroundings, database, workers, allowances: createAllowances(settings), modules };

  const jobs = openJobQueue(settings.DATABASE_URL, tasksOf(services), log);
  const metrics = createMetrics(jobs);

  const http = await createHttp(settings, refuseAsMalformed);
  serveProbes(http, { database, metrics, metricsToken: settings.METRICS_TOKEN });
  await serveApi(http, services, metrics);
  await layout.webApp?.(http, settings);
  const url = await http.listen({ host: settings.HOST, port: settings.PORT }).catch((error: Error) => {
    throw new StartupError(`Cannot listen on port ${settings.PORT} (${error.message}): free it, or set PORT.`);
  });

  return {
    url,
    services,
    jobs,
    metrics,
    async stop() {
      await http.close();
      await jobs.close();
      await services.workers.close();
      await database.close();
    },
  };
}
