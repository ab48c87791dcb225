import type { Wording } from '@cloud-hr/rules/text';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { FieldValues, PathValue } from 'react-hook-form';
import { api, useRead } from '#data';
import { PositionDialog } from '#features/organization';
import { PositionField } from '#features/people';
import { Button, Notice, Row, Stack, type FieldProps } from '#ui';
import { text } from './text';

/** Chooses a position, or makes it and its unit on the spot, so that nobody has to leave the form. */
export function PositionChooser<Values extends FieldValues>(field: FieldProps<Values> & { blank?: Wording }) {
  const hasNoPositions = useRead(api.organization.listPositions, {}).data?.length === 0;
  // The dialog starts from the units, so it waits for them.
  const units = useRead(api.organization.listUnits, {}).data;
  const [isCreating, setCreating] = useState(false);
  const create = () => setCreating(true);

  function choose(id: string) {
    field.form.setValue(field.name, id as PathValue<Values, typeof field.name>, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      {hasNoPositions && <Notice action={{ label: text.firstPosition, onPress: create }}>{text.noPositions}</Notice>}
      <Stack gap={0}>
        <PositionField {...field} disabled={hasNoPositions} />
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
