import { positionLabels, type OrgUnit, type Position } from '@cloud-hr/contract/organization';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { api, useOperationForm, useRead } from '#data';
import { UnitField } from '#features/people';
import { Button, commonText, FormDialog, NumberField, Row, Stack, TextField } from '#ui';
import { text } from './text';
import { NewUnitDialog } from './UnitDialogs';

interface PositionDialogProps {
  position?: Position;
  orgUnitId?: string;
  onCreated?(id: string): void;
  onClose(): void;
}

const onlyOf = (units?: OrgUnit[]) => (units?.length === 1 ? units[0]?.id : undefined);

/** Its unit can be made on the spot, and is asked for first if the company has none. */
export function PositionDialog({ position, orgUnitId, onCreated, onClose }: PositionDialogProps) {
  const units = useRead(api.organization.listUnits, {}).data;
  const hasNoUnits = units?.length === 0;
  const [isAddingUnit, setAddingUnit] = useState(hasNoUnits);
  const form = useOperationForm(position ? api.organization.updatePosition : api.organization.createPosition, {
    values: position ?? { grade: 1, orgUnitId: orgUnitId ?? onlyOf(units) },
    done: commonText.saved,
    onDone(created) {
      if (created) onCreated?.(created.id);
      onClose();
    },
  });

  function leaveUnit() {
    if (hasNoUnits && !form.getValues('orgUnitId')) onClose();
    else setAddingUnit(false);
  }

  if (isAddingUnit) return <NewUnitDialog onCreated={(id) => form.setValue('orgUnitId', id)} onClose={leaveUnit} />;
  return (
    <FormDialog form={form} title={position ? text.editPosition : text.addPosition} onClose={onClose}>
      <TextField form={form} name="title" label={positionLabels.title} />
      <NumberField form={form} name="grade" label={positionLabels.grade} hint={text.gradeHint} />
      <Stack gap={0}>
        <UnitField
          form={form}
          name="orgUnitId"
          label={positionLabels.orgUnitName}
          hint={position?.headcount ? text.movingPositionHint : undefined}
        />
        <Row>
          <Button variant="plain" icon={Plus} label={text.newUnit} onPress={() => setAddingUnit(true)} />
        </Row>
      </Stack>
    </FormDialog>
  );
}
