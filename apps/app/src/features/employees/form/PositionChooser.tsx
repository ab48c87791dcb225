import { employeeLabels } from '@cloud-hr/contract/employees';
import { positionLabels } from '@cloud-hr/contract/organization';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { api, useOperationForm, useRead } from '#data';
import { PositionField, UnitField } from '#features/people';
import { Button, FormDialog, Notice, NumberField, Row, Stack, TextField } from '#ui';
import type { FieldGroup } from './EmployeeForm';
import { text } from './text';

interface Creating {
  onCreated(id: string): void;
  onClose(): void;
}

function NewUnitDialog({ onCreated, onClose }: Creating) {
  const form = useOperationForm(api.organization.createUnit, { onDone: ({ id }) => onCreated(id) });
  return (
    <FormDialog form={form} title={text.newUnit} onClose={onClose}>
      <TextField form={form} name="name" label={text.unitName} hint={text.unitHint} autoFocus />
    </FormDialog>
  );
}

function NewPositionDialog({ hasUnits, onCreated, onClose }: Creating & { hasUnits: boolean }) {
  const [needsUnit, setNeedsUnit] = useState(!hasUnits);
  const form = useOperationForm(api.organization.createPosition, {
    values: { grade: 1 },
    onDone: ({ id }) => onCreated(id),
  });

  function chooseUnit(id: string) {
    form.setValue('orgUnitId', id);
    setNeedsUnit(false);
  }

  if (needsUnit)
    return <NewUnitDialog onCreated={chooseUnit} onClose={hasUnits ? () => setNeedsUnit(false) : onClose} />;
  return (
    <FormDialog form={form} title={text.newPosition} onClose={onClose}>
      <TextField form={form} name="title" label={positionLabels.title} autoFocus />
      <NumberField form={form} name="grade" label={positionLabels.grade} />
      <Stack gap={0}>
        <UnitField form={form} name="orgUnitId" label={positionLabels.orgUnitName} />
        <Row>
          <Button variant="plain" icon={Plus} label={text.newUnit} onPress={() => setNeedsUnit(true)} />
        </Row>
      </Stack>
    </FormDialog>
  );
}

/** Chooses a position, or makes it and its unit on the spot, so that a new company never has to leave the form. */
export function PositionChooser({ form }: FieldGroup) {
  const hasNoPositions = useRead(api.organization.listPositions, {}).data?.length === 0;
  const hasUnits = useRead(api.organization.listUnits, {}).data?.length !== 0;
  const [isCreating, setCreating] = useState(false);
  const create = () => setCreating(true);

  function choose(id: string) {
    form.setValue('positionId', id, { shouldDirty: true, shouldValidate: true });
    setCreating(false);
  }

  return (
    <>
      {hasNoPositions && <Notice action={{ label: text.firstPosition, onPress: create }}>{text.noPositions}</Notice>}
      <Stack gap={0}>
        <PositionField form={form} name="positionId" label={employeeLabels.position} disabled={hasNoPositions} />
        {!hasNoPositions && (
          <Row>
            <Button variant="plain" icon={Plus} label={text.newPosition} onPress={create} />
          </Row>
        )}
      </Stack>
      {isCreating && <NewPositionDialog hasUnits={hasUnits} onCreated={choose} onClose={() => setCreating(false)} />}
    </>
  );
}
