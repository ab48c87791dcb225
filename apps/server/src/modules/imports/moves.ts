import { movements, NewMovement } from '@cloud-hr/contract/movements';
import { groupBy } from '@cloud-hr/rules/lists';
import type { LocalDate } from '@cloud-hr/rules/time';
import type { z } from 'zod';
import { recordMovements } from '#modules/movements';
import { needsApproval } from '#modules/requests';
import { writeAudit, type Scope } from '#pipeline';
import type { Field, Row } from './table';
import { text } from './text';

export async function termsFinder({ db }: Scope) {
  const terms = groupBy(await db.selectFrom('employeeTerms').selectAll().execute(), ({ employeeId }) => employeeId);
  return (employeeId: string, day: LocalDate) =>
    terms.get(employeeId)?.find(({ validFrom, validTo }) => validFrom <= day && day <= validTo);
}

/** Gathers the changes of job and salary that a sheet makes, each of which is a movement. */
export async function gatherMoves(scope: Scope) {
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

  return {
    termsOn: await termsFinder(scope),

    /** False if it must wait for one that was proposed earlier, perhaps by this same file. */
    add(row: Row, field: Field, given: z.input<typeof NewMovement>): boolean {
      const movement = waiting.has(given.employeeId)
        ? row.warn(field, text.awaitsApproval)
        : row.parse(NewMovement, given, field);
      if (movement) origins.set(movement, { row, field });
      return movement !== null;
    },

    /** Its part of the plan, once every row is read. */
    planned: () => ({
      needsRehearsal: origins.size > 0,
      notices: hasWorkflow && origins.size > 0 ? [text.goesToApproval] : [],
    }),

    async save(): Promise<void> {
      if (origins.size === 0) return;
      for (const [movement, refusal] of await recordMovements(scope, [...origins.keys()])) {
        const origin = origins.get(movement);
        origin?.row.refuseAs(refusal, origin.field);
      }
      if (scope.auditNotes.length > 0) await writeAudit(scope, movements.record.name);
    },
  };
}

export type Moves = Awaited<ReturnType<typeof gatherMoves>>;
