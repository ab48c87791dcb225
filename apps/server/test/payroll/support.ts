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
