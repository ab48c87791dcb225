import { componentLabels as labels, type Component } from '@cloud-hr/contract/compensation';
import {
  componentKindLabels,
  componentSourceLabels,
  naturaLimitLabels,
  ownComponentSources,
  taxLineLabels,
  taxLinesByKind,
  treatmentOf,
  wageClassesFor,
  wageClassLabels,
} from '@cloud-hr/rules/compensation';
import type { Wording } from '@cloud-hr/rules/text';
import { router } from 'expo-router';
import { api, useOperationForm } from '#data';
import {
  CheckboxField,
  ChoiceField,
  commonText,
  FormDialog,
  MoneyField,
  optionsFrom,
  RateField,
  SelectField,
  TextField,
} from '#ui';
import { text } from './text';

const optionsOf = <Key extends string>(keys: readonly Key[], named: Record<Key, Wording>) =>
  keys.map((value) => ({ value, label: named[value] }));

export function ComponentDialog({ component, onClose }: { component?: Component; onClose(): void }) {
  const form = useOperationForm(component ? api.compensation.updateComponent : api.compensation.createComponent, {
    values: component ?? treatmentOf({ kind: 'earning', source: 'fixed' }),
    done: commonText.saved,
    onDone(created, { source }) {
      onClose();
      // A new component pays nobody until people are given their amounts.
      if (created && 'id' in created && source !== 'manual') router.push(`/payroll-setup/components/${created.id}`);
    },
  });
  const [kind, source, taxLine, nonCash] = form.watch(['kind', 'source', 'taxLine', 'nonCash']);

  function takeUsualTreatment() {
    const usual = treatmentOf({ kind: form.getValues('kind'), source: form.getValues('source') });
    form.setValue('wageClass', usual.wageClass);
    form.setValue('taxLine', usual.taxLine);
  }

  const nature = { form, disabled: component !== undefined, onChanged: takeUsualTreatment };
  return (
    <FormDialog form={form} title={component ? text.edit : text.add} onClose={onClose}>
      <TextField form={form} name="name" label={labels.name} />
      <ChoiceField {...nature} name="kind" label={labels.kind} options={optionsFrom(componentKindLabels)} />
      <ChoiceField
        {...nature}
        name="source"
        label={labels.source}
        options={optionsOf(ownComponentSources, componentSourceLabels)}
      />
      {kind === 'earning' ? (
        <CheckboxField key="nonCash" form={form} name="nonCash" label={labels.nonCash} hint={text.nonCashHint} />
      ) : (
        <CheckboxField key="capped" form={form} name="capped" label={labels.capped} hint={text.cappedHint} />
      )}
      {kind === 'earning' && !nonCash && (
        <SelectField
          form={form}
          name="wageClass"
          label={labels.wageClass}
          hint={text.wageHint}
          options={optionsOf(wageClassesFor({ kind, source }), wageClassLabels)}
        />
      )}
      <SelectField
        form={form}
        name="taxLine"
        label={labels.taxLine}
        hint={text.taxHint[kind]}
        blank={text.notTaxed}
        options={optionsOf(taxLinesByKind[kind], taxLineLabels)}
      />
      {taxLine === 'natura' && (
        <SelectField
          form={form}
          name="naturaLimit"
          label={labels.naturaLimit}
          blank={commonText.none}
          options={optionsFrom(naturaLimitLabels)}
        />
      )}
      {source !== 'manual' && (
        <MoneyField form={form} name="amount" label={labels.amount} hint={text.usualHint} optional />
      )}
      {source === 'fixed' && <RateField form={form} name="rate" label={labels.rate} optional />}
    </FormDialog>
  );
}
