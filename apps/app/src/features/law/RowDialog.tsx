import type { OutputOf } from '@cloud-hr/contract/core';
import type { LegalRow } from '@cloud-hr/contract/law';
import { addDays, addMonths, periodOf, rangeOfPeriod, type LocalDate } from '@cloud-hr/rules/time';
import type { FieldValues } from 'react-hook-form';
import { api, useCompany, useOperationForm } from '#data';
import { Columns, commonText, DateField, FormDialog, Notice, TextField, type Form } from '#ui';
import { text } from './text';
import { ValueFields } from './ValueFields';

type Table = OutputOf<typeof api.law.getTable>;

/** A figure that is set yearly is proposed for the year that lacks it; any other from next month, with no end. */
function proposedRow({ table, rows, lapsesOn, provisionalFrom, layout }: Table, today: LocalDate) {
  const missingFrom = provisionalFrom ?? lapsesOn;
  return {
    table,
    from: missingFrom ?? addDays(rangeOfPeriod(periodOf(today)).to, 1),
    to: missingFrom && addDays(addMonths(missingFrom, 12), -1),
    value: layout.shape === 'single' ? null : rows.at(-1)?.value,
  };
}

export function RowDialog({ table, row, onClose }: { table: Table; row?: LegalRow; onClose(): void }) {
  const { today } = useCompany();
  const isMonthly = table.topic === 'tax' || table.topic === 'bpjs';
  // The fields under `value` are known only from the table's layout.
  const form = useOperationForm(row ? api.law.updateRow : api.law.addRow, {
    values: row ? { ...row.own, value: row.value, source: row.source } : proposedRow(table, today),
    done: commonText.saved,
    onDone: onClose,
  }) as unknown as Form<FieldValues>;
  return (
    <FormDialog form={form} wide={table.layout.shape === 'keyed'} title={table.title} onClose={onClose}>
      <Notice>{text.changeEffect}</Notice>
      <Columns minWidth={180}>
        <DateField form={form} name="from" label={text.from} hint={isMonthly ? text.fromHint : undefined} />
        <DateField form={form} name="to" label={text.to} optional />
      </Columns>
      <TextField form={form} name="source" label={text.source} hint={text.sourceHint} />
      <ValueFields form={form} layout={table.layout} />
    </FormDialog>
  );
}
