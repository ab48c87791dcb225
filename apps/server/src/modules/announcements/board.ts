import { announcementLabels, announcements, type Announcement } from '@cloud-hr/contract/announcements';
import { formatDate } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { claimUpload, discardFiles, readFile } from '#modules/files';
import { auditorOf, can, findOne, findPage, implement, updateRecord, type Scope } from '#pipeline';
import { isShownOn, tellOfDue } from './telling';

const announcementsOf = ({ db }: Scope) =>
  db
    .selectFrom('announcements')
    .selectAll()
    .select(['shownFrom as from', 'shownTo as to'])
    .select(sql<string | null>`(select name from files where id = file_id)`.as('fileName'));

const newestFirst = (query: ReturnType<typeof announcementsOf>) =>
  query.orderBy('shownFrom', 'desc').orderBy('createdAt', 'desc').orderBy('id');

const findAnnouncement = (scope: Scope, id: string) => findOne(announcementsOf(scope).where('id', '=', id));

const auditAnnouncement = auditorOf<Announcement>(({ title }) => title, {
  ...announcementLabels,
  from: { label: announcementLabels.from, show: formatDate },
  to: { label: announcementLabels.to, show: formatDate },
});

export const announcementHandlers = implement(announcements, {
  list(scope, { search = '', ...paging }) {
    const found = announcementsOf(scope).where(sql<boolean>`strpos(lower(title || ' ' || body), lower(${search})) > 0`);
    return findPage(newestFirst(found), paging);
  },

  listCurrent: (scope, paging) =>
    findPage(newestFirst(announcementsOf(scope).where(isShownOn(scope.today)).orderBy('pinned', 'desc')), paging),

  async getAttachment(scope, { id }) {
    const { fileId } = await findOne(
      scope.db
        .selectFrom('announcements')
        .innerJoin('files', 'files.id', 'fileId')
        .select('files.id as fileId')
        .where('announcements.id', '=', id)
        .$if(!can(scope, 'company.manage'), (query) => query.where(isShownOn(scope.today))),
    );
    return readFile(scope, fileId);
  },

  async create(scope, { from, to, ...announcement }) {
    if (announcement.fileId) await claimUpload(scope, announcement.fileId);
    const row = { ...announcement, shownFrom: from, shownTo: to, createdAt: scope.now };
    const { id } = await findOne(scope.db.insertInto('announcements').values(row).returning('id'));
    auditAnnouncement(scope, null, await findAnnouncement(scope, id));
    await tellOfDue(scope);
    return { id };
  },

  async update(scope, { from, to, ...announcement }) {
    const before = await findAnnouncement(scope, announcement.id);
    const hasNewFile = announcement.fileId !== before.fileId;
    await updateRecord(scope, 'announcements', { ...announcement, shownFrom: from, shownTo: to });
    if (hasNewFile && announcement.fileId) await claimUpload(scope, announcement.fileId);
    if (hasNewFile && before.fileId) await discardFiles(scope, [before.fileId]);
    auditAnnouncement(scope, before, await findAnnouncement(scope, announcement.id));
    await tellOfDue(scope);
  },

  async delete(scope, { id }) {
    auditAnnouncement(scope, await findAnnouncement(scope, id), null);
    const { fileId } = await findOne(scope.db.deleteFrom('announcements').where('id', '=', id).returning('fileId'));
    if (fileId) await discardFiles(scope, [fileId]);
  },
});
