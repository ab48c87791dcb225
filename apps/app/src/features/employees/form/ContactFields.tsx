import { Columns, TextField } from '#ui';
import { bind, type FieldGroup } from './EmployeeForm';

export function EmailAndPhoneFields({ form }: FieldGroup) {
  return (
    <Columns>
      <TextField {...bind(form, 'email')} kind="email" optional />
      <TextField {...bind(form, 'phone')} kind="phone" optional />
    </Columns>
  );
}

export function ContactFields({ form }: FieldGroup) {
  return (
    <>
      <EmailAndPhoneFields form={form} />
      <TextField {...bind(form, 'address')} kind="multiline" optional />
      <TextField {...bind(form, 'emergencyName')} kind="name" optional />
      <Columns>
        <TextField {...bind(form, 'emergencyRelation')} optional />
        <TextField {...bind(form, 'emergencyPhone')} kind="phone" optional />
      </Columns>
    </>
  );
}
