import {
  compensation,
  openingFigures,
  openingLabels,
  openingRefusals,
  type OpeningFigure,
} from '@cloud-hr/contract/compensation';
import { refusals } from '@cloud-hr/contract/core';
import { indexBy, unique } from '@cloud-hr/rules/lists';
import { formatRupiah, type Rupiah } from '@cloud-hr/rules/money';
import {
  earlier,
  FOREVER,
  formatPeriod,
  periodOf,
  periodsBetween,
  rangeOfYear,
  yearOf,
  type LocalDate,
  type Period,
} from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { employedDuring, employeesOn, personColumns, visibleTo, type EmployeeRecord } from '#modules/employees';
import { audit, changesBetween, findOne, findPage, implement, type AuditedFields, type Scope } from '#pipeline';
import { containsWords, insertMany, isAnyOf } from '#platform/database';
import { openingMonthsChanged } from './events';
import { readEarlierEmployers, readOpenings } from './reading';

type Figures = Partial<Record<OpeningFigure, Rupiah | null>>;

/** A figure that is left out is zero. */
export type NewOpeningMonth = Figures & { employeeId: string; period: Period };

function forEachFigure<Value>(valueOf: (figure: OpeningFigure) => Value) {
  return Object.fromEntries(openingFigures.map((figure) => [figure, valueOf(figure)])) as Record<OpeningFigure, Value>;
}

const auditedFields: AuditedFields<Figures> = forEachFigure((figure) => ({
  label: openingLabels[figure],
  show: formatRupiah,
  needs: 'payroll.read',
}));

export function auditMonth(
  scope: Scope,
  { employeeId, period }: NewOpeningMonth,
  before?: Figures,
  after?: Figures,
): void {
  const withoutZeros = (figures?: Figures): Figures => forEachFigure((figure) => figures?.[figure] || null);
  const changes = changesBetween(withoutZeros(before), withoutZeros(after), auditedFields);
  audit(scope, { subject: formatPeriod(period), employeeId, changes });
}

export function checkOpeningMonth(
  person: Pick<EmployeeRecord, 'fullName' | 'joinDate' | 'endDate'>,
  period: Period,
  today: LocalDate,
): void {
  if (period > periodOf(today)) throw openingRefusals.notYetPaid({ period });
  if (period < periodOf(person.joinDate) || period > periodOf(person.endDate ?? FOREVER))
    throw openingRefusals.notEmployed({ name: person.fullName, period });
}

async function checkEmployed({ db, today }: Scope, months: readonly NewOpeningMonth[]): Promise<void> {
  const people = await db
    .selectFrom('employees')
    .select(['id', 'fullName', 'joinDate', 'endDate'])
    .where(isAnyOf('id', unique(months.map((month) => month.employeeId))))
    .execute();
  const byId = indexBy(people, ({ id }) => id);
  for (const { employeeId, period } of months) {
    const person = byId.get(employeeId);
    if (!person) throw refusals.notFound();
    checkOpeningMonth(person, period, today);
  }
}

/** Saves any number of people's months, each in place of what that month had. */
export async function saveOpeningMonths(scope: Scope, months: readonly NewOpeningMonth[]): Promise<void> {
  await checkEmployed(scope, months);
  const replaced = openingFigures.map((figure) => sql`${sql.ref(figure)} = excluded.${sql.ref(figure)}`);
  await insertMany(
    scope.db,
    'openingMonths',
    months.map((month) => ({
      employeeId: month.employeeId,
      period: month.period,
      ...forEachFigure((figure) => month[figure] ?? 0),
    })),
    sql`on conflict on constraint opening_months_pkey do update set ${sql.join(replaced)}`,
  );
  await openingMonthsChanged.emit(scope, { months });
}

function readMonths({ db }: Scope, employeeId: string, year: number) {
  return db
    .selectFrom('openingMonths')
    .selectAll()
    .where('employeeId', '=', employeeId)
    .where('period', 'like', `${year}-%`)
    .orderBy('period')
    .execute();
}

const peopleIn = (scope: Scope, year: number) =>
  employeesOn(scope, earlier(scope.today, rangeOfYear(year).to))
    .select([...personColumns, 'joinDate'])
    .where(visibleTo(scope, 'payroll', 'employees.id'));

export const openingHandlers = implement(compensation, {
  async listOpenings(scope, { year, search, ...paging }) {
    const people = peopleIn(scope, year)
      .where(employedDuring(rangeOfYear(year)))
      .where(containsWords('searchText', search));
    const page = await findPage(people.orderBy('searchText').orderBy('employees.id'), paging);
    const ids = page.items.map(({ id }) => id);
    const openings = await readOpenings(scope, `${year}-12`, ids);
    const employers = await readEarlierEmployers(scope, year, ids);
    const items = page.items.map((employee) => {
      const { periods = [], totals } = openings.get(employee.id) ?? {};
      const earlierEmployer = employers.get(employee.id) ?? null;
      return { employee, periods, gross: totals?.gross ?? null, tax: totals?.tax ?? null, earlierEmployer };
    });
    return { ...page, items };
  },

  getOpening: async (scope, { employeeId, year }) => ({
    employee: await findOne(peopleIn(scope, year).where('employees.id', '=', employeeId)),
    months: await readMonths(scope, employeeId, year),
    earlierEmployer: (await readEarlierEmployers(scope, year, [employeeId])).get(employeeId) ?? null,
  }),

  async saveOpening(scope, { employeeId, from, to, ...figures }) {
    const before = indexBy(await readMonths(scope, employeeId, yearOf(from)), (month) => month.period);
    const months = periodsBetween(from, to).map((period) => ({ ...figures, employeeId, period }));
    await saveOpeningMonths(scope, months);
    for (const month of months) auditMonth(scope, month, before.get(month.period), month);
  },

  async deleteOpening(scope, { employeeId, period }) {
    const month = scope.db
      .deleteFrom('openingMonths')
      .where('employeeId', '=', employeeId)
      .where('period', '=', period);
    const before = await findOne(month.returningAll());
    auditMonth(scope, before, before);
    await openingMonthsChanged.emit(scope, { months: [before] });
  },
});
