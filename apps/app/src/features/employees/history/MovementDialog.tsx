import type { Employee } from '@cloud-hr/contract/employees';
import type { MovementDraft, MovementType, NewMovement } from '@cloud-hr/contract/movements';
import { addDays, later, periodOf, rangeOfPeriod, type LocalDate } from '@cloud-hr/rules/time';
import { api, useAction, useCompany, useOperationForm } from '#data';
import { commonText, FormDialog, TextField, useOverlays } from '#ui';
import { HireFields, JobMovementFields, TerminationFields } from './MovementFields';
import { text } from './text';
import { useRecording } from './useRecording';

export type MovementStart = Pick<NewMovement, 'type'> & Partial<NewMovement>;

interface MovementDialogProps {
  employee: Employee;
  start: MovementStart;
  draft?: MovementDraft;
  onClose(): void;
}

export const firstOfNextMonth = (today: LocalDate): LocalDate => addDays(rangeOfPeriod(periodOf(today)).to, 1);

function variantFor(type: MovementType, { joinDate }: Employee, today: LocalDate) {
  const nextMonth = firstOfNextMonth(later(today, joinDate));
  if (type === 'hire') return { title: text.correctHire, Fields: HireFields, effectiveDate: joinDate };
  if (type === 'termination')
    return { title: text.end, Fields: TerminationFields, effectiveDate: addDays(nextMonth, -1) };
  return { title: text.recordMovement, Fields: JobMovementFields, effectiveDate: nextMonth };
}

export function MovementDialog({ employee, start, draft, onClose }: MovementDialogProps) {
  const { type } = start;
  const { today } = useCompany();
  const { title, Fields, effectiveDate } = variantFor(type, employee, today);
  const { submitLabel, needsApproval, onDone, showHistory } = useRecording(employee.id, onClose);
  const { confirm } = useOverlays();
  const unguarded = useOperationForm(api.movements.record, {
    values: { employeeId: employee.id, effectiveDate, ...start, draft },
    onDone,
  });
  const saveDraft = useAction(api.movements.saveDraft, { done: commonText.saved, onDone: showHistory });

  async function submit() {
    const endsAtOnce = type === 'termination' && !needsApproval && unguarded.getValues('effectiveDate') < today;
    const question = { title: text.endNamed(employee.fullName), body: text.leftEffect, action: text.end, danger: true };
    if (!endsAtOnce || !(await unguarded.trigger()) || (await confirm(question))) unguarded.submit();
  }

  const form = { ...unguarded, submit };
  return (
    <FormDialog
      form={form}
      title={title}
      submitLabel={submitLabel}
      danger={type === 'termination'}
      otherAction={
        type !== 'hire' && {
          label: text.saveDraft,
          busy: saveDraft.busy,
          onPress: form.handleSubmit((values) => saveDraft.run(values)),
        }
      }
      onClose={onClose}
    >
      <Fields form={form} employee={employee} />
      <TextField form={form} name="note" label={commonText.note} hint={text.noteHint} optional />
    </FormDialog>
  );
}
