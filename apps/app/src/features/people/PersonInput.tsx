import type { Wording } from '@cloud-hr/rules/text';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { api, useRead } from '#data';
import { commonText, fieldOf, IconButton, ListRow, Picker, PickerDialog, Stack, type InputProps } from '#ui';
import { describePerson } from './personColumns';
import { text } from './text';

interface PersonOptions {
  /** Offers a manager only their own team. */
  managed?: boolean;
  blank?: Wording;
}

const usePeople = (ids: string[]) =>
  useRead(api.employees.search, ids.length > 0 ? { ids } : null, { live: true }).data ?? [];

function PersonDialog({ managed, ...dialog }: InputProps<string> & PersonOptions & { onClose(): void }) {
  const [search, setSearch] = useState('');
  const people = useRead(api.employees.search, { search, managed }, { live: true });
  const data = people.data?.map((person) => ({
    value: person.id,
    label: person.fullName,
    detail: describePerson(person),
  }));
  return <PickerDialog {...dialog} options={{ ...people, data }} onSearch={setSearch} />;
}

/** Picks one employee by searching. The value is their id. */
export function PersonInput(props: InputProps<string> & PersonOptions) {
  const person = usePeople(props.value ? [props.value] : []).find(({ id }) => id === props.value);
  return (
    <Picker {...props} shown={person?.fullName} placeholder={props.blank}>
      {(close) => <PersonDialog {...props} onClose={close} />}
    </Picker>
  );
}

function PeopleInput({ value, onChange, ...input }: InputProps<string[]> & PersonOptions) {
  const ids = value ?? [];
  const without = (id: string | null) => ids.filter((other) => other !== id);
  return (
    <Stack gap={1}>
      {usePeople(ids)
        .filter(({ id }) => ids.includes(id))
        .map((person) => (
          <ListRow
            key={person.id}
            title={person.fullName}
            detail={describePerson(person)}
            aside={
              <IconButton
                icon={X}
                label={commonText.remove(person.fullName)}
                onPress={() => onChange(without(person.id))}
              />
            }
          />
        ))}
      <Picker {...input} shown={undefined} placeholder={text.addPerson}>
        {(close) => (
          <PersonDialog
            {...input}
            value={null}
            onChange={(id) => id && onChange([...without(id), id])}
            onClose={close}
          />
        )}
      </Picker>
    </Stack>
  );
}

export const PersonField = fieldOf<string, PersonOptions>(PersonInput);
export const PeopleField = fieldOf<string[], Pick<PersonOptions, 'managed'>>(PeopleInput);
