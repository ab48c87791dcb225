import { createHash } from 'node:crypto';

export const digestOf = (text: string): string => createHash('sha1').update(text).digest('hex');

const asUuid = (digits: string) => digits.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-5$3-8$4-$5');

/**
 * The same in every calculation of a run, so that a link to a preview lasts. It sorts by run and then by person, so a
 * batch adds to one stretch of the index instead of rewriting a page for each payslip.
 */
export function payslipIdOf(runId: string, employeeId: string): string {
  return asUuid(runId.slice(0, 6) + employeeId.slice(0, 6) + digestOf(runId + employeeId));
}

/** What stored corrections call the payslip that a missed month never had. */
export const missedSlipIdOf = (runId: string, employeeId: string): string => asUuid(digestOf(runId + employeeId));
