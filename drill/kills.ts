import { setTimeout as pause } from 'node:timers/promises';
import type { Side } from './pair';
import type { Site } from './site';
import { replyOf } from './waiting';

/** Kills at a random moment of some work. It reaches later after each hit and sooner after each miss, to cover it all. */
export function createKiller({ pair }: Site) {
  const counts = { 'kills in mid-work': 0, 'more kills just after it': 0 };
  let reachMs = 800;

  /** `wasCutShort` is asked while the process is dead. */
  async function kill(side: Side, wasCutShort: () => Promise<boolean>): Promise<boolean> {
    await pause(Math.random() * reachMs);
    await pair.kill(side);
    const isHit = await wasCutShort();
    counts[isHit ? 'kills in mid-work' : 'more kills just after it']++;
    reachMs *= isHit ? 1.2 : 0.6;
    await pair.restart(side);
    return isHit;
  }

  return {
    counts,
    kill,
    hits: () => counts['kills in mid-work'],
    /** Says whether the call was answered before its process died. */
    async killDuring(side: Side, call: Promise<unknown>): Promise<boolean> {
      const reply = replyOf(call);
      const [isHit] = await Promise.all([kill(side, async () => (await reply) === null), reply]);
      return !isHit;
    },
  };
}
