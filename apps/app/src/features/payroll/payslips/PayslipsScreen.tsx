import { payslipLabels, totalLabels, type PayslipSummary } from '@cloud-hr/contract/payroll';
import { runKindLabels } from '@cloud-hr/rules/payslip';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatDate, formatPeriod } from '@cloud-hr/rules/time';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { api, useDownload, usePagedList, useRead } from '#data';
import { EmployeeLoans } from '#features/loans';
import { TaxSlipList } from '#features/tax';
import { DataList, Screen, Tabs, usePreferences, useTabs, useUrlParam, type Column } from '#ui';
import { text } from './text';

const columns: Column<PayslipSummary>[] = [
  {
    title: payslipLabels.payslip,
    value: ({ period }) => formatPeriod(period),
    detail: ({ kind, payDate }) => joinWordings([runKindLabels[kind], formatDate(payDate)]),
    width: 3,
  },
  { title: totalLabels.gross, value: ({ gross }) => gross, kind: 'money', onPhone: 'hidden' },
  { title: totalLabels.deductions, value: ({ deductions }) => deductions, kind: 'money', onPhone: 'hidden' },
  { title: totalLabels.pph21, value: ({ pph21 }) => pph21, kind: 'money', onPhone: 'hidden' },
  { title: totalLabels.net, value: ({ net }) => net, kind: 'money', onPhone: 'aside' },
];

function PayslipList({ employeeId }: { employeeId?: string }) {
  const { language } = usePreferences();
  const slips = usePagedList(api.payroll.listPayslips, { employeeId });
  const download = useDownload(api.payroll.downloadPayslip);
  return (
    <>
      <DataList
        title={text.payslips}
        source={slips}
        columns={columns}
        onOpen={({ id }) => router.push(`/payslips/${id}`)}
        actions={({ id }) => [
          { label: text.downloadPdf, icon: Download, onPress: () => download.run({ id, language }) },
        ]}
        empty={{ icon: ReceiptText, title: text.noPayslips, hint: text.noPayslipsHint }}
      />
      <EmployeeLoans employeeId={employeeId} />
    </>
  );
}

export function PayslipsScreen() {
  const [employeeId] = useUrlParam('employeeId');
  const person = useRead(api.employees.search, employeeId ? { ids: [employeeId] } : null).data?.[0];
  const tabs = useTabs({ pay: text.payslips, tax: text.taxSlips });
  return (
    <Screen title={text.payslips} subtitle={person?.fullName} back={employeeId && `/employees/${employeeId}`}>
      <Tabs {...tabs} />
      {tabs.current === 'tax' ? <TaxSlipList employeeId={employeeId} /> : <PayslipList employeeId={employeeId} />}
    </Screen>
  );
}
