import { payroll } from '@cloud-hr/contract/payroll';
import { indexBy } from '@cloud-hr/rules/lists';
import { thrDueDate } from '@cloud-hr/rules/thr';
import { addMonths, yearOf } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { findHolidays } from '#modules/calendar';
import { readLaw } from '#modules/law';
import { implement } from '#pipeline';
import { json } from '#platform/database';
import { readEarlierThr } from './gathering/arrivals';

export const thrHandlers = implement(payroll, {
  async listThrDeadlines(scope, { from = scope.today }) {
    const all = await findHolidays(scope, { from, to: addMonths(from, 12) });
    const holidays = all.filter(({ thrFor }) => thrFor.length > 0);
    const observers = holidays.flatMap(({ date, thrFor }) => thrFor.map((religion) => ({ date, religion })));
    const earlier = [...(await readEarlierThr(scope, yearOf(from)))];
    const paidEarlier = json(earlier.flatMap(([id, paid]) => paid.map(({ thrYear: year }) => ({ id, year }))));
    const { rows } = await sql<{ date: string; people: number; unpaid: number }>`
      select date, count(*) as people, count(*) filter (where not exists (
        select from locked_payslips where employee_id = employees.id and thr_year = extract(year from date)::int
      ) and (employees.id, extract(year from date)::int) not in (
        select * from jsonb_to_recordset(${paidEarlier}) paid (id uuid, year int)
      )) as unpaid
      from jsonb_to_recordset(${json(observers)}) holiday (date date, religion text) join employees using (religion)
      where service_date + interval '1 month' <= date + 1 and coalesce(end_date >= date, true) and (
        select worker_type from employee_terms where employee_id = employees.id and date between valid_from and valid_to
      ) <> 'nonEmployee'
      group by date`.execute(scope.db);
    const counts = indexBy(rows, ({ date }) => date);
    const law = await readLaw(scope);
    return holidays.map(({ date, name }) => ({
      people: 0,
      unpaid: 0,
      ...counts.get(date),
      holiday: date,
      name,
      dueDate: thrDueDate(date, law),
    }));
  },
});
