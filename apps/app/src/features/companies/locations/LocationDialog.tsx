import { locationLabels, type WorkLocation } from '@cloud-hr/contract/companies';
import { timeZones } from '@cloud-hr/rules/time';
import { api, useOperationForm } from '#data';
import { ChoiceField, commonText, FormDialog, MoneyField, Notice, TextField } from '#ui';
import { RegionField } from '../RegionField';
import { text as companyText } from '../text';
import { text } from './text';

const zones = timeZones.map((zone) => ({ value: zone, label: zone }));

export function LocationDialog({ place, onClose }: { place?: WorkLocation; onClose(): void }) {
  const form = useOperationForm(place ? api.companies.updateLocation : api.companies.createLocation, {
    values: place,
    done: commonText.saved,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={place ? text.edit : text.add} onClose={onClose}>
      <TextField form={form} name="name" kind="name" label={locationLabels.name} />
      <RegionField
        form={form}
        name="regionCode"
        label={locationLabels.regionName}
        onRegion={({ timeZone }) => form.setValue('timeZone', timeZone, { shouldDirty: true, shouldValidate: true })}
      />
      {place && form.watch('regionCode') !== place.regionCode && <Notice tone="warning">{text.regionChanged}</Notice>}
      <ChoiceField
        form={form}
        name="timeZone"
        label={locationLabels.timeZone}
        hint={text.timeZoneHint}
        options={zones}
      />
      {!place && (
        <MoneyField
          form={form}
          name="minimumWage"
          label={companyText.minimumWage}
          hint={text.shippedWageHint}
          optional
        />
      )}
      <TextField
        form={form}
        name="nitku"
        kind="digits"
        label={locationLabels.nitku}
        hint={place?.isHeadOffice ? undefined : text.nitkuHint}
        optional
      />
    </FormDialog>
  );
}
