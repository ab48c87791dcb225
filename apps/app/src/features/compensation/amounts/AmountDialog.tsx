import type { Component, DatedPay } from '@cloud-hr/contract/compensation';
import { componentKindLabels } from '@cloud-hr/rules/compensation';
import type { Wording } from '@cloud-hr/rules/text';
import { periodOf, rangeOfPeriod } from '@cloud-hr/rules/time';
import { useState, type ReactNode } from 'react';
import { api, useCompany, useOperationForm, type FormValues } from '#data';
import {
  Choice,
  Columns,
  commonText,
  DateField,
  type Form,
  FormDialog,
  MoneyField,
  Notice,
  optionsFrom,
  RateField,
  SelectField,
  useOverlays,
} from '#ui';
import { text } from './text';

export type AmountForm = Form<FormValues<typeof api.compensation.setAmounts>>;
type Basis = keyof typeof text.bases;

interface AmountDialogProps {
  title: Wording;
  components: Component[];
  /** Asked for unless given. */
  componentId?: string;
  employeeId?: string;
  /** What that person has now, which the form starts from. */
  current?: DatedPay | null;
  /** The fields that say whom it is for, where it is not one person. */
  audience?(form: AmountForm): ReactNode;
  onClose(): void;
}

const payLike = (model?: Pick<DatedPay, 'amount' | 'rate'>) => ({
  rate: model?.rate ?? null,
  amount: (!model?.rate && model?.amount) || null,
});

export function AmountDialog({
  title,
  components,
  componentId,
  employeeId,
  current,
  audience,
  onClose,
}: AmountDialogProps) {
  const { toast } = useOverlays();
  const recurring = components.filter(({ source, archived }) => source !== 'manual' && !archived);
  const find = (wanted: unknown) => recurring.find(({ id }) => id === wanted);
  const start = payLike(current ?? find(componentId));
  const form = useOperationForm(api.compensation.setAmounts, {
    values: {
      componentId,
      audience: 'people',
      employeeIds: employeeId ? [employeeId] : [],
      from: rangeOfPeriod(periodOf(useCompany().today)).from,
      ...start,
    },
    onDone({ people }) {
      onClose();
      toast({ message: text.setFor(people) });
    },
  });
  const [basis, setBasis] = useState<Basis>(start.rate ? 'rate' : 'amount');
  const isDaily = find(form.watch('componentId'))?.source === 'attendance';

  function choose(chosen: Basis, pay = { amount: chosen === 'stop' ? 0 : null, rate: null as number | null }) {
    setBasis(chosen);
    form.setValue('amount', pay.amount);
    form.setValue('rate', pay.rate);
  }

  return (
    <FormDialog form={form} title={title} onClose={onClose}>
      {recurring.length === 0 && <Notice>{text.noComponents}</Notice>}
      {componentId === undefined && (
        <SelectField
          form={form}
          name="componentId"
          label={commonText.component}
          options={recurring.map(({ id, name, kind }) => ({
            value: id,
            label: name,
            detail: componentKindLabels[kind],
          }))}
          onChanged={(id) => choose(find(id)?.rate ? 'rate' : 'amount', payLike(find(id)))}
        />
      )}
      {audience?.(form)}
      <Choice
        label={text.basis}
        value={basis}
        onChange={choose}
        options={optionsFrom(text.bases).filter(({ value }) => !(isDaily && value === 'rate'))}
      />
      {basis === 'amount' && (
        <MoneyField form={form} name="amount" label={text.amount[isDaily ? 'attendance' : 'fixed']} />
      )}
      {basis === 'rate' && <RateField form={form} name="rate" label={text.rate} />}
      <Columns minWidth={180}>
        <DateField form={form} name="from" label={text.from} hint={text.fromHint} />
        <DateField form={form} name="to" label={text.to} hint={text.toHint} optional />
      </Columns>
    </FormDialog>
  );
}
