import { INDONESIA, payBasisLabels } from '@cloud-hr/contract/employees';
import { ptkpLabels } from '@cloud-hr/rules/taxpayer';
import { useEffect } from 'react';
import { api, useCompany, useOperationForm, useRead, useSession } from '#data';
import {
  CheckboxField,
  ChoiceField,
  Columns,
  Divider,
  FormDialog,
  MoneyField,
  optionsFrom,
  Section,
  SelectField,
  Text,
  useOverlays,
} from '#ui';
import { EmailAndPhoneFields } from './ContactFields';
import { bind, type EmployeeForm } from './EmployeeForm';
import { NewJobFields } from './JobFields';
import { BankFields } from './PayFields';
import { PersonalFields } from './PersonalFields';
import { TaxFields } from './TaxFields';
import { text } from './text';

const usual = {
  nationality: INDONESIA,
  workerType: 'permanent',
  payBasis: 'monthly',
  taxMethod: 'gross',
  invite: true,
} as const;

/** Fills a field in once the server has answered, unless the user got there first. */
function useSuggestion(
  { getFieldState, setValue }: EmployeeForm,
  name: 'number' | 'locationId',
  value: string | undefined,
) {
  useEffect(() => {
    if (value && !getFieldState(name).isTouched) setValue(name, value);
  }, [getFieldState, setValue, name, value]);
}

export function NewEmployeeDialog({ onClose }: { onClose(): void }) {
  const [{ toast }, { refresh }] = [useOverlays(), useSession()];
  const form = useOperationForm(api.employees.create, {
    values: { ...usual, joinDate: useCompany().today },
    onDone({ id }) {
      onClose();
      toast({ message: text.added, action: { label: text.openProfile, href: `/employees/${id}` } });
      // An admin who has just added themselves is now an employee too.
      void refresh();
    },
  });
  useSuggestion(form, 'number', useRead(api.employees.suggestNumber, {}, { live: true }).data?.number);
  useSuggestion(
    form,
    'locationId',
    useRead(api.companies.listLocations, {}).data?.find(({ isHeadOffice }) => isHeadOffice)?.id,
  );

  return (
    <FormDialog wide form={form} title={text.add} onClose={onClose}>
      <Section title={text.personal}>
        <PersonalFields form={form} />
        <EmailAndPhoneFields form={form} />
        <CheckboxField form={form} name="invite" label={text.invite} hint={text.inviteHint} />
      </Section>
      <Divider />
      <Section title={text.job}>
        <NewJobFields form={form} />
      </Section>
      <Divider />
      <Section title={text.payAndTax}>
        <Columns>
          <MoneyField {...bind(form, 'baseSalary')} />
          <ChoiceField {...bind(form, 'payBasis')} options={optionsFrom(payBasisLabels)} />
        </Columns>
        <SelectField {...bind(form, 'ptkpStatus')} options={optionsFrom(ptkpLabels)} hint={text.ptkpHint} />
        <TaxFields form={form} noTreatment={text.byWorkerType} />
      </Section>
      <Divider />
      <Section title={text.bank}>
        <BankFields form={form} />
      </Section>
      <Text variant="small" color="muted">
        {text.restInProfile}
      </Text>
    </FormDialog>
  );
}
