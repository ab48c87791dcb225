import { leave, leaveTypeLabels as labels, leaveTypeRefusals, onlyForLabels } from '@cloud-hr/contract/leave';
import {
  dayCountingLabels,
  describeQuota,
  describeQuotaTerms,
  keepsBalance,
  leavePayLabels,
  standardLeaveTypes,
  type LeaveEntryKind,
} from '@cloud-hr/rules/leave';
import { keysOf } from '@cloud-hr/rules/lists';
import { joinWordings, languages, say, type Wording } from '@cloud-hr/rules/text';
import { yearOf } from '@cloud-hr/rules/time';
import { isDeepStrictEqual } from 'node:util';
import { employeesOn, visibleTo } from '#modules/employees';
import { auditorOf, findOne, implement, updateRecord, type AuditedFields, type Scope } from '#pipeline';
import { insertMany, isAnyOf, json, takeTurn } from '#platform/database';
import { asOf, leaveTypesOf, loadAccounts, saveAccounts } from './accounts';
import type { LeaveTypeRow } from './tables';

type Details = Pick<LeaveTypeRow, keyof typeof labels>;

const auditedFields: AuditedFields<Details> = {
  ...labels,
  name: { label: labels.name, show: (name) => name },
  quota: { label: labels.quota, show: (quota) => joinWordings([describeQuota(quota), describeQuotaTerms(quota)]) },
  pay: { label: labels.pay, show: (pay) => leavePayLabels[pay] },
  counting: { label: labels.counting, show: (counting) => dayCountingLabels[counting] },
  onlyFor: { label: labels.onlyFor, show: (sex) => onlyForLabels[sex] },
};

const auditType = auditorOf<Details>(({ name }) => name, auditedFields);

/** A standard type has a name in each language, and either may be typed. */
export const isSameName = (a: Wording, b: Wording) =>
  languages.some((language) => say(a, language).toLowerCase() === say(b, language).toLowerCase());

async function holdCatalogue(scope: Scope): Promise<LeaveTypeRow[]> {
  await takeTurn(scope.db, 'leaveTypes', scope.companyId);
  return leaveTypesOf(scope).execute();
}

async function checkNameFree(scope: Scope, name: string, ownId?: string): Promise<void> {
  const types = await holdCatalogue(scope);
  if (types.some((type) => type.id !== ownId && isSameName(type.name, name))) throw leaveTypeRefusals.nameTaken();
}

const holdType = (scope: Scope, id: string) => findOne(leaveTypesOf(scope).where('id', '=', id).forNoKeyUpdate());

const enteredKinds: LeaveEntryKind[] = ['opening', 'adjusted', 'replacedByLongRest', 'transferred', 'paidOut'];

/** Removes a type's ledgers if they hold nothing but what its quota alone gave. */
async function clearUnused({ db }: Scope, id: string): Promise<void> {
  const request = await db
    .selectFrom('leaveRequests')
    .select('requestId')
    .where('leaveTypeId', '=', id)
    .limit(1)
    .executeTakeFirst();
  const entry = await db
    .selectFrom('leaveEntries')
    .select('id')
    .where('leaveTypeId', '=', id)
    .where(isAnyOf('kind', enteredKinds))
    .limit(1)
    .executeTakeFirst();
  if (request ?? entry) throw leaveTypeRefusals.used();
  await db.deleteFrom('leaveEntries').where('leaveTypeId', '=', id).execute();
}

/** Writes down what the old quota gave so far, so that a new one leaves earlier years alone. */
async function closeBooks(scope: Scope, type: LeaveTypeRow): Promise<void> {
  const accounts = await loadAccounts(scope, null, [type]);
  await saveAccounts(
    scope,
    accounts.map((account) => asOf(account, scope.today)),
  );
}

/** A freelancer or a commissioner is no employee, and earns no balance. */
export async function typesOpenTo(scope: Scope, employeeId: string): Promise<LeaveTypeRow[]> {
  const { sex, workerType } = await findOne(
    employeesOn(scope, scope.today)
      .select(['sex', 'workerType'])
      .where('employees.id', '=', employeeId)
      .where(visibleTo(scope, 'job', 'employees.id')),
  );
  const types = await leaveTypesOf(scope).where('archived', '=', false).execute();
  return types
    .filter(({ onlyFor }) => !onlyFor || !sex || onlyFor === sex)
    .filter(({ quota }) => workerType !== 'nonEmployee' || !keepsBalance(quota));
}

export const typeHandlers = implement(leave, {
  async listTypes(scope, { employeeId }) {
    const types = await (employeeId ? typesOpenTo(scope, employeeId) : leaveTypesOf(scope).execute());
    return types.map((type) => ({
      ...type,
      source: type.standardCode && standardLeaveTypes[type.standardCode].source,
      annualQuota: type.quota.kind === 'yearly' ? type.quota.days : null,
      paid: type.pay !== 'unpaid',
    }));
  },

  async createType(scope, type) {
    await checkNameFree(scope, type.name);
    auditType(scope, null, type);
    const row = { ...type, name: json(type.name), quota: json(type.quota), keptFromYear: yearOf(scope.today) };
    return findOne(scope.db.insertInto('leaveTypes').values(row).returning('id'));
  },

  async addStandardTypes(scope) {
    const own = await holdCatalogue(scope);
    const missing = keysOf(standardLeaveTypes).flatMap((standardCode) => {
      const { source, ...type } = standardLeaveTypes[standardCode];
      const isThere = own.some(
        (other) =>
          other.standardCode === standardCode || isSameName(other.name, type.name) || (other.isAnnual && type.isAnnual),
      );
      return isThere ? [] : { ...type, standardCode, archived: false, keptFromYear: yearOf(scope.today) };
    });
    await insertMany(scope.db, 'leaveTypes', missing);
    for (const type of missing) auditType(scope, null, type);
  },

  async updateType(scope, type) {
    await checkNameFree(scope, type.name, type.id);
    const before = await holdType(scope, type.id);
    // Leave already taken is priced by its type, so another kind of pay would reach back into earlier payslips.
    if (type.quota.kind !== before.quota.kind || type.pay !== before.pay) await clearUnused(scope, type.id);
    else if (!isDeepStrictEqual(type.quota, before.quota)) await closeBooks(scope, before);
    const name = languages.some((language) => say(before.name, language) === type.name) ? before.name : type.name;
    await updateRecord(scope, 'leaveTypes', { ...type, name: json(name), quota: json(type.quota) });
    auditType(scope, before, { ...type, name });
  },

  async deleteType(scope, { id }) {
    auditType(scope, await holdType(scope, id), null);
    await clearUnused(scope, id);
    await scope.db.deleteFrom('leaveTypes').where('id', '=', id).execute();
  },
});
