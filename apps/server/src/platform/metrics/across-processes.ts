import cluster from 'node:cluster';
import { on } from 'node:events';
import { AggregatorRegistry, type Registry } from 'prom-client';

const QUESTION = 'metrics?';
const ANSWER_WITHIN_MS = 8000;

/** In the first process: adds up the figures of all the others, for whichever of them Prometheus reached. */
export function relayMetrics(): void {
  const everyProcess = new AggregatorRegistry();
  cluster.on('message', async (worker, message) => {
    if (message !== QUESTION) return;
    const metrics = await everyProcess.clusterMetrics().catch(() => null);
    if (metrics !== null && worker.isConnected()) worker.send({ metrics });
  });
}

export function shareWithOtherProcesses(registry: Registry): void {
  AggregatorRegistry.setRegistries(registry);
  // Making one is what has this process answer the first.
  new AggregatorRegistry();
}

export async function askEveryProcess(): Promise<string> {
  process.send?.(QUESTION);
  for await (const [{ metrics }] of on(process, 'message', { signal: AbortSignal.timeout(ANSWER_WITHIN_MS) }))
    if (typeof metrics === 'string') return metrics;
  throw new Error('The first process gave no metrics');
}
