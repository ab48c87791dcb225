import { assignmentLabels, type ScheduleAssignment } from '@cloud-hr/contract/calendar';
import { assignmentScopeLabels, type AssignmentScope } from '@cloud-hr/rules/calendar';
import { useState } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { api, useAction, useCompany, useOperationForm, useRead } from '#data';
import { PeopleField, UnitField } from '#features/people';
import {
  Choice,
  Columns,
  commonText,
  DateField,
  FormDialog,
  Notice,
  optionsFrom,
  SelectField,
  Stack,
  Text,
  type Form,
} from '#ui';
import { text } from './text';

function TermFields<Values extends FieldValues>({ form, keptId }: { form: Form<Values>; keptId?: string }) {
  const at = (name: 'scheduleId' | 'from' | 'to') => ({ form, name: name as FieldPath<Values> });
  const addStandard = useAction(api.calendar.addStandardSchedules);
  const options = useRead(api.calendar.listSchedules, {})
    .data?.filter(({ id, archived }) => !archived || id === keptId)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      {options?.length === 0 && (
        <Notice
          action={{ label: commonText.useStandardSet, busy: addStandard.busy, onPress: () => addStandard.run({}) }}
        >
          {text.noSchedules}
        </Notice>
      )}
      <SelectField {...at('scheduleId')} label={assignmentLabels.scheduleName} options={options ?? []} />
      <Columns minWidth={160}>
        <DateField {...at('from')} label={assignmentLabels.from} />
        <DateField {...at('to')} label={assignmentLabels.to} hint={text.toHint} optional />
      </Columns>
    </>
  );
}

export function AssignDialog({ scheduleId, onClose }: { scheduleId?: string; onClose(): void }) {
  const [scope, setScope] = useState<AssignmentScope>('company');
  const form = useOperationForm(api.calendar.assignSchedule, {
    values: { scheduleId, from: useCompany().today },
    done: commonText.saved,
    onDone: onClose,
  });

  // Left out, a unit or a list of people means the whole company. Blank, it is asked for.
  function choose(next: AssignmentScope) {
    setScope(next);
    form.unregister(['orgUnitId', 'employeeIds']);
    if (next === 'unit') form.setValue('orgUnitId', '');
    if (next === 'employee') form.setValue('employeeIds', []);
  }

  return (
    <FormDialog form={form} title={text.add} onClose={onClose}>
      <Stack gap={1}>
        <Choice
          label={text.assignee}
          options={optionsFrom(assignmentScopeLabels)}
          value={scope}
          onChange={(next) => next !== scope && choose(next)}
        />
        <Text variant="small" color="muted">
          {text.precedence}
        </Text>
      </Stack>
      {scope === 'unit' && (
        <UnitField form={form} name="orgUnitId" label={assignmentScopeLabels.unit} hint={text.unitHint} />
      )}
      {scope === 'employee' && <PeopleField form={form} name="employeeIds" label={assignmentScopeLabels.employee} />}
      <TermFields form={form} />
    </FormDialog>
  );
}

export function EditAssignmentDialog({ assignment, onClose }: { assignment: ScheduleAssignment; onClose(): void }) {
  const form = useOperationForm(api.calendar.updateAssignment, {
    values: assignment,
    done: commonText.saved,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={assignment.assigneeName ?? assignmentScopeLabels.company} onClose={onClose}>
      <TermFields form={form} keptId={assignment.scheduleId} />
    </FormDialog>
  );
}
