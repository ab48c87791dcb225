import cluster from 'node:cluster';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { JobQueue } from '../jobs';
import { askEveryProcess, shareWithOtherProcesses } from './across-processes';

export const METRICS_TYPE = Registry.PROMETHEUS_CONTENT_TYPE;

/** No figure names a company or a person. */
export interface Metrics {
  countCall(call: { operation: string; status: number }, seconds: number): void;
  /** Adds this process's memory, CPU and event loop. They are watched until it ends. */
  watchProcess(): void;
  report(): Promise<string>;
}

export function createMetrics(jobs: JobQueue): Metrics {
  const registry = new Registry();
  const calls = new Histogram({
    name: 'cloud_hr_request_seconds',
    help: 'Time to answer an API call',
    labelNames: ['operation', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10],
    registers: [registry],
  });
  new Gauge({
    name: 'cloud_hr_jobs',
    help: 'Jobs in the queue that all processes share',
    labelNames: ['state'],
    aggregator: 'first',
    registers: [registry],
    async collect() {
      this.reset();
      // The other figures matter most when the database is away.
      const counts = await jobs.count().catch(() => []);
      for (const { state, count } of counts) this.set({ state }, count);
    },
  });
  return {
    countCall: (call, seconds) => calls.observe(call, seconds),
    watchProcess() {
      collectDefaultMetrics({ register: registry });
      if (cluster.isWorker) shareWithOtherProcesses(registry);
    },
    report: () => (cluster.isWorker ? askEveryProcess() : registry.metrics()),
  };
}
