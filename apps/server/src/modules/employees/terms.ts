import { employeeIdsOf, groupBy } from '@cloud-hr/rules/lists';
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
  await db.deleteFrom('employeeTerms').where(isAnyOf('employeeId', employeeIds)).execute();
  await insertMany(
    db,
    'employeeTerms',
    [...groupBy(movements, ({ employeeId }) => employeeId).values()].flatMap(termsFrom),
  );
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
