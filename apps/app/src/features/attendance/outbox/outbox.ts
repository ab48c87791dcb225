import { faceRefusals, type AttendanceRecord } from '@cloud-hr/contract/attendance';
import { Refusal } from '@cloud-hr/contract/core';
import { api, failureOf } from '#data';
import type { KeptClock, Services } from '#services';

interface OutboxState {
  /** Oldest first. */
  kept: readonly KeptClock[];
  /** The clock whose first try its owner is watching. Only that one goes as an online clock. */
  liveId: string | null;
  /** What the server made of each clock sent since the app opened. */
  accepted: Readonly<Record<string, AttendanceRecord>>;
}

/** Given for as long as the outbox's owner is signed in. */
interface Owner {
  onAccepted(clock: KeptClock, record: AttendanceRecord): void;
  onFailed(error: unknown, isFinal: boolean): void;
}

// Nobody should stand at the gate for long, while a resend can take its time on a weak signal.
const PATIENCE_MS = { live: 15_000, queued: 60_000 };

/** An ended session, another person's session and a rate limit say nothing about the clock itself. */
const isFinal = (error: unknown): error is Refusal =>
  error instanceof Refusal && !failureOf(error).isPassing && ![401, 403, 429].includes(error.body.status);

/** One user's clocks. Each is stored before it is sent, and they go one at a time, in order. */
export function createOutbox({ backend, clockStore }: Pick<Services, 'backend' | 'clockStore'>, userId: string) {
  const listeners = new Set<() => void>();
  let state: OutboxState = { kept: [], liveId: null, accepted: {} };
  let owner: Owner | null = null;
  let [isSending, isWanted] = [false, false];

  function publish(changes: Partial<OutboxState>) {
    state = { ...state, ...changes };
    for (const listener of listeners) listener();
  }

  async function reload(changes: Partial<OutboxState> = {}) {
    const kept = (await clockStore.list(userId)).sort((a, b) => a.at.localeCompare(b.at));
    publish({ ...changes, kept });
  }

  async function post(clock: KeptClock, isLive: boolean): Promise<AttendanceRecord> {
    const { id, employeeId, companyId, kind, at: deviceTime, fix, resendTicket } = clock;
    const selfie = await clockStore.readSelfie(clock);
    if (!selfie) throw faceRefusals.unreadablePhoto({ cause: 'damaged' });
    const input = { id, employeeId, kind, deviceTime, ...fix, selfie, resendTicket, offlineQueued: !isLive };
    const patience = new AbortController();
    const timer = setTimeout(() => patience.abort(), PATIENCE_MS[isLive ? 'live' : 'queued']);
    return backend
      .call(api.attendance.clock, input, { companyId, signal: patience.signal })
      .finally(() => clearTimeout(timer));
  }

  /** False if it has to wait, and so must those after it. */
  async function send(clock: KeptClock): Promise<boolean> {
    const isLive = clock.id === state.liveId;
    try {
      const record = await post(clock, isLive);
      owner?.onAccepted(clock, record);
      publish({ accepted: { ...state.accepted, [clock.id]: record } });
      await clockStore.remove(clock);
      return true;
    } catch (error) {
      owner?.onFailed(error, isFinal(error));
      const resendTicket = faceRefusals.busy.matches(error) && error.body.facts.resendTicket;
      if (typeof resendTicket === 'string') await clockStore.update({ ...clock, resendTicket });
      if (isFinal(error))
        await clockStore.update({ ...clock, refusal: { code: error.code, message: failureOf(error).message } });
      return isFinal(error);
    } finally {
      await reload(isLive ? { liveId: null } : {});
    }
  }

  async function sendWaiting(): Promise<void> {
    await reload();
    for (const clock of state.kept) if (!clock.refusal && !(owner && (await send(clock)))) return;
  }

  async function flush(): Promise<void> {
    isWanted = true;
    if (isSending) return;
    isSending = true;
    while (isWanted) {
      isWanted = false;
      // If the device's storage fails, the clocks stay where they are until the next try.
      await sendWaiting().catch(() => publish({ liveId: null }));
    }
    isSending = false;
  }

  return {
    flush,
    getState: () => state,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setOwner(next: Owner | null) {
      owner = next;
    },
    /** Resolves once the clock is safe on the device. */
    async submit(clock: KeptClock, selfieUri: string) {
      await clockStore.add(clock, selfieUri);
      const isBehindOthers = state.kept.some(({ id, refusal }) => !refusal && id !== clock.id);
      publish({ liveId: isBehindOthers ? null : clock.id });
      await reload();
      void flush();
    },
    async dismiss(clock: KeptClock) {
      await clockStore.remove(clock);
      await reload();
    },
  };
}

export type Outbox = ReturnType<typeof createOutbox>;
