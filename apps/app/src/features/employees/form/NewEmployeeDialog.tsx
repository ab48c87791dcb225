import { INDONESIA, payBasisLabels } from '@cloud-hr/contract/employees';
import { ptkpLabels } from '@cloud-hr/rules/taxpayer';
import { api, useCompany, useOperationForm, useRead, useSession, type FormValues } from '#data';
import {
  CheckboxField,
  ChoiceField,
  Columns,
  Divider,
  FormDialog,
  MoneyField,
  Notice,
  optionsFrom,
  Section,
  SelectField,
  Text,
  useOverlays,
  useSeries,
  useSuggestion,
  type RecordSeries,
} from '#ui';
import { EmailAndPhoneFields } from './ContactFields';
import { bind } from './EmployeeForm';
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

type Values = FormValues<typeof api.employees.create>;

/** People who are entered together mostly start together. */
const jobOf = ({ positionId, managerId, locationId, joinDate, workerType, probationEnd, contractEnd }: Values) => ({
  positionId,
  managerId,
  locationId,
  joinDate,
  workerType,
  probationEnd,
  contractEnd,
});

function OneEmployee({ series }: { series: RecordSeries<Values> }) {
  const { kept: last } = series;
  const [{ toast }, { refresh }] = [useOverlays(), useSession()];
  const form = useOperationForm(api.employees.create, {
    values: { ...usual, joinDate: useCompany().today, ...(last && jobOf(last)) },
    onDone({ id }, added) {
      series.onSaved(added);
      toast({ message: text.added, action: { label: text.openProfile, href: `/employees/${id}` } });
      // An admin who has just added themselves is now an employee too.
      void refresh();
    },
  });
  const headOffice = useRead(api.companies.listLocations, {}).data?.find(({ isHeadOffice }) => isHeadOffice);
  useSuggestion(form, 'number', useRead(api.employees.suggestNumber, {}, { live: true }).data?.number);
  useSuggestion(form, 'locationId', last?.locationId ?? headOffice?.id);

  return (
    <FormDialog wide title={text.add} {...series.dialogFor(form)}>
      {last && <Notice tone="success">{text.lastAdded(last.fullName)}</Notice>}
      <Section gap={4} title={text.personal}>
        <PersonalFields form={form} />
        <EmailAndPhoneFields form={form} />
        <CheckboxField form={form} name="invite" label={text.invite} hint={text.inviteHint} />
      </Section>
      <Divider />
      <Section gap={4} title={text.job}>
        <NewJobFields form={form} />
      </Section>
      <Divider />
      <Section gap={4} title={text.payAndTax}>
        <Columns>
          <MoneyField {...bind(form, 'baseSalary')} />
          <ChoiceField {...bind(form, 'payBasis')} options={optionsFrom(payBasisLabels)} />
        </Columns>
        <SelectField {...bind(form, 'ptkpStatus')} options={optionsFrom(ptkpLabels)} hint={text.ptkpHint} />
        <TaxFields form={form} noTreatment={text.byWorkerType} />
      </Section>
      <Divider />
      <Section gap={4} title={text.bank}>
        <BankFields form={form} />
      </Section>
      <Text variant="small" color="muted">
        {text.restInProfile}
      </Text>
    </FormDialog>
  );
}

export function NewEmployeeDialog({ onClose }: { onClose(): void }) {
  const series = useSeries<Values>(onClose);
  return <OneEmployee key={series.round} series={series} />;
}
