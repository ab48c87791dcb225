import type { Paging } from '@cloud-hr/contract/core';
import { addMonths, addPeriods, rangeOfPeriod, type LocalDate } from '@cloud-hr/rules/time';
import type { Religion } from '@cloud-hr/rules/worker';
import { sql } from 'kysely';
import { employedDuring } from '#modules/employees';
import { findPage, pageFrom, type Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import type { RunTerms } from './terms';

interface Believer {
  religion: Religion | null;
  joinDate: LocalDate;
  endDate: LocalDate | null;
  leavingReason: string | null;
}

/** How long after leaving someone can still be paid a bonus, THR or a correction, in months. */
const LEAVERS_REACH = 12;

function holidayOfRun({ run, month, thrHolidays }: RunTerms, { religion, endDate }: Believer): LocalDate | undefined {
  const own = thrHolidays.filter(({ thrFor }) => religion && thrFor.includes(religion)).map(({ date }) => date);
  // A leaver's last pay takes in a holiday of that month, or one soon after: the rule knows how soon.
  if (run.kind === 'regular')
    return endDate && endDate <= month.to ? own.find((date) => date >= month.from) : undefined;
  if (run.kind !== 'thr') return undefined;
  if (run.thrHoliday)
    return run.thrForEveryone || run.employeeId || own.includes(run.thrHoliday) ? run.thrHoliday : undefined;
  return own.find((date) => date >= month.from && date <= rangeOfPeriod(addPeriods(run.period, 1)).to);
}

/** The holiday whose THR this run would pay them. After a transfer the new company pays (Permenaker 6/2016 Pasal 8). */
export function thrHolidayOf(terms: RunTerms, person: Believer): LocalDate | null {
  const holiday = holidayOfRun(terms, person);
  if (!holiday || holiday < person.joinDate) return null;
  const movedOn = person.leavingReason === 'groupTransfer' && person.endDate !== null && person.endDate < holiday;
  return movedOn ? null : holiday;
}

function candidates({ db }: Scope, { run, month }: RunTerms) {
  const from = run.kind === 'regular' ? month.from : addMonths(month.from, -LEAVERS_REACH);
  const query = db
    .selectFrom('employees')
    .select(['id', 'number', 'fullName', 'religion', 'joinDate', 'endDate', 'leavingReason'])
    .where(employedDuring({ from, to: month.to }))
    .$if(run.employeeId !== null, (all) => all.where('id', '=', run.employeeId))
    .orderBy('searchText')
    .orderBy('id');
  if (run.kind !== 'regular') return query;
  return query.where(sql<boolean>`id not in (
    select employee_id from payroll_runs
    where kind = 'regular' and period = ${run.period} and id <> ${run.id} and employee_id is not null
    union all select employee_id from opening_months where period = ${run.period})`);
}

const goesByHoliday = ({ run }: RunTerms) => run.kind === 'thr' && !run.employeeId;

/** Those whom the run may pay, by name. Monthly pay leaves out anyone paid in a run of their own or another system. */
export async function findPopulation(scope: Scope, terms: RunTerms, among?: readonly string[]) {
  const query = candidates(scope, terms);
  const people = await (among ? query.where(isAnyOf('id', among)) : query).execute();
  return goesByHoliday(terms) ? people.filter((person) => thrHolidayOf(terms, person)) : people;
}

export async function pageOfPopulation(scope: Scope, terms: RunTerms, paging: Paging) {
  return goesByHoliday(terms)
    ? pageFrom(await findPopulation(scope, terms), paging)
    : findPage(candidates(scope, terms), paging);
}
