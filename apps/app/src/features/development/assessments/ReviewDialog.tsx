import { assessmentLabels, type Assessment } from '@cloud-hr/contract/development';
import { addDays } from '@cloud-hr/rules/time';
import { router } from 'expo-router';
import { api, useCompany, useOperationForm } from '#data';
import { peopleText, PersonField } from '#features/people';
import { commonText, DateField, FormDialog } from '#ui';
import { text } from './text';

const USUAL_DAYS = 14;

export interface AssessmentDialogProps {
  assessment?: Assessment;
  employeeId?: string;
  onClose(): void;
}

export function ReviewDialog({ assessment, employeeId, onClose }: AssessmentDialogProps) {
  const { today, employeeId: ownId } = useCompany();
  const form = useOperationForm(assessment ? api.development.updateReview : api.development.startReview, {
    values: assessment
      ? { ...assessment, assessorId: assessment.assessor.id }
      : { employeeId, assessorId: ownId ?? undefined, dueDate: addDays(today, USUAL_DAYS) },
    done: commonText.saved,
    onDone(started, { assessorId }) {
      onClose();
      if (started && assessorId === ownId) router.push(`/development/assessments/${started.id}`);
    },
  });
  return (
    <FormDialog form={form} title={assessment ? text.editReview : text.startReview} onClose={onClose}>
      {!assessment && <PersonField form={form} name="employeeId" label={peopleText.employee} managed />}
      <PersonField form={form} name="assessorId" label={assessmentLabels.assessor} hint={text.reviewHint} />
      <DateField form={form} name="dueDate" label={assessmentLabels.dueDate} />
    </FormDialog>
  );
}
