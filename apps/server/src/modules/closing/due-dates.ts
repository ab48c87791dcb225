import { closing } from '@cloud-hr/contract/closing';
import { bpjsDueDate } from '@cloud-hr/rules/bpjs';
import { workingDayOnOrAfter } from '@cloud-hr/rules/calendar';
import { findRule } from '@cloud-hr/rules/law';
import { taxDueDates } from '@cloud-hr/rules/tax';
import { addMonths, rangeOfPeriod } from '@cloud-hr/rules/time';
import { findHolidays } from '#modules/calendar';
import { readLaw } from '#modules/law';
import { implement } from '#pipeline';

export const dueDateHandlers = implement(closing, {
  async getDueDates(scope, { period }) {
    const { payment, filing, annualSlips } = taxDueDates(period);
    const holidays = await findHolidays(scope, { from: payment, to: addMonths(filing, 1) });
    // The tax office closes for cuti bersama whether or not the company does.
    const closed = holidays.filter(({ kind }) => kind === 'national' || kind === 'cutiBersama');
    const [law, { from }] = [await readLaw(scope), rangeOfPeriod(period)];
    return {
      taxPayment: workingDayOnOrAfter(payment, closed),
      taxFiling: workingDayOnOrAfter(filing, closed),
      annualSlips,
      kesehatan: findRule(law, 'kesehatanDue', from) && bpjsDueDate('kesehatan', period, law),
      ketenagakerjaan: findRule(law, 'ketenagakerjaanDue', from) && bpjsDueDate('jht', period, law),
    };
  },
});
