import { employeeLabels as labels, workerTypeLabels } from '@cloud-hr/contract/employees';
import type { Wording } from '@cloud-hr/rules/text';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';
import { LocationInput } from '#features/companies';
import { peopleText, PersonInput, PositionInput, UnitFilter, UnitInput } from '#features/people';
import { Button, commonText, DateFilter, Dialog, Filters, Labelled, optionsFrom, Select, useIsWide } from '#ui';
import { text } from './text';
import { useFilters, type FilterName } from './useFilters';

const further: FilterName[] = ['positionId', 'managerId', 'locationId', 'workerType', 'asOf'];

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
      {names.includes('orgUnitId') && (
        <Labelled>
          <UnitInput {...any('orgUnitId', peopleText.unit)} />
        </Labelled>
      )}
      <Labelled>
        <PositionInput {...any('positionId', labels.position)} />
      </Labelled>
      <Labelled>
        <PersonInput {...any('managerId', labels.manager)} />
      </Labelled>
      <Labelled>
        <LocationInput {...any('locationId', labels.location)} />
      </Labelled>
      <Labelled>
        <Select {...any('workerType', labels.workerType)} options={optionsFrom(workerTypeLabels)} />
      </Labelled>
      <Labelled hint={text.asOfHint}>
        <DateFilter label={text.asOf} {...bind('asOf')} />
      </Labelled>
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
