import { contract as api } from '@cloud-hr/contract';
import type { OvertimeInput } from '@cloud-hr/contract/overtime';
import type { Receipt } from '@cloud-hr/contract/trips';
import { defaultSchedule, overtimeDayKind } from '@cloud-hr/rules/calendar';
import { shippedLaw } from '@cloud-hr/rules/law';
import { sumBy } from '@cloud-hr/rules/lists';
import {
  describeOvertimeBreach,
  formatHours,
  overtimeBreaches,
  overtimeDayKindLabels,
  overtimeMinutes,
  overtimePay,
} from '@cloud-hr/rules/overtime';
import { on, wholePage, type Handler } from './handler';
import { calendarOf } from './leave';
import type { Colleague } from './people';
import type { Desk } from './requests';

function assess(hours: OvertimeInput, worker: Colleague, reader: Colleague) {
  const [{ date }, { daysPerWeek }, minutes] = [hours, defaultSchedule, overtimeMinutes(hours)];
  const [kind = 'workday'] = calendarOf({ from: date, to: date }).map(overtimeDayKind);
  const days = [{ date, kind, minutes }];
  const { amount } = overtimePay(
    { days, daysPerWeek, wageOn: () => worker.baseSalary, variableAllowances: 0 },
    shippedLaw,
  );
  return {
    minutes,
    dayKind: overtimeDayKindLabels[kind],
    estimatedPay: reader === worker ? amount : null,
    warnings: overtimeBreaches(days, daysPerWeek, shippedLaw).map(describeOvertimeBreach),
  };
}

export const tripAndOvertimeHandlers = (desk: Desk): Handler[] => [
  on(api.overtime.preview, (hours, { me }) => assess(hours, me, me)),
  on(api.overtime.request, (form, visit) =>
    desk.file(form, { ...form, subject: 'overtime', title: formatHours(form), from: form.date, to: form.date }, visit),
  ),
  on(api.overtime.get, ({ id }, { me }) => assess(desk.find(id).payload as OvertimeInput, desk.find(id).employee, me)),
  on(api.trips.request, (form, visit) =>
    desk.file(form, { ...form, subject: 'trip', title: form.destination, reason: form.purpose }, visit),
  ),
  on(api.trips.get, ({ id }) => {
    const { payload, employee } = desk.find(id);
    const trip = api.trips.request.input.parse(payload);
    return {
      ...trip,
      id,
      employeeId: employee.id,
      advance: trip.advance ?? 0,
      recovered: 0,
      settlement: null,
      canSettle: false,
    };
  }),
  on(api.trips.listUnsettled, () => wholePage([])),
  on(api.trips.claim, (form, visit) =>
    desk.file(
      form,
      { subject: 'claim', title: form.description, reason: null, from: visit.today, to: visit.today },
      visit,
    ),
  ),
  on(api.trips.getClaim, ({ id }) => {
    const receipts = desk.find(id).payload.receipts as Receipt[];
    return {
      tripId: null,
      receipts,
      spent: sumBy(receipts, ({ amount }) => amount),
      perDiem: 0,
      advance: 0,
      paidPeriod: null,
    };
  }),
];
