import assert from 'node:assert/strict';
import { createKiller } from '../kills';
import { anySide } from '../pair';
import { calculate, isWhollyLocked, lock, openNextRun } from '../runs';
import type { Scene } from '../site';

/** A lock happens whole or not at all, and repeating one that happened adds nothing. */
export const locking: Scene = async (site, kills) => {
  const killer = createKiller(site);
  let rolledBack = 0;
  while (killer.hits() < kills) {
    const run = await calculate(site, await openNextRun(site));
    while (killer.hits() < kills) {
      const side = anySide();
      const wasAnswered = await killer.killDuring(side, site.admin(side).payroll.lock(run));
      if (await isWhollyLocked(site, run.id)) break;
      assert(!wasAnswered, 'An acknowledged lock was lost');
      rolledBack++;
    }
    await lock(site, run);
  }
  return { ...killer.counts, 'rolled back whole': rolledBack, 'done but unanswered': kills - rolledBack };
};
