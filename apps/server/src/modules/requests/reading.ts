import { requests, type RequestSummary } from '@cloud-hr/contract/requests';
import { sql, type RawBuilder } from 'kysely';
import { findEmployeeIds, findPeople, findVisibleIds } from '#modules/employees';
import { readFile } from '#modules/files';
import { can, findLongPage, findOne, implement, type Scope } from '#pipeline';
import { asSet, containsWords, ifFew, isChosen, type Chosen } from '#platform/database';
import { attachmentsOf } from './attachments';
import { currentAssignment, loadAssigner } from './directory';
import { awaitsConsent } from './notices';
import type { RequestRow } from './tables';
import { asDecider, findPeopleConcerned, findRequest, isReversible, mayCancel, readableBy } from './visibility';

/** Reads the people that these requests are about, and gives the function that sums each one up. */
export async function summarizer(
  scope: Scope,
  rows: readonly RequestRow[],
): Promise<(request: RequestRow) => RequestSummary> {
  const people = await findPeople(
    scope,
    rows.flatMap(({ employeeId }) => employeeId ?? []),
  );
  return (request) => ({
    ...request,
    employee: people.get(request.employeeId ?? '') ?? null,
    from: request.fromDate,
    to: request.toDate,
    stepCount: request.steps.length,
    awaitsConsent: awaitsConsent(request),
  });
}

/** With no search, this leaves out only requests that the actor could not read anyway. */
async function aboutPeopleNamed(scope: Scope, visible: Chosen, search?: string): Promise<RawBuilder<boolean>> {
  const concerned = ifFew(await findPeopleConcerned(scope, ifFew(visible)));
  if (!search) return sql`(employee_id is null or ${isChosen('employeeId', concerned)})`;
  const named = await findEmployeeIds(scope, [isChosen('id', concerned), containsWords('searchText', search)]);
  return isChosen('employeeId', named);
}

export const readingHandlers = implement(requests, {
  async list(scope, { search, changedSince, limit, offset, ...equal }) {
    const visible = await findVisibleIds(scope, 'job');
    let query = scope.db
      .selectFrom('requests')
      .selectAll()
      .where(readableBy(scope, asSet(isChosen('requests.employeeId', visible))))
      .where(({ and }) => and(equal));
    if (changedSince) query = query.where('updatedAt', '>=', changedSince);
    if (search || !equal.employeeId) query = query.where(await aboutPeopleNamed(scope, visible, search));
    const newestFirst = query.orderBy('createdAt', 'desc').orderBy('sequence', 'desc');
    const page = await findLongPage(scope, newestFirst, { limit, offset });
    return { ...page, items: page.items.map(await summarizer(scope, page.items)) };
  },

  async get(scope, { id }) {
    const request = await findRequest(scope, id);
    const assignStep = await loadAssigner(scope, request.steps);
    const summarize = await summarizer(scope, [request]);
    return {
      ...request,
      ...summarize(request),
      steps: request.steps.map((step) => ({ ...step, ...assignStep(step, request) })),
      attachments: await attachmentsOf(scope, [id]),
      canDecide: asDecider(scope, currentAssignment(request, assignStep)) !== undefined,
      canCancel: request.status === 'pending' && mayCancel(scope, request),
      canReverse: isReversible(request) && can(scope, 'requests.manage'),
    };
  },

  async getAttachment(scope, { id, fileId }) {
    await findRequest(scope, id);
    await findOne(
      scope.db.selectFrom('requestFiles').select('fileId').where('requestId', '=', id).where('fileId', '=', fileId),
    );
    return readFile(scope, fileId);
  },
});
