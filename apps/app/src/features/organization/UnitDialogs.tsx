import { unitLabels, type OrgUnit } from '@cloud-hr/contract/organization';
import { inTreeOrder, toBranches } from '@cloud-hr/rules/organization';
import { api, useOperationForm, useRead } from '#data';
import { PersonField } from '#features/people';
import { commonText, FormDialog, SearchSelectField, TextField, type Option } from '#ui';
import { text } from './text';

/** Leaving a unit out also leaves out all that is under it. */
function useParentOptions(movingId?: string): Option[] {
  const units = (useRead(api.organization.listUnits, {}).data ?? []).filter(({ id }) => id !== movingId);
  return inTreeOrder<OrgUnit>(toBranches(units)).map(({ id, name, parentId }) => ({
    value: id,
    label: name,
    detail: units.find((parent) => parent.id === parentId)?.name,
  }));
}

const headField = {
  name: 'headEmployeeId',
  label: unitLabels.headName,
  hint: text.headHint,
  blank: text.noHead,
  optional: true,
} as const;
const parentField = { name: 'parentId', label: unitLabels.parentName, blank: text.topLevel } as const;

interface NewUnitDialogProps {
  parentId?: string;
  onCreated?(id: string): void;
  onClose(): void;
}

export function NewUnitDialog({ parentId, onCreated, onClose }: NewUnitDialogProps) {
  const parents = useParentOptions();
  const form = useOperationForm(api.organization.createUnit, {
    values: { parentId },
    done: commonText.saved,
    onDone({ id }) {
      onCreated?.(id);
      onClose();
    },
  });
  return (
    <FormDialog form={form} title={text.addUnit} onClose={onClose}>
      <TextField form={form} name="name" kind="name" label={unitLabels.name} hint={text.unitHint} />
      {/* A company with no unit has no employee to head one either. */}
      {parents.length > 0 && (
        <>
          <SearchSelectField form={form} {...parentField} options={parents} />
          <PersonField form={form} {...headField} />
        </>
      )}
    </FormDialog>
  );
}

export function EditUnitDialog({ unit, onClose }: { unit: OrgUnit; onClose(): void }) {
  const form = useOperationForm(api.organization.updateUnit, { values: unit, done: commonText.saved, onDone: onClose });
  return (
    <FormDialog form={form} title={text.editUnit} onClose={onClose}>
      <TextField form={form} name="name" kind="name" label={unitLabels.name} />
      <PersonField form={form} {...headField} />
    </FormDialog>
  );
}

export function MoveUnitDialog({ unit, onClose }: { unit: OrgUnit; onClose(): void }) {
  const form = useOperationForm(api.organization.updateUnit, { values: unit, done: text.moved, onDone: onClose });
  return (
    <FormDialog form={form} title={text.moveNamed(unit.name)} submitLabel={text.move} onClose={onClose}>
      <SearchSelectField form={form} {...parentField} hint={text.moveEffect} options={useParentOptions(unit.id)} />
    </FormDialog>
  );
}
