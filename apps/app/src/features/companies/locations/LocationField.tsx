import type { Wording } from '@cloud-hr/rules/text';
import { api, useRead } from '#data';
import { fieldOf, Select, type InputProps } from '#ui';

export function LocationInput(input: InputProps<string> & { blank?: Wording }) {
  const places = useRead(api.companies.listLocations, {}).data ?? [];
  return (
    <Select
      {...input}
      options={places.map(({ id, name, timeZone }) => ({ value: id, label: name, detail: timeZone }))}
    />
  );
}

export const LocationField = fieldOf<string, { blank?: Wording }>(LocationInput);
