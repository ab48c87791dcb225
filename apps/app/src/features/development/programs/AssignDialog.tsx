import { api, useCompany, useOperationForm, useRead } from '#data';
import { PeopleField } from '#features/people';
import { FormDialog, Notice, SelectField, useSuggestion } from '#ui';
import { text } from './text';

export function AssignDialog({
  programId,
  employeeId,
  onClose,
}: {
  programId?: string;
  employeeId?: string;
  onClose(): void;
}) {
  const programs = useRead(api.development.listPrograms, {}).data?.filter(({ archived }) => !archived);
  const form = useOperationForm(api.development.assignProgram, {
    values: { programId, employeeIds: employeeId ? [employeeId] : [] },
    done: text.assigned,
    onDone: onClose,
  });
  useSuggestion(form, 'programId', programs?.length === 1 && !programId ? programs[0]?.id : undefined);
  const createFirst = useCompany().can('talent.manage') && {
    label: text.createFirst,
    href: '/development-setup?tab=programs',
    onPress: onClose,
  };
  return (
    <FormDialog form={form} title={text.assign} submitLabel={text.assignAction} onClose={onClose}>
      {programs?.length === 0 && <Notice action={createFirst}>{text.nothingToAssign}</Notice>}
      <SelectField
        form={form}
        name="programId"
        label={text.program}
        options={programs?.map(({ id, name }) => ({ value: id, label: name })) ?? []}
      />
      <PeopleField form={form} name="employeeIds" label={text.participants} managed />
    </FormDialog>
  );
}
