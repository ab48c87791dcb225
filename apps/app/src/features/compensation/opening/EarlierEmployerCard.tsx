import { earlierEmployerLabels as labels, type EarlierEmployer } from '@cloud-hr/contract/compensation';
import { formatRupiah } from '@cloud-hr/rules/money';
import { useState } from 'react';
import { api, useAction, useOperationForm } from '#data';
import {
  Button,
  Card,
  commonText,
  deleteAction,
  editAction,
  Facts,
  FormDialog,
  MoneyField,
  Notice,
  NumberField,
  Row,
  TextField,
} from '#ui';
import { text } from './text';

interface EmployerProps {
  employeeId: string;
  year: number;
  employer: EarlierEmployer | null;
}

function EmployerDialog({ employeeId, year, employer, onClose }: EmployerProps & { onClose(): void }) {
  const form = useOperationForm(api.compensation.saveEarlierEmployer, {
    values: { ...employer, employeeId, year },
    done: commonText.saved,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={text.earlierEmployer} onClose={onClose}>
      <TextField form={form} name="name" label={labels.name} />
      <TextField form={form} name="slipNumber" label={labels.slipNumber} hint={text.slipNumberHint} optional />
      <NumberField form={form} name="months" label={labels.months} />
      <MoneyField form={form} name="net" label={labels.net} />
      <MoneyField form={form} name="tax" label={labels.tax} />
    </FormDialog>
  );
}

function EmployerFacts({ origin, name, slipNumber, months, net, tax }: EarlierEmployer) {
  if (origin === 'awaited')
    return (
      <Notice tone="warning" title={name}>
        {text.origins.awaited}
      </Notice>
    );
  return (
    <>
      {origin === 'group' && <Notice>{text.origins.group}</Notice>}
      <Facts
        facts={[
          [labels.name, name],
          [labels.slipNumber, slipNumber],
          [labels.months, months],
          [labels.net, formatRupiah(net)],
          [labels.tax, formatRupiah(tax)],
        ]}
      />
    </>
  );
}

export function EarlierEmployerCard(props: EmployerProps) {
  const { employeeId, year, employer } = props;
  const [isEditing, setEditing] = useState(false);
  const remove = useAction(api.compensation.deleteEarlierEmployer, { done: commonText.deleted });
  return (
    <Card title={text.earlierEmployer} subtitle={text.earlierHint}>
      {employer && <EmployerFacts {...employer} />}
      <Row wrap>
        <Button {...editAction(() => setEditing(true))} {...(!employer && { label: text.enterEarlier })} />
        {employer && (
          <Button
            {...deleteAction(text.figuresFrom(employer.name), text.deleteEffect, (question) =>
              remove.run({ employeeId, year }, question),
            )}
          />
        )}
      </Row>
      {isEditing && <EmployerDialog {...props} onClose={() => setEditing(false)} />}
    </Card>
  );
}
