import type { EarlierEmployer } from '@cloud-hr/contract/compensation';
import { checkMonths, type PayslipError, type PayslipWarning, type TaxFacts } from '@cloud-hr/rules/payroll';
import { isLastPeriod, type Recipient } from '@cloud-hr/rules/tax';
import { becomesNonResidentIn, hasAnnualSlip, statusEndIn, treatmentIn } from '@cloud-hr/rules/taxpayer';
import { addPeriods, periodOf, yearOf } from '@cloud-hr/rules/time';
import type { Tally } from '#modules/attendance';
import { readEarlierEmployers } from '#modules/compensation';
import type { Scope } from '#pipeline';
import type { SlipOrder } from '../slip-rows';
import type { SlipBasis } from '../tables';
import { readDues } from './dues';
import { daysRead, readEarnings } from './earnings';
import { readPayables, type Payable } from './payables';
import { thrHolidayOf } from './population';
import { readMissedPay, readRechecks } from './rechecks';
import type { RunTerms } from './terms';

function recipientOf(
  { period, employeeId }: RunTerms['run'],
  { person, history, choices }: Payable,
  earlier: EarlierEmployer | undefined,
): Recipient {
  // A correction for everyone taxes each as its month did, so that a change of method since then does not reach back.
  const { method = person.taxMethod, treatyRate = person.treatyRate } = (employeeId ? null : history.taxedAs) ?? {};
  const [treatment, year] = [treatmentIn(period, person), yearOf(period)];
  const endsResidence = person.leavingReason === 'death' || becomesNonResidentIn(year, person);
  return {
    treatment,
    ptkpStatus: person.ptkpStatus,
    method,
    hasTaxId: person.hasTaxId,
    treatyRate,
    joinPeriod: history.yearStart && hasAnnualSlip(treatment) ? history.yearStart : periodOf(person.joinDate),
    exitPeriod: person.endDate && periodOf(person.endDate),
    statusEndPeriod: statusEndIn(year, person),
    annualised: endsResidence || history.wasAnnualised || Boolean(choices?.annualised),
    previousEmployer: earlier ? { net: earlier.net, tax: earlier.tax, months: earlier.months } : null,
  };
}

function taxFactsOf({ run }: RunTerms, { history, choices }: Payable, recipient: Recipient): TaxFacts {
  return {
    recipient,
    earlierRuns: history.earlierRuns,
    earlierMonths: history.earlierMonths,
    earlierSeverance: history.earlierSeverance,
    naturaGivenEarlier: history.naturaGivenEarlier,
    salaryStillDue: (run.kind === 'thr' || run.kind === 'bonus') && !history.isSalaryPaid,
    daysWorked: choices?.daysWorked ?? undefined,
  };
}

function errorsBeyondSlip(
  { run }: RunTerms,
  payable: Payable,
  recipient: Recipient,
  thrYear: number,
  earlier?: EarlierEmployer,
) {
  const errors: PayslipError[] = [];
  const entersThr = payable.entered.some(({ componentId, amount }) => componentId === 'thr' && amount !== 0);
  if (entersThr && run.kind !== 'correction' && payable.history.thrYears.includes(thrYear))
    errors.push({ code: 'thrAlreadyPaid', year: thrYear });
  if (earlier?.origin === 'awaited' && run.kind === 'regular' && isLastPeriod(run.period, recipient))
    errors.push({ code: 'earlierEmployerAwaited', name: earlier.name });
  return errors;
}

function attendanceWarnings({ payBasis }: SlipBasis, tally: Tally, pending: number): PayslipWarning[] {
  const counts = [
    { code: 'neverClocked', count: tally.neverClocked ? tally.absentDates.length + tally.halfAbsentDates.length : 0 },
    { code: 'pendingRequests', count: pending },
    { code: 'unreviewedClocks', count: tally.unreviewedClocks },
    { code: 'daysToCome', count: payBasis === 'daily' ? tally.daysToCome : 0 },
  ] as const;
  return counts.filter(({ count }) => count > 0);
}

/** Everything that these people's payslips depend on, in a number of queries that does not grow with them. */
export async function gatherOrders(scope: Scope, terms: RunTerms, ids: readonly string[]) {
  const { run, month } = terms;
  // Drift is read before the facts, so that none is cleared whose change went unseen.
  const { rechecks, drift } = await readRechecks(scope, terms, ids);
  const everyone = await readPayables(scope, terms, ids);
  const isPaidElsewhere = ({ person, basis, entered }: Payable) =>
    !basis.thr && entered.length === 0 && thrHolidayOf(terms, person);
  const payables = run.kind === 'thr' ? everyone.filter((payable) => !isPaidElsewhere(payable)) : everyone;
  const earningsOf = await readEarnings(scope, terms, terms.facts, payables);
  const { loans, settlements, pending, advances } = await readDues(
    scope,
    terms,
    payables.map(({ person }) => person),
  );
  const earlierEmployers = await readEarlierEmployers(scope, yearOf(run.period), ids);

  const orders = payables.map((payable): SlipOrder => {
    const { person, basis, history, choices } = payable;
    const { id, number, fullName, bankBic, bankAccount, position } = person;
    const { input, tally } = earningsOf(payable);
    const recipient = recipientOf(run, payable, earlierEmployers.get(id));
    const { latest, paidMonths } = history;
    const months = checkMonths(run, recipient, {
      paid: [...paidMonths, ...(basis.missed ?? []).map(({ period }) => period)],
      latest: latest?.period ?? null,
      company: terms.lockedMonths,
    });
    const thrYear = yearOf(thrHolidayOf(terms, person) ?? run.period);
    return {
      employeeId: id,
      input: Object.assign(input, {
        tax: taxFactsOf(terms, payable, recipient),
        loans: loans?.get(id),
        settlements: settlements?.get(id),
        advances: advances?.get(id),
      }),
      rechecks: rechecks.get(id) ?? [],
      missed: [],
      isRetaxed: (history.taxedAs ?? recipient).treatment !== recipient.treatment,
      waivesArrears: choices?.waiveArrears ?? false,
      errors: [...months.errors, ...errorsBeyondSlip(terms, payable, recipient, thrYear, earlierEmployers.get(id))],
      warnings: [...months.warnings, ...(tally ? attendanceWarnings(basis, tally, pending?.get(id)?.length ?? 0) : [])],
      hasDaysToCome: (tally?.daysToCome ?? 0) > 0,
      thrYear,
      recipient,
      basis,
      read: daysRead(month, basis),
      payee: {
        number,
        fullName,
        positionTitle: position.title,
        orgUnitName: position.orgUnitName,
        bankBic,
        bankAccount,
      },
      orgUnitId: position.orgUnitId,
      locationId: person.job.locationId,
      previousNet: run.kind === 'regular' && latest?.period === addPeriods(run.period, -1) ? latest.net : null,
    };
  });
  const missed = await readMissedPay(scope, terms, orders);
  for (const order of orders) {
    order.missed = missed.get(order.employeeId) ?? [];
    order.hasDaysToCome ||= order.missed.some((late) => late.hasDaysToCome);
  }
  return { orders, drift };
}
