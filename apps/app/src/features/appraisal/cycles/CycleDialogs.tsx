import { cycleLabels, type AppraisalTemplate, type CycleRow, type Participants } from '@cloud-hr/contract/appraisal';
import { router } from 'expo-router';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { api, useOperationForm, useRead } from '#data';
import { PeopleField } from '#features/people';
import {
  CheckboxField,
  CheckboxGroupField,
  commonText,
  DateField,
  FormDialog,
  Section,
  SelectField,
  TextField,
  type Form,
} from '#ui';
import { text } from './text';

/** For any form whose input extends `Participants`. */
function ParticipantFields<Values extends FieldValues>({ form }: { form: Form<Values> }) {
  const units = useRead(api.organization.listUnits, {}).data?.map(({ id, name }) => ({ value: id, label: name })) ?? [];
  const path = (name: keyof Participants) => name as FieldPath<Values>;
  return (
    <>
      <CheckboxField form={form} name={path('everyone')} label={text.everyone} />
      {!form.watch(path('everyone')) && (
        <>
          <PeopleField form={form} name={path('employeeIds')} label={text.individuals} />
          <CheckboxGroupField form={form} name={path('orgUnitIds')} label={text.units} options={units} />
        </>
      )}
    </>
  );
}

export function OpenCycleDialog({ templates, onClose }: { templates: AppraisalTemplate[]; onClose(): void }) {
  const form = useOperationForm(api.appraisal.openCycle, {
    values: { templateId: templates.length === 1 ? templates[0]?.id : undefined, withSelf: true, everyone: true },
    onDone({ id }) {
      onClose();
      router.push(`/appraisal-cycles/${id}`);
    },
  });
  return (
    <FormDialog form={form} title={text.open} submitLabel={text.openAndTell} onClose={onClose}>
      <TextField form={form} name="period" label={cycleLabels.period} hint={text.periodHint} />
      <SelectField
        form={form}
        name="templateId"
        label={cycleLabels.templateName}
        options={templates.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <DateField form={form} name="dueDate" label={cycleLabels.dueDate} />
      <CheckboxField form={form} name="withSelf" label={cycleLabels.withSelf} hint={text.withSelfHint} />
      <Section title={cycleLabels.people}>
        <ParticipantFields form={form} />
      </Section>
    </FormDialog>
  );
}

interface CycleDialogProps {
  cycle: CycleRow;
  onClose(): void;
}

export function EditCycleDialog({ cycle, onClose }: CycleDialogProps) {
  const form = useOperationForm(api.appraisal.updateCycle, { values: cycle, done: commonText.saved, onDone: onClose });
  return (
    <FormDialog form={form} title={text.edit} onClose={onClose}>
      <TextField form={form} name="period" label={cycleLabels.period} />
      <DateField form={form} name="dueDate" label={cycleLabels.dueDate} />
    </FormDialog>
  );
}

export function AddPeopleDialog({ cycle: { id }, onClose }: CycleDialogProps) {
  const form = useOperationForm(api.appraisal.addPeople, { values: { id }, done: commonText.saved, onDone: onClose });
  return (
    <FormDialog form={form} title={text.addPeople} onClose={onClose}>
      <ParticipantFields form={form} />
    </FormDialog>
  );
}
