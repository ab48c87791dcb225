import { groupBy } from '../lists';
import type { Phrase } from '../text';
import type { Instant, LocalDate } from '../time';

export const clockKinds = ['in', 'out'] as const;
export type ClockKind = (typeof clockKinds)[number];

export const clockKindLabels: Record<ClockKind, Phrase> = {
  in: { id: 'Absen masuk', en: 'Clock in' },
  out: { id: 'Absen pulang', en: 'Clock out' },
};

/** An accepted clock. One that a reviewer rejected is left out of every rule here. */
export interface ClockRecord {
  kind: ClockKind;
  at: Instant;
  /** The work date: the day its shift starts, in the site's zone. */
  date: LocalDate;
}

/** All that a day's status needs of its records. */
export interface DayClocks {
  date: LocalDate;
  firstIn: Instant | null;
  /** Null too when a later clock-in has reopened the day. */
  lastOut: Instant | null;
}

/** Milliseconds from the start of a work date in UTC. */
export const timeInto = (date: LocalDate, at: Instant): number => Date.parse(at) - Date.parse(date);

/** The same two ends as `timeInto` gives them, which is how a whole company's day is read. */
export interface Stay {
  firstIn: number | null;
  lastOut: number | null;
}

export function toStay({ date, firstIn, lastOut }: DayClocks): Stay {
  const timeOf = (at: Instant | null) => (at === null ? null : timeInto(date, at));
  return { firstIn: timeOf(firstIn), lastOut: timeOf(lastOut) };
}

export function toDayClocks(date: LocalDate, { firstIn, lastOut }: Stay): DayClocks {
  const instantOf = (time: number | null) => (time === null ? null : new Date(Date.parse(date) + time).toISOString());
  return { date, firstIn: instantOf(firstIn), lastOut: instantOf(lastOut) };
}

export function inTimeOrder(records: readonly ClockRecord[]): ClockRecord[] {
  return [...records].sort((a, b) => Number(a.at > b.at) - Number(a.at < b.at));
}

/**
 * The records with corrected times in place of those that they replace, so that someone whose clock-in was entered
 * for them is next offered a clock-out. `corrections` come oldest first.
 */
export function withCorrections<Clock extends ClockRecord>(
  records: readonly Clock[],
  corrections: readonly Clock[],
): Clock[] {
  return corrections.reduce(
    (clocks, correction) => {
      const alike = inTimeOrder(clocks).filter(
        ({ date, kind }) => date === correction.date && kind === correction.kind,
      );
      const replaced = alike.at(correction.kind === 'in' ? 0 : -1);
      return [...clocks.filter((clock) => clock !== replaced), correction];
    },
    [...records],
  );
}

export function summarizeClocks(records: readonly ClockRecord[]): DayClocks[] {
  return [...groupBy(inTimeOrder(records), ({ date }) => date)].map(([date, ofDay]) => {
    const [arrival, last] = [ofDay.find(({ kind }) => kind === 'in'), ofDay.at(-1)];
    return { date, firstIn: arrival?.at ?? null, lastOut: last?.kind === 'out' ? last.at : null };
  });
}
