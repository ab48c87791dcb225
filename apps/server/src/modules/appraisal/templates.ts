import { appraisal, appraisalRefusals, templateLabels, type Question } from '@cloud-hr/contract/appraisal';
import { TOTAL_WEIGHT, totalWeight } from '@cloud-hr/rules/appraisal';
import { randomUUID } from 'node:crypto';
import { audit, changesBetween, findOne, implement, updateRecord, type Scope } from '#pipeline';
import { json } from '#platform/database';

interface Template {
  name: string;
  questions: Omit<Question, 'id'>[];
}

function checkedQuestions({ questions }: Template) {
  const total = totalWeight(questions.map(({ weight }) => weight));
  if (total !== TOTAL_WEIGHT) throw appraisalRefusals.weightsNot100({ total });
  return json<Question[]>(questions.map((question) => ({ ...question, id: randomUUID() })));
}

const inWords = (template: Template | null) =>
  template && {
    name: template.name,
    questions: template.questions.map(({ text, weight }) => `${text} (${weight}%)`).join('; '),
  };

function auditTemplate(scope: Scope, before: Template | null, after: Template | null): void {
  audit(scope, {
    subject: (after ?? before)?.name,
    changes: changesBetween(inWords(before), inWords(after), templateLabels),
  });
}

export const templateHandlers = implement(appraisal, {
  listTemplates: ({ db }) => db.selectFrom('appraisalTemplates').selectAll().orderBy('name').execute(),

  createTemplate(scope, template) {
    auditTemplate(scope, null, template);
    return findOne(
      scope.db
        .insertInto('appraisalTemplates')
        .values({ ...template, questions: checkedQuestions(template) })
        .returning('id'),
    );
  },

  async updateTemplate(scope, template) {
    const before = await updateRecord(scope, 'appraisalTemplates', {
      ...template,
      questions: checkedQuestions(template),
    });
    auditTemplate(scope, before, template);
  },

  async deleteTemplate(scope, { id }) {
    await scope.db.updateTable('appraisalCycles').set({ templateId: null }).where('templateId', '=', id).execute();
    const before = await findOne(scope.db.deleteFrom('appraisalTemplates').where('id', '=', id).returningAll());
    auditTemplate(scope, before, null);
  },
});
