import type { CalendarDay, Shift } from '../calendar';
import type { DayPart } from '../leave';
import { groupBy, indexBy } from '../lists';
import type { Phrase } from '../text';
import { instantAt, MINUTE_MS, type LocalDate, type Minutes } from '../time';
import { timeInto, toStay, type DayClocks, type Stay } from './clocks';
import { longestStay } from './order';
import { leavePartOn, presenceRule, type AttendanceFacts, type Duty, type TimeAway } from './presence';
import { minutesWorked, punctual, punctualityRule, type Punctuality } from './timekeeping';

export const dayStatuses = [
  'present',
  'late',
  'leftEarly',
  'missingClockIn',
  'missingClockOut',
  'absent',
  'leave',
  'trip',
  'holiday',
  'restDay',
  'notYet',
  'notRequired',
  'notEmployed',
] as const;
export type DayStatus = (typeof dayStatuses)[number];

export const dayStatusLabels: Record<DayStatus, Phrase> = {
  present: { id: 'Hadir', en: 'Present' },
  late: { id: 'Terlambat', en: 'Late' },
  leftEarly: { id: 'Pulang cepat', en: 'Left early' },
  missingClockIn: { id: 'Tidak absen masuk', en: 'Missing clock-in' },
  missingClockOut: { id: 'Tidak absen pulang', en: 'Missing clock-out' },
  absent: { id: 'Tidak hadir', en: 'Absent' },
  leave: { id: 'Cuti', en: 'On leave' },
  trip: { id: 'Dinas luar', en: 'Business trip' },
  holiday: { id: 'Hari libur', en: 'Holiday' },
  restDay: { id: 'Hari istirahat', en: 'Rest day' },
  notYet: { id: 'Belum absen', en: 'Not clocked yet' },
  notRequired: { id: 'Tidak wajib absen', en: 'No clocking required' },
  notEmployed: { id: 'Di luar masa kerja', en: 'Not employed' },
};

/** Approved times that replace the recorded ones. A null leaves that end as it was. */
export interface Correction extends DayClocks {
  /** Who approved or entered it. */
  by: string;
}

export interface Verdict extends Punctuality {
  /** The gravest thing to say of the day. Someone both late and gone early is `late`, and has both figures. */
  status: DayStatus;
}

export interface AttendanceDay extends DayClocks, Verdict {
  /** The shift and the holiday. */
  planned: CalendarDay;
  leave: DayPart | null;
  workedMinutes: Minutes | null;
  correctedBy: string | null;
}

/** Like `presenceRule`, it takes the duty, then the day, then the person. */
export function verdictRule(duty: Duty): (day: CalendarDay) => (away: TimeAway, stay: Stay) => Verdict {
  const presenceOn = presenceRule(duty);
  return (day) => {
    const { date, shift, scheduled } = day;
    const [presenceOf, nowMs] = [presenceOn(day), timeInto(date, duty.now)];
    const punctualityOf =
      scheduled && shift && punctualityRule(shift, timeInto(date, instantAt(date, shift.start, duty.zone)));
    return (away, stay) => {
      const presence = presenceOf(away, stay.firstIn !== null || stay.lastOut !== null);
      const came = presence === 'attended';
      const punctuality = came && punctualityOf ? punctualityOf(stay, leavePartOn(away.leave, date)) : punctual;
      return {
        status: came ? attendedStatus(stay, punctuality, shift, nowMs) : presence,
        lateMinutes: punctuality.lateMinutes,
        leftEarlyMinutes: punctuality.leftEarlyMinutes,
      };
    };
  };
}

/** Each day of the calendar with its status and times. `corrections` come oldest first. */
export function attendanceDays(
  facts: AttendanceFacts,
  recorded: readonly DayClocks[],
  corrections: readonly Correction[],
): AttendanceDay[] {
  const verdictOn = verdictRule(facts);
  const recordedByDate = indexBy(recorded, ({ date }) => date);
  const correctionsByDate = groupBy(corrections, ({ date }) => date);

  return facts.calendar.map((planned) => {
    const { date, shift } = planned;
    const ownCorrections = correctionsByDate.get(date) ?? [];
    const clocks = correctedClocks(date, recordedByDate.get(date), ownCorrections);
    const { status, lateMinutes, leftEarlyMinutes } = verdictOn(planned)(facts, toStay(clocks));
    return {
      date,
      planned,
      leave: leavePartOn(facts.leave, date),
      firstIn: clocks.firstIn,
      lastOut: clocks.lastOut,
      workedMinutes: minutesWorked(clocks, shift),
      correctedBy: ownCorrections.at(-1)?.by ?? null,
      status,
      lateMinutes,
      leftEarlyMinutes,
    };
  });
}

/** `corrections` are that day's, oldest first. */
export function correctedClocks(
  date: LocalDate,
  recorded: DayClocks | undefined,
  corrections: readonly DayClocks[],
): DayClocks {
  const firstIn = (corrections.filter((correction) => correction.firstIn).at(-1) ?? recorded)?.firstIn ?? null;
  const lastOut = (corrections.filter((correction) => correction.lastOut).at(-1) ?? recorded)?.lastOut ?? null;
  const closesNothing = firstIn !== null && lastOut !== null && lastOut < firstIn;
  return { date, firstIn, lastOut: closesNothing ? null : lastOut };
}

function attendedStatus(
  { firstIn, lastOut }: Stay,
  punctuality: Punctuality,
  shift: Shift | null,
  nowMs: number,
): DayStatus {
  if (firstIn === null) return 'missingClockIn';
  if (lastOut === null && nowMs - firstIn > longestStay(shift) * MINUTE_MS) return 'missingClockOut';
  if (punctuality.lateMinutes > 0) return 'late';
  return punctuality.leftEarlyMinutes > 0 ? 'leftEarly' : 'present';
}
