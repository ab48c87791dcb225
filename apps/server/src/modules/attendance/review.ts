import { attendance, recordRefusals, reviewLabels } from '@cloud-hr/contract/attendance';
import { clockKindLabels } from '@cloud-hr/rules/attendance';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatInstant, periodOf } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { auditEmployee, withPeople } from '#modules/employees';
import { notify } from '#modules/notifications';
import { changesBetween, findOne, findPage, implement, type AuditedFields, type Scope } from '#pipeline';
import { reviewedBy } from './people';
import { isAppClock, toRecord, type RecordRow } from './records';
import { eraseWithdrawn } from './retention';

/** Nobody reviews their own clock, unless they are the company's only HR Admin. */
function reviewable(scope: Scope) {
  const { db, actor, today } = scope;
  return db.selectFrom('clockRecords').selectAll().where('review', 'is not', null).where(reviewedBy(scope))
    .where(sql<boolean>`(employee_id is distinct from ${actor.employeeId} or not exists (
      select from memberships
      where user_id <> ${actor.id} and 'hrAdmin' = any(roles) and 'hrAdmin' = any(roles_on(memberships, ${today}))))`);
}

const hasReferencePhoto = sql<boolean>`exists (
  select from face_references where employee_id = clock_records.employee_id)`.as('hasReferencePhoto');

const auditedFields: AuditedFields<Pick<RecordRow, 'review' | 'reviewNote'>> = {
  review: { label: { id: 'Tinjauan', en: 'Review' }, show: (review) => reviewLabels[review] },
  reviewNote: { id: 'Catatan', en: 'Note' },
};

const describeClock = ({ kind, at, zone }: RecordRow) => joinWordings([clockKindLabels[kind], formatInstant(at, zone)]);

function tellOfRejection(scope: Scope, record: RecordRow): Promise<void> {
  const clock = describeClock(record);
  const body = {
    id: `${clock.id} tidak dihitung sebagai kehadiran. Ajukan koreksi jika ini keliru.`,
    en: `${clock.en} does not count as attendance. Ask for a correction if this is wrong.`,
  };
  const link = `/attendance?period=${periodOf(record.date)}&date=${record.date}`;
  const title = { id: 'Absen Anda ditolak', en: 'Your clock was rejected' };
  return notify(scope, [{ to: { employeeId: record.employeeId }, title, body, link }]);
}

export const reviewHandlers = implement(attendance, {
  async listFlagged(scope, { review, flag, ...paging }) {
    let query = reviewable(scope).select(hasReferencePhoto).where('review', '=', review);
    if (flag) query = query.where(sql<boolean>`${flag} = any(flags)`);
    const page = await findPage(query.orderBy('at', review === 'pending' ? 'asc' : 'desc').orderBy('id'), paging);
    const records = page.items.map((row) => ({ ...toRecord(row), hasReferencePhoto: row.hasReferencePhoto }));
    return { ...page, items: await withPeople(scope, records) };
  },

  async reviewClock(scope, { id, decision, note, was }) {
    const record = await findOne(reviewable(scope).where(isAppClock(id)).forNoKeyUpdate());
    if (record.review !== was) throw recordRefusals.alreadyReviewed();
    const decided = { review: decision, reviewNote: note, reviewedBy: scope.actor.name, updatedAt: scope.now };
    await scope.db.updateTable('clockRecords').set(decided).where(isAppClock(id)).execute();
    const changes = changesBetween<Pick<RecordRow, 'review' | 'reviewNote'>>(record, decided, auditedFields);
    await auditEmployee(scope, record.employeeId, describeClock(record), changes);
    await eraseWithdrawn(scope, record.employeeId);
    if (decision === 'rejected' && was !== 'rejected') await tellOfRejection(scope, record);
  },
});
