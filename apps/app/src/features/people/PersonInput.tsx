import type { Wording } from '@cloud-hr/rules/text';
import { useState } from 'react';
import { api, useRead } from '#data';
import { fieldOf, Picker, PickerDialog, type InputProps } from '#ui';
import { describePerson } from './personColumns';
import { usePeople } from './usePeople';

interface PersonOptions {
  /** Offers a manager only their own team. */
  managed?: boolean;
  /** Someone not to offer. */
  except?: string | null;
  blank?: Wording;
}

function PersonDialog({ managed, except, ...dialog }: InputProps<string> & PersonOptions & { onClose(): void }) {
  const [search, setSearch] = useState('');
  const people = useRead(api.employees.search, { search, managed }, { live: true });
  const data = people.data
    ?.filter(({ id }) => id !== except)
    .map((person) => ({
      value: person.id,
      label: person.fullName,
      detail: describePerson(person),
    }));
  return <PickerDialog {...dialog} options={{ ...people, data }} onSearch={setSearch} />;
}

/** Picks one employee by searching. The value is their id. */
export function PersonInput(props: InputProps<string> & PersonOptions) {
  const [person] = usePeople(props.value ? [props.value] : []);
  return (
    <Picker {...props} shown={props.value ? person?.fullName : props.blank}>
      {(close) => <PersonDialog {...props} onClose={close} />}
    </Picker>
  );
}

export const PersonField = fieldOf<string, PersonOptions>(PersonInput);
