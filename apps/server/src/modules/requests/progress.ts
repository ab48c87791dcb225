import {
  requestRefusals,
  requestStatusLabels,
  requestSubjectLabels,
  type HistoryEntry,
  type RequestAction,
} from '@cloud-hr/contract/requests';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatDateRange } from '@cloud-hr/rules/time';
import { audit, changesBetween, findOne, type AuditedFields, type Scope } from '#pipeline';
import { json } from '#platform/database';
import { requestClosed } from './events';
import { newsOf, tellDeciders, tellParties } from './notices';
import type { RequestRow } from './tables';
import { noteDecider } from './visibility';

/** Holds the request until the transaction ends, so that its steps are taken one at a time. */
export function lockRequest({ db }: Scope, id: string): Promise<RequestRow> {
  return findOne(db.selectFrom('requests').selectAll().where('id', '=', id).forNoKeyUpdate());
}

const auditedFields: AuditedFields<Pick<RequestRow, 'status'>> = {
  status: { label: { id: 'Status', en: 'Status' }, show: (status) => requestStatusLabels[status] },
};

export function auditRequest(scope: Scope, before: RequestRow | null, after: RequestRow): void {
  const { subject, title, fromDate, toDate, employeeId } = after;
  audit(scope, {
    subject: joinWordings([requestSubjectLabels[subject], title, formatDateRange({ from: fromDate, to: toDate })]),
    employeeId: employeeId ?? undefined,
    needs: subject === 'payrollLock' ? 'payroll.read' : undefined,
    changes: changesBetween(before?.status === 'draft' ? null : before, after, auditedFields),
  });
}

type Happening = Partial<HistoryEntry> & { action: RequestAction };

export function historyEntry({ actor, now }: Scope, happened: Happening): HistoryEntry {
  const entry = { step: null, comment: null, onBehalfOf: null, escalation: null, ...happened };
  return { ...entry, actorId: actor.id, actorName: actor.name, at: now };
}

type Progress = Partial<Pick<RequestRow, 'steps' | 'currentStep'>> & { status: Exclude<RequestRow['status'], 'draft'> };

/** The one way that a request changes: its row, its timeline, its effect and its notifications, together. */
export async function advance(
  scope: Scope,
  before: RequestRow,
  progress: Progress,
  happened: Happening,
): Promise<RequestRow> {
  const { db, now, today } = scope;
  const history = [...before.history, historyEntry(scope, happened)];
  const request = { ...before, ...progress, history, updatedAt: now };
  const { id, status, steps, currentStep } = request;
  await db
    .updateTable('requests')
    .set({ status, currentStep, steps: json(steps), history: json(history), notifiedOn: today, updatedAt: now })
    .where('id', '=', id)
    .execute();
  if (happened.action === 'approved' || happened.action === 'rejected') await noteDecider(scope, request);
  auditRequest(scope, before, request);

  if (status === 'pending') {
    await tellDeciders(scope, [request], 'waiting');
    if (before.status === 'pending') await tellParties(scope, request, newsOf(before, 'advanced'));
  } else {
    const outcome = happened.action === 'reversed' ? 'reversed' : status;
    await tellParties(scope, request, newsOf(before, outcome));
    await requestClosed.emit(scope, { ...request, outcome });
  }
  return request;
}

/** Cancels a pending request, or reverses an approved one, on behalf of the area that owns it. Checks no access. */
export async function withdrawRequest(scope: Scope, id: string, comment: string | null = null): Promise<void> {
  const request = await lockRequest(scope, id);
  if (request.status !== 'pending' && request.status !== 'approved')
    throw requestRefusals.notPending({ status: request.status });
  const action = request.status === 'pending' ? 'cancelled' : 'reversed';
  await advance(scope, request, { status: 'cancelled' }, { action, comment });
}
