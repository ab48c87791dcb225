import { refusals } from '@cloud-hr/contract/core';
import { movements, movementTypeLabels, NewMovement } from '@cloud-hr/contract/movements';
import type { Texts } from '@cloud-hr/rules/text';
import { randomUUID } from 'node:crypto';
import { lockEmployee } from '#modules/employees';
import { notify } from '#modules/notifications';
import { findOne, implement, type Scope } from '#pipeline';
import { json } from '#platform/database';
import { auditMovement } from './history';

const text = {
  drafted: { id: 'Draf promosi menunggu tinjauan Anda', en: 'A drafted promotion awaits your review' },
  draftedFor: (name: string) => ({
    id: `Promosi ${name} sudah disiapkan. Tinjau dan ajukan dari riwayatnya.`,
    en: `A promotion for ${name} is drafted. Review and submit it from their history.`,
  }),
} satisfies Texts;

const removeDraft = ({ db }: Scope, id: string) =>
  findOne(
    db
      .deleteFrom('movementProposals')
      .where('id', '=', id)
      .where('requestId', 'is', null)
      .returningAll()
      .$narrowType<{ details: NewMovement }>(),
  );

/** Removes a draft that is being replaced or submitted, unless someone else has changed it meanwhile. */
export async function takeDraft(
  scope: Scope,
  { id, revision }: { id: string; revision: number },
  employeeId: string,
): Promise<void> {
  const draft = await removeDraft(scope, id);
  if (draft.employeeId !== employeeId) throw refusals.notFound();
  if (draft.revision !== revision) throw refusals.editedElsewhere();
}

async function auditDraft(scope: Scope, { employeeId, type, effectiveDate }: NewMovement) {
  const employee = await lockEmployee(scope, employeeId);
  auditMovement(scope, employee, { title: movementTypeLabels[type], effectiveDate, changes: [] });
}

/** A draft may make no sense yet, but it names only this company's records. */
async function checkNames(
  { db }: Scope,
  { toPositionId, toManagerId, toLocationId, reportsGoToId }: NewMovement,
): Promise<void> {
  const named = [
    ['positions', toPositionId],
    ['employees', toManagerId],
    ['employees', reportsGoToId],
    ['workLocations', toLocationId],
  ] as const;
  for (const [table, id] of named) if (id) await findOne(db.selectFrom(table).select('id').where('id', '=', id));
}

async function saveDraft(
  scope: Scope,
  movement: NewMovement,
  id: string = randomUUID(),
  revision = 0,
): Promise<string> {
  await checkNames(scope, movement);
  await auditDraft(scope, movement);
  await scope.db
    .insertInto('movementProposals')
    .values({ id, revision, employeeId: movement.employeeId, details: json(movement), proposedBy: scope.actor.name })
    .execute();
  return id;
}

type Promotion = Pick<NewMovement, 'employeeId' | 'effectiveDate' | 'toPositionId'> &
  Partial<Pick<NewMovement, 'newSalary' | 'note'>>;

/** Puts a promotion before the HR Admins, who review and submit it. Gives the id that the movement will have. */
export async function draftPromotion(scope: Scope, promotion: Promotion): Promise<string> {
  const { id, fullName } = await lockEmployee(scope, promotion.employeeId);
  await notify(scope, [
    {
      to: { role: 'hrAdmin' },
      title: text.drafted,
      body: text.draftedFor(fullName),
      link: `/employees/${id}?tab=history`,
    },
  ]);
  return saveDraft(scope, NewMovement.parse({ ...promotion, type: 'promotion' }));
}

export const draftHandlers = implement(movements, {
  async saveDraft(scope, { draft, ...movement }) {
    if (!draft) return { id: await saveDraft(scope, movement) };
    await takeDraft(scope, draft, movement.employeeId);
    return { id: await saveDraft(scope, movement, draft.id, draft.revision + 1) };
  },

  deleteDraft: async (scope, { id }) => auditDraft(scope, (await removeDraft(scope, id)).details),
});
