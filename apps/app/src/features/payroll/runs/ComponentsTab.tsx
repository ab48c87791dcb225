import { totalLabels, type ComponentTotal, type PayrollRun } from '@cloud-hr/contract/payroll';
import { slipSectionLabels } from '@cloud-hr/rules/payslip';
import { api, useRead } from '#data';
import { type Column, commonText, DataList, Text } from '#ui';
import { emptyRun } from './emptyRun';
import { formatChange } from './formatChange';
import { text } from './text';

const changeOf = ({ amount, previous }: ComponentTotal) => amount - (previous ?? 0);

const columns: Column<ComponentTotal>[] = [
  { title: commonText.component, value: ({ name }) => name, detail: ({ section }) => slipSectionLabels[section] },
  { title: totalLabels.people, value: ({ people }) => people, kind: 'number', onPhone: 'hidden' },
  { title: text.thisRun, value: ({ amount }) => amount, kind: 'money', onPhone: 'aside' },
];

const comparison: Column<ComponentTotal>[] = [
  { title: text.lastMonth, value: ({ previous }) => previous, kind: 'money', onPhone: 'hidden' },
  {
    title: text.change,
    value: changeOf,
    kind: 'money',
    render: (total) => <Text color={changeOf(total) ? 'ink' : 'muted'}>{formatChange(changeOf(total))}</Text>,
  },
];

export function ComponentsTab({ run }: { run: PayrollRun }) {
  const totals = useRead(api.payroll.listComponentTotals, { id: run.id });
  const isCompared = totals.data?.some(({ previous }) => previous !== null);
  return (
    <DataList
      searchable
      title={text.components}
      source={totals}
      columns={isCompared ? [...columns, ...comparison] : columns}
      empty={emptyRun(run)}
    />
  );
}
