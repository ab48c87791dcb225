import type { EnteredAmount, Payslip } from '@cloud-hr/rules/payroll';
import type { Period } from '@cloud-hr/rules/time';
import { randomUUID } from 'node:crypto';
import type { Scope } from '#pipeline';
import { forEachYielding } from '#platform/yielding';
import { forEachBatch } from './batches';
import { gatherOrders } from './gathering/orders';
import { readRunTerms } from './gathering/terms';
import { payslipFor } from './slip-orders';
import type { Run } from './tables';

/** A month's regular pay for these people, as if nothing had been paid in it yet. Stores nothing and checks no access. */
export async function trialPayslips(
  scope: Scope,
  period: Period,
  employeeIds: readonly string[],
  mode: Run['mode'] = 'auto',
  entries = new Map<string, EnteredAmount[]>(),
) {
  const everyone = { kind: 'regular', employeeId: null, thrHoliday: null, thrForEveryone: false } as const;
  const terms = await readRunTerms(scope, { ...everyone, id: randomUUID(), period, mode, isTrial: true });
  const payslips = new Map<string, Payslip>();
  const gather = (batch: string[]) => gatherOrders(scope, terms, batch);
  await forEachBatch(employeeIds, gather, async ({ orders }) => {
    await forEachYielding(orders, (order) => {
      const input = { ...order.input, entered: entries.get(order.employeeId) ?? [] };
      payslips.set(order.employeeId, payslipFor({ ...order, input }, terms.law).slip);
    });
  });
  return payslips;
}
