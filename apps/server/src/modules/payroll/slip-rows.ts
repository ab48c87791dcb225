// Runs on a worker thread too, so it must not import the database or the pipeline.
import type { Law } from '@cloud-hr/rules/law';
import { groupBy } from '@cloud-hr/rules/lists';
import {
  contributionOf,
  employerCostOf,
  sumComponents,
  type PayLine,
  type Payslip,
  type RunFacts,
} from '@cloud-hr/rules/payroll';
import { hasAnnualSlip } from '@cloud-hr/rules/taxpayer';
import { digestOf, payslipIdOf } from './slip-ids';
import { payslipFor, type SlipOrder } from './slip-orders';
import type { StoredSlip } from './tables';

/** Those whose year is settled need a payslip every month. Anyone else gets one only when there is something on it. */
function isWorthKeeping(
  { input, recipient, isRetaxed }: SlipOrder,
  slip: Payslip,
  arrears: readonly PayLine[],
): boolean {
  if (isRetaxed || (input.run.kind === 'regular' && hasAnnualSlip(recipient.treatment))) return true;
  const needsAttention =
    slip.errors.length > 0 || slip.warnings.some(({ code }) => code === 'neverClockedDaily' || code === 'neverClocked');
  return needsAttention || arrears.length > 0 || slip.lines.some(({ amount }) => amount !== 0);
}

/** All that the lock must find unchanged, under the names of the columns. */
function substanceOf(runId: string, order: SlipOrder, slip: Payslip, arrears: readonly PayLine[]) {
  const { taxTotals: totals, lines } = slip;
  const { kind, period } = order.input.run;
  const paysThr = lines.some(({ componentId, working }) => componentId === 'thr' && working.kind !== 'arrears');
  const isFirstThr = paysThr && kind !== 'correction' && !slip.errors.some(({ code }) => code === 'thrAlreadyPaid');
  return {
    id: payslipIdOf(runId, order.employeeId),
    run_id: runId,
    employee_id: order.employeeId,
    org_unit_id: order.orgUnitId,
    location_id: order.locationId,
    period,
    kind,
    gross: slip.gross,
    deductions: slip.deductions,
    bpjs_employee: slip.bpjsEmployee,
    bpjs_employer: slip.bpjsEmployer,
    taxable_gross: slip.taxableGross,
    pph21: slip.pph21,
    net: slip.net,
    employer_cost: employerCostOf(lines),
    salary: totals.salary,
    tax_allowance: totals.taxAllowance,
    other_allowances: totals.otherAllowances,
    honorarium: totals.honorarium,
    insurance: totals.insurance,
    natura: totals.natura,
    bonus: totals.bonus,
    old_age_contributions: totals.oldAgeContributions,
    zakat: totals.zakat,
    tax: totals.tax,
    dtp: totals.dtp,
    final: totals.final,
    final_tax: totals.finalTax,
    days_worked: order.recipient.treatment === 'nonPermanentDaily' ? totals.daysWorked : 0,
    thr_year: isFirstThr ? order.thrYear : null,
    has_natura: lines.some(({ taxLine }) => taxLine === 'natura'),
    reads_from: order.read.from,
    reads_to: order.read.to,
    attendance_to: order.basis.window?.to ?? null,
    missed_months: order.basis.missed?.map((month) => month.period).join(' ') ?? null,
    filing: slip.filing,
    severance_filing: slip.severanceFiling,
    recipient: order.recipient,
    payee: order.payee,
    basis: order.basis,
    errors: slip.errors,
    arrears: arrears.length > 0 ? arrears : null,
    lines,
  };
}

export interface SlipTask {
  companyId: string;
  runId: string;
  orders: SlipOrder[];
  law: Law;
  /** A calculation needs the rows. The lock needs their digests, and the sums that it stores. */
  purpose: 'store' | 'lock';
}

function calculateAll({ runId, orders, law }: SlipTask) {
  const failures: unknown[] = [];
  const slips = orders.flatMap((order) => {
    const { slip, arrears, failure } = payslipFor(order, law);
    if (failure) failures.push(failure);
    if (!isWorthKeeping(order, slip, arrears)) return [];
    const substance = JSON.stringify(substanceOf(runId, order, slip, arrears));
    return { order, lines: slip.lines, warnings: slip.warnings, substance, digest: digestOf(substance) };
  });
  return { slips, failures };
}

/** `rows` is the JSON that the database takes, so that the caller's thread has nothing to encode. */
function store(task: SlipTask) {
  const { slips, failures } = calculateAll(task);
  const rows = slips.map(({ order, warnings, substance, digest }) => {
    const rest = { company_id: task.companyId, digest, warnings, previous_net: order.previousNet };
    return `${substance.slice(0, -1)},${JSON.stringify(rest).slice(1)}`;
  });
  return { rows: rows.join('\n'), sums: sumComponents(slips), failures };
}

/** What the journal and BPJS need of these payslips' lines. */
export function lockedSumsOf(
  slips: readonly (Pick<StoredSlip, 'employeeId' | 'orgUnitId' | 'lines'> & { facts: RunFacts })[],
) {
  const byUnit = [...groupBy(slips, ({ orgUnitId }) => orgUnitId)];
  return {
    unitSums: new Map(byUnit.map(([orgUnitId, own]) => [orgUnitId, sumComponents(own)])),
    contributions: slips.flatMap(({ employeeId, facts, lines }) => {
      const contribution = contributionOf(facts, lines);
      return contribution ? { employeeId, ...contribution } : [];
    }),
  };
}

function lock(task: SlipTask) {
  const { slips, failures } = calculateAll(task);
  const digests = new Map(slips.map(({ order, digest }) => [order.employeeId, digest]));
  const paid = slips.map(({ order: { employeeId, orgUnitId, input }, lines }) => ({
    employeeId,
    orgUnitId,
    lines,
    facts: input.run,
  }));
  return { digests, sums: lockedSumsOf(paid), failures };
}

const purposes = { store, lock };

export type SlipBatch<Purpose extends SlipTask['purpose']> = ReturnType<(typeof purposes)[Purpose]>;

export const makeSlipRows = (task: SlipTask) => purposes[task.purpose](task);
