import { development, mentoringLabels } from '@cloud-hr/contract/development';
import { formatDate } from '@cloud-hr/rules/time';
import { sql, type Insertable } from 'kysely';
import { auditEmployee, visibleTo } from '#modules/employees';
import { notify } from '#modules/notifications';
import { changesBetween, findOne, findPage, implement, updateRecord, type Scope } from '#pipeline';
import { containsWords, type Tables } from '#platform/database';
import { messages } from './messages';
import { checkEmployed, checkLeads, ledBy, peopleById } from './people';
import { sessionsOf } from './sessions';

interface Pair {
  id: string;
  mentorId: string;
  menteeId: string;
}

const itsSessions = sql`from mentoring_sessions where mentorship_id = mentorships.id`;
const itsItems = sql`from action_items where session_id = any(array(select id ${itsSessions}))`;

export const seesMentorship = (scope: Scope) =>
  sql<boolean>`(mentor_id = ${scope.actor.employeeId} or ${visibleTo(scope, 'talent', 'menteeId')})`;

const visibleMentorships = (scope: Scope) =>
  scope.db
    .selectFrom('mentorships')
    .selectAll('mentorships')
    .select([
      sql<number>`(select count(*) ${itsSessions})`.as('sessionCount'),
      sql<string | null>`(select max(date) ${itsSessions})`.as('lastSessionOn'),
      sql<number>`(select count(*) ${itsItems})`.as('itemCount'),
      sql<number>`(select count(*) ${itsItems} and done)`.as('doneCount'),
    ])
    .where(seesMentorship(scope));

async function namerOf(scope: Scope, pairs: readonly Pair[]) {
  const person = await peopleById(
    scope,
    pairs.flatMap(({ mentorId, menteeId }) => [mentorId, menteeId]),
  );
  return <Row extends Pair>(pair: Row) => ({ ...pair, mentor: person(pair.mentorId), mentee: person(pair.menteeId) });
}

async function findMentorship(scope: Scope, id: string) {
  const pair = await findOne(
    visibleMentorships(scope).select(ledBy(scope, 'menteeId').as('mayEdit')).where('id', '=', id),
  );
  return (await namerOf(scope, [pair]))(pair);
}

type Found = Awaited<ReturnType<typeof findMentorship>>;

/** Audits the pair as it now stands, and introduces the two if the mentor is new. */
async function announce(scope: Scope, id: string, before: Found | null): Promise<void> {
  const after = await findMentorship(scope, id);
  const changes = changesBetween(before, after, {
    mentor: { label: mentoringLabels.mentor, show: ({ fullName }) => fullName },
    goal: mentoringLabels.goal,
    targetDate: { label: mentoringLabels.targetDate, show: formatDate },
    endedOn: { label: mentoringLabels.endedOn, show: formatDate },
  });
  await auditEmployee(scope, after.menteeId, after.mentor.fullName, changes);
  if (after.mentorId === before?.mentorId) return;
  const message = messages.paired(id, after.mentor.fullName, after.mentee.fullName);
  await notify(
    scope,
    [after.mentorId, after.menteeId].map((employeeId) => ({ to: { employeeId }, ...message })),
  );
}

export async function pairUp(scope: Scope, pair: Insertable<Tables['mentorships']>): Promise<string> {
  await checkEmployed(scope, [pair.mentorId, pair.menteeId]);
  const { id } = await findOne(scope.db.insertInto('mentorships').values(pair).returning('id'));
  await announce(scope, id, null);
  return id;
}

export async function revisePair(
  scope: Scope,
  edit: { id: string; revision?: number; mentorId: string; targetDate: string | null },
): Promise<void> {
  const before = await findMentorship(scope, edit.id);
  await checkLeads(scope, before.menteeId);
  if (edit.mentorId !== before.mentorId) await checkEmployed(scope, [edit.mentorId]);
  await updateRecord(scope, 'mentorships', { revision: before.revision, ...edit });
  await announce(scope, edit.id, before);
}

export const mentorshipHandlers = implement(development, {
  async listMentorships(scope, { personId, search, ...paging }) {
    const query = visibleMentorships(scope)
      .innerJoin('employees as mentor', 'mentor.id', 'mentorId')
      .innerJoin('employees as mentee', 'mentee.id', 'menteeId')
      .$if(personId !== undefined, (all) => all.where(({ or }) => or({ mentorId: personId, menteeId: personId })))
      .where(({ or }) => or([containsWords('mentor.searchText', search), containsWords('mentee.searchText', search)]))
      .orderBy('endedOn', 'desc')
      .orderBy('mentee.searchText')
      .orderBy('mentorships.id');
    const page = await findPage(query, paging);
    return { ...page, items: page.items.map(await namerOf(scope, page.items)) };
  },

  getMentorship: async (scope, { id }) => ({
    ...(await findMentorship(scope, id)),
    sessions: await sessionsOf(scope, id),
  }),

  async createMentorship(scope, pair) {
    await checkLeads(scope, pair.menteeId);
    return { id: await pairUp(scope, { ...pair, startedOn: scope.today }) };
  },

  updateMentorship: revisePair,

  async endMentorship(scope, { id, ended }) {
    const before = await findMentorship(scope, id);
    if (before.mentorId !== scope.actor.employeeId) await checkLeads(scope, before.menteeId);
    const endedOn = ended ? (before.endedOn ?? scope.today) : null;
    await scope.db.updateTable('mentorships').set({ endedOn }).where('id', '=', id).execute();
    await announce(scope, id, before);
  },

  async deleteMentorship(scope, { id }) {
    const { menteeId, mentor } = await findMentorship(scope, id);
    await checkLeads(scope, menteeId);
    await scope.db.deleteFrom('mentorships').where('id', '=', id).execute();
    await auditEmployee(scope, menteeId, mentor.fullName);
  },
});
