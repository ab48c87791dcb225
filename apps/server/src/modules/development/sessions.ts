import { development, developmentRefusals, type MentoringSession } from '@cloud-hr/contract/development';
import { groupBy, idsOf } from '@cloud-hr/rules/lists';
import { formatDate, type LocalDate } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { auditEmployee } from '#modules/employees';
import { findOne, implement, ownEmployeeId, updateRecord, type Scope } from '#pipeline';
import { insertMany, isAnyOf } from '#platform/database';
import { tickChanges, withIds } from './items';

export async function sessionsOf({ db }: Scope, mentorshipId: string): Promise<MentoringSession[]> {
  const sessions = await db
    .selectFrom('mentoringSessions')
    .selectAll()
    .where('mentorshipId', '=', mentorshipId)
    .orderBy('date', 'desc')
    .orderBy('id')
    .execute();
  const ids = idsOf(sessions);
  const items = await db
    .selectFrom('actionItems')
    .selectAll()
    .where(isAnyOf('sessionId', ids))
    .orderBy('place')
    .execute();
  const bySession = groupBy(items, ({ sessionId }) => sessionId);
  return sessions.map((session) => ({ ...session, actionItems: bySession.get(session.id) ?? [] }));
}

/** Only the mentor and the mentee write in their sessions, and only until the mentoring ends. Gives the mentee's id. */
async function lockOwnPair(scope: Scope, id: string): Promise<string> {
  const me = ownEmployeeId(scope);
  const { menteeId, endedOn } = await findOne(
    scope.db
      .selectFrom('mentorships')
      .select(['menteeId', 'endedOn'])
      .where('id', '=', id)
      .where(({ or }) => or({ mentorId: me, menteeId: me }))
      .forNoKeyUpdate(),
  );
  if (endedOn) throw developmentRefusals.mentorshipEnded();
  return menteeId;
}

async function lockOwnSession(scope: Scope, id: string) {
  const { mentorshipId, date } = await findOne(
    scope.db.selectFrom('mentoringSessions').select(['mentorshipId', 'date']).where('id', '=', id),
  );
  return { date, menteeId: await lockOwnPair(scope, mentorshipId) };
}

async function saveItems(
  { db }: Scope,
  sessionId: string,
  items: { id?: string; text: string; dueDate: LocalDate | null }[],
) {
  const before = await db.selectFrom('actionItems').select('id').where('sessionId', '=', sessionId).execute();
  const rows = withIds(items, before).map((item, place) => ({ ...item, sessionId, place }));
  const kept = idsOf(rows);
  await db
    .deleteFrom('actionItems')
    .where('sessionId', '=', sessionId)
    .where(({ not }) => not(isAnyOf('id', kept)))
    .execute();
  const keepingTicks = sql`on conflict (company_id, session_id, id)
    do update set place = excluded.place, text = excluded.text, due_date = excluded.due_date`;
  await insertMany(db, 'actionItems', rows, keepingTicks);
}

export const sessionHandlers = implement(development, {
  async createSession(scope, { actionItems, ...session }) {
    const menteeId = await lockOwnPair(scope, session.mentorshipId);
    const { id } = await findOne(scope.db.insertInto('mentoringSessions').values(session).returning('id'));
    await saveItems(scope, id, actionItems);
    await auditEmployee(scope, menteeId, formatDate(session.date));
    return { id };
  },

  async updateSession(scope, { actionItems, ...session }) {
    const { menteeId } = await lockOwnSession(scope, session.id);
    await updateRecord(scope, 'mentoringSessions', session);
    await saveItems(scope, session.id, actionItems);
    await auditEmployee(scope, menteeId, formatDate(session.date));
  },

  async deleteSession(scope, { id }) {
    const { menteeId, date } = await lockOwnSession(scope, id);
    await scope.db.deleteFrom('mentoringSessions').where('id', '=', id).execute();
    await auditEmployee(scope, menteeId, formatDate(date));
  },

  async tickActionItem(scope, { id, itemId, done }) {
    const { menteeId, date } = await lockOwnSession(scope, id);
    await findOne(
      scope.db
        .updateTable('actionItems')
        .set({ done })
        .where(({ and }) => and({ sessionId: id, id: itemId }))
        .returning('id'),
    );
    await auditEmployee(scope, menteeId, formatDate(date), tickChanges(done));
  },
});
