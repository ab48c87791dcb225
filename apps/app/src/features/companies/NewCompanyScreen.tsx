import { companyLabels } from '@cloud-hr/contract/companies';
import { riskClassLabels } from '@cloud-hr/rules/worker';
import { router } from 'expo-router';
import { api, useOperationForm, useSession } from '#data';
import {
  Button,
  commonText,
  Doorway,
  FormFailure,
  goBack,
  MoneyField,
  optionsFrom,
  SelectField,
  submitAction,
  TextField,
  useGuardedExit,
  useUrlParam,
} from '#ui';
import { RegionField } from './RegionField';
import { text } from './text';
import { useOwnCompanies } from './useOwnCompanies';

export function NewCompanyScreen() {
  const { refresh, chooseCompany } = useSession();
  const sisters = useOwnCompanies();
  const [sisterCompanyId] = useUrlParam('sister');
  const form = useOperationForm(api.companies.create, {
    values: { sisterCompanyId },
    async onDone({ id }) {
      await refresh();
      chooseCompany(id);
      router.replace('/');
    },
  });
  const cancel = useGuardedExit(form.isChanged, () => goBack('/companies'));

  return (
    <Doorway
      title={text.create}
      subtitle={text.createIntro}
      footer={<Button variant="plain" label={commonText.cancel} onPress={cancel} />}
    >
      <TextField form={form} name="name" kind="name" label={companyLabels.name} />
      <TextField form={form} name="npwp" kind="digits" label="NPWP" optional />
      <RegionField
        form={form}
        name="regionCode"
        label={text.region}
        onRegion={(region) =>
          form.setValue('minimumWage', region.minimumWage as number, { shouldValidate: form.formState.isSubmitted })
        }
      />
      <MoneyField form={form} name="minimumWage" label={text.minimumWage} hint={text.minimumWageHint} />
      <SelectField
        form={form}
        name="riskClass"
        label={companyLabels.riskClass}
        hint={text.riskClassHint}
        options={optionsFrom(riskClassLabels)}
      />
      {sisters.length > 0 && (
        <SelectField
          form={form}
          name="sisterCompanyId"
          label={text.sister}
          blank={text.standsAlone}
          options={sisters}
        />
      )}
      <FormFailure form={form} />
      <Button variant="primary" {...submitAction(form, text.create)} />
    </Doorway>
  );
}
