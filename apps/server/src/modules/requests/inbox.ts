import { requests } from '@cloud-hr/contract/requests';
import { groupBy, idsOf } from '@cloud-hr/rules/lists';
import { addDays } from '@cloud-hr/rules/time';
import type { RequestStep } from '@cloud-hr/rules/workflow';
import { sql } from 'kysely';
import { defineDailyJob, implement, pageFrom, type Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import { attachmentsOf } from './attachments';
import { loadAssigner } from './directory';
import { tellDeciders } from './notices';
import { summarizer } from './reading';
import { asDecider } from './visibility';

const oldestFirst = ({ db }: Scope) => db.selectFrom('requests').orderBy('createdAt').orderBy('sequence');

/** Narrows the pending requests to those that might be the actor's. Any of them can escalate to an admin. */
function findCandidates(scope: Scope) {
  const { actor, today } = scope;
  const isAdmin = actor.roles.includes('hrAdmin') || actor.roles.includes('payrollAdmin');
  const mightBeTheirs = sql<boolean>`(steps -> current_step ->> 'approverId' = ${actor.employeeId}
    or steps -> current_step ->> 'role' = any(${actor.roles})
    or exists (select from delegations where to_user_id = ${actor.id} and ${today} between from_date and to_date))`;
  return oldestFirst(scope)
    .select(['id', 'requesterId', 'employeeId', sql<RequestStep>`steps -> current_step`.as('step')])
    .where('status', '=', 'pending')
    .$if(!isAdmin, (query) => query.where(mightBeTheirs))
    .execute();
}

export const inboxHandlers = implement(requests, {
  async inbox(scope, paging) {
    const candidates = await findCandidates(scope);
    if (candidates.length === 0) return pageFrom([], paging);
    const assignStep = await loadAssigner(
      scope,
      candidates.map(({ step }) => step),
    );
    const deciderOf = (request: (typeof candidates)[number]) => asDecider(scope, assignStep(request.step, request));
    const { items: shown, ...counts } = pageFrom(candidates.filter(deciderOf), paging);
    const deciders = new Map(shown.map((request) => [request.id, deciderOf(request)]));
    const page = await oldestFirst(scope)
      .selectAll()
      .where(isAnyOf('id', idsOf(shown)))
      .execute();
    const summarize = await summarizer(scope, page);
    const files = groupBy(await attachmentsOf(scope, idsOf(page)), ({ requestId }) => requestId);
    return {
      items: page.map((request) => ({
        ...summarize(request),
        attachments: files.get(request.id) ?? [],
        onBehalfOf: deciders.get(request.id)?.onBehalfOf ?? null,
      })),
      ...counts,
    };
  },
});

const REMIND_EVERY_DAYS = 2;

export const remindDeciders = defineDailyJob('requests.remind', async (scope) => {
  const overdue = await scope.db
    .updateTable('requests')
    .set({ notifiedOn: scope.today })
    .where('status', '=', 'pending')
    .where('notifiedOn', '<=', addDays(scope.today, -REMIND_EVERY_DAYS))
    .returningAll()
    .execute();
  await tellDeciders(scope, overdue, 'reminder');
});
