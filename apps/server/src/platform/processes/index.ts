import cluster from 'node:cluster';
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import type { Log } from '../log';
import { relayMetrics } from '../metrics';

/** Under the 30 seconds that most supervisors allow before they kill. */
const STOP_WITHIN_MS = 25_000;
const REPLACE_AFTER_MS = 1000;

export function stopOnSignal(stop: () => Promise<unknown>, log: Log): void {
  let isStopping = false;
  async function stopAndExit() {
    if (isStopping) return;
    isStopping = true;
    log.info('stopping');
    const isClean = await Promise.race([stop().then(() => true), pause(STOP_WITHIN_MS, false)]);
    if (!isClean) log.warn('stopped with work unfinished; its jobs will run again');
    process.exit(isClean ? 0 : 1);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopAndExit);
}

/** Serves in this process, or in several that share its port. One that ends is replaced. */
export async function inProcesses(count: number, serve: () => Promise<void>, log: Log): Promise<void> {
  if (count === 1 || cluster.isWorker) return serve();

  let phase: 'starting' | 'serving' | 'stopping' = 'starting';
  relayMetrics();
  // One goes first, so that a wrong setting is told once and ends the whole.
  cluster.fork().once('listening', () => {
    if (phase === 'stopping') return;
    phase = 'serving';
    for (let started = 1; started < count; started++) cluster.fork();
  });
  cluster.on('exit', (_worker, code, signal) => {
    if (phase === 'starting') process.exit(1);
    if (phase === 'serving') log.error({ code, signal }, 'a server process ended');
    setTimeout(() => phase === 'serving' && cluster.fork(), REPLACE_AFTER_MS);
  });
  stopOnSignal(() => {
    phase = 'stopping';
    const children = Object.values(cluster.workers ?? {}).flatMap((worker) => worker?.process ?? []);
    return Promise.all(children.map((child) => child.kill() && once(child, 'exit')));
  }, log);
}
