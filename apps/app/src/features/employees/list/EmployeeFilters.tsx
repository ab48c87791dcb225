import { employeeLabels as labels, workerTypeLabels } from '@cloud-hr/contract/employees';
import type { Wording } from '@cloud-hr/rules/text';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactElement } from 'react';
import { LocationInput } from '#features/companies';
import { peopleText, PersonInput, PositionInput, UnitFilter } from '#features/people';
import {
  Button,
  commonText,
  DateFilter,
  Dialog,
  FieldLabel,
  Filters,
  optionsFrom,
  Select,
  Stack,
  Text,
  useIsWide,
} from '#ui';
import { text } from './text';
import { useFilters, type FilterName } from './useFilters';

const further: FilterName[] = ['positionId', 'managerId', 'locationId', 'workerType', 'asOf'];

const labelled = (label: Wording, input: ReactElement) => (
  <Stack gap={1}>
    <FieldLabel label={label} />
    {input}
  </Stack>
);

function FiltersDialog({ names, onClose }: { names: FilterName[]; onClose(): void }) {
  const { bind, clear } = useFilters();
  const any = <Name extends FilterName>(name: Name, label: Wording) => ({
    ...bind(name),
    label,
    blank: commonText.all,
  });
  const footer = (
    <>
      <Button label={text.clear} onPress={() => clear(names)} />
      <Button variant="primary" label={text.show} onPress={onClose} />
    </>
  );
  return (
    <Dialog title={text.moreFilters} onClose={onClose} footer={footer}>
      {names.includes('orgUnitId') && labelled(peopleText.unit, <UnitFilter {...bind('orgUnitId')} />)}
      {labelled(labels.position, <PositionInput {...any('positionId', labels.position)} />)}
      {labelled(labels.manager, <PersonInput {...any('managerId', labels.manager)} />)}
      {labelled(labels.location, <LocationInput {...any('locationId', labels.location)} />)}
      {labelled(
        labels.workerType,
        <Select {...any('workerType', labels.workerType)} options={optionsFrom(workerTypeLabels)} />,
      )}
      <Stack gap={1}>
        {labelled(text.asOf, <DateFilter label={text.asOf} {...bind('asOf')} />)}
        <Text variant="small" color="muted">
          {text.asOfHint}
        </Text>
      </Stack>
    </Dialog>
  );
}

/** A phone has room for one line of filters, so there the unit is in the dialog too. */
export function EmployeeFilters() {
  const { filters, bind } = useFilters();
  const isWide = useIsWide();
  const [isOpen, setOpen] = useState(false);
  const inDialog: FilterName[] = isWide ? further : ['orgUnitId', ...further];
  const count = inDialog.filter((name) => filters[name]).length;
  return (
    <>
      <Filters>
        <Select label={commonText.status} options={optionsFrom(text.statuses)} {...bind('status')} />
        {isWide && <UnitFilter {...bind('orgUnitId')} />}
        <Button
          icon={ListFilter}
          label={count > 0 ? text.filtersOn(count) : text.moreFilters}
          onPress={() => setOpen(true)}
        />
      </Filters>
      {isOpen && <FiltersDialog names={inDialog} onClose={() => setOpen(false)} />}
    </>
  );
}
