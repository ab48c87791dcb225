import { unique } from '@cloud-hr/rules/lists';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { api, useRead } from '#data';
import {
  Button,
  Checkbox,
  CheckboxGroup,
  commonText,
  Dialog,
  Divider,
  fieldOf,
  IconButton,
  ListRow,
  Loaded,
  Picker,
  SearchInput,
  Stack,
  uiText,
  type InputProps,
} from '#ui';
import { describePerson } from './personColumns';
import { text } from './text';
import { usePeople } from './usePeople';

interface PeopleProps extends InputProps<string[]> {
  /** Offers a manager only their own team. */
  managed?: boolean;
}

function PeopleDialog({ managed, onClose, ...input }: PeopleProps & { onClose(): void }) {
  const [search, setSearch] = useState('');
  const people = useRead(api.employees.search, { search, managed }, { live: true });
  const [chosen, shown] = [input.value ?? [], people.data?.map(({ id }) => id) ?? []];
  const chooseShown = (isOn: boolean) =>
    input.onChange(isOn ? unique([...chosen, ...shown]) : chosen.filter((id) => !shown.includes(id)));
  return (
    <Dialog
      title={input.label}
      onClose={onClose}
      footer={<Button variant="primary" label={text.doneChoosing(chosen.length)} onPress={onClose} />}
    >
      <SearchInput onSearch={setSearch} />
      <Stack gap={1} style={{ minHeight: 320 }}>
        <Loaded query={people} empty={{ icon: SearchX, title: uiText.noMatch }}>
          {(found) => (
            <>
              <Checkbox
                label={text.allShown(found.length)}
                value={shown.every((id) => chosen.includes(id))}
                onChange={chooseShown}
              />
              <Divider />
              <CheckboxGroup
                {...input}
                options={found.map((person) => ({
                  value: person.id,
                  label: person.fullName,
                  detail: describePerson(person),
                }))}
              />
            </>
          )}
        </Loaded>
      </Stack>
    </Dialog>
  );
}

function PeopleInput(input: PeopleProps) {
  const ids = input.value ?? [];
  return (
    <Stack gap={1}>
      {usePeople(ids).map((person) => (
        <ListRow
          key={person.id}
          title={person.fullName}
          detail={describePerson(person)}
          aside={
            <IconButton
              icon={X}
              label={commonText.remove(person.fullName)}
              onPress={() => input.onChange(ids.filter((id) => id !== person.id))}
            />
          }
        />
      ))}
      <Picker {...input} shown={undefined} placeholder={text.addPeople}>
        {(close) => <PeopleDialog {...input} onClose={close} />}
      </Picker>
    </Stack>
  );
}

/** Picks several employees in one dialog. The value is their ids. */
export const PeopleField = fieldOf<string[], Pick<PeopleProps, 'managed'>>(PeopleInput);
