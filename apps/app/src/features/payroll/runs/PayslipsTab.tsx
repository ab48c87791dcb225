import { nameOfRun, type PayrollRun, type PreviewRow } from '@cloud-hr/contract/payroll';
import { monthOf, yearOf } from '@cloud-hr/rules/time';
import { router } from 'expo-router';
import Diff from 'lucide-react-native/icons/diff';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { api, useAction, usePagedList } from '#data';
import { ConfirmYearNotice } from '#features/law';
import { DataList, Dialog, FigureTable, Notice, showTab, useEditor, useUrlListView } from '#ui';
import { usePdfActions } from '../payslips/usePdfActions';
import { payrollText } from '../text';
import { emptyRun } from './emptyRun';
import { formatChange } from './formatChange';
import { RunTotals } from './RunTotals';
import { text } from './text';
import { usePayslipColumns } from './usePayslipColumns';

/** What must not wait until someone opens Checks. */
function Advice({ run: { kind, scope, period, status, totals }, isOpen }: { run: PayrollRun; isOpen: boolean }) {
  if (!totals) return null;
  if (totals.peopleWithErrors > 0) {
    return (
      <Notice tone="danger" action={{ label: text.seeErrors, onPress: () => showTab('checks') }}>
        {text.blocked(totals.peopleWithErrors)}
      </Notice>
    );
  }
  const year = yearOf(period);
  const settlesYear = kind === 'regular' && scope === 'all' && monthOf(period) === 12;
  const taxSlips = { label: text.taxSlips, href: `/tax-slips?year=${year}` };
  return (
    <>
      {isOpen && <ConfirmYearNotice year={year} />}
      {settlesYear && (
        <Notice action={status === 'locked' && taxSlips}>
          {status === 'locked' ? text.yearSettled : text.december}
        </Notice>
      )}
    </>
  );
}

function CausesDialog({ slip: { employee, causes, change }, onClose }: { slip: PreviewRow; onClose(): void }) {
  return (
    <Dialog title={employee.fullName} onClose={onClose}>
      <FigureTable
        headings={[text.causes, text.effectOnNet]}
        rows={[
          ...causes.map(({ name, amount }) => ({ cells: [name, formatChange(amount)] })),
          { cells: [text.changeOnLastMonth, formatChange(change)], strong: true },
        ]}
      />
    </Dialog>
  );
}

export function PayslipsTab({ run, isOpen }: { run: PayrollRun; isOpen: boolean }) {
  const [view] = useUrlListView();
  const slips = usePagedList(api.payroll.listRunPayslips, { id: run.id });
  const recalculation = useAction(api.payroll.calculate, { done: payrollText.recalculated });
  const pdfOf = usePdfActions();
  const explained = useEditor(slips.data);
  const isCompared = slips.data?.some(({ change }) => change !== null) ?? false;
  return (
    <>
      <Advice run={run} isOpen={isOpen} />
      <RunTotals totals={run.totals} />
      <DataList
        searchable={Boolean(run.totals?.people)}
        title={nameOfRun(run)}
        source={slips}
        columns={usePayslipColumns(view.search ? null : run.totals, isCompared)}
        onOpen={({ id }) => router.push({ pathname: `/payroll/${run.id}/${id}`, params: { ...view } })}
        actions={(slip) => [
          slip.causes.length > 0 && { label: text.causes, icon: Diff, onPress: () => explained.edit(slip) },
          isOpen && {
            label: payrollText.recalculate,
            icon: RefreshCw,
            onPress: () => recalculation.run({ id: run.id, employeeId: slip.employee.id }),
          },
          pdfOf(slip.id).download,
        ]}
        empty={emptyRun(run)}
      />
      {explained.item && <CausesDialog slip={explained.item} onClose={explained.close} />}
    </>
  );
}
