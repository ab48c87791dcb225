import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';

type PoolOptions = NonNullable<ConstructorParameters<typeof Piscina>[0]>;

/** Says how to start the entry `src/workers/<name>`, which differs between the source and the build. */
export type WorkerEntry = (name: string) => Pick<PoolOptions, 'filename' | 'workerData'>;

export interface Workers {
  /** The threads of one entry. They start on first use and end after a minute without work. */
  pool<Task extends (input: never) => unknown>(
    name: string,
    options?: PoolOptions,
  ): Piscina<Parameters<Task>[0], Awaited<ReturnType<Task>>>;
  close(): Promise<void>;
}

export function createWorkers(entry: WorkerEntry): Workers {
  const pools = new Map<string, Piscina>();
  const defaults = { minThreads: 0, maxThreads: Math.ceil(availableParallelism() / 2), idleTimeout: 60_000 };
  return {
    pool(name, options) {
      const pool = pools.get(name) ?? new Piscina({ ...defaults, ...options, ...entry(name) });
      pools.set(name, pool);
      return pool;
    },
    async close() {
      await Promise.all([...pools.values()].map((pool) => pool.destroy()));
    },
  };
}
