import { answering, appraisalOf, openCycle, sixtyForty } from '../../appraisal/support';
import { members, type World } from '../world';

const hr = ['hrAdmin'];
const concerned = ['employee', 'manager', 'hrAdmin'];

export default async ({ company: { admin, unitId }, employee, colleague, manager, otherManager }: World) => {
  const untouched = await openCycle(admin, { period: '2025', employeeIds: [employee.id] });
  const cycle = await openCycle(admin, { employeeIds: [employee.id] });
  const appraisal = await appraisalOf(admin, employee.id, cycle);
  const [{ id: templateId }] = await admin.appraisal.listTemplates();
  const template = { name: 'Percobaan', questions: sixtyForty };
  const timing = { period: '2027', dueDate: '2027-12-17' };
  const [rated, answers] = [{ id: appraisal.id }, answering(appraisal, 4, 5)];
  await manager.appraisal.submit({ ...rated, answers });
  return {
    listTemplates: { allowed: hr },
    createTemplate: { allowed: hr, input: template },
    updateTemplate: { allowed: hr, input: { ...template, id: templateId, revision: 0 } },
    deleteTemplate: { allowed: hr, input: { id: templateId } },
    listCycles: { allowed: hr },
    getCycle: { allowed: hr, input: cycle },
    openCycle: { allowed: hr, input: { ...timing, templateId, orgUnitIds: [unitId] } },
    updateCycle: { allowed: hr, input: { ...timing, ...cycle, revision: 0 } },
    addPeople: { allowed: hr, input: { ...cycle, employeeIds: [colleague.id] } },
    remind: { allowed: hr, input: cycle },
    finalizeSubmitted: { allowed: hr, input: cycle },
    closeCycle: { allowed: hr, input: cycle },
    reopenCycle: { allowed: hr, input: cycle },
    deleteCycle: { allowed: hr, input: untouched },
    list: { allowed: members, sees: concerned },
    get: { allowed: concerned, input: rated },
    listTasks: { allowed: members },
    saveDraft: { allowed: ['employee'], input: { id: appraisal.self.id, answers } },
    submit: { allowed: ['manager'], input: { id: (await appraisalOf(admin, employee.id, untouched)).id, answers } },
    sendBack: { allowed: hr, input: rated },
    adjust: { allowed: hr, input: { ...rated, adjustedScore: 4, adjustReason: 'Kalibrasi' } },
    removeAdjustment: { allowed: hr, input: rated },
    finalize: { allowed: hr, input: rated },
    changeRater: { allowed: hr, input: { ...rated, raterId: otherManager.id } },
    removePerson: { allowed: hr, input: rated },
  };
};
