import type { Refusal } from '@cloud-hr/contract/core';
import { movements, NewMovement } from '@cloud-hr/contract/movements';
import { groupBy } from '@cloud-hr/rules/lists';
import type { LocalDate } from '@cloud-hr/rules/time';
import type { z } from 'zod';
import { checkSalaryChanges, inMovementBatches, recordMovements } from '#modules/movements';
import { needsApproval } from '#modules/requests';
import type { Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import { auditAs, type Step } from './kind';
import type { Field, Row } from './table';
import { text } from './text';

/** For everyone, unless the people are named. */
export async function termsFinder({ db }: Scope, employeeIds?: readonly string[]) {
  const all = db.selectFrom('employeeTerms').selectAll();
  const wanted = employeeIds ? all.where(isAnyOf('employeeId', employeeIds)) : all;
  const terms = groupBy(await wanted.execute(), ({ employeeId }) => employeeId);
  return (employeeId: string, day: LocalDate) =>
    terms.get(employeeId)?.find(({ validFrom, validTo }) => validFrom <= day && day <= validTo);
}

/** Gathers the changes of job and salary that a sheet makes, each of which is a movement. */
export async function gatherMoves(scope: Scope, employeeIds?: readonly string[]) {
  const { db } = scope;
  const hasWorkflow = await needsApproval(scope, 'movement');
  const proposed = await db
    .selectFrom('requests')
    .select('employeeId')
    .where('subject', '=', 'movement')
    .where('status', '=', 'pending')
    .execute();
  const waiting = new Set(proposed.map(({ employeeId }) => employeeId));
  const origins = new Map<NewMovement, { row: Row; field: Field }>();

  function note(refused: Map<NewMovement, Refusal>): void {
    for (const [movement, refusal] of refused) {
      const origin = origins.get(movement);
      origin?.row.refuseAs(refusal, origin.field);
    }
  }

  const recording = (batch: NewMovement[]) => async () => {
    note(await recordMovements(scope, batch));
    await auditAs(scope, movements.record);
  };
  const checking = (batch: NewMovement[]) => async () => note(await checkSalaryChanges(scope, batch));

  return {
    termsOn: await termsFinder(scope, employeeIds),

    /** False if it must wait for one that was proposed earlier, perhaps by this same file. */
    add(row: Row, field: Field, given: z.input<typeof NewMovement>): boolean {
      const movement = waiting.has(given.employeeId)
        ? row.warn(field, text.awaitsApproval)
        : row.parse(NewMovement, given, field);
      if (movement) origins.set(movement, { row, field });
      return movement !== null;
    },

    /** The plan once every row is read, with the sheet's other steps on either side of the movements. */
    planned(before: Step[], after: Step[] = []) {
      const all = [...origins.keys()];
      const batches = inMovementBatches(all);
      const steps = [...before, ...batches.map(recording), ...after];
      const mustBeTried = all.some(({ type }) => type !== 'salaryChange');
      return {
        steps,
        rehearsal: mustBeTried ? steps : batches.map(checking),
        notices: hasWorkflow && all.length > 0 ? [text.goesToApproval] : [],
      };
    },
  };
}

export type Moves = Awaited<ReturnType<typeof gatherMoves>>;
