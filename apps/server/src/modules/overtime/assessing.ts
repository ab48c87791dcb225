import { refusals } from '@cloud-hr/contract/core';
import type { OvertimeAssessment } from '@cloud-hr/contract/overtime';
import { overtimeDayKind, type Calendar } from '@cloud-hr/rules/calendar';
import { findRule } from '@cloud-hr/rules/law';
import { groupBy, sumBy } from '@cloud-hr/rules/lists';
import {
  describeOvertimeBreach,
  formatHours,
  hoursOverlap,
  overtimeBreaches,
  overtimeDayKindLabels,
  type OvertimeHours,
} from '@cloud-hr/rules/overtime';
import type { Phrase, Texts } from '@cloud-hr/rules/text';
import { addDays, weekdayOf, type Minutes } from '@cloud-hr/rules/time';
import { findCalendars } from '#modules/calendar';
import { readLaw } from '#modules/law';
import { requestsOf, STANDING } from '#modules/requests';
import type { Scope } from '#pipeline';
import { estimatePay, findPayee } from './estimate';
import { overtimeDays, overtimeOf } from './readers';

const text = {
  inShift: (hours: string) => ({
    id: `Sebagian waktunya berada di dalam jam kerja biasa, pukul ${hours}.`,
    en: `Some of it falls within the normal shift, ${hours}.`,
  }),
  onLeave: { id: 'Ada pengajuan cuti pada tanggal ini.', en: 'There is a leave request for this date.' },
  unpaid: { id: 'Posisi ini tidak mendapat upah lembur.', en: 'This post earns no overtime pay.' },
} satisfies Texts;

/** With its `requestId` once it has been sent. */
type Asked = OvertimeHours & { minutes: Minutes; requestId?: string };

function shiftWarnings(asked: Asked, calendar: Calendar): Phrase[] {
  const shifts = calendar.flatMap(({ date, shift, scheduled }) => (shift && scheduled ? { date, ...shift } : []));
  return shifts.filter((shift) => hoursOverlap(shift, asked)).map((shift) => text.inShift(formatHours(shift)));
}

/** Reads the week around these hours once, and says how they stand for each person among their other overtime. */
export async function assessCrew(scope: Scope, employeeIds: readonly string[], asked: Asked) {
  const { date } = asked;
  const monday = addDays(date, 1 - weekdayOf(date));
  const week = { from: monday, to: addDays(monday, 6) };
  const law = await readLaw(scope);
  const calendars = await findCalendars(scope, employeeIds, { from: addDays(week.from, -1), to: addDays(week.to, 1) });
  const standing = await overtimeOf(scope, { statuses: STANDING, employeeIds, range: week }).execute();
  const others = groupBy(
    standing.filter(({ requestId }) => requestId !== asked.requestId),
    ({ employeeId }) => employeeId,
  );
  const leave = await requestsOf(scope, {
    subject: 'leave',
    statuses: STANDING,
    employeeIds,
    range: { from: date, to: date },
  }).execute();
  // A gap in the tables is payroll's to name. It must not stop someone from asking.
  const tables = [
    'overtimeLimits',
    'overtimeBands',
    'overtimeBaseShare',
    'hoursPerMonth',
    'workingDaysPerMonth',
  ] as const;
  const knownLaw = tables.every((table) => findRule(law, table, monday) && findRule(law, table, week.to)) ? law : null;

  return (employeeId: string) => {
    const calendar = calendars.daysOf(employeeId);
    const day = calendar.find((other) => other.date === date);
    if (!day) throw refusals.notFound();
    const own = others.get(employeeId) ?? [];
    const breaches = knownLaw
      ? overtimeBreaches(overtimeDays<Asked>([...own, asked], calendar), day.daysPerWeek, knownLaw)
      : [];
    const kind = overtimeDayKind(day);
    const concernsIt = ({ code, date: on }: (typeof breaches)[number]) =>
      code === 'overtimeOverDailyLimit' ? on === date : kind === 'workday';
    return {
      law: knownLaw,
      kind,
      daysPerWeek: day.daysPerWeek,
      minutesBefore: sumBy(
        own.filter((other) => other.date === date && other.start < asked.start),
        ({ minutes }) => minutes,
      ),
      warnings: [
        ...breaches.filter(concernsIt).map(describeOvertimeBreach),
        ...shiftWarnings(asked, calendar),
        ...(leave.some((away) => away.employeeId === employeeId) ? [text.onLeave] : []),
      ],
    };
  };
}

export async function assessOvertime(scope: Scope, employeeId: string, asked: Asked): Promise<OvertimeAssessment> {
  const { law, warnings, ...day } = (await assessCrew(scope, [employeeId], asked))(employeeId);
  const payee = await findPayee(scope, employeeId, asked.date);
  return {
    minutes: asked.minutes,
    dayKind: overtimeDayKindLabels[day.kind],
    estimatedPay:
      law && payee.isPaid && payee.isPayVisible ? await estimatePay(scope, payee, { ...asked, ...day }, law) : null,
    warnings: payee.isPaid ? warnings : [...warnings, text.unpaid],
  };
}
