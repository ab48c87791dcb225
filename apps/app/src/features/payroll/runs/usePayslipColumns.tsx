import { totalLabels, type PayrollRun, type PreviewRow } from '@cloud-hr/contract/payroll';
import { formatRupiah } from '@cloud-hr/rules/money';
import { joinWordings } from '@cloud-hr/rules/text';
import { personColumns } from '#features/people';
import { Stack, Text, useIsVeryWide, type Column } from '#ui';
import { withheldColumns } from '../withheldColumns';
import { formatChange } from './formatChange';
import { text } from './text';

type Totals = NonNullable<PayrollRun['totals']>;

function findingsOn({ errors, warnings }: PreviewRow) {
  if (errors > 0) return text.errors(errors);
  return warnings > 0 ? text.warnings(warnings) : null;
}

function Net(slip: PreviewRow) {
  const findings = findingsOn(slip);
  return (
    <Stack gap={0} align="flex-end">
      <Text strong>{formatRupiah(slip.net)}</Text>
      {findings && (
        <Text variant="small" strong color={slip.errors > 0 ? 'danger' : 'warning'}>
          {findings}
        </Text>
      )}
    </Stack>
  );
}

function Change({ change, causes: [main, ...others] }: PreviewRow) {
  return (
    <Stack gap={0} align="flex-end" style={{ flexShrink: 1, maxWidth: '100%' }}>
      <Text color={change ? 'ink' : 'muted'}>{formatChange(change)}</Text>
      {main && (
        <Text variant="small" color="muted" align="right" lines={2}>
          {joinWordings([main.name, others.length > 0 && text.moreCauses(others.length)], ' ')}
        </Text>
      )}
    </Stack>
  );
}

const comparison: Column<PreviewRow>[] = [
  {
    title: text.changeOnLastMonth,
    value: ({ change }) => change,
    kind: 'money',
    sort: 'change',
    render: Change,
    width: 1.9,
  },
  {
    title: text.causes,
    value: ({ causes }) =>
      joinWordings(
        causes.map(({ name, amount }) => joinWordings([name, formatChange(amount)], ' ')),
        '; ',
      ),
    hidden: true,
  },
];

export function usePayslipColumns(totals: Totals | null, isCompared: boolean): Column<PreviewRow>[] {
  const figure = (key: keyof PreviewRow & keyof Totals): Column<PreviewRow> => ({
    title: totalLabels[key],
    value: (row) => row[key],
    kind: 'money',
    sort: key,
    total: totals?.[key],
  });
  return [
    ...personColumns<PreviewRow>(({ employee }) => employee, 'fullName'),
    { ...figure('gross'), onPhone: 'hidden' },
    { ...figure('bpjsEmployee'), hidden: true },
    { ...figure('bpjsEmployer'), hidden: true },
    { ...figure('taxableGross'), hidden: true },
    ...withheldColumns({ apart: useIsVeryWide(), totals, sortable: true }),
    { ...figure('net'), render: Net, onPhone: 'aside' },
    ...(isCompared ? comparison : []),
    { title: text.checks, value: findingsOn, hidden: true },
  ];
}
