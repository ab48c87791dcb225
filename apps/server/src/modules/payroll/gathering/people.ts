import { groupBy, indexBy, unique } from '@cloud-hr/rules/lists';
import type { DatedAmount } from '@cloud-hr/rules/payroll';
import {
  covers,
  earlier,
  FOREVER,
  later,
  periodOf,
  yearOf,
  type DateRange,
  type LocalDate,
  type Period,
} from '@cloud-hr/rules/time';
import { bpjsProgrammes, type BpjsProgramme } from '@cloud-hr/rules/worker';
import { sql } from 'kysely';
import { ptkpStatusIn } from '#modules/employees';
import type { Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';

/** A move that leaves the salary alone must not split the month in two. */
function salaryFrom(joinDate: LocalDate, terms: readonly (DateRange & { baseSalary: number })[]): DatedAmount[] {
  const spans: DatedAmount[] = [];
  for (const { from, to, baseSalary: amount } of terms) {
    const last = spans.at(-1);
    if (last?.amount === amount) last.to = to;
    else spans.push({ from: later(from, joinDate), to, amount });
  }
  return spans;
}

/** Each person with their salary history, and the job they held on their last day in the month. */
export async function readPeople({ db }: Scope, employeeIds: readonly string[], month: DateRange) {
  const employees = await db
    .selectFrom('employees')
    .select(['id', 'number', 'fullName', 'religion', 'nationality', 'bankBic', 'bankAccount'])
    .select(['joinDate', 'serviceDate', 'endDate', 'leavingReason', 'payBasis', 'mustClock', 'overtimeExempt'])
    .select(['taxTreatment', 'earlierTreatments', 'taxMethod', 'treatyRate', 'bpjsEnrolment', 'extraHealthMembers'])
    .select([
      sql<boolean>`coalesce(npwp, nik) is not null`.as('hasTaxId'),
      ptkpStatusIn(yearOf(month.to)).as('ptkpStatus'),
    ])
    .where(isAnyOf('id', employeeIds))
    .execute();
  const terms = await db
    .selectFrom('employeeTerms')
    .select([
      'employeeId',
      'validFrom as from',
      'validTo as to',
      'baseSalary',
      'workerType',
      'locationId',
      'positionId',
    ])
    .where(isAnyOf('employeeId', employeeIds))
    .orderBy('validFrom')
    .execute();
  const positions = await db
    .selectFrom('positions')
    .innerJoin('orgUnits', 'orgUnits.id', 'orgUnitId')
    .select(['positions.id', 'title', 'orgUnitId', 'orgUnits.name as orgUnitName'])
    .where(isAnyOf('positions.id', unique(terms.map(({ positionId }) => positionId))))
    .execute();
  const [termsOf, positionOf] = [groupBy(terms, (row) => row.employeeId), indexBy(positions, ({ id }) => id)];

  return employees.flatMap((employee) => {
    const own = termsOf.get(employee.id) ?? [];
    const lastDay = earlier(month.to, employee.endDate ?? FOREVER);
    const job = own.find((span) => covers(span, lastDay));
    const position = job && positionOf.get(job.positionId);
    return position ? [Object.assign(employee, { job, position, salary: salaryFrom(employee.joinDate, own) })] : [];
  });
}

export type PaidPerson = Awaited<ReturnType<typeof readPeople>>[number];

/** `before` is what a locked payslip charged. Only a stated month overrules it, as a switch with no date means "from now". */
export function programmesIn(period: Period, person: PaidPerson, before?: readonly BpjsProgramme[]): BpjsProgramme[] {
  return bpjsProgrammes.filter((programme) => {
    const months = person.bpjsEnrolment[programme];
    if (months && (period < (months.from ?? periodOf(person.joinDate)) || period > (months.to ?? period))) return false;
    return before && !months?.from ? before.includes(programme) : months !== undefined;
  });
}
