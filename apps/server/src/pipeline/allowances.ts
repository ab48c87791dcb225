import { refusal, refusals } from '@cloud-hr/contract/core';
import { groupDigits } from '@cloud-hr/rules/money';
import { MINUTES_PER_DAY, type Instant, type Minutes } from '@cloud-hr/rules/time';
import type { Settings } from '#platform/settings';

const MEGABYTE = 1024 * 1024;

const tooManyUploads = refusal(
  'tooManyUploads',
  ({ megabytes }: { megabytes: number; retryAfterSeconds: number }) => ({
    id: `Batas unggahan ${groupDigits(megabytes)} MB per hari sudah tercapai. Coba lagi besok.`,
    en: `The limit of ${groupDigits(megabytes)} MB of uploads a day has been reached. Try again tomorrow.`,
  }),
  { status: 429 },
);

/** Adds up what each spender takes in the current window. What would pass `max` is not taken, and gives the wait. */
function createMeter(minutes: Minutes) {
  const length = minutes * 60_000;
  let current = { endsAt: 0, totals: new Map<string, number>() };
  return (spender: string, amount: number, max: number, now: Instant): { retryAfterSeconds: number } | null => {
    const time = Date.parse(now);
    const endsAt = time - (time % length) + length;
    // A slow call can bring the time of the window before, which must not wipe this one's totals.
    if (endsAt > current.endsAt) current = { endsAt, totals: new Map() };
    const total = (current.totals.get(spender) ?? 0) + amount;
    if (total > max) return { retryAfterSeconds: Math.ceil((current.endsAt - time) / 1000) };
    current.totals.set(spender, total);
    return null;
  };
}

/** These stop a runaway client, and need not be exact. So each process counts in memory, and a call costs no write. */
export function createAllowances(settings: Settings) {
  const [takeCalls, takeBytes] = [createMeter(1), createMeter(MINUTES_PER_DAY)];
  return {
    countCall(userId: string, now: Instant): void {
      const wait = takeCalls(userId, 1, settings.USER_CALLS_PER_MINUTE, now);
      if (wait) throw refusals.tooManyAttempts(wait);
    },
    countUploads(actorId: string, input: unknown, now: Instant): void {
      const megabytes = settings.UPLOAD_MEGABYTES_PER_DAY;
      for (const value of Object.values(input ?? {})) {
        const wait = value instanceof Blob && takeBytes(actorId, value.size, megabytes * MEGABYTE, now);
        if (wait) throw tooManyUploads({ ...wait, megabytes });
      }
    },
  };
}

export type Allowances = ReturnType<typeof createAllowances>;
