import type { ClockState } from '@cloud-hr/contract/attendance';
import {
  nextClockKind,
  placeClock,
  summarizeClocks,
  type ClockKind,
  type ClockRecord,
} from '@cloud-hr/rules/attendance';
import type { Instant } from '@cloud-hr/rules/time';
import { useEffect, useReducer } from 'react';
import { useKeptClocks } from './outbox/useOutbox';

const TICK_MS = 5000;

export const deviceNow = (): Instant => new Date().toISOString();

/** What a clock made at this moment would be. Clocks that are still waiting to be sent count as made. */
export function workdayAt(now: Instant, state: ClockState, waiting: readonly ClockRecord[], chosenKind?: ClockKind) {
  const context = { zone: state.zone, calendar: state.days, records: [...state.records, ...waiting] };
  // A clock carries the server's time, which a slow phone has yet to reach.
  const at = context.records.reduce((latest, record) => (record.at > latest ? record.at : latest), now);
  const kind = chosenKind ?? nextClockKind(at, context);
  const placed = placeClock(kind, at, context, state.workplaces);
  const isThatDay = ({ date }: { date: string }) => date === placed.date;
  return {
    ...placed,
    now,
    kind,
    day: state.days.find(isThatDay),
    clocks: summarizeClocks(context.records).find(isThatDay),
  };
}

export type Workday = ReturnType<typeof workdayAt>;

export function useWorkday(state: ClockState, chosenKind?: ClockKind): Workday {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return workdayAt(deviceNow(), state, useKeptClocks().waiting, chosenKind);
}
