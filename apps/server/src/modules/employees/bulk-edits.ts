import { indexBy, keysOf, unique } from '@cloud-hr/rules/lists';
import type { PtkpStatus } from '@cloud-hr/rules/taxpayer';
import { sql } from 'kysely';
import { renameMembers } from '#modules/companies';
import { audit, changesBetween, type Scope } from '#pipeline';
import { insertMany, isAnyOf } from '#platform/database';
import { auditedFields } from './audited';
import { tellOfBankChanges } from './bank-notices';
import { checkBank, checkDates } from './checks';
import { employeesChanged, profilesEdited } from './events';
import { ptkpChanges } from './ptkp';
import type { EmployeeRecord } from './tables';

export interface EmployeeEdit {
  id: string;
  /** Fields that the profile's forms set. The job, the salary and the dates of employment change by a movement. */
  values: Partial<EmployeeRecord>;
  ptkp?: { fromYear: number; before: PtkpStatus; status: PtkpStatus };
}

function applyEdit(scope: Scope, before: EmployeeRecord, { values, ptkp }: Partial<EmployeeEdit> = {}) {
  const after = { ...before, ...values, revision: before.revision + 1, updatedAt: scope.now };
  checkDates(after);
  checkBank(after.bankBic);
  const changes = [
    ...changesBetween<Partial<EmployeeRecord>>(before, after, auditedFields),
    ...(ptkp ? ptkpChanges(ptkp.fromYear, ptkp.before, ptkp.status) : []),
  ];
  audit(scope, { subject: after.fullName, employeeId: after.id, changes });
  return { before, after, ptkpYear: ptkp?.fromYear };
}

/** Edits any number of profiles with the same few queries. Checks no access. */
export async function editEmployees(scope: Scope, edits: readonly EmployeeEdit[]): Promise<void> {
  const { db } = scope;
  const editOf = indexBy(edits, ({ id }) => id);
  const employeeIds = [...editOf.keys()];
  const held = await db
    .selectFrom('employees')
    .selectAll()
    .where(isAnyOf('id', employeeIds))
    .forNoKeyUpdate()
    .execute();
  const edited = held.map((before) => applyEdit(scope, before, editOf.get(before.id)));

  const columns = unique(['revision', 'updatedAt', ...edits.flatMap(({ values }) => keysOf(values))]);
  const replaced = columns.map((column) => sql`${sql.ref(column)} = excluded.${sql.ref(column)}`);
  await insertMany(
    db,
    'employees',
    edited.map(({ after: { searchText, ...stored } }) => stored),
    sql`on conflict on constraint employees_pkey do update set ${sql.join(replaced)}`,
  );
  await insertMany(
    db,
    'ptkpStatuses',
    edits.flatMap(({ id, ptkp }) => (ptkp ? { employeeId: id, fromYear: ptkp.fromYear, status: ptkp.status } : [])),
    sql`on conflict on constraint ptkp_statuses_pkey do update set status = excluded.status`,
  );

  const changedIn = (...keys: (keyof EmployeeRecord)[]) =>
    edited.filter(({ before, after }) => keys.some((key) => before[key] !== after[key]));
  await renameMembers(
    scope,
    changedIn('fullName').map(({ after }) => after),
  );
  // At the addresses held before, since the same edit may have changed those too.
  await tellOfBankChanges(
    scope,
    changedIn('bankBic', 'bankAccount', 'bankHolder').map(({ before }) => before),
  );
  await profilesEdited.emit(scope, edited);
  await employeesChanged.emit(scope, { employeeIds });
}
