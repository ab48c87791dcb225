import { companyLabels, type CompanyProfile } from '@cloud-hr/contract/companies';
import { riskClassLabels } from '@cloud-hr/rules/worker';
import { useEffect, useEffectEvent } from 'react';
import { api, useOperationForm, useSession } from '#data';
import {
  Button,
  Card,
  Columns,
  commonText,
  FormFailure,
  optionsFrom,
  SelectField,
  Stack,
  submitAction,
  TextField,
  useIsWide,
} from '#ui';
import { LogoPicker } from './LogoPicker';
import { text } from './text';

export function ProfileForm({ profile }: { profile: CompanyProfile }) {
  const { refresh } = useSession();
  const form = useOperationForm(api.companies.update, { values: profile, done: commonText.saved, onDone: refresh });

  // The form may have opened on a saved copy that is out of date.
  const takeIn = useEffectEvent((fresh: CompanyProfile) => form.isChanged || form.reset(fresh));
  useEffect(() => void takeIn(profile), [profile]);

  return (
    <>
      <Card title={text.identity} subtitle={text.identityHint} gap={4}>
        <LogoPicker hasLogo={profile.hasLogo} />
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
      <FormFailure form={form} />
      <Stack align={useIsWide() ? 'flex-end' : 'stretch'}>
        <Button variant="primary" {...submitAction(form)} />
      </Stack>
    </>
  );
}
