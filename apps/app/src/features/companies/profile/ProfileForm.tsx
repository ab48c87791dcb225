import { companyLabels, type CompanyProfile } from '@cloud-hr/contract/companies';
import { riskClassLabels } from '@cloud-hr/rules/worker';
import { api, useOperationForm, useSession } from '#data';
import { Card, Columns, commonText, FormFailure, optionsFrom, SelectField, TextField, useSavedValues } from '#ui';
import { LogoPicker } from './LogoPicker';
import { text } from './text';

export function useProfileForm(profile: CompanyProfile | undefined) {
  const { refresh } = useSession();
  const form = useOperationForm(api.companies.update, { values: profile, done: commonText.saved, onDone: refresh });
  useSavedValues(form, profile);
  return form;
}

export function ProfileForm({ form, hasLogo }: { form: ReturnType<typeof useProfileForm>; hasLogo: boolean }) {
  return (
    <>
      <FormFailure form={form} />
      <Card title={text.identity} subtitle={text.identityHint} gap={4}>
        <LogoPicker hasLogo={hasLogo} />
        <Columns minWidth={320}>
          <TextField form={form} name="name" kind="name" label={companyLabels.name} />
          <TextField form={form} name="address" kind="multiline" label={companyLabels.address} optional />
        </Columns>
      </Card>
      <Columns minWidth={340}>
        <Card title={text.tax} subtitle={text.taxHint} gap={4}>
          <TextField form={form} name="npwp" kind="digits" label={companyLabels.npwp} optional />
          <TextField
            form={form}
            name="nitku"
            kind="digits"
            label={companyLabels.nitku}
            hint={text.nitkuHint}
            optional
          />
          <TextField form={form} name="signerName" kind="name" label={companyLabels.signerName} optional />
          <TextField form={form} name="signerNpwp" kind="digits" label={companyLabels.signerNpwp} optional />
        </Card>
        <Card title="BPJS" subtitle={text.bpjsHint} gap={4} style={{ flexGrow: 1 }}>
          <TextField form={form} name="bpjsNumbers.kesehatan" label={companyLabels.kesehatan} optional />
          <TextField form={form} name="bpjsNumbers.ketenagakerjaan" label={companyLabels.ketenagakerjaan} optional />
          <SelectField
            form={form}
            name="riskClass"
            label={companyLabels.riskClass}
            hint={text.riskClassHint}
            options={optionsFrom(riskClassLabels)}
          />
        </Card>
      </Columns>
    </>
  );
}
