import { employeeLabels, workerTypeLabels } from '@cloud-hr/contract/employees';
import { DAWN } from '@cloud-hr/rules/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';
import { LocationInput } from '#features/companies';
import { PersonInput, PositionInput, UnitFilter } from '#features/people';
import { Button, commonText, DateInput, Dialog, FieldLabel, Filters, optionsFrom, Select, Stack, Text } from '#ui';
import { text } from './text';
import { useFilters } from './useFilters';

const further = ['positionId', 'managerId', 'locationId', 'workerType'] as const;

function AsOfDialog({ onClose }: { onClose(): void }) {
  const asOf = useFilters().bind('asOf');
  const [day, setDay] = useState(asOf.value ?? null);

  function show(chosen: string | null) {
    asOf.onChange(chosen);
    onClose();
  }

  const footer = (
    <>
      <Button label={text.asOfToday} onPress={() => show(null)} />
      <Button variant="primary" label={text.show} disabled={!day || day < DAWN} onPress={() => show(day)} />
    </>
  );
  return (
    <Dialog title={text.asOf} onClose={onClose} footer={footer}>
      <Text color="muted">{text.asOfHint}</Text>
      <DateInput label={commonText.date} value={day} onChange={setDay} />
    </Dialog>
  );
}

function FurtherDialog({ onClose }: { onClose(): void }) {
  const { bind } = useFilters();
  const { position, manager, location, workerType } = employeeLabels;
  const blank = commonText.all;
  const footer = (
    <>
      <Button label={text.clear} onPress={() => further.forEach((name) => bind(name).onChange(null))} />
      <Button variant="primary" label={text.show} onPress={onClose} />
    </>
  );
  return (
    <Dialog title={text.moreFilters} onClose={onClose} footer={footer}>
      <Stack gap={1}>
        <FieldLabel label={position} />
        <PositionInput label={position} blank={blank} {...bind('positionId')} />
      </Stack>
      <Stack gap={1}>
        <FieldLabel label={manager} />
        <PersonInput label={manager} blank={blank} {...bind('managerId')} />
      </Stack>
      <Stack gap={1}>
        <FieldLabel label={location} />
        <LocationInput label={location} blank={blank} {...bind('locationId')} />
      </Stack>
      <Stack gap={1}>
        <FieldLabel label={workerType} />
        <Select label={workerType} blank={blank} options={optionsFrom(workerTypeLabels)} {...bind('workerType')} />
      </Stack>
    </Dialog>
  );
}

export function EmployeeFilters() {
  const { filters, bind } = useFilters();
  const [open, setOpen] = useState<'asOf' | 'further'>();
  const close = () => setOpen(undefined);
  const furtherCount = further.filter((name) => filters[name]).length;
  return (
    <>
      <Filters>
        <Select label={commonText.status} options={optionsFrom(text.statuses)} {...bind('status')} />
        <Button
          icon={CalendarDays}
          label={filters.asOf ? text.asOfDay(filters.asOf) : text.asOfToday}
          onPress={() => setOpen('asOf')}
        />
        <UnitFilter {...bind('orgUnitId')} />
        <Button
          icon={ListFilter}
          label={furtherCount > 0 ? text.filtersOn(furtherCount) : text.moreFilters}
          onPress={() => setOpen('further')}
        />
      </Filters>
      {open === 'asOf' && <AsOfDialog onClose={close} />}
      {open === 'further' && <FurtherDialog onClose={close} />}
    </>
  );
}
