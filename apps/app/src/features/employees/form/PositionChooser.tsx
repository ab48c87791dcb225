import { employeeLabels } from '@cloud-hr/contract/employees';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { api, useRead } from '#data';
import { PositionDialog } from '#features/organization';
import { PositionField } from '#features/people';
import { Button, Notice, Row, Stack } from '#ui';
import type { FieldGroup } from './EmployeeForm';
import { text } from './text';

/** Chooses a position, or makes it and its unit on the spot, so that a new company never has to leave the form. */
export function PositionChooser({ form }: FieldGroup) {
  const hasNoPositions = useRead(api.organization.listPositions, {}).data?.length === 0;
  // The dialog starts from the units, so it waits for them.
  const units = useRead(api.organization.listUnits, {}).data;
  const [isCreating, setCreating] = useState(false);
  const create = () => setCreating(true);

  function choose(id: string) {
    form.setValue('positionId', id, { shouldDirty: true, shouldValidate: true });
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
      {isCreating && units && <PositionDialog onCreated={choose} onClose={() => setCreating(false)} />}
    </>
  );
}
