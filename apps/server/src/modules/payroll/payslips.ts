import { PayChoices, payroll, type Payslip } from '@cloud-hr/contract/payroll';
import { findBank } from '@cloud-hr/rules/banks';
import { keysOf } from '@cloud-hr/rules/lists';
import { estimateDecember, explainLines } from '@cloud-hr/rules/payroll';
import { addTaxTotals, isLastPeriod, noTaxTotals, slipCoverage, type TaxTotals } from '@cloud-hr/rules/tax';
import { hasAnnualSlip, formatPtkp, taxTreatmentLabels } from '@cloud-hr/rules/taxpayer';
import { joinWordings, type Texts } from '@cloud-hr/rules/text';
import { formatDateRange, periodsBetween, yearOf } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { findLetterhead } from '#modules/companies';
import { readOpenings } from '#modules/compensation';
import { ownedBy, visibleTo } from '#modules/employees';
import { readLaw } from '#modules/law';
import { can, findOne, findPage, implement, type Scope } from '#pipeline';
import { renderPdf } from '#platform/pdf';
import { readEntries } from './gathering/entries';
import { isOnAnnualSlip, salaryMonths, summedTaxTotals } from './gathering/history';
import { payslipDocument } from './payslip-pdf';
import { showError, showWarning } from './problems';

const text = {
  taxStatus: { id: 'Status pajak', en: 'Tax status' },
  bankAccount: { id: 'Rekening', en: 'Bank account' },
  attendance: { id: 'Periode kehadiran', en: 'Attendance period' },
} satisfies Texts;

/** A preview is for those who run payroll. The employee sees the payslip once it is locked. */
function findSlip(scope: Scope, id: string) {
  return findOne(
    scope.db
      .selectFrom('payslips')
      .innerJoin('payrollRuns as run', 'run.id', 'runId')
      .selectAll('payslips')
      .select(['run.payDate', 'run.lockOrder', 'run.facts'])
      .where('payslips.id', '=', id)
      .where(visibleTo(scope, 'payroll', 'payslips.employeeId'))
      .where('run.status', 'in', can(scope, 'payroll.read') ? ['calculated', 'locked'] : ['locked']),
  );
}

type Slip = Awaited<ReturnType<typeof findSlip>>;

async function sumYearTo(scope: Scope, { id, employeeId, period, lockOrder, recipient }: Slip): Promise<TaxTotals> {
  const { from } = slipCoverage(yearOf(period), recipient);
  const wasLockedBefore = sql`(
    select lock_order < coalesce(${lockOrder}, lock_order + 1) from payroll_runs where id = run_id)`;
  // The month of leaving takes back the salary of later months, so its totals must hold that salary too.
  const answersForYear = recipient.exitPeriod === period && hasAnnualSlip(recipient.treatment);
  const { rows } = await sql<TaxTotals>`
    select ${summedTaxTotals} from payslips
    where employee_id = ${employeeId} and period between ${from} and ${answersForYear ? `${yearOf(period)}-12` : period}
      and (period <= ${period} or ${isOnAnnualSlip('payslips.employee_id', 'payslips.period')})
      and (id = ${id} or ${wasLockedBefore})`.execute(scope.db);
  const opening = (await readOpenings(scope, period, [employeeId], { [employeeId]: from })).get(employeeId);
  return rows.reduce(addTaxTotals, opening?.totals ?? noTaxTotals);
}

function particularsOf({ recipient, payee, basis }: Slip): Payslip['particulars'] {
  const { treatment, ptkpStatus, method } = recipient;
  const status = hasAnnualSlip(treatment) ? formatPtkp(ptkpStatus) : taxTreatmentLabels[treatment];
  const bank = payee.bankBic && findBank(payee.bankBic)?.name;
  return [
    { label: text.taxStatus, value: joinWordings([status, method === 'grossUp' && 'Gross-up']) },
    ...(payee.bankAccount
      ? [{ label: text.bankAccount, value: joinWordings([bank, `•••${payee.bankAccount.slice(-4)}`], ' ') }]
      : []),
    ...(basis.window ? [{ label: text.attendance, value: formatDateRange(basis.window) }] : []),
  ];
}

