import type { RequestStatus, RequestSubject } from '@cloud-hr/contract/requests';
import type { DateRange } from '@cloud-hr/rules/time';
import type { Scope } from '#pipeline';
import { isAnyOf, type Chosen } from '#platform/database';

/** The requests that hold their dates, days or money. */
export const STANDING: readonly RequestStatus[] = ['pending', 'approved'];

export interface RequestFilter {
  subject: RequestSubject;
  statuses: readonly RequestStatus[];
  employeeIds: Chosen;
  /** Keeps those that touch these dates. */
  range?: DateRange;
}

/** People's requests, oldest dates first, for an area to join its own table to. Checks no access. */
export function requestsOf({ db }: Scope, { subject, statuses, employeeIds, range }: RequestFilter) {
  let query = db
    .selectFrom('requests')
    .select(['requests.id as requestId', 'requests.status', 'requests.fromDate as from', 'requests.toDate as to'])
    .select(({ ref }) => ref('requests.employeeId').$notNull().as('employeeId'))
    .where('requests.subject', '=', subject)
    .where(isAnyOf('requests.status', statuses))
    .orderBy('requests.fromDate');
  if (employeeIds) query = query.where(isAnyOf('requests.employeeId', employeeIds));
  if (range) query = query.where('requests.toDate', '>=', range.from).where('requests.fromDate', '<=', range.to);
  return query;
}

/** These people's undecided requests that touch these dates, and so may yet change their pay. */
export function pendingRequests({ db }: Scope, employeeIds: readonly string[], range: DateRange) {
  return db
    .selectFrom('requests')
    .select(['id', 'subject', 'employeeId'])
    .where('status', '=', 'pending')
    .where(isAnyOf('employeeId', employeeIds))
    .where('toDate', '>=', range.from)
    .where('fromDate', '<=', range.to)
    .$narrowType<{ employeeId: string }>()
    .execute();
}
