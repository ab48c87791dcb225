import { datesIn, weekdayOf } from '@cloud-hr/rules/time';
import type { Client } from '../../dev/client';

/** Starts a run and calculates it. */
export async function calculateRun(admin: Client, period: string, details = {}) {
  const { id } = await admin.payroll.createRun({ period, ...details });
  return admin.payroll.calculate({ id });
}

/** Locks a run as it now stands. */
export async function lock(admin: Client, { id }: { id: string }) {
  const { revision } = await admin.payroll.getRun({ id });
  return admin.payroll.lock({ id, revision });
}

/** Starts, calculates and locks a run. `details` may hold `inputs` beside those of `createRun`. */
export async function lockRun(admin: Client, period: string, { inputs = [], ...details } = {}) {
  const { id } = await admin.payroll.createRun({ period, ...details });
  if (inputs.length > 0) await admin.payroll.setInputs({ id, inputs });
  const { revision } = await admin.payroll.calculate({ id });
  return admin.payroll.lock({ id, revision });
}

/** One person's payslip in a run, with `amounts` by the English name of each line. */
export async function slipOf(admin: Client, run: { id: string }, employeeId: string) {
  const { items } = await admin.payroll.listRunPayslips({ id: run.id });
  const row = items.find(({ employee }) => employee.id === employeeId);
  if (!row) return undefined;
  const slip = await admin.payroll.getPayslip({ id: row.id });
  const paid = slip.lines.filter(({ section }) => section !== 'benefit');
  return { ...slip, amounts: Object.fromEntries(paid.map(({ name, amount }) => [name.en, amount])) };
}

export const raise = (admin: Client, employeeId: string, effectiveDate: string, newSalary: number) =>
  admin.movements.record({ employeeId, type: 'salaryChange', effectiveDate, newSalary });

export const terminate = (admin: Client, employeeId: string, effectiveDate: string, leavingReason = 'resignation') =>
  admin.movements.record({ employeeId, type: 'termination', effectiveDate, leavingReason });

export const enter = (admin: Client, { id }, employeeId: string, componentId: string, amount: number | null) =>
  admin.payroll.setInputs({ id, inputs: [{ employeeId, componentId, amount }] });

export async function changeSettings(admin: Client, changes: object) {
  await admin.compensation.saveSettings({ ...(await admin.compensation.getSettings()), ...changes });
}

/** A full day on the fingerprint machine, 08.00 to 17.00 WIB. */
export function attend(admin: Client, employeeId: string, dates: string[]) {
  const scans = dates.flatMap((date) => ['01', '10'].map((hour) => ({ employeeId, at: `${date}T${hour}:00:00Z` })));
  return admin.attendance.sendScans({ scans });
}

export const weekdays = (from: string, to: string) => datesIn({ from, to }).filter((date) => weekdayOf(date) <= 5);

export const findingsOf = (slip) =>
  slip.preview.problems.map(({ code }) => code).filter((code) => code !== 'noBankAccount');

export const correctionsOf = (slip) => slip.lines.filter(({ corrects }) => corrects.length > 0);
