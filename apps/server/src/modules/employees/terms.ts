import { employeeIdsOf, groupBy, keysOf } from '@cloud-hr/rules/lists';
import { addDays, DAWN, FOREVER } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import type { Scope } from '#pipeline';
import { insertMany, isAnyOf, type NewRow } from '#platform/database';
import { employeesChanged } from './events';

const termColumns = [
  'employeeId',
  'effectiveDate',
  'toPositionId',
  'toManagerId',
  'clearsManager',
  'toLocationId',
  'toWorkerType',
  'newSalary',
] as const;

type Movement = Pick<NewRow<'movements'>, (typeof termColumns)[number]>;
type Terms = NewRow<'employeeTerms'>;

function termsAfter(before: Terms | undefined, movement: Movement): Terms {
  // The first movement is the hire, which sets every field.
  return {
    employeeId: movement.employeeId,
    validFrom: before ? movement.effectiveDate : DAWN,
    validTo: FOREVER,
    positionId: movement.toPositionId ?? before?.positionId,
    managerId: movement.clearsManager ? null : (movement.toManagerId ?? before?.managerId ?? null),
    locationId: movement.toLocationId ?? before?.locationId,
    workerType: movement.toWorkerType ?? before?.workerType,
    baseSalary: movement.newSalary ?? before?.baseSalary,
  } as Terms;
}

/** One employee's movements, in date order, as unbroken spans. Of two on one day, the later recorded wins. */
function termsFrom(movements: Movement[]): Terms[] {
  const spans: Terms[] = [];
  for (const movement of movements) {
    const before = spans.at(-1);
    spans.push(termsAfter(before, movement));
    if (before) before.validTo = addDays(movement.effectiveDate, -1);
  }
  return spans.filter(({ validFrom, validTo }) => validFrom <= validTo);
}

/** Leaves alone the spans that stay, since each that is written is weighed against every payslip that it touches. */
async function replaceTerms({ db }: Scope, employeeIds: readonly string[], terms: Terms[]): Promise<void> {
  const starts = terms.map(({ validFrom }) => validFrom);
  await sql`
    delete from employee_terms where ${isAnyOf('employeeId', employeeIds)} and (employee_id, valid_from)
      not in (select * from unnest(${employeeIdsOf(terms)}::uuid[], ${starts}::date[]))`.execute(db);
  const columns = keysOf(terms[0] ?? {});
  const row = (prefix: string) => sql`(${sql.join(columns.map((column) => sql.ref(prefix + column)))})`;
  const ifOther = sql`on conflict on constraint employee_terms_pkey do update set ${row('')} = ${row('excluded.')}
    where ${row('employeeTerms.')} is distinct from ${row('excluded.')}`;
  await insertMany(db, 'employeeTerms', terms, ifOther);
}

/** Call after adding or removing movements. Derives these employees' dated terms and last day from them again. */
export async function applyMovements(scope: Scope, employeeIds: readonly string[]): Promise<void> {
  const { db, now } = scope;
  await sql`
    update employees set updated_at = ${now}, (end_date, leaving_reason) =
      (select effective_date, leaving_reason from movements where employee_id = employees.id and leaving_reason is not null)
    where ${isAnyOf('id', employeeIds)}`.execute(db);
  const movements = await db
    .selectFrom('movements')
    .select(termColumns)
    .where(isAnyOf('employeeId', employeeIds))
    .where('leavingReason', 'is', null)
    .orderBy(sql`type <> 'hire'`)
    .orderBy('effectiveDate')
    .orderBy('sequence')
    .execute();
  const terms = [...groupBy(movements, ({ employeeId }) => employeeId).values()].flatMap(termsFrom);
  await replaceTerms(scope, employeeIds, terms);
  await employeesChanged.emit(scope, { employeeIds });
}

/** For people whose only movement is this hire. */
export async function applyHires(scope: Scope, hires: readonly Movement[]): Promise<void> {
  await insertMany(
    scope.db,
    'employeeTerms',
    hires.flatMap((hire) => termsFrom([hire])),
  );
  await employeesChanged.emit(scope, { employeeIds: employeeIdsOf(hires) });
}
