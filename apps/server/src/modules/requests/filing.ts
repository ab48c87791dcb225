import { requestRefusals, type RequestSubject, type Submitted } from '@cloud-hr/contract/requests';
import { covers, type DateRange } from '@cloud-hr/rules/time';
import { checkManages } from '#modules/employees';
import { audit, demand, findOne, ownEmployeeId, type Scope } from '#pipeline';
import { takeTurn } from '#platform/database';
import { requestsOf, STANDING } from './queries';
import { draftRequest, submitRequest, type NewRequest } from './submitting';

/** Whom a form is for: the caller, or anyone if the caller is HR. */
export async function applicantOf(scope: Scope, employeeId: string | null): Promise<string> {
  if (employeeId === null || employeeId === scope.actor.employeeId) return ownEmployeeId(scope);
  demand(scope, 'requests.manage');
  await checkManages(scope, 'job', [employeeId]);
  return employeeId;
}

/** One person's requests are checked one at a time, so that two cannot both take the last day or the same hour. */
export function takeApplicantsTurn({ db }: Scope, employeeId: string): Promise<void> {
  return takeTurn(db, 'requests', employeeId);
}

export async function checkEmployed({ db }: Scope, employeeId: string, { from, to }: DateRange): Promise<void> {
  const { name, ...employment } = await findOne(
    db
      .selectFrom('employees')
      .select(['fullName as name', 'joinDate as from', 'endDate as to'])
      .where('id', '=', employeeId),
  );
  if (!covers(employment, from) || !covers(employment, to)) throw requestRefusals.notEmployed({ name });
}

export async function checkNoClash(scope: Scope, employeeId: string, subject: RequestSubject, range: DateRange) {
  const clash = await requestsOf(scope, {
    subject,
    statuses: STANDING,
    employeeIds: [employeeId],
    range,
  }).executeTakeFirst();
  if (clash) throw requestRefusals.overlap({ subject, requestId: clash.requestId, from: clash.from, to: clash.to });
}

type Filing = { draftId: string | null; asDraft: boolean };

/** Takes a filled-in form as far as a draft, or through `record`, which checks it and saves its rows, into the workflow. */
export async function fileRequest(
  scope: Scope,
  { draftId, asDraft, ...payload }: Filing,
  request: NewRequest & { employeeId: string },
  record: (requestId: string) => Promise<unknown>,
): Promise<Submitted> {
  const { employeeId } = request;
  const id = await draftRequest(scope, { ...request, draftId, payload });
  if (asDraft) {
    audit(scope, { subject: { id: 'Draf', en: 'Draft' }, employeeId });
    return { id, status: 'draft' };
  }
  await takeApplicantsTurn(scope, employeeId);
  await checkEmployed(scope, employeeId, request);
  await record(id);
  return submitRequest(scope, id, employeeId === scope.actor.employeeId ? 'submitted' : 'entered');
}
