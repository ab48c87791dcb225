import { attendanceWindowOf } from '@cloud-hr/rules/compensation';
import { checkMonths, type PayslipError, type PayslipWarning, type TaxFacts } from '@cloud-hr/rules/payroll';
import { isLastPeriod, type Recipient } from '@cloud-hr/rules/tax';
import { addDays, addPeriods, periodOf, yearOf, type DateRange } from '@cloud-hr/rules/time';
import type { Tally } from '#modules/attendance';
import { readEarlierEmployers } from '#modules/compensation';
import type { Scope } from '#pipeline';
import type { SlipOrder } from '../slip-rows';
import type { SlipBasis } from '../tables';
import { readDues } from './dues';
import { daysRead, readEarnings, type Subject } from './earnings';
import { readEntries } from './entries';
import { readDailyEarnings, readHistory, type History } from './history';
import { leavesIn } from './leaving';
import { programmesIn, readPeople, type PaidPerson } from './people';
import { thrHolidayOf } from './population';
import { readRechecks } from './rechecks';
import type { RunTerms } from './terms';

type Payable = Subject & { history: History };
type EarlierEmployer = NonNullable<Recipient['previousEmployer']> & { name: string; origin: string };

/** It starts where the last payslip's ended, so that moving the cut-off neither skips a day nor counts one twice. */
function windowOf({ run, month }: RunTerms, usual: DateRange, person: PaidPerson, { latest }: History): DateRange {
  const counted = latest?.period === addPeriods(run.period, -1) ? latest.attendanceTo : null;
  return {
    from: counted ? addDays(counted, 1) : usual.from,
    to: person.endDate && leavesIn(month, person) ? person.endDate : usual.to,
  };
}

async function readPayables(scope: Scope, terms: RunTerms, ids: readonly string[]): Promise<Payable[]> {
  const { run, month, settings } = terms;
  const people = await readPeople(scope, ids, month);
  const entriesOf = await readEntries(scope, run.id, ids);
  const historyOf = await readHistory(scope, terms, ids);
  const owedAverage = people.filter((person) => person.payBasis === 'daily' && thrHolidayOf(terms, person));
  const dailyEarnings = await readDailyEarnings(
    scope,
    terms,
    owedAverage.map(({ id }) => id),
  );
  const usual = run.kind === 'regular' && run.mode === 'auto' ? attendanceWindowOf(settings, run.period) : undefined;

  return people.map((person) => {
    const history = historyOf(person.id);
    const holiday = thrHolidayOf(terms, person);
    const isThrOwed = holiday !== null && !history.thrYears.includes(yearOf(holiday));
    const basis: SlipBasis = {
      payBasis: person.payBasis,
      programmes: programmesIn(run.period, person),
      extraHealthMembers: person.extraHealthMembers,
      overtimeExempt: person.overtimeExempt,
      mustClock: person.mustClock,
      foreign: person.nationality !== 'IDN',
      window: usual && windowOf(terms, usual, person, history),
      thr: isThrOwed ? { holiday, monthlyEarnings: dailyEarnings.get(person.id) } : undefined,
      naturaGivenEarlier: history.naturaGivenEarlier,
    };
    const { entered, choices } = entriesOf(person.id);
    return { person, basis, history, entered, choices };
  });
}

function recipientOf({ person, history, choices }: Payable, earlier: EarlierEmployer | undefined): Recipient {
  return {
    treatment: person.taxTreatment,
    ptkpStatus: person.ptkpStatus,
    method: person.taxMethod,
    hasTaxId: person.hasTaxId,
    treatyRate: person.treatyRate,
    joinPeriod: periodOf(person.joinDate),
    exitPeriod: person.endDate && periodOf(person.endDate),
    annualised: person.leavingReason === 'death' || history.wasAnnualised || Boolean(choices?.annualised),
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
  const { loans, settlements, pending } = await readDues(
    scope,
    terms,
    payables.map(({ person }) => person),
  );
  const earlierEmployers = await readEarlierEmployers(scope, yearOf(run.period), ids);

  const orders = payables.map((payable): SlipOrder => {
    const { person, basis, history, choices } = payable;
    const { id, number, fullName, bankBic, bankAccount, position } = person;
    const { input, tally } = earningsOf(payable);
    const recipient = recipientOf(payable, earlierEmployers.get(id));
    const { latest, paidMonths } = history;
    const months = checkMonths(run, recipient, {
      paid: paidMonths,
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
      }),
      rechecks: rechecks.get(id) ?? [],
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
  return { orders, drift };
}
