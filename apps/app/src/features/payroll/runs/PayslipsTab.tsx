import { nameOfRun, totalLabels, type PayrollRun, type PreviewRow } from '@cloud-hr/contract/payroll';
import { formatRupiah } from '@cloud-hr/rules/money';
import { joinWordings } from '@cloud-hr/rules/text';
import { router } from 'expo-router';
import Diff from 'lucide-react-native/icons/diff';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { api, useAction, usePagedList } from '#data';
import { personColumns } from '#features/people';
import { Chip, type Column, Columns, commonText, DataList, Dialog, Divider, Stack, Stat, Text, useEditor } from '#ui';
import { AmountRow } from '../payslips/AmountRow';
import { emptyRun } from './emptyRun';
import { formatChange } from './formatChange';
import { text } from './text';

type Totals = NonNullable<PayrollRun['totals']>;

function RunTotals({ net, people, pph21, taxableGross, bpjsEmployee, bpjsEmployer, employerCost, gross }: Totals) {
  return (
    <Columns minWidth={160} gap={3}>
      <Stat label={totalLabels.net} value={formatRupiah(net)} detail={commonText.people(people)} color="accent" />
      <Stat label={totalLabels.pph21} value={formatRupiah(pph21)} detail={text.taxedOn(formatRupiah(taxableGross))} />
      <Stat
        label={text.bpjs}
        value={formatRupiah(bpjsEmployee + bpjsEmployer)}
        detail={text.bpjsShare(formatRupiah(bpjsEmployer))}
      />
      <Stat
        label={totalLabels.employerCost}
        value={formatRupiah(employerCost)}
        detail={text.grossOf(formatRupiah(gross))}
      />
    </Columns>
  );
}

function Change({ change, causes: [main, ...others], errors }: PreviewRow) {
  if (errors > 0) return <Chip tone="danger" label={text.errors(errors)} />;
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

function columnsFor(totals: Totals | null): Column<PreviewRow>[] {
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
    { ...figure('deductions'), onPhone: 'hidden' },
    { ...figure('bpjsEmployee'), hidden: true },
    { ...figure('bpjsEmployer'), hidden: true },
    { ...figure('taxableGross'), hidden: true },
    { ...figure('pph21'), onPhone: 'hidden' },
    { ...figure('net'), onPhone: 'aside' },
    {
      title: text.changeOnLastMonth,
      value: ({ change, errors }) => (errors > 0 ? text.errors(errors) : change),
      kind: 'money',
      sort: 'change',
      render: Change,
      width: 1.7,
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
}

export function PayslipsTab({ run, isOpen }: { run: PayrollRun; isOpen: boolean }) {
  const slips = usePagedList(api.payroll.listRunPayslips, { id: run.id });
  const recalculation = useAction(api.payroll.calculate, { done: text.recalculated });
  const explained = useEditor(slips.data);
  return (
    <>
      {run.totals && run.totals.people > 0 && <RunTotals {...run.totals} />}
      <DataList
        searchable
        title={nameOfRun(run)}
        source={slips}
        columns={columnsFor(slips.paged?.view[0].search ? null : run.totals)}
        onOpen={({ id }) => router.push(`/payroll/${run.id}/${id}`)}
        actions={(slip) => [
          slip.causes.length > 0 && { label: text.causes, icon: Diff, onPress: () => explained.edit(slip) },
          isOpen && {
            label: text.recalculate,
            icon: RefreshCw,
            onPress: () => recalculation.run({ id: run.id, employeeId: slip.employee.id }),
          },
        ]}
        empty={emptyRun(run)}
      />
      {explained.item && (
        <Dialog title={explained.item.employee.fullName} onClose={explained.close}>
          <Stack gap={2}>
            {explained.item.causes.map(({ name, amount }, n) => (
              <AmountRow key={n} label={name} amount={formatChange(amount)} />
            ))}
            <Divider />
            <AmountRow strong label={text.changeOnLastMonth} amount={formatChange(explained.item.change)} />
          </Stack>
        </Dialog>
      )}
    </>
  );
}
