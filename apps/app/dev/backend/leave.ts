import { contract as api } from '@cloud-hr/contract';
import { refuseLeave, type LeaveDates } from '@cloud-hr/contract/leave';
import type { RequestStatus } from '@cloud-hr/contract/requests';
import { defaultSchedule, scheduleCalendar, shippedHolidays } from '@cloud-hr/rules/calendar';
import {
  chargesByYear,
  checkLeave,
  countLeaveDays,
  entriesDue,
  formatLeaveDays,
  leaveBalance,
  leaveDaysIn,
  leaveStatement,
  standardLeaveTypes,
  takenEntry,
  withEntries,
} from '@cloud-hr/rules/leave';
import { joinWordings } from '@cloud-hr/rules/text';
import { overlapOf, rangeOfPeriod, yearOf, type DateRange, type LocalDate } from '@cloud-hr/rules/time';
import { on, wholePage, type Handler, type Visit } from './handler';
import { colleagues, newId, type Colleague } from './people';
import type { Desk } from './requests';

const { annual: policy } = standardLeaveTypes;
const annual = {
  ...policy,
  id: newId(),
  standardCode: 'annual',
  annualQuota: policy.quota.days,
  paid: true,
  archived: false,
  revision: 0,
};

export const calendarOf = (range: DateRange) => scheduleCalendar(defaultSchedule, range, shippedHolidays);

const daysIn = (span: LeaveDates) => leaveDaysIn(span, calendarOf(span), policy);

export function leaveHandlers(desk: Desk): Handler[] {
  const leaveWith = (...statuses: RequestStatus[]) =>
    desk
      .all()
      .filter(({ subject, status }) => subject === 'leave' && statuses.includes(status))
      .map((request) => ({ ...request, ...(request.payload as LeaveDates), requestId: request.id }));
  const awayDuring = (range: DateRange) => leaveWith('pending', 'approved').filter((leave) => overlapOf(leave, range));

  function accountOf(person: Colleague, today: LocalDate, year: number) {
    const chargesOf = (status: RequestStatus) =>
      leaveWith(status).flatMap((leave) => (leave.employee === person ? chargesByYear(daysIn(leave)) : []));
    const account = {
      quota: policy.quota,
      serviceFrom: person.joinDate,
      entries: chargesOf('approved').map(takenEntry),
      pending: chargesOf('pending'),
    };
    return withEntries(account, entriesDue(account, today, year));
  }

  function balancesFor(span: LeaveDates, person: Colleague, today: LocalDate) {
    const account = accountOf(person, today, yearOf(span.to));
    return chargesByYear(daysIn(span)).map(({ date, days }) => ({
      year: yearOf(date),
      charged: days,
      ...leaveBalance(account, yearOf(date)),
    }));
  }

  function refusalOf(span: LeaveDates, { me, today }: Visit) {
    const booked = awayDuring(span).filter(({ employee }) => employee === me);
    const applicant = { ...accountOf(me, today, yearOf(span.to)), sex: null, calendar: calendarOf(span), booked };
    const problem = checkLeave({ span, leaveTypeId: annual.id, policy }, applicant);
    return problem && refuseLeave(problem, span);
  }

  return [
    on(api.leave.listTypes, () => [annual]),
    on(api.leave.balances, ({ employeeId, year: chosen }, { me, today }) => {
      const [person, year] = [colleagues.find(({ id }) => id === employeeId) ?? me, chosen ?? yearOf(today)];
      return [
        { leaveTypeId: annual.id, name: annual.name, ...leaveStatement(accountOf(person, today, year), year, today) },
      ];
    }),
    on(api.leave.listBalances, ({ year }, { today }) =>
      wholePage(
        colleagues.map((employee) => ({ employee, ...leaveStatement(accountOf(employee, today, year), year, today) })),
      ),
    ),
    on(api.leave.preview, (span, visit) => ({
      days: countLeaveDays(daysIn(span)),
      holidays: calendarOf(span).flatMap(({ holiday, shift }) => (shift && holiday) ?? []),
      left: balancesFor(span, visit.me, visit.today).map(({ year, available, charged }) => ({
        year,
        days: available - charged,
      })),
      problem: refusalOf(span, visit)?.body.message ?? null,
    })),
    on(api.leave.request, (form, visit) => {
      const refusal = refusalOf(form, visit);
      if (refusal && !form.asDraft) throw refusal;
      const title = joinWordings([annual.name, formatLeaveDays(countLeaveDays(daysIn(form)))]);
      return desk.file(form, { ...form, subject: 'leave', title }, visit);
    }),
    on(api.leave.get, ({ id }, { today }) => {
      const { status, employee, payload } = desk.find(id);
      const span = payload as LeaveDates;
      return {
        ...span,
        id,
        status,
        days: countLeaveDays(daysIn(span)),
        balances: balancesFor(span, employee, today),
        othersAway: null,
      };
    }),
    on(api.leave.listAway, (range) => wholePage(awayDuring(range))),
    on(api.leave.teamCalendar, ({ period }) =>
      calendarOf(rangeOfPeriod(period)).map(({ date, holiday, scheduled }) => {
        const away = scheduled ? awayDuring({ from: date, to: date }) : [];
        return {
          date,
          holiday: holiday?.name ?? null,
          count: away.length,
          people: away.map((leave) => ({ ...leave, name: leave.employee.fullName })),
        };
      }),
    ),
  ];
}
