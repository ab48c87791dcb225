import { payslipLabels, totalLabels, type PayslipSummary } from '@cloud-hr/contract/payroll';
import { runKindLabels } from '@cloud-hr/rules/payslip';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatDate, formatPeriod } from '@cloud-hr/rules/time';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { api, usePagedList, useRead } from '#data';
import { EmployeeLoans, useLoansOf } from '#features/loans';
import { TaxSlipList } from '#features/tax';
import { DataList, Screen, Tabs, useIsVeryWide, useTabs, useUrlParam } from '#ui';
import { payrollText } from '../text';
import { withheldColumns } from '../withheldColumns';
import { text } from './text';
import { usePdfActions } from './usePdfActions';

function PayslipList({ employeeId }: { employeeId?: string }) {
  const pdfOf = usePdfActions();
  return (
    <DataList<PayslipSummary>
      title={payrollText.payslips}
      source={usePagedList(api.payroll.listPayslips, { employeeId })}
      columns={[
        {
          title: payslipLabels.payslip,
          value: ({ period }) => formatPeriod(period),
          sortValue: ({ period }) => period,
          detail: ({ kind, payDate }) => joinWordings([runKindLabels[kind], formatDate(payDate)]),
        },
        { title: totalLabels.gross, value: ({ gross }) => gross, kind: 'money', onPhone: 'hidden' },
        ...withheldColumns({ apart: useIsVeryWide() }),
        { title: totalLabels.net, value: ({ net }) => net, kind: 'money', onPhone: 'aside' },
      ]}
      onOpen={({ id }) => router.push(`/payslips/${id}`)}
      actions={({ id }) => [pdfOf(id).download, pdfOf(id).print]}
      empty={{ icon: ReceiptText, title: text.noPayslips, hint: text.noPayslipsHint }}
    />
  );
}

const lists = { pay: PayslipList, tax: TaxSlipList, loans: EmployeeLoans };

export function PayslipsScreen() {
  const [employeeId] = useUrlParam('employeeId');
  const person = useRead(api.employees.search, employeeId ? { ids: [employeeId] } : null).data?.[0];
  const hasLoans = useLoansOf(employeeId).length > 0;
  const tabs = useTabs({ pay: payrollText.payslips, tax: text.taxSlips, loans: hasLoans && text.loans });
  const List = lists[tabs.current];
  return (
    <Screen title={payrollText.payslips} subtitle={person?.fullName} back={employeeId && `/employees/${employeeId}`}>
      <Tabs {...tabs} />
      <List employeeId={employeeId} />
    </Screen>
  );
}
