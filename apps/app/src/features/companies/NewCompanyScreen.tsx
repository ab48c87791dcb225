import { riskClassLabels } from '@cloud-hr/rules/worker';
import { router } from 'expo-router';
import { api, useOperationForm, useRead, useSession } from '#data';
import {
  Button,
  commonText,
  Doorway,
  FormFailure,
  goBack,
  Loaded,
  MoneyField,
  optionsFrom,
  SearchSelectField,
  SelectField,
  submitAction,
  TextField,
} from '#ui';
import { text } from './text';

export function NewCompanyScreen() {
  const { account, refresh, chooseCompany } = useSession();
  const regions = useRead(api.companies.listRegions, {});
  const sisters = account?.memberships.filter(({ roles }) => roles.includes('hrAdmin')) ?? [];
  const form = useOperationForm(api.companies.create, {
    async onDone({ id }) {
      await refresh();
      chooseCompany(id);
      router.replace('/');
    },
  });

  return (
    <Doorway
      title={text.create}
      subtitle={text.createIntro}
      footer={<Button variant="plain" label={commonText.cancel} onPress={() => goBack('/companies')} />}
    >
      <TextField form={form} name="name" kind="name" label={text.name} />
      <TextField form={form} name="npwp" kind="digits" label="NPWP" optional />
      <Loaded query={regions}>
        {(known) => (
          <SearchSelectField
            form={form}
            name="regionCode"
            label={text.region}
            hint={text.regionHint}
            options={known.map(({ code, name, provinceName, timeZone }) => ({
              value: code,
              label: name,
              detail: name === provinceName ? timeZone : `${provinceName} · ${timeZone}`,
            }))}
            onChanged={(code) =>
              form.setValue('minimumWage', known.find((region) => region.code === code)?.minimumWage as number)
            }
          />
        )}
      </Loaded>
      <MoneyField form={form} name="minimumWage" label={text.minimumWage} hint={text.minimumWageHint} />
      <SelectField
        form={form}
        name="riskClass"
        label={text.riskClass}
        hint={text.riskClassHint}
        options={optionsFrom(riskClassLabels)}
      />
      {sisters.length > 0 && (
        <SelectField
          form={form}
          name="sisterCompanyId"
          label={text.sister}
          blank={text.standsAlone}
          options={sisters.map(({ companyId, companyName }) => ({ value: companyId, label: companyName }))}
        />
      )}
      <FormFailure form={form} />
      <Button variant="primary" {...submitAction(form, text.create)} />
    </Doorway>
  );
}
