import { companyLabels as labels, type CompanyProfile } from '@cloud-hr/contract/companies';
import { riskClassLabels } from '@cloud-hr/rules/worker';
import { api, useOperationForm, useSession } from '#data';
import { Columns, commonText, Divider, FormDialog, optionsFrom, Section, SelectField, TextField } from '#ui';
import { text } from './text';

export function ProfileDialog({ profile, onClose }: { profile: CompanyProfile; onClose(): void }) {
  const { refresh } = useSession();
  const form = useOperationForm(api.companies.update, {
    values: profile,
    done: commonText.saved,
    onDone: () => refresh().then(onClose),
  });
  return (
    <FormDialog wide form={form} title={text.edit} onClose={onClose}>
      <TextField form={form} name="name" kind="name" label={labels.name} />
      <TextField form={form} name="address" kind="multiline" label={labels.address} optional />
      <Divider />
      <Columns minWidth={300} gap={6}>
        <Section title={text.tax} subtitle={text.taxHint}>
          <TextField form={form} name="npwp" kind="digits" label={labels.npwp} optional />
          <TextField form={form} name="nitku" kind="digits" label={labels.nitku} hint={text.nitkuHint} optional />
          <TextField form={form} name="signerName" kind="name" label={labels.signerName} optional />
          <TextField form={form} name="signerNpwp" kind="digits" label={labels.signerNpwp} optional />
        </Section>
        <Section title="BPJS" subtitle={text.bpjsHint}>
          <TextField form={form} name="bpjsNumbers.kesehatan" label={labels.kesehatan} optional />
          <TextField form={form} name="bpjsNumbers.ketenagakerjaan" label={labels.ketenagakerjaan} optional />
          <SelectField
            form={form}
            name="riskClass"
            label={labels.riskClass}
            hint={text.riskClassHint}
            options={optionsFrom(riskClassLabels)}
          />
        </Section>
      </Columns>
    </FormDialog>
  );
}
