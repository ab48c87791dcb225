import { datesIn, dayOf, type DateRange, type LocalDate } from '../time';
import { countsAsAttended, leavePartOn, presenceRule, type Duty, type TimeAway } from './presence';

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

/** Counts people on each day of a range within one month. The crews' calendars are of that range. */
export function countTurnout(range: DateRange, crews: readonly Crew<{ clocks: DayBits }>[]): Turnout[] {
  const days = datesIn(range).map((date) => ({ date, attended: 0, onLeave: 0, absent: 0 }));
  for (const { duty, members } of crews) {
    const presenceOn = presenceRule(duty);
    duty.calendar.forEach((day, place) => {
      const [turnout, presenceOf, bit] = [days[place], presenceOn(day), dayBitOf(day.date)];
      if (!turnout) throw new RangeError('The calendar is longer than the range');
      for (const member of members) {
        const presence = presenceOf(member, (member.clocks & bit) !== 0);
        if (countsAsAttended(presence)) turnout.attended++;
        else if (presence !== 'notEmployed' && leavePartOn(member.leave, day.date)) turnout.onLeave++;
        else if (presence === 'absent') turnout.absent++;
      }
    });
  }
  return days;
}
