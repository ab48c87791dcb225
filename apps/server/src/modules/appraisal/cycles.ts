import { appraisal, appraisalRefusals, cycleLabels } from '@cloud-hr/contract/appraisal';
import { formatDate } from '@cloud-hr/rules/time';
import { audit, changesBetween, findOne, implement, updateRecord, type Scope } from '#pipeline';
import { json } from '#platform/database';
import { lockOpenCycle, type Cycle } from './locks';
import { askRaters } from './messages';
import { addParticipants } from './participants';
import { isStillOwed } from './progress';
import { finalizeSubmitted } from './review';

const auditedFields = { ...cycleLabels, dueDate: { label: cycleLabels.dueDate, show: formatDate } };

type Audited = Partial<Cycle> & { period: string; people?: number };

function auditCycle(scope: Scope, before: Audited | null, after = before): void {
  audit(scope, { subject: (after ?? before)?.period, changes: changesBetween(before, after, auditedFields) });
}

const updating = ({ db }: Scope, id: string) => db.updateTable('appraisalCycles').where('id', '=', id);

export const cycleHandlers = implement(appraisal, {
  async openCycle(scope, { templateId, period, dueDate, withSelf, ...participants }) {
    const { name, questions } = await findOne(
      scope.db.selectFrom('appraisalTemplates').selectAll().where('id', '=', templateId),
    );
    const values = { templateId, templateName: name, questions: json(questions), period, dueDate, withSelf };
    const cycle = await findOne(scope.db.insertInto('appraisalCycles').values(values).returningAll());
    auditCycle(scope, null, { ...cycle, people: await addParticipants(scope, cycle, participants) });
    return cycle;
  },

  async updateCycle(scope, edit) {
    const cycle = await lockOpenCycle(scope, edit.id);
    await updateRecord(scope, 'appraisalCycles', edit);
    auditCycle(scope, cycle, { ...cycle, ...edit });
  },

  async addPeople(scope, { id, ...participants }) {
    const cycle = await lockOpenCycle(scope, id);
    const count = await addParticipants(scope, cycle, participants);
    auditCycle(scope, cycle, { ...cycle, people: count });
    return { count };
  },

  async remind(scope, { id }) {
    const cycle = await lockOpenCycle(scope, id);
    if (cycle.remindedOn === scope.today) throw appraisalRefusals.remindedToday();
    await updating(scope, id).set({ remindedOn: scope.today }).execute();
    const owed = await scope.db
      .selectFrom('appraisals')
      .select(['id', 'raterId'])
      .where('cycleId', '=', id)
      .where(isStillOwed(scope))
      .execute();
    auditCycle(scope, cycle);
    return { count: await askRaters(scope, 'reminder', cycle, owed) };
  },

  async finalizeSubmitted(scope, { id }) {
    const cycle = await lockOpenCycle(scope, id);
    auditCycle(scope, cycle);
    return { count: await finalizeSubmitted(scope, cycle) };
  },

  async closeCycle(scope, { id }) {
    const cycle = await lockOpenCycle(scope, id);
    await finalizeSubmitted(scope, cycle);
    await updating(scope, id).set({ status: 'closed', closedOn: scope.today }).execute();
    auditCycle(scope, cycle);
  },

  async reopenCycle(scope, { id }) {
    auditCycle(scope, await findOne(updating(scope, id).set({ status: 'open', closedOn: null }).returningAll()));
  },

  async deleteCycle(scope, { id }) {
    auditCycle(scope, await lockOpenCycle(scope, id), null);
    const removed = await scope.db.deleteFrom('appraisals').where('cycleId', '=', id).returning('status').execute();
    if (removed.some(({ status }) => status !== 'draft')) throw appraisalRefusals.hasSubmissions();
    await scope.db.deleteFrom('appraisalCycles').where('id', '=', id).execute();
  },
});
