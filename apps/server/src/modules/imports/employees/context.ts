import type { Rupiah } from '@cloud-hr/rules/money';
import type { LocalDate } from '@cloud-hr/rules/time';
import type { Moves } from '../moves';
import type { Field, Row } from '../table';
import { job } from './fields';
import type { Colleagues } from './identities';
import type { Structure } from './structure';

/** What all the rows of an employee sheet share. */
export interface Context {
  /** When changes to people on record take effect. */
  date: LocalDate;
  location: Field<string>;
  /** On `date`, at the head office unless stated. */
  minimumWageAt(locationId: string | null): Rupiah | undefined;
  structure: Structure;
  colleagues: Colleagues;
  moves: Moves;
}

/** Plans the exit that a row gives, unless it is on record. Gives its day. */
export function planExit({ moves }: Context, row: Row, employeeId: string, held: LocalDate | null): LocalDate | null {
  const effectiveDate = row.get(job.endDate);
  const leavingReason = effectiveDate && effectiveDate !== held ? row.need(job.leavingReason) : null;
  if (!effectiveDate || !leavingReason) return null;
  return moves.add(row, job.endDate, { employeeId, type: 'termination', effectiveDate, leavingReason })
    ? effectiveDate
    : null;
}
