import { levelDescriptions, setUpDevelopment } from '../../development/support';
import { pdfFile } from '../../support';
import { members, staff, type World } from '../world';

const hr = ['hrAdmin'];
const leads = ['manager', 'hrAdmin'];
const anyLead = [...leads, 'otherManager'];
const concerned = ['employee', ...leads];
const pair = ['employee', 'manager'];

async function programCases({ company, employee }: World, { program, safety }) {
  const { development } = company.admin;
  const details = (name) => ({ name, onOffer: true, competencyIds: [safety], activities: [{ title: 'Kelas' }] });
  const unused = await development.createProgram(details('Kosong'));
  const asked = await employee.development.askToJoin({
    programId: (await development.createProgram(details('Lanjutan'))).id,
  });
  const [id] = (await development.assignProgram({ programId: program.id, employeeIds: [employee.id] })).enrollmentIds;
  const activity = { id, activityId: program.activities[0].id };
  const fileId = (await employee.files.upload({ file: pdfFile() })).id;
  const evidence = { id, evidenceId: (await employee.development.addEvidence({ ...activity, fileId })).id };
  return {
    listPrograms: { allowed: members },
    createProgram: { allowed: hr, input: details('Baru') },
    updateProgram: { allowed: hr, input: program },
    deleteProgram: { allowed: hr, input: unused },
    getProgramReport: { allowed: hr, input: { id: program.id } },
    listEnrollments: { allowed: members, sees: concerned },
    getEnrollment: { allowed: concerned, input: { id } },
    assignProgram: { allowed: leads, input: { programId: unused.id, employeeIds: [employee.id] } },
    askToJoin: { allowed: staff, input: { programId: unused.id } },
    answerJoinRequest: { allowed: leads, input: { ...asked, accept: true } },
    markActivity: { allowed: concerned, input: { ...activity, done: true } },
    addEvidence: { allowed: concerned, input: { ...activity, note: 'Hadir' } },
    getEvidenceFile: { allowed: concerned, input: evidence },
    deleteEvidence: { allowed: concerned, input: evidence },
    evaluateEnrollment: {
      allowed: leads,
      input: { id, score: 80, note: 'Baik', levels: [{ competencyId: safety, level: 3 }] },
    },
    deleteEnrollment: { allowed: concerned, input: asked },
  };
}

async function assessmentCases({ company, employee, manager, colleague }: World, { safety, supervisorId }) {
  const { development } = company.admin;
  const due = { assessorId: manager.id, dueDate: '2026-11-30' };
  const trial = { from: '2026-11-02', to: '2026-11-30', assessorId: manager.id, mentorId: manager.id };
  const review = await development.startReview({ ...due, employeeId: employee.id });
  const acting = await development.startActing({ ...trial, employeeId: employee.id, positionId: supervisorId });
  const scoring = { ...review, scores: { [safety]: 3 } };
  return {
    listAssessments: { allowed: members, sees: concerned },
    getAssessment: { allowed: concerned, input: acting },
    startReview: { allowed: leads, input: { ...due, employeeId: colleague.id } },
    updateReview: { allowed: leads, input: { ...due, ...review, revision: 0 } },
    startActing: { allowed: hr, input: { ...trial, employeeId: colleague.id, positionId: supervisorId } },
    updateActing: { allowed: hr, input: { ...trial, ...acting, revision: 0 } },
    extendActing: {
      allowed: leads,
      input: { ...acting, to: '2026-12-31', reason: 'Perlu waktu' },
    },
    saveScores: { allowed: ['manager'], input: scoring },
    completeAssessment: { allowed: ['manager'], input: scoring },
    deleteAssessment: { allowed: leads, input: review },
  };
}

async function mentoringCases({ employee, manager }: World) {
  const details = { menteeId: employee.id, mentorId: manager.id, goal: 'Memimpin regu' };
  const [unused, used] = [
    await manager.development.createMentorship(details),
    await manager.development.createMentorship(details),
  ];
  const notes = { mentorshipId: used.id, date: '2026-11-02', notes: 'Perkenalan', actionItems: [{ text: 'Baca SOP' }] };
  const { id } = await manager.development.createSession(notes);
  const [session] = (await manager.development.getMentorship(used)).sessions;
  return {
    listMentorships: { allowed: members, sees: concerned },
    getMentorship: { allowed: concerned, input: used },
    createMentorship: { allowed: leads, input: details },
    updateMentorship: { allowed: leads, input: { ...used, revision: 0, mentorId: manager.id, goal: 'Mandiri' } },
    endMentorship: { allowed: leads, input: { ...used, ended: true } },
    deleteMentorship: { allowed: leads, input: unused },
    createSession: { allowed: pair, input: notes },
    updateSession: { allowed: pair, input: session },
    deleteSession: { allowed: pair, input: { id } },
    tickActionItem: { allowed: pair, input: { id, itemId: session.actionItems[0].id, done: true } },
  };
}

export default async (world: World) => {
  const { company, employee } = world;
  const setup = await setUpDevelopment(company);
  const held = { employeeId: employee.id, competencyId: setup.safety };
  const competency = { name: 'Mutu', levelDescriptions };
  return {
    listCompetencies: { allowed: members },
    createCompetency: { allowed: hr, input: competency },
    updateCompetency: { allowed: hr, input: { ...competency, id: setup.safety, revision: 0 } },
    deleteCompetency: { allowed: hr, input: { id: setup.leadership } },
    listPositionTargets: { allowed: hr },
    setPositionTargets: {
      allowed: hr,
      input: { positionId: company.positionId, targets: [{ competencyId: setup.safety, target: 2 }] },
    },
    getCompetencies: { allowed: concerned, input: { employeeId: employee.id } },
    setPersonalTarget: { allowed: leads, input: { ...held, personalTarget: 4 } },
    recordLevel: { allowed: leads, input: { ...held, level: 2 } },
    listGaps: { allowed: anyLead, sees: leads },
    summarizeGaps: { allowed: anyLead },
    listTasks: { allowed: members },
    ...(await programCases(world, setup)),
    ...(await assessmentCases(world, setup)),
    ...(await mentoringCases(world)),
  };
};
