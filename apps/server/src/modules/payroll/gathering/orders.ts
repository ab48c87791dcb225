import type { PayslipError } from '@cloud-hr/rules/payroll';
import { addPeriods, yearOf } from '@cloud-hr/rules/time';
import { readEarlierEmployers } from '#modules/compensation';
import type { Scope } from '#pipeline';
import type { SlipOrder } from '../slip-orders';
import type { PayeeDetails } from '../tables';
import { attendanceWarnings, dailyWageErrors } from './attendance-checks';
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

function payeeOf({ number, fullName, position, bankBic, bankAccount }: Payable['person']): PayeeDetails {
  return { number, fullName, positionTitle: position.title, orgUnitName: position.orgUnitName, bankBic, bankAccount };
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
    const { input, attended } = earningsOf(payable);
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
      errors: [...errors, ...thrErrors(terms, payable, thrYear), ...dailyWageErrors(terms, payable, attended)],
      warnings: [
        ...warnings,
        ...(attended ? attendanceWarnings(payable, attended, pending?.get(id)?.length ?? 0) : []),
      ],
      hasDaysToCome: (attended?.tally.daysToCome ?? 0) > 0,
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
