import { randomInt } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { whileClocking } from '../clocks';
import { anySide } from '../pair';
import type { Scene } from '../site';

/** The reckoning then looks for each clock. */
export const clocking: Scene = async (site, kills) => {
  let [hits, cutOff] = [0, 0];
  while (hits < kills) {
    const side = anySide();
    let killedAt = 0;
    const failedTries = await whileClocking(site, async () => {
      await pause(randomInt(200, 1000));
      killedAt = performance.now();
      await site.pair.kill(side);
    });
    const inFlight = failedTries.filter((began) => began < killedAt).length;
    if (inFlight > 0) hits++;
    cutOff += inFlight;
    await site.pair.restart(side);
  }
  return { 'kills in mid-work': hits, 'clocks cut off and sent again': cutOff };
};
