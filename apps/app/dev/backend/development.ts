import { contract as api } from '@cloud-hr/contract';
import type { Assessment, Enrollment, Mentorship } from '@cloud-hr/contract/development';
import { gapOf, meetsEveryTarget } from '@cloud-hr/rules/development';
import { addDays } from '@cloud-hr/rules/time';
import { on, wholePage, type Handler, type Visit } from './handler';
import { employee, manager, newId } from './people';

const safety = {
  id: newId(),
  name: 'Keselamatan Kerja',
  levelDescriptions: ['Memakai APD bila diingatkan', 'Mengikuti prosedur', 'Mengenali dan melaporkan bahaya'],
  target: 3,
  actual: 2,
};
const concerns = (personId = employee.id) => [employee.id, manager.id].includes(personId);

function programHandlers(activities: Enrollment['activities'], id: string): Handler[] {
  const programId = newId();
  const read = ({ today }: Visit): Enrollment => ({
    id,
    employee,
    programId,
    programName: 'K3 Dasar',
    description: null,
    status: 'active',
    startedOn: today,
    closedOn: null,
    closedBy: null,
    score: null,
    note: null,
    nextDueDate: null,
    activities,
    activityCount: activities.length,
    doneCount: activities.filter(({ doneOn }) => doneOn).length,
    competencies: [{ ...safety, before: safety.actual, after: null }],
  });
  return [
    on(api.development.listPrograms, () => []),
    on(api.development.listEnrollments, ({ employeeId = employee.id }, visit) =>
      wholePage(employeeId === employee.id ? [read(visit)] : []),
    ),
    on(api.development.getEnrollment, (_, visit) => read(visit)),
    on(api.development.markActivity, ({ activityId, done }, { today }) => {
      for (const activity of activities) if (activity.id === activityId) activity.doneOn = done ? today : null;
    }),
  ];
}

function assessmentHandlers(review: Pick<Assessment, 'id' | 'scores' | 'note' | 'result' | 'decidedOn'>): Handler[] {
  const level = { ...safety, competencyId: safety.id };
  const read = ({ today }: Visit): Assessment => ({
    ...review,
    type: 'regular',
    employee,
    assessor: manager,
    dueDate: addDays(today, 7),
    criteria: [safety],
    startsOn: null,
    positionId: null,
    positionTitle: null,
    mentor: null,
    mentorshipId: null,
    extensions: [],
    mayEdit: false,
    revision: 0,
  });
  return [
    on(api.development.getCompetencies, ({ employeeId }, { me }) =>
      employeeId === employee.id
        ? {
            employee,
            competencies: [
              {
                ...level,
                description: null,
                positionTarget: level.target,
                personalTarget: null,
                history: [],
                suggestions: [],
              },
            ],
          }
        : { employee: me, competencies: [] },
    ),
    on(api.development.listGaps, () => wholePage([{ ...employee, levels: [level] }])),
    on(api.development.summarizeGaps, () => [
      { ...safety, below: Number(gapOf(level) > 0), met: Number(gapOf(level) === 0), unassessed: 0 },
    ]),
    on(api.development.listAssessments, ({ personId }, visit) => wholePage(concerns(personId) ? [read(visit)] : [])),
    on(api.development.getAssessment, (_, visit) => read(visit)),
    on(api.development.saveScores, (scoring) => void Object.assign(review, scoring)),
    on(api.development.completeAssessment, ({ scores, note = null }, { today }) => {
      level.actual = scores[safety.id] ?? level.actual;
      return Object.assign(review, {
        scores,
        note,
        decidedOn: today,
        result: meetsEveryTarget([safety], scores) ? 'pass' : 'fail',
      } as const);
    }),
  ];
}

function mentoringHandlers(): Handler[] {
  const [id, sessions] = [newId(), [] as Mentorship['sessions']];
  const items = () => sessions.flatMap(({ actionItems }) => actionItems);
  const read = ({ today }: Visit): Mentorship => ({
    id,
    mentor: manager,
    mentee: employee,
    goal: 'Memimpin regu',
    startedOn: today,
    targetDate: null,
    endedOn: null,
    mayEdit: false,
    revision: 0,
    sessions,
    sessionCount: sessions.length,
    lastSessionOn: sessions[0]?.date ?? null,
    itemCount: items().length,
    doneCount: items().filter(({ done }) => done).length,
  });
  return [
    on(api.development.listMentorships, ({ personId }, visit) => wholePage(concerns(personId) ? [read(visit)] : [])),
    on(api.development.getMentorship, (_, visit) => read(visit)),
    on(api.development.createSession, ({ actionItems, ...details }) => {
      const session = {
        ...details,
        id: newId(),
        revision: 0,
        actionItems: actionItems.map((item) => ({ ...item, id: newId(), done: false })),
      };
      sessions.unshift(session);
      return session;
    }),
    on(api.development.tickActionItem, ({ itemId, done }) => {
      for (const item of items()) if (item.id === itemId) item.done = done;
    }),
  ];
}

/** The employee has one gap, a program for it, a mentor, and an assessment that her manager has yet to fill in. */
export function developmentHandlers(): Handler[] {
  const enrollmentId = newId();
  const activities = ['Ikuti induksi K3', 'Ikuti simulasi evakuasi'].map((title) => ({
    id: newId(),
    title,
    dueDate: null,
    doneOn: null,
    evidence: [],
  }));
  const review = { id: newId(), scores: {}, note: null, result: 'pending' as const, decidedOn: null };
  const task = { context: null, dueDate: null };
  return [
    ...programHandlers(activities, enrollmentId),
    ...assessmentHandlers(review),
    ...mentoringHandlers(),
    on(api.development.listTasks, (_, { me }) => {
      if (me.id === employee.id)
        return activities
          .filter(({ doneOn }) => !doneOn)
          .map(({ title }) => ({ ...task, kind: 'activity' as const, recordId: enrollmentId, title }));
      return me.id === manager.id && !review.decidedOn
        ? [{ ...task, kind: 'assessment' as const, recordId: review.id, title: employee.fullName }]
        : [];
    }),
  ];
}
