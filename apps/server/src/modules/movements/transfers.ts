import { asPeriod } from '@cloud-hr/contract/core';
import type { BpjsEnrolment } from '@cloud-hr/contract/employees';
import { movementRefusals, movements, type GroupTransfer } from '@cloud-hr/contract/movements';
import { addDays, addPeriods, dayOf, periodOf, type LocalDate } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { findCompany } from '#modules/companies';
import {
  copyDocuments,
  employeeTransferred,
  readPredecessor,
  removeEmployee,
  transferInEffect,
  type EmployeeRecord,
  type Transfer,
} from '#modules/employees';
import { changesBetween, defineDailyJob, inOtherCompany, inSisterCompany, writeAudit, type Scope } from '#pipeline';
import { findEntry, isHire, standingFields } from './history';
import { openNextEmployment } from './next-employment';
import type { Identity } from './recording';
import { settle } from './settling';
import type { Summary } from './tables';

type Sides = Omit<Transfer, 'inNewCompany'>;

/** Works in the sister company as the actor, who must be its HR Admin, and leaves that work's audit rows there. */
function doorTo(scope: Scope, companyId: string, operation: string) {
  return <Result>(work: (there: Scope) => Promise<Result>) =>
    inOtherCompany(scope, companyId, 'employees.manage', async (there) => {
      const result = await work(there);
      if (there.auditNotes.length > 0) await writeAudit(there, operation);
      return result;
    });
}

/** A month of BPJS is charged in full, so the month of the move stays with the company that began it. */
function enrolmentAfter(enrolment: BpjsEnrolment, firstDay: LocalDate): BpjsEnrolment {
  const next = asPeriod(addPeriods(periodOf(firstDay), 1));
  if (dayOf(firstDay) === 1 || !next) return enrolment;
  const running = Object.entries(enrolment).filter(([, { to }]) => to === null || to >= next);
  return Object.fromEntries(
    running.map(([programme, { from, to }]) => [programme, { from: from && from > next ? from : next, to }]),
  );
}

/** Ends one employment and opens the linked one. It touches only the database, so it can be rehearsed. */
export async function recordTransfer(
  scope: Scope,
  employee: EmployeeRecord,
  transfer: GroupTransfer,
  identity: Identity,
): Promise<{ summary: Summary; sides: Sides }> {
  const { toCompanyId, effectiveDate, note } = transfer;
  if (employee.endDate) throw movementRefusals.alreadyLeaving({ date: employee.endDate });
  if (employee.joinDate > scope.today) throw movementRefusals.notStarted();
  if (effectiveDate <= employee.joinDate) throw movementRefusals.tooEarly({ date: addDays(employee.joinDate, 1) });
  const [here, before] = [await findCompany(scope), await readPredecessor(scope, employee.id, effectiveDate)];

  const inNewCompany = doorTo(scope, toCompanyId, movements.transfer.name);
  const { sister, arrival } = await inNewCompany(async (there) => {
    const sister = await findCompany(there);
    if (!here.groupId || sister.groupId !== here.groupId || sister.id === here.id) throw movementRefusals.notASister();
    const id = await openNextEmployment(there, before, transfer, {
      machinePin: null,
      bpjsEnrolment: enrolmentAfter(before.bpjsEnrolment, effectiveDate),
    });
    await there.db
      .updateTable('movements')
      .set({ otherCompanyId: here.id, otherCompanyName: here.name, otherEmployeeId: employee.id, note })
      .where('employeeId', '=', id)
      .execute();
    return { sister, arrival: await findEntry(there, id, isHire) };
  });

  await scope.db
    .insertInto('movements')
    .values({
      ...identity,
      employeeId: employee.id,
      type: 'transfer',
      effectiveDate: addDays(effectiveDate, -1),
      leavingReason: 'groupTransfer',
      otherCompanyId: sister.id,
      otherCompanyName: sister.name,
      otherEmployeeId: arrival.employeeId,
      note,
      recordedAt: scope.now,
    })
    .execute();
  await settle(scope, employee);
  const departure = await findEntry(scope, employee.id, ({ id }) => id === identity.id);
  return {
    summary: {
      title: departure.title,
      effectiveDate,
      changes: changesBetween(departure.after, arrival.after, standingFields),
      note,
    },
    sides: { fromEmployeeId: employee.id, toEmployeeId: arrival.employeeId, toCompanyId, effectiveDate },
  };
}

export async function carryRecordsOver(scope: Scope, sides: Sides): Promise<void> {
  const inNewCompany = doorTo(scope, sides.toCompanyId, movements.transfer.name);
  await copyDocuments(scope, sides.fromEmployeeId, sides.toEmployeeId, inNewCompany);
  await employeeTransferred.emit(scope, { ...sides, inNewCompany });
  if (sides.effectiveDate <= scope.today) await transferInEffect.emit(scope, { ...sides, inNewCompany });
}

/** Long enough for open requests to be decided, and for the new company to set up its leave types and competencies. */
const FOLLOW_DAYS = 92;

export const followTransfers = defineDailyJob('movements.followTransfers', async (scope) => {
  const exits = await scope.db
    .selectFrom('movements')
    .select(['employeeId as fromEmployeeId', 'otherEmployeeId as toEmployeeId', 'otherCompanyId as toCompanyId'])
    .select('effectiveDate as lastDay')
    .where('leavingReason', '=', 'groupTransfer')
    .where('effectiveDate', '<', scope.today)
    .where(sql`greatest(effective_date, recorded_at::date)`, '>=', addDays(scope.today, -FOLLOW_DAYS))
    .$narrowType<{ toEmployeeId: string; toCompanyId: string }>()
    .execute();
  for (const { lastDay, ...sides } of exits)
    await transferInEffect.emit(scope, {
      ...sides,
      effectiveDate: addDays(lastDay, 1),
      inNewCompany: (work) => inSisterCompany(scope, sides.toCompanyId, work),
    });
});

/** Nothing has moved before the day of a transfer, so removing the new employment undoes all of it. */
export function undoTransfer(scope: Scope, toCompanyId: string, toEmployeeId: string): Promise<void> {
  const inNewCompany = doorTo(scope, toCompanyId, movements.withdraw.name);
  return inNewCompany((there) => removeEmployee(there, toEmployeeId));
}
