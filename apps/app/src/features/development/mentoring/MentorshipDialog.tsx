import { mentoringLabels, type Mentorship } from '@cloud-hr/contract/development';
import { api, useOperationForm } from '#data';
import { PersonField } from '#features/people';
import { commonText, DateField, FormDialog, TextField } from '#ui';
import { text } from './text';

export function MentorshipDialog({
  pair,
  employeeId,
  onClose,
}: {
  pair?: Mentorship;
  employeeId?: string;
  onClose(): void;
}) {
  const form = useOperationForm(pair ? api.development.updateMentorship : api.development.createMentorship, {
    values: pair ? { ...pair, mentorId: pair.mentor.id } : { menteeId: employeeId },
    done: commonText.saved,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={pair ? text.edit : text.pairUp} onClose={onClose}>
      {!pair && <PersonField form={form} name="menteeId" label={mentoringLabels.mentee} managed />}
      <PersonField form={form} name="mentorId" label={mentoringLabels.mentor} />
      <TextField form={form} name="goal" label={mentoringLabels.goal} kind="multiline" />
      <DateField form={form} name="targetDate" label={mentoringLabels.targetDate} optional />
    </FormDialog>
  );
}
