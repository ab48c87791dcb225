import { requests } from '@cloud-hr/contract/requests';
import { groupBy, idsOf } from '@cloud-hr/rules/lists';
import { addDays } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { defineDailyJob, implement, pageFrom, type Scope } from '#pipeline';
import { attachmentsOf } from './attachments';
import { withDeciders } from './directory';
import { tellDeciders } from './notices';
import { summarizer } from './reading';
import { asDecider } from './visibility';

/** Narrows the pending requests to those that might be the actor's. Any of them can escalate to an admin. */
function findCandidates({ db, actor, today }: Scope) {
  const isAdmin = actor.roles.includes('hrAdmin') || actor.roles.includes('payrollAdmin');
  const mightBeTheirs = sql<boolean>`(steps -> current_step ->> 'approverId' = ${actor.employeeId}
    or steps -> current_step ->> 'role' = any(${actor.roles})
    or exists (select from delegations where to_user_id = ${actor.id} and ${today} between from_date and to_date))`;
  return db
    .selectFrom('requests')
    .selectAll()
    .where('status', '=', 'pending')
    .$if(!isAdmin, (query) => query.where(mightBeTheirs))
    .orderBy('createdAt')
    .orderBy('sequence')
    .execute();
}

export const inboxHandlers = implement(requests, {
  async inbox(scope, paging) {
    const waiting = (await withDeciders(scope, await findCandidates(scope))).filter((request) =>
      asDecider(scope, request),
    );
    const { items: page, ...counts } = pageFrom(waiting, paging);
    const summarize = await summarizer(scope, page);
    const files = groupBy(await attachmentsOf(scope, idsOf(page)), ({ requestId }) => requestId);
    return {
      items: page.map((request) => ({
        ...summarize(request),
        attachments: files.get(request.id) ?? [],
        onBehalfOf: asDecider(scope, request)?.onBehalfOf ?? null,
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
