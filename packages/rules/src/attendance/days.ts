import type { CalendarDay, Shift } from '../calendar';
import type { DayPart } from '../leave';
import { groupBy, indexBy } from '../lists';
import type { Phrase } from '../text';
import type { Instant, LocalDate, Minutes } from '../time';
import type { DayClocks } from './clocks';
import { mayStillBeAtWork } from './order';
import { leavePartOn, presenceRule, type AttendanceFacts } from './presence';
import { minutesWorked, punctual, punctualityOf, type Punctuality } from './timekeeping';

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

export interface AttendanceDay extends DayClocks, Punctuality {
  /** The shift and the holiday. */
  planned: CalendarDay;
  /** The gravest thing to say of the day. Someone both late and gone early is `late`, and has both figures. */
  status: DayStatus;
  leave: DayPart | null;
  workedMinutes: Minutes | null;
  correctedBy: string | null;
}

/** Each day of the calendar with its status and times. `corrections` come oldest first. */
export function attendanceDays(
  facts: AttendanceFacts,
  recorded: readonly DayClocks[],
  corrections: readonly Correction[],
): AttendanceDay[] {
  const presenceOn = presenceRule(facts);
  const recordedByDate = indexBy(recorded, ({ date }) => date);
  const correctionsByDate = groupBy(corrections, ({ date }) => date);

  return facts.calendar.map((planned) => {
    const { date, shift, scheduled } = planned;
    const ownCorrections = correctionsByDate.get(date) ?? [];
    const clocks = correctedClocks(date, recordedByDate.get(date), ownCorrections);
    const leave = leavePartOn(facts.leave, date);
    const presence = presenceOn(planned, clocks.firstIn !== null || clocks.lastOut !== null);
    const wasDue = presence === 'attended' && scheduled && shift !== null;
    const punctuality = wasDue ? punctualityOf(clocks, shift, leave, facts.zone) : punctual;
    return {
      date,
      planned,
      status: presence === 'attended' ? attendedStatus(clocks, punctuality, shift, facts.now) : presence,
      leave,
      firstIn: clocks.firstIn,
      lastOut: clocks.lastOut,
      lateMinutes: punctuality.lateMinutes,
      leftEarlyMinutes: punctuality.leftEarlyMinutes,
      workedMinutes: minutesWorked(clocks, shift),
      correctedBy: ownCorrections.at(-1)?.by ?? null,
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

function attendedStatus(clocks: DayClocks, punctuality: Punctuality, shift: Shift | null, now: Instant): DayStatus {
  if (!clocks.firstIn) return 'missingClockIn';
  if (!clocks.lastOut && !mayStillBeAtWork(clocks.firstIn, now, shift)) return 'missingClockOut';
  if (punctuality.lateMinutes > 0) return 'late';
  return punctuality.leftEarlyMinutes > 0 ? 'leftEarly' : 'present';
}
