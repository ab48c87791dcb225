import { randomInt } from 'node:crypto';
import type { Environment } from '../apps/server/src/platform/settings';
import { startProduction } from '../bench/production';

export const sides = ['left', 'right'] as const;
export type Side = (typeof sides)[number];

export const anySide = (): Side => (randomInt(2) ? 'left' : 'right');

/** Two production processes on one database, which knows their connections by their side. */
export async function startPair(environment: Environment) {
  const start = (side: Side) => startProduction({ ...environment, PROCESSES: '1', PGAPPNAME: side });
  const servers = { left: await start('left'), right: await start('right') };
  return {
    urlOf: (side: Side) => servers[side].url,
    kill: (side: Side) => servers[side].stop('SIGKILL'),
    /** What a supervisor does, and all the help that a process gets. */
    restart: async (side: Side) => void (servers[side] = await start(side)),
    stop: () => Promise.all(sides.map((side) => servers[side].stop())),
  };
}
