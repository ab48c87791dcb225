import { z } from 'zod';
import { pkwtBreaches, pkwtCompensation as compensationFor } from '../../../src/employment';
import { shippedLaw as law } from '../../../src/law';
import { sum } from '../../../src/lists';
import { leavePayout, pensionOffset as offsetOf, severancePay } from '../../../src/severance';
import { addMonths } from '../../../src/time';
import { leavingReasons } from '../../../src/worker';
import { amount, date, pay, runner, UNDATED, wageOf, workDaysPerWeek } from './inputs';

export const pkwtCompensation = runner(
  { ...pay, serviceMonths: amount, startDate: date.optional(), lastDay: date.default(UNDATED) },
  (input) => {
    const { lastDay, serviceMonths, startDate = addMonths(lastDay, -serviceMonths) } = input;
    return { amount: compensationFor(wageOf(input), { from: startDate, to: lastDay }, law).amount };
  },
);

export const pkwtLimits = runner({ terms: z.array(z.strictObject({ startDate: date, lastDay: date })) }, (input) => {
  const terms = input.terms.map(({ startDate, lastDay }) => ({ from: startDate, to: lastDay }));
  const last = terms.at(-1);
  return { lastTermWithinLimits: last && pkwtBreaches(last, terms.slice(0, -1), law).length === 0 };
});

export const severance = runner(
  {
    ...pay,
    reason: z.enum(leavingReasons),
    joinDate: date,
    lastDay: date,
    companyUangPisah: amount,
    unusedLeaveDays: z.number().default(0),
    workDaysPerWeek,
  },
  (input) => {
    const { joinDate, lastDay, unusedLeaveDays: days, workDaysPerWeek: daysPerWeek } = input;
    const wage = wageOf(input);
    const owed = severancePay({ ...input, wage, service: { from: joinDate, to: lastDay } }, law);
    if (!owed) return { error: 'noLegalFigureForReason' };
    const parts = {
      pesangon: owed.pesangon.amount,
      upmk: owed.upmk.amount,
      uangPisah: owed.uangPisah?.amount ?? 0,
      unusedLeavePay: leavePayout({ days, wage, daysPerWeek, lastDay }, law).amount,
    };
    return { ...parts, completedYears: owed.pesangon.working.years, total: sum(Object.values(parts)) };
  },
);

export const pensionOffset = runner(
  { severanceDue: amount, pensionBenefit: amount, employerShareBp: amount },
  ({ severanceDue, pensionBenefit, employerShareBp }) => {
    const fund = { benefit: pensionBenefit, employerShare: employerShareBp };
    const offset = offsetOf(fund, { severanceDue, reason: 'retirement', lastDay: UNDATED }, law);
    return { employerStillOwes: severanceDue - (offset?.amount ?? 0) };
  },
);
