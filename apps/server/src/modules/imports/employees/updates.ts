import { NewEmployee } from '@cloud-hr/contract/employees';
import { keysOf } from '@cloud-hr/rules/lists';
import { later, yearOf, type LocalDate } from '@cloud-hr/rules/time';
import { checkDates, type EmployeeEdit } from '#modules/employees';
import { differenceIn, type Difference, type Entry } from '../kind';
import { nameOf } from '../people';
import type { Row } from '../table';
import { planExit, type Context } from './context';
import { job, profile } from './fields';
import type { Identity } from './identities';
import { profileIn } from './profiles';
import type { OnRecord } from './records';
import { describePosition } from './structure';
import { text } from './text';

export interface UpdateEntry extends Entry {
  edit: EmployeeEdit | null;
}

const ifOther = <Value>(given: Value | null, held: Value | null): Value | null => (given === held ? null : given);

function planJoinDate({ moves }: Context, row: Row, { id, joinDate }: OnRecord): LocalDate | null {
  const effectiveDate = ifOther(row.get(job.joinDate), joinDate);
  return effectiveDate && moves.add(row, job.joinDate, { employeeId: id, type: 'hire', effectiveDate })
    ? effectiveDate
    : null;
}

function planJob(context: Context, row: Row, employeeId: string, effectiveDate: LocalDate): Difference[] {
  const { moves, structure, colleagues, location } = context;
  const held = moves.termsOn(employeeId, effectiveDate);
  const [from, to] = [structure.positions.get(held?.positionId ?? ''), structure.positionIn(row, held?.positionId)];
  if (!held || !from || !to) return [];
  const move = {
    toPositionId: ifOther(to.id, held.positionId),
    toManagerId: ifOther(colleagues.managerIn(row), held.managerId),
    toLocationId: ifOther(row.get(location), held.locationId),
    toWorkerType: ifOther(row.get(job.workerType), held.workerType),
    newSalary: row.has(job.baseSalary) ? ifOther(row.get(job.baseSalary), held.baseSalary) : null,
  };
  const changed = [
    { field: job.position, from: describePosition(from), to: move.toPositionId && describePosition(to) },
    { field: job.manager, from: colleagues.nameOf(held.managerId), to: colleagues.nameOf(move.toManagerId) },
    { field: location, from: held.locationId, to: move.toLocationId },
    { field: job.workerType, from: held.workerType, to: move.toWorkerType },
    { field: job.baseSalary, from: held.baseSalary, to: move.newSalary },
  ].filter((change) => change.to !== null);

  const first = changed[0]?.field;
  const type = first === job.baseSalary ? 'salaryChange' : 'mutation';
  if (!first || !moves.add(row, first, { ...move, employeeId, effectiveDate, type })) return [];
  return changed.map((change) => differenceIn<unknown>(change.field, change.from, change.to));
}

export function planUpdate(context: Context, row: Row, person: Identity, record: OnRecord): UpdateEntry {
  const { id } = record;
  const values = profileIn(row, record);
  const joinDate = planJoinDate(context, row, record);
  const day = later(context.date, joinDate ?? record.joinDate);
  const jobChanges = planJob(context, row, id, day);
  const lastDay = planExit(context, row, id, record.endDate);
  const status = ifOther(row.get(job.ptkpStatus), record.ptkpStatus);
  if (ifOther(row.get(job.contractEnd), record.contractEnd)) row.warn(job.contractEnd, text.contractKept);
  context.colleagues.claim(row, person, values);

  const edited = keysOf(values);
  if (edited.length > 0 && row.isSound) {
    const after = { ...record, ...context.moves.termsOn(id, day), ...values };
    row.parse(NewEmployee, after);
    row.check(() =>
      checkDates({ ...after, joinDate: joinDate ?? record.joinDate, serviceDate: values.serviceDate ?? null }),
    );
  }

  const changes = [
    ...edited.map((key) => differenceIn<unknown>(profile[key], record[key], values[key] ?? null)),
    ...(status ? [differenceIn(job.ptkpStatus, record.ptkpStatus, status)] : []),
    ...(joinDate ? [differenceIn(job.joinDate, record.joinDate, joinDate)] : []),
    ...jobChanges,
    ...(lastDay ? [differenceIn(job.endDate, record.endDate, lastDay)] : []),
  ];
  const ptkp = status ? { fromYear: yearOf(day), before: record.ptkpStatus, status } : undefined;
  return {
    row: row.number,
    subject: nameOf(person),
    outcome: changes.length > 0 ? 'changed' : 'unchanged',
    changes: () => changes,
    edit: edited.length > 0 || ptkp ? { id, values, ptkp } : null,
  };
}
