import { positionLabels, type Position } from '@cloud-hr/contract/organization';
import { api, useOperationForm } from '#data';
import { UnitField } from '#features/people';
import { commonText, FormDialog, NumberField, TextField } from '#ui';
import { text } from './text';

export function PositionDialog({
  position,
  orgUnitId,
  onClose,
}: {
  position?: Position;
  orgUnitId?: string;
  onClose(): void;
}) {
  const form = useOperationForm(position ? api.organization.updatePosition : api.organization.createPosition, {
    values: position ?? { grade: 1, orgUnitId },
    done: commonText.saved,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={position ? text.editPosition : text.addPosition} onClose={onClose}>
      <TextField form={form} name="title" label={positionLabels.title} autoFocus />
      <UnitField
        form={form}
        name="orgUnitId"
        label={positionLabels.orgUnitName}
        hint={position?.headcount ? text.movingPositionHint : undefined}
      />
      <NumberField form={form} name="grade" label={positionLabels.grade} hint={text.gradeHint} />
    </FormDialog>
  );
}
