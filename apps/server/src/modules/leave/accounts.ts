import { leaveRefusals } from '@cloud-hr/contract/leave';
import {
  chargesByYear,
  cutiBersamaDue,
  entriesDue,
  grantsForfeited,
  keepsBalance,
  regrantsDue,
  type LeaveAccount,
  type LeaveCharge,
  type LeaveEntry,
} from '@cloud-hr/rules/leave';
import { groupBy } from '@cloud-hr/rules/lists';
import { earlier, yearOf, type LocalDate } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { takeApplicantsTurn } from '#modules/requests';
import type { Scope } from '#pipeline';
import { insertMany, isAnyOf, type Chosen } from '#platform/database';
import { leaveOf } from './booked';
import { findCutiBersamaTaken } from './cuti-bersama';
import type { LeaveTypeRow } from './tables';

export interface LedgerLine extends LeaveEntry {
  requestId?: string | null;
  note?: string | null;
  authorName?: string | null;
}

/** One person's ledger in one type. */
export interface Account extends LeaveAccount {
  employeeId: string;
  leaveTypeId: string;
  type: LeaveTypeRow;
  lastDay: LocalDate | null;
  entries: readonly LedgerLine[];
  /** How many of the entries are in the database. The rest have fallen due since, and are saved by the next write. */
  saved: number;
}

export const leaveTypesOf = ({ db }: Scope) =>
  db.selectFrom('leaveTypes').selectAll().orderBy('isAnnual', 'desc').orderBy('sequence');

/** Every write to one person's leave starts here. A write to everyone's locks the type's row instead. */
export async function holdLeaveOf(scope: Scope, employeeId: string): Promise<LeaveTypeRow[]> {
  await takeApplicantsTurn(scope, employeeId);
  return leaveTypesOf(scope).forShare().execute();
}

const lastDayBeforeRehire = sql<LocalDate | null>`(
  select end_date from employees earlier where earlier.id = employees.previous_employee_id)`;

/** The ledgers as they are saved, for those of the types that keep one. Pass each through `asOf` before reading it. */
export async function loadAccounts(
  scope: Scope,
  employeeIds: Chosen,
  types: readonly LeaveTypeRow[],
): Promise<Account[]> {
  const employees = await scope.db
    .selectFrom('employees')
    .select(['id', 'joinDate', 'serviceDate', 'endDate', lastDayBeforeRehire.as('grantedThrough')])
    .$if(employeeIds !== null, (query) => query.where(isAnyOf('id', employeeIds ?? [])))
    .execute();
  const entries = await scope.db
    .selectFrom('leaveEntries')
    .select(['employeeId', 'leaveTypeId', 'kind', 'date', 'days', 'usableThrough', 'requestId', 'note', 'authorName'])
    .$if(employeeIds !== null, (query) => query.where(isAnyOf('employeeId', employeeIds ?? [])))
    .orderBy('id')
    .execute();
  const pending = await leaveOf(scope, { statuses: ['pending'], employeeIds }).execute();
  const annual = types.find(({ isAnnual }) => isAnnual);
  const cutiBersama = annual && (await findCutiBersamaTaken(scope, employees, annual.keptFromYear));
  const keyOf = (row: { employeeId: string; leaveTypeId: string }) => row.employeeId + row.leaveTypeId;
  const [entriesByKey, pendingByKey] = [groupBy(entries, keyOf), groupBy(pending, keyOf)];

  return employees.flatMap(({ id: employeeId, joinDate, serviceDate, endDate, grantedThrough }) =>
    types.flatMap((type) => {
      if (!keepsBalance(type.quota)) return [];
      const owner = { employeeId, leaveTypeId: type.id };
      const saved = entriesByKey.get(keyOf(owner)) ?? [];
      return {
        ...owner,
        type,
        quota: type.quota,
        serviceFrom: serviceDate,
        keptFromYear: Math.max(type.keptFromYear, yearOf(joinDate)),
        grantedThrough,
        cutiBersama: type === annual ? cutiBersama?.get(employeeId) : undefined,
        lastDay: endDate,
        entries: saved,
        saved: saved.length,
        pending: (pendingByKey.get(keyOf(owner)) ?? []).flatMap(({ days }) => chargesByYear(days)),
      };
    }),
  );
}

export function adding(account: Account, lines: readonly LedgerLine[]): Account {
  return { ...account, entries: [...account.entries, ...lines] };
}

/** Adds the entries that are due by a day, so that no balance waits on a nightly job. */
export function asOf(
  account: Account,
  day: LocalDate,
  throughYear = yearOf(day),
  charges: readonly LeaveCharge[] = [],
): Account {
  const { lastDay } = account;
  const until = lastDay ? earlier(day, lastDay) : day;
  const lastYear = Math.min(Math.max(throughYear, yearOf(until)), lastDay ? yearOf(lastDay) : Infinity);
  let current = adding(account, entriesDue(account, until, lastYear, charges));
  if (until < day) return adding(current, grantsForfeited(current));
  for (let year = yearOf(day); year <= lastYear; year++) {
    current = adding(current, regrantsDue(current, year));
    current = adding(current, cutiBersamaDue(current, year));
  }
  return current;
}

export async function saveAccounts({ db, now }: Scope, accounts: readonly Account[]): Promise<void> {
  const rows = accounts.flatMap(({ employeeId, leaveTypeId, entries, saved }) =>
    entries.slice(saved).map((line) => ({ ...line, employeeId, leaveTypeId, createdAt: now })),
  );
  await insertMany(db, 'leaveEntries', rows);
}

/** Booking in a year makes its grant, and those of the years before it. */
export function checkBookable({ today }: Scope, year: number): void {
  const lastYear = yearOf(today) + 1;
  if (year > lastYear) throw leaveRefusals.tooFarAhead({ lastYear });
}
