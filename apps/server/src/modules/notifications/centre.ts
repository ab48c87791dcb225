import { notifications } from '@cloud-hr/contract/notifications';
import { addMinutes, MINUTES_PER_DAY } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { defineDailyJob, findOne, findPage, implement, type Scope } from '#pipeline';

const DAYS_KEPT = 180;

const ownNotifications = ({ db, actor }: Scope) => db.selectFrom('notifications').where('userId', '=', actor.id);

const markingRead = ({ db, actor, now }: Scope) =>
  db
    .updateTable('notifications')
    .set({ readAt: sql`coalesce(read_at, ${now})` })
    .where('userId', '=', actor.id);

export const centreHandlers = implement(notifications, {
  list: (scope, { unreadOnly, ...paging }) =>
    findPage(
      ownNotifications(scope)
        .selectAll()
        .$if(unreadOnly, (query) => query.where('readAt', 'is', null))
        .orderBy('createdAt', 'desc')
        .orderBy('id'),
      paging,
    ),

  countUnread: (scope) =>
    findOne(
      ownNotifications(scope)
        .select(sql<number>`count(*)`.as('unread'))
        .where('readAt', 'is', null),
    ),

  async markRead(scope, { id }) {
    await findOne(markingRead(scope).where('id', '=', id).returning('id'));
  },

  async markAllRead(scope) {
    await markingRead(scope).where('readAt', 'is', null).execute();
  },
});

export const forgetOld = defineDailyJob('notifications.forgetOld', async ({ db, now }) => {
  await db
    .deleteFrom('notifications')
    .where('createdAt', '<', addMinutes(now, -DAYS_KEPT * MINUTES_PER_DAY))
    .execute();
});
