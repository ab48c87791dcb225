import { joinWordings } from '@cloud-hr/rules/text';
import { useState } from 'react';
import { api, useRead } from '#data';
import { describePerson } from '#features/people';
import { fieldOf, Picker, PickerDialog, type InputProps } from '#ui';
import { text } from './text';

const SUGGESTIONS = 20;

function PayeeDialog(dialog: InputProps<string> & { onClose(): void }) {
  const [search, setSearch] = useState('');
  const people = useRead(api.employees.list, { search, limit: SUGGESTIONS }, { live: true });
  const data = people.data?.items.map((person) => ({
    value: person.id,
    label: person.fullName,
    detail: joinWordings([describePerson(person), person.status === 'inactive' && text.hasLeft]),
  }));
  return <PickerDialog {...dialog} blank={text.everyone} options={{ ...people, data }} onSearch={setSearch} />;
}

/** Unlike the usual person field it offers leavers too, as a last pay or a correction is for them. */
function PayeeInput(input: InputProps<string>) {
  const chosen = useRead(api.employees.search, input.value ? { ids: [input.value] } : null).data?.[0];
  return (
    <Picker {...input} shown={input.value ? chosen?.fullName : text.everyone}>
      {(close) => <PayeeDialog {...input} onClose={close} />}
    </Picker>
  );
}

export const PayeeField = fieldOf<string, object>(PayeeInput);