/** The choices that can change this payslip. */
function choicesOffered({ kind, period, recipient, arrears, lines }: Slip): (keyof PayChoices)[] {
  const leaves = kind === 'regular' && recipient.exitPeriod === period;
  const isPartYear = leaves || yearOf(recipient.joinPeriod) === yearOf(period);
  const applies: Record<keyof PayChoices, boolean> = {
    daysWorked: recipient.treatment === 'nonPermanentDaily',
    companyUangPisah: leaves,
    pensionBenefit: leaves,
    pensionEmployerShare: leaves,
    pkwtTax: lines.some(({ working }) => working.kind === 'pkwtCompensation'),
    annualised: isLastPeriod(period, recipient) && isPartYear && !recipient.changesResidence,
    waiveArrears: arrears !== null,
  };
  return keysOf(applies).filter((choice) => applies[choice]);
}

async function previewOf(scope: Scope, slip: Slip): Promise<Payslip['preview']> {
  if (slip.lockOrder !== null) return null;
  const { choices } = (await readEntries(scope, slip.runId, [slip.employeeId]))(slip.employeeId);
  return {
    problems: [
      ...slip.errors.map((error) => showError(error, slip)),
      ...slip.warnings.map((warning) => showWarning(warning, slip)),
    ],
    choices: choices ?? PayChoices.parse({}),
    offered: choicesOffered(slip),
  };
}

async function findPayslip(scope: Scope, id: string): Promise<Payslip> {
  const slip = await findSlip(scope, id);
  const totals = await sumYearTo(scope, slip);
  const isForecast = slip.kind === 'regular' && slip.errors.length === 0;
  return {
    ...slip,
    employee: { ...slip.payee, id: slip.employeeId },
    particulars: particularsOf(slip),
    lines: explainLines(slip.lines, (componentId) => slip.facts?.components[componentId]?.name),
    yearToDate: { taxableGross: totals.gross, oldAgeContributions: totals.oldAgeContributions, pph21: totals.tax },
    decemberEstimate:
      isForecast && (await isYearWhole(scope, slip))
        ? estimateDecember({ ...slip, totals }, await readLaw(scope))
        : null,
    preview: await previewOf(scope, slip),
  };
}

/** Without the earlier months, an estimate would promise a refund that never comes. */
async function isYearWhole({ db }: Scope, { employeeId, period, recipient }: Slip): Promise<boolean> {
  const { from } = slipCoverage(yearOf(period), recipient);
  const own = sql`employee_id = ${employeeId} and period between ${from} and ${period}`;
  const { rows } = await sql<{ months: string }>`
    select ${salaryMonths} as months from payslips where ${own}
    union all select period from opening_months where ${own}`.execute(db);
  return periodsBetween(from, period).every((month) => rows.some(({ months }) => months.includes(month)));
}

export const payslipHandlers = implement(payroll, {
  listPayslips(scope, { employeeId, year, ...paging }) {
    let query = scope.db
      .selectFrom('lockedPayslips')
      .select(['id', 'runId', 'employeeId', 'period', 'kind', 'payDate'])
      .select(['gross', 'deductions', 'bpjsEmployee', 'bpjsEmployer', 'taxableGross', 'pph21', 'net'])
      .where(employeeId ? visibleTo(scope, 'payroll', 'employeeId') : ownedBy(scope, 'employeeId'));
    if (employeeId) query = query.where('employeeId', '=', employeeId);
    if (year) query = query.where('period', 'like', `${year}-%`);
    return findPage(query.orderBy('lockOrder', 'desc').orderBy('id'), paging);
  },

  getPayslip: (scope, { id }) => findPayslip(scope, id),

  async downloadPayslip(scope, { id, language }) {
    const payslip = await findPayslip(scope, id);
    return renderPdf(scope.services.workers, payslipDocument(payslip, await findLetterhead(scope), language));
  },
});
