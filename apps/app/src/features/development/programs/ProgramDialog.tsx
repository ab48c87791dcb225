import { MAX_ACTIVITIES, programLabels, type DevProgram } from '@cloud-hr/contract/development';
import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray } from 'react-hook-form';
import { api, useOperationForm, useRead } from '#data';
import {
  Button,
  Card,
  CheckboxField,
  CheckboxGroupField,
  Columns,
  commonText,
  DateField,
  FormDialog,
  ItemTools,
  NumberField,
  Section,
  Stack,
  TextField,
} from '#ui';
import { text } from './text';

const blankActivity = { title: '', dueDate: null, dueAfterDays: null };

export function ProgramDialog({ program, onClose }: { program?: DevProgram; onClose(): void }) {
  const form = useOperationForm(program ? api.development.updateProgram : api.development.createProgram, {
    values: program ?? { activities: [blankActivity], competencyIds: [], onOffer: true },
    done: commonText.saved,
    onDone: onClose,
  });
  const activities = useFieldArray({ control: form.control, name: 'activities' });
  const competencies = (useRead(api.development.listCompetencies, {}).data ?? [])
    .filter(({ id, archived }) => !archived || program?.competencyIds.includes(id))
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <FormDialog wide form={form} title={program ? text.edit : text.add} onClose={onClose}>
      <TextField form={form} name="name" label={programLabels.name} />
      <TextField form={form} name="description" label={programLabels.description} kind="multiline" optional />
      <Section title={programLabels.activities} subtitle={text.activitiesHint}>
        {activities.fields.map(({ id }, n) => (
          <Card key={id} padding={3}>
            <TextField form={form} name={`activities.${n}.title`} label={text.activity(n + 1)} />
            <Columns minWidth={140} gap={2}>
              <DateField form={form} name={`activities.${n}.dueDate`} label={text.dueDate} />
              <NumberField form={form} name={`activities.${n}.dueAfterDays`} label={text.dueAfterDays} />
              <Stack grow align="flex-end" justify="flex-end">
                <ItemTools name={text.activity(n + 1)} place={n} list={activities} atLeast={1} />
              </Stack>
            </Columns>
          </Card>
        ))}
        {activities.fields.length < MAX_ACTIVITIES && (
          <Button icon={Plus} label={text.addActivity} onPress={() => activities.append(blankActivity)} />
        )}
      </Section>
      {competencies.length > 0 && (
        <CheckboxGroupField
          form={form}
          name="competencyIds"
          label={programLabels.competencyNames}
          options={competencies}
        />
      )}
      <CheckboxField form={form} name="onOffer" label={programLabels.onOffer} hint={text.onOfferHint} />
    </FormDialog>
  );
}
