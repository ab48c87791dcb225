import { choiceLabels, pkwtTaxLabels, type PayChoices, type Payslip } from '@cloud-hr/contract/payroll';
import type { Phrase } from '@cloud-hr/rules/text';
import { Fragment, type ReactElement } from 'react';
import { api, useOperationForm } from '#data';
import {
  CheckboxField,
  commonText,
  FormDialog,
  MoneyField,
  NumberField,
  optionsFrom,
  RateField,
  SelectField,
} from '#ui';
import { text } from './text';

const hints: Partial<Record<keyof PayChoices, Phrase>> = text.choiceHints;

export function ChoicesDialog({ slip: { runId, employeeId, preview }, onClose }: { slip: Payslip; onClose(): void }) {
  const form = useOperationForm(api.payroll.setChoices, {
    values: { ...preview?.choices, id: runId, employeeId },
    done: commonText.saved,
    onDone: onClose,
  });
  const bound = (name: keyof PayChoices) => ({ form, name, label: choiceLabels[name], hint: hints[name] });
  const fields: Record<keyof PayChoices, ReactElement> = {
    daysWorked: <NumberField {...bound('daysWorked')} optional />,
    companyUangPisah: <MoneyField {...bound('companyUangPisah')} optional />,
    pensionBenefit: <MoneyField {...bound('pensionBenefit')} optional />,
    pensionEmployerShare: <RateField {...bound('pensionEmployerShare')} optional />,
    pkwtTax: <SelectField {...bound('pkwtTax')} options={optionsFrom(pkwtTaxLabels)} blank={text.usualPkwtTax} />,
    annualised: <CheckboxField {...bound('annualised')} />,
    waiveArrears: <CheckboxField {...bound('waiveArrears')} />,
  };
  return (
    <FormDialog form={form} title={text.choices} onClose={onClose}>
      {preview?.offered.map((name) => (
        <Fragment key={name}>{fields[name]}</Fragment>
      ))}
    </FormDialog>
  );
}
