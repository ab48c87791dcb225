import { refusals } from '@cloud-hr/contract/core';
import {
  employeeLabels,
  exitReasonLabels,
  workerTypeLabels,
  type ExitReason,
  type WorkerType,
} from '@cloud-hr/contract/employees';
import { effectiveDateLabel, movementTypeLabels } from '@cloud-hr/contract/movements';
import { positionLabels } from '@cloud-hr/contract/organization';
import { unique } from '@cloud-hr/rules/lists';
import { formatRupiah, type Rupiah } from '@cloud-hr/rules/money';
import { joinWordings, type Phrase, type Texts } from '@cloud-hr/rules/text';
import { addDays, formatDate } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { confidential, type EmployeeRecord } from '#modules/employees';
import { positionNamer, type PositionNamer } from '#modules/organization';
import { audit, changesBetween, type AuditedFields, type Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import type { Summary } from './tables';

const text = {
  madePermanent: { id: 'Diangkat jadi karyawan tetap', en: 'Made permanent' },
  transferTo: (company: string) => ({ id: `Pindah ke ${company}`, en: `Transfer to ${company}` }),
  transferFrom: (company: string) => ({ id: `Pindah dari ${company}`, en: `Transfer from ${company}` }),
} satisfies Texts;

/** Where someone stands after a movement, by name. */
interface Standing {
  positionId?: string;
  position?: string;
  unit?: string;
  grade?: number;
  manager?: string | null;
  location?: string;
  workerType?: WorkerType;
  baseSalary?: Rupiah;
  leavingReason?: ExitReason | null;
}

export const standingFields: AuditedFields<Standing> = {
  position: employeeLabels.position,
  unit: positionLabels.orgUnitName,
  manager: employeeLabels.manager,
  location: employeeLabels.location,
  workerType: { label: employeeLabels.workerType, show: (type) => workerTypeLabels[type] },
  baseSalary: confidential(employeeLabels.baseSalary, formatRupiah),
  leavingReason: confidential(employeeLabels.leavingReason, (reason) => exitReasonLabels[reason]),
};

function movementsOf({ db }: Scope, employeeIds: readonly string[]) {
  return db
    .selectFrom('movements')
    .leftJoin('positions', 'positions.id', 'toPositionId')
    .selectAll('movements')
    .select([
      'positions.grade',
      // Two managers can share a name, and a move between them is still a change.
      sql<string | null>`(select full_name || ' (' || number || ')' from employees where id = to_manager_id)`.as(
        'manager',
      ),
      sql<string | null>`(select name from work_locations where id = to_location_id)`.as('location'),
    ])
    .where(isAnyOf('employeeId', employeeIds))
    .orderBy('effectiveDate')
    .orderBy(sql`leaving_reason is not null`)
    .orderBy('sequence')
    .execute();
}

type Row = Awaited<ReturnType<typeof movementsOf>>[number];

function standingAfter(before: Standing, movement: Row): Standing {
  return {
    positionId: movement.toPositionId ?? before.positionId,
    grade: movement.grade ?? before.grade,
    manager: movement.clearsManager ? null : (movement.manager ?? before.manager),
    location: movement.location ?? before.location,
    workerType: movement.toWorkerType ?? before.workerType,
    baseSalary: movement.newSalary ?? before.baseSalary,
    leavingReason: movement.type === 'termination' ? movement.leavingReason : null,
  };
}

function titleOf({ type, otherCompanyName, toWorkerType }: Row, { workerType }: Standing): Phrase {
  if (type === 'mutation' && workerType === 'contract' && toWorkerType === 'permanent') return text.madePermanent;
  if (!otherCompanyName) return movementTypeLabels[type];
  return type === 'hire' ? text.transferFrom(otherCompanyName) : text.transferTo(otherCompanyName);
}

function entryOf({ today }: Scope, movement: Row, held: Standing, namesOn: PositionNamer) {
  // Both sides take the names of one day, so that a renaming never reads as a move.
  const named = (standing: Standing): Standing =>
    standing.positionId ? { ...standing, ...namesOn(standing.positionId, movement.effectiveDate) } : standing;
  const [before, after] = [named(held), named(standingAfter(held, movement))];
  // An exit is stored on the last day, and takes effect when that day is over.
  const takesEffect = movement.leavingReason ? addDays(movement.effectiveDate, 1) : movement.effectiveDate;
  return {
    ...movement,
    before,
    after,
    title: titleOf(movement, before),
    effectiveDate: movement.type === 'termination' ? movement.effectiveDate : takesEffect,
    changes: changesBetween(before, after, standingFields),
    isUpcoming: takesEffect > today,
  };
}

export type Entry = ReturnType<typeof entryOf>;

/** Each employee's movements, oldest first, each with what it changed. Checks no access. */
export async function historiesOf(scope: Scope, employeeIds: readonly string[]): Promise<Map<string, Entry[]>> {
  const histories = new Map(employeeIds.map((id): [string, Entry[]] => [id, []]));
  const movements = await movementsOf(scope, employeeIds);
  const namesOn = await positionNamer(scope, unique(movements.flatMap(({ toPositionId }) => toPositionId ?? [])));
  for (const movement of movements) {
    const entries = histories.get(movement.employeeId);
    entries?.push(entryOf(scope, movement, entries.at(-1)?.after ?? {}, namesOn));
  }
  return histories;
}

export async function historyOf(scope: Scope, employeeId: string): Promise<Entry[]> {
  return (await historiesOf(scope, [employeeId])).get(employeeId) ?? [];
}

export async function findEntry(scope: Scope, employeeId: string, matches: (entry: Entry) => boolean): Promise<Entry> {
  const entry = (await historyOf(scope, employeeId)).find(matches);
  if (!entry) throw refusals.notFound();
  return entry;
}

export const isHire = ({ type }: Entry) => type === 'hire';

export function auditMovement(
  scope: Scope,
  employee: Pick<EmployeeRecord, 'id' | 'fullName'>,
  { title, effectiveDate, changes }: Omit<Summary, 'note'>,
): void {
  audit(scope, {
    subject: joinWordings([employee.fullName, title]),
    employeeId: employee.id,
    changes: [{ field: effectiveDateLabel, from: null, to: formatDate(effectiveDate) }, ...changes],
  });
}
