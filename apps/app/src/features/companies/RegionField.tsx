import type { Region } from '@cloud-hr/contract/companies';
import type { FieldValues } from 'react-hook-form';
import { api, useRead } from '#data';
import { Loaded, SearchSelectField, type FieldProps } from '#ui';
import { text } from './text';

export function RegionField<Values extends FieldValues>({
  onRegion,
  ...field
}: FieldProps<Values> & { onRegion(region: Region): void }) {
  return (
    <Loaded query={useRead(api.companies.listRegions, {})}>
      {(regions) => (
        <SearchSelectField
          {...field}
          hint={text.regionHint}
          options={regions.map(({ code, name, provinceName, timeZone }) => ({
            value: code,
            label: name,
            detail: name === provinceName ? timeZone : `${provinceName} · ${timeZone}`,
          }))}
          onChanged={(chosen) => {
            const region = regions.find(({ code }) => code === chosen);
            if (region) onRegion(region);
          }}
        />
      )}
    </Loaded>
  );
}
