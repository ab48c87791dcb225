import type { PayslipError, PayslipWarning } from '@cloud-hr/rules/payroll';
import { addPeriods, yearOf } from '@cloud-hr/rules/time';
import type { Tally } from '#modules/attendance';
import { readEarlierEmployers } from '#modules/compensation';
import type { Scope } from '#pipeline';
import type { SlipOrder } from '../slip-orders';
import type { PayeeDetails, SlipBasis } from '../tables';
import { readDues } from './dues';
import { daysRead, readEarnings } from './earnings';
import { readPayables, type Payable } from './payables';
import { thrHolidayOf } from './population';
import { readMissedPay, readRechecks } from './rechecks';
import { taxingOf } from './taxing';
import type { RunTerms } from './terms';

function thrErrors({ run }: RunTerms, { entered, history }: Payable, year: number): PayslipError[] {
  const entersThr = entered.some(({ componentId, amount }) => componentId === 'thr' && amount !== 0);
  const isSecond = entersThr && run.kind !== 'correction' && history.thrYears.includes(year);
  return isSecond ? [{ code: 'thrAlreadyPaid', year }] : [];
}

/** Days that are entered count only for the tax, which is easily taken for paying them. */
function dailyWageErrors(
  { run }: RunTerms,
  { basis, person, entered, choices }: Payable,
  tally?: Tally,
): PayslipError[] {
  const [days, daily] = [choices?.daysWorked, person.job.baseSalary];
  if (run.kind !== 'regular' || basis.payBasis !== 'daily' || !days) return [];
  const isPaid = tally?.attendedDates.length || entered.some(({ componentId }) => componentId === 'baseSalary');
  return isPaid ? [] : [{ code: 'missingDailyWage', days, daily }];
}

function payeeOf({ number, fullName, position, bankBic, bankAccount }: Payable['person']): PayeeDetails {
  return { number, fullName, positionTitle: position.title, orgUnitName: position.orgUnitName, bankBic, bankAccount };
}

function attendanceWarnings({ payBasis }: SlipBasis, tally: Tally, pending: number): PayslipWarning[] {
  const unrecorded = tally.neverClocked ? tally.absentDates.length + tally.halfAbsentDates.length : 0;
  const counts = [
    { code: payBasis === 'daily' ? 'neverClockedDaily' : 'neverClocked', count: unrecorded },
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
  const people = payables.map(({ person }) => person);
  const { loans, settlements, pending, advances } = await readDues(scope, terms, people);
  const earlierEmployers = await readEarlierEmployers(scope, yearOf(run.period), ids);

  const orders = payables.map((payable): SlipOrder => {
    const { person, basis, history, choices } = payable;
    const [{ id }, { latest }] = [person, history];
    const { input, tally } = earningsOf(payable);
    const { recipient, facts, isRetaxed, movedBack, errors, warnings } = taxingOf(
      terms,
      payable,
      earlierEmployers.get(id),
    );
    const thrYear = yearOf(thrHolidayOf(terms, person) ?? run.period);
    return {
      employeeId: id,
      input: Object.assign(input, {
        tax: facts,
        loans: loans?.get(id),
        settlements: settlements?.get(id),
        advances: advances?.get(id),
      }),
      rechecks: rechecks.get(id) ?? [],
      missed: [],
      movedBack,
      isRetaxed,
      waivesArrears: choices?.waiveArrears ?? false,
      errors: [...errors, ...thrErrors(terms, payable, thrYear), ...dailyWageErrors(terms, payable, tally)],
      warnings: [...warnings, ...(tally ? attendanceWarnings(basis, tally, pending?.get(id)?.length ?? 0) : [])],
      hasDaysToCome: (tally?.daysToCome ?? 0) > 0,
      thrYear,
      recipient,
      basis,
      read: daysRead(month, basis),
      payee: payeeOf(person),
      orgUnitId: person.position.orgUnitId,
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
