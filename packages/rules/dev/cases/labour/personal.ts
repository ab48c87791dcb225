import { z } from 'zod';
import {
  observedHolidays,
  scheduleCalendar,
  shippedHolidays,
  standardSchedules,
  thrHolidayIn,
} from '../../../src/calendar';
import { shippedLaw as law } from '../../../src/law';
import { countLeaveDays, leaveDaysIn, standardLeaveTypes } from '../../../src/leave';
import { thrDueDate, thrPay } from '../../../src/thr';
import { addMonths, yearOf } from '../../../src/time';
import { readNik, religions } from '../../../src/worker';
import { amount, date, pay, runner, UNDATED, wageOf, workDaysPerWeek } from './inputs';

export const thr = runner(
  {
    ...pay,
    year: z.int().default(yearOf(UNDATED)),
    religion: z.enum(religions).default('islam'),
    contract: z.enum(['pkwtt', 'pkwt']).default('pkwtt'),
    serviceMonths: amount,
    joinDate: date.optional(),
    lastDay: date.nullable().default(null),
    monthlyEarnings: z.array(z.int()).optional(),
  },
  (input) => {
    const holiday = thrHolidayIn(shippedHolidays, input.year, input.religion)?.date;
    if (!holiday) return { error: 'noHolidayForYear' };
    const { lastDay, joinDate: serviceFrom = addMonths(holiday, -input.serviceMonths) } = input;
    const wages = input.monthlyEarnings ?? [wageOf(input)];
    const owed = thrPay({ holiday, serviceFrom, lastDay, fixedTerm: input.contract === 'pkwt', wages }, law);
    return { amount: owed?.amount ?? 0, payBy: thrDueDate(holiday, law) };
  },
);

export const annualLeaveDays = runner(
  { from: date, to: date, workDaysPerWeek, observesCutiBersama: z.boolean().default(false) },
  (input) => {
    const holidays = observedHolidays(shippedHolidays, input);
    const calendar = scheduleCalendar(standardSchedules[input.workDaysPerWeek], input, holidays);
    return { daysCharged: countLeaveDays(leaveDaysIn(input, calendar, standardLeaveTypes.annual)) };
  },
);

export const nik = runner({ nik: z.string() }, (input) => {
  const facts = readNik(input.nik);
  return { accepted: facts !== null, ...facts };
});
