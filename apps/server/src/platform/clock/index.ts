import type { Instant } from '@cloud-hr/rules/time';

export interface Clock {
  now(): Instant;
}

export const systemClock: Clock = { now: () => new Date().toISOString() };
