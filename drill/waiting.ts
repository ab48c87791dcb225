import { Refusal } from '@cloud-hr/contract/core';
import { setTimeout as pause } from 'node:timers/promises';

const PATIENCE_SECONDS = 240;

export async function until<Found>(what: string, look: () => Promise<Found | false | null | undefined>, everyMs = 100) {
  const deadline = performance.now() + PATIENCE_SECONDS * 1000;
  while (performance.now() < deadline) {
    const found = await look();
    if (found) return found;
    await pause(everyMs);
  }
  throw new Error(`Waited ${PATIENCE_SECONDS} s in vain until ${what}`);
}

/** Null if the call got no answer, or a 5xx: the caller cannot tell whether it took effect. A refusal is thrown. */
export function replyOf<Reply>(call: Promise<Reply>): Promise<Reply | null> {
  return call.catch((error: unknown) => {
    if (error instanceof Refusal && error.body.status < 500) throw error;
    return null;
  });
}

/** Repeats a call until it is answered, as a client does. */
export const insist = <Reply>(call: () => Promise<Reply>) => until('a call was answered', () => replyOf(call()));

export async function secondsFor(work: () => Promise<unknown>): Promise<number> {
  const started = performance.now();
  await work();
  return Math.round((performance.now() - started) / 1000);
}
