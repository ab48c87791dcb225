import { assessmentLabels as labels, mentoringLabels, type Assessment } from '@cloud-hr/contract/development';
import { api, useOperationForm } from '#data';
import { peopleText, PersonField, PositionField } from '#features/people';
import { Columns, commonText, DateRangeFields, FormDialog, MoneyField } from '#ui';
import type { AssessmentDialogProps } from './ReviewDialog';
import { text } from './text';

const valuesOf = ({ id, revision, startsOn, dueDate, mentor, assessor, allowance, promotionSalary }: Assessment) => ({
  id,
  revision,
  from: startsOn ?? undefined,
  to: dueDate,
  mentorId: mentor?.id,
  assessorId: assessor.id,
  allowance,
  promotionSalary,
});

export function ActingDialog({ assessment, employeeId, onClose }: AssessmentDialogProps) {
  const form = useOperationForm(assessment ? api.development.updateActing : api.development.startActing, {
    values: assessment ? valuesOf(assessment) : { employeeId },
    done: commonText.saved,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={assessment ? text.editActing : text.startActing} onClose={onClose}>
      {!assessment && <PersonField form={form} name="employeeId" label={peopleText.employee} />}
      {!assessment && <PositionField form={form} name="positionId" label={labels.position} />}
      <DateRangeFields form={form} labels={labels} />
      <Columns>
        <PersonField form={form} name="mentorId" label={mentoringLabels.mentor} />
        <PersonField form={form} name="assessorId" label={labels.assessor} />
      </Columns>
      <MoneyField form={form} name="allowance" label={labels.allowance} hint={text.allowanceHint} optional />
      <MoneyField form={form} name="promotionSalary" label={labels.promotionSalary} hint={text.salaryHint} optional />
    </FormDialog>
  );
}
