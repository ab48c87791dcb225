import { datesIn, dayOf, overlapOf, type DateRange, type LocalDate } from '../time';
import { countsAsAttended, leavePartOn, presenceRule, type Duty, type Presence, type TimeAway } from './presence';

/** Some days of one month. The lowest bit is its first day. */
export type DayBits = number & { readonly unit?: 'dayBits' };

export const dayBitOf = (date: LocalDate): DayBits => 1 << (dayOf(date) - 1);

/** People with the same duty. */
export interface Crew<Member> {
  duty: Duty;
  members: (TimeAway & Member)[];
}

export interface Turnout {
  date: LocalDate;
  attended: number;
  /** For all or half of the day, and did not come. */
  onLeave: number;
  absent: number;
}

export const NEVER_AWAY: TimeAway = { leave: [], trips: [] };

/** The days of a range within one month that someone's leave and trips touch. */
function daysAway({ leave, trips }: TimeAway, range: DateRange): DayBits {
  let days = 0;
  for (const { date } of leave) days |= dayBitOf(date);
  for (const trip of trips) {
    const within = overlapOf(trip, range);
    if (within) for (let day = dayOf(within.from); day <= dayOf(within.to); day++) days |= 1 << (day - 1);
  }
  return days;
}

function addTo(turnout: Turnout, presence: Presence, { leave }: TimeAway, people: number): void {
  if (countsAsAttended(presence)) turnout.attended += people;
  else if (presence !== 'notEmployed' && leavePartOn(leave, turnout.date)) turnout.onLeave += people;
  else if (presence === 'absent') turnout.absent += people;
}

function countCrew(days: Turnout[], range: DateRange, { duty, members }: Crew<{ clocks: DayBits }>): void {
  const presenceOn = presenceRule(duty);
  const counters = duty.calendar.map((day, place) => {
    const turnout = days[place];
    if (!turnout) throw new RangeError('The calendar is longer than the range');
    return { turnout, presenceOf: presenceOn(day), bit: dayBitOf(day.date), came: 0, didNot: 0 };
  });
  for (const member of members) {
    const [clocked, away] = [member.clocks, daysAway(member, range)];
    for (const counter of counters) {
      const { bit } = counter;
      if (away & bit) addTo(counter.turnout, counter.presenceOf(member, (clocked & bit) !== 0), member, 1);
      else if (clocked & bit) counter.came++;
      else counter.didNot++;
    }
  }
  // Those who are not away differ only in whether they clocked.
  for (const { turnout, presenceOf, came, didNot } of counters) {
    addTo(turnout, presenceOf(NEVER_AWAY, true), NEVER_AWAY, came);
    addTo(turnout, presenceOf(NEVER_AWAY, false), NEVER_AWAY, didNot);
  }
}

/** Counts people on each day of a range within one month. The crews' calendars are of that range. */
export function countTurnout(range: DateRange, crews: readonly Crew<{ clocks: DayBits }>[]): Turnout[] {
  const days = datesIn(range).map((date) => ({ date, attended: 0, onLeave: 0, absent: 0 }));
  for (const crew of crews) countCrew(days, range, crew);
  return days;
}
