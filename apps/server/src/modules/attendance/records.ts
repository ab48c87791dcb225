import { attendance, type AttendanceRecord } from '@cloud-hr/contract/attendance';
import { API_PREFIX, refusals } from '@cloud-hr/contract/core';
import type { DateRange } from '@cloud-hr/rules/time';
import { sql, type Selectable } from 'kysely';
import { visibleTo } from '#modules/employees';
import { readFile } from '#modules/files';
import { findOne, findPage, implement, type Scope } from '#pipeline';
import type { Tables } from '#platform/database';
import { faceVisibleTo } from './people';
import { ofPeopleDuring } from './times';

export type RecordRow = Omit<Selectable<Tables['clockRecords']>, 'companyId'>;

/** Only the app's records are indexed by id. */
export const isAppClock = (id: string) => sql<boolean>`id = ${id} and source = 'app'`;

export function toRecord({ position, selfieFileId, ...row }: RecordRow): AttendanceRecord {
  return {
    ...row,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    accuracyM: position?.accuracyM ?? null,
    selfieUrl: selfieFileId && `${API_PREFIX}/clock-records/${row.id}/selfie`,
    offlineQueued: row.flags.includes('offline'),
  };
}

export function findRecordsOf({ db }: Scope, employeeId: string, range: DateRange): Promise<RecordRow[]> {
  return db
    .selectFrom('clockRecords')
    .selectAll()
    .where(ofPeopleDuring([employeeId], range))
    .orderBy('at')
    .orderBy('deviceTime')
    .execute();
}

export async function findSelfie(scope: Scope, id: string): Promise<{ employeeId: string; selfie: File }> {
  const { employeeId, selfieFileId } = await findOne(
    scope.db
      .selectFrom('clockRecords')
      .select(['employeeId', 'selfieFileId'])
      .where(isAppClock(id))
      .where(faceVisibleTo(scope)),
  );
  if (!selfieFileId) throw refusals.notFound();
  return { employeeId, selfie: await readFile(scope, selfieFileId) };
}

export const recordHandlers = implement(attendance, {
  async listRecords(scope, { employeeId, from, to, changedSince, ...paging }) {
    let query = scope.db
      .selectFrom('clockRecords')
      .selectAll()
      .where(visibleTo(scope, 'job', 'employeeId'));
    if (employeeId) query = query.where('employeeId', '=', employeeId);
    if (from) query = query.where('date', '>=', from);
    if (to) query = query.where('date', '<=', to);
    if (changedSince) query = query.where('updatedAt', '>=', changedSince);
    const page = await findPage(query.orderBy('updatedAt').orderBy('at').orderBy('id'), paging);
    return { ...page, items: page.items.map(toRecord) };
  },

  getSelfie: async (scope, { id }) => (await findSelfie(scope, id)).selfie,
});
