import { groupBy, indexBy } from '@cloud-hr/rules/lists';
import type { Wording } from '@cloud-hr/rules/text';
import { api, useRead } from '#data';
import { fieldOf, SearchSelect, Select, type InputProps } from '#ui';
import { text } from './text';

interface Blank {
  blank?: Wording;
}

export function UnitInput(input: InputProps<string> & Blank) {
  const units = useRead(api.organization.listUnits, {}).data ?? [];
  const [byId, byName] = [indexBy(units, ({ id }) => id), groupBy(units, ({ name }) => name)];
  // Two branches can each have a `Gudang`.
  const options = units.map(({ id, name, parentId }) => ({
    value: id,
    label: name,
    detail: parentId && byName.get(name)?.length !== 1 ? byId.get(parentId)?.name : undefined,
  }));
  return <Select {...input} options={options} />;
}

export function PositionInput(input: InputProps<string> & Blank) {
  const positions = useRead(api.organization.listPositions, {}).data ?? [];
  return (
    <SearchSelect
      {...input}
      options={positions.map(({ id, title, orgUnitName }) => ({ value: id, label: title, detail: orgUnitName }))}
    />
  );
}

export function UnitFilter(input: Pick<InputProps<string>, 'value' | 'onChange'>) {
  return <UnitInput {...input} label={text.unit} blank={text.allUnits} />;
}

export const UnitField = fieldOf<string, Blank>(UnitInput);
export const PositionField = fieldOf<string, Blank>(PositionInput);
