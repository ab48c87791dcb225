import { contract as api } from '@cloud-hr/contract';
import {
  appraisalRefusals,
  type Answers,
  type Appraisal,
  type AppraisalKind,
  type AppraisalStatus,
  type Sheet,
} from '@cloud-hr/contract/appraisal';
import { refusals } from '@cloud-hr/contract/core';
import { autoScore, isDisclosed, unansweredNumbers } from '@cloud-hr/rules/appraisal';
import { addDays, yearOf } from '@cloud-hr/rules/time';
import { on, wholePage, type Handler, type Visit } from './handler';
import { employee, manager, newId } from './people';

const questions = [
  { id: newId(), text: 'Hasil kerja', weight: 60 },
  { id: newId(), text: 'Kerja sama', weight: 40 },
];
const fixed = {
  cycleId: newId(),
  cycleStatus: 'open',
  orgUnitId: newId(),
  employee,
  questions,
  raterId: manager.id,
  raterName: manager.fullName,
  hasLeft: false,
  raterConcern: null,
  adjustedScore: null,
  adjustReason: null,
  adjustedBy: null,
} as const;

const timing = ({ today }: Visit) => ({ period: String(yearOf(today)), dueDate: addDays(today, 10) });
const blank = (id: string): Sheet => ({ id, answers: {}, comments: {} });
const newSheet = (kind: AppraisalKind, raterId: string) => ({
  ...blank(newId()),
  kind,
  raterId,
  employeeId: employee.id,
  status: 'draft' as AppraisalStatus,
  score: null as number | null,
});

/** One open cycle, in which the employee appraises herself and is appraised by her manager. */
export function appraisalHandlers(): Handler[] {
  const [own, managers] = [newSheet('self', employee.id), newSheet('manager', manager.id)];
  const draftsOf = ({ me }: Visit) =>
    [own, managers].filter(({ raterId, status }) => raterId === me.id && status === 'draft');

  function read(visit: Visit): Appraisal {
    const shown = (sheet: typeof own) =>
      isDisclosed(sheet, visit.me.id) ? sheet : { ...blank(sheet.id), score: null };
    const { score } = shown(managers);
    return {
      ...fixed,
      ...timing(visit),
      id: managers.id,
      status: managers.status,
      score,
      autoScore: score,
      selfStatus: own.status,
      selfScore: own.score,
      self: shown(own),
      manager: shown(managers),
    };
  }

  function save({ id, answers, comments }: Answers, visit: Visit) {
    const sheet = draftsOf(visit).find((draft) => draft.id === id);
    if (!sheet) throw refusals.notFound();
    sheet.answers = { ...sheet.answers, ...answers };
    sheet.comments = Object.fromEntries(
      Object.entries({ ...sheet.comments, ...comments }).flatMap(([key, text]) => (text ? [[key, text]] : [])),
    );
    return sheet;
  }

  return [
    on(api.appraisal.list, ({ employeeId = employee.id, raterId = manager.id }, visit) =>
      wholePage(employeeId === employee.id && raterId === manager.id ? [read(visit)] : []),
    ),
    on(api.appraisal.get, (_, visit) => read(visit)),
    on(api.appraisal.listTasks, (_, visit) =>
      draftsOf(visit).map(({ id, kind }) => ({
        ...timing(visit),
        kind,
        count: 1,
        appraisalId: id,
        fullName: employee.fullName,
      })),
    ),
    on(api.appraisal.saveDraft, (answers, visit) => void save(answers, visit)),
    on(api.appraisal.submit, (answers, visit) => {
      const sheet = save(answers, visit);
      sheet.score = autoScore(questions, sheet.answers);
      if (sheet.score === null)
        throw appraisalRefusals.unanswered({ numbers: unansweredNumbers(questions, sheet.answers) });
      sheet.status = 'submitted';
      return { autoScore: sheet.score };
    }),
  ];
}
