import { attendance, recordOrder, type AttendanceRecord } from '@cloud-hr/contract/attendance';
import { API_PREFIX, refusals } from '@cloud-hr/contract/core';
import { addDays, instantAt, type DateRange, type LocalDate } from '@cloud-hr/rules/time';
import { sql, type Selectable } from 'kysely';
import { findVisibleIds } from '#modules/employees';
import { readFile } from '#modules/files';
import { findLongPage, findOne, implement, type Scope } from '#pipeline';
import { isChosen, type Tables } from '#platform/database';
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

/** A record arrives on the eve of its work date at the soonest, so the list need not be searched from its start. */
const earliestArrivalFor = (date: LocalDate) => instantAt(addDays(date, -2), '00:00', 'WIB');

export const recordHandlers = implement(attendance, {
  async listRecords(scope, { employeeId, from, to, changedSince, after, ...paging }) {
    const people = await findVisibleIds(scope, 'job', employeeId ? [sql`id = ${employeeId}`] : []);
    const order = sql.join(recordOrder.map((column) => sql.ref(column)));
    let query = scope.db.selectFrom('clockRecords').selectAll().where(isChosen('employeeId', people));
    if (from) query = query.where('date', '>=', from).where('updatedAt', '>=', earliestArrivalFor(from));
    if (to) query = query.where('date', '<=', to);
    if (changedSince) query = query.where('updatedAt', '>=', changedSince);
    if (after) query = query.where(sql<boolean>`(${order}) > (${sql.join(after.split(','))})`);
    const page = await findLongPage(scope, query.orderBy(order), paging);
    const last = page.nextOffset === null ? undefined : page.items.at(-1);
    const nextAfter = last ? recordOrder.map((column) => last[column]).join() : null;
    return { ...page, items: page.items.map(toRecord), nextAfter };
  },

  getSelfie: async (scope, { id }) => (await findSelfie(scope, id)).selfie,
});
