import { levelLabels, type EmployeeCompetency } from '@cloud-hr/contract/development';
import { api, useOperationForm, useRead } from '#data';
import { commonText, FormDialog, SelectField, TextField } from '#ui';
import { LevelField } from './LevelField';
import { text } from './text';

interface LevelDialogProps {
  employeeId: string;
  onClose(): void;
}

function useScales(chosenId: string | undefined) {
  const inUse = (useRead(api.development.listCompetencies, {}).data ?? []).filter(({ archived }) => !archived);
  return {
    options: inUse.map(({ id, name }) => ({ value: id, label: name })),
    levels: inUse.find(({ id }) => id === chosenId)?.levelDescriptions ?? [],
  };
}

export function RecordLevelDialog({ employeeId, onClose }: LevelDialogProps) {
  const form = useOperationForm(api.development.recordLevel, {
    values: { employeeId },
    done: commonText.saved,
    onDone: onClose,
  });
  const { options, levels } = useScales(form.watch('competencyId'));
  return (
    <FormDialog form={form} title={text.recordLevel} onClose={onClose}>
      <SelectField form={form} name="competencyId" label={text.competency} options={options} />
      <LevelField form={form} name="level" label={levelLabels.actual} levelDescriptions={levels} />
      <TextField form={form} name="note" label={commonText.note} kind="multiline" optional />
    </FormDialog>
  );
}

export function PersonalTargetDialog({ employeeId, held, onClose }: LevelDialogProps & { held: EmployeeCompetency[] }) {
  const form = useOperationForm(api.development.setPersonalTarget, {
    values: { employeeId },
    done: commonText.saved,
    onDone: onClose,
  });
  const { options, levels } = useScales(form.watch('competencyId'));
  const showPresent = (id: unknown) =>
    form.setValue('personalTarget', held.find(({ competencyId }) => competencyId === id)?.personalTarget ?? null);
  return (
    <FormDialog form={form} title={text.setPersonalTarget} onClose={onClose}>
      <SelectField form={form} name="competencyId" label={text.competency} options={options} onChanged={showPresent} />
      <LevelField
        form={form}
        name="personalTarget"
        label={levelLabels.personalTarget}
        levelDescriptions={levels}
        blank={text.followPosition}
      />
    </FormDialog>
  );
}
