import type { PayrollRun, RunNotice, RunProblem } from '@cloud-hr/contract/payroll';
import { joinWordings } from '@cloud-hr/rules/text';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Wrench from 'lucide-react-native/icons/wrench';
import { api, usePagedList } from '#data';
import { personColumns } from '#features/people';
import { commonText, DataList, Notice, Row, Select, Stack, Text, useIsWide, useUrlParam, type Column } from '#ui';
import { payrollText } from '../text';
import { emptyRun } from './emptyRun';
import { text } from './text';

const tones = { error: 'danger', warning: 'warning', info: 'info' } as const;

function Finding({ message }: RunProblem) {
  return (
    <Row gap={4}>
      <Stack grow>
        <Text>{message}</Text>
      </Stack>
      <Text strong color="accent">
        {payrollText.fix}
      </Text>
    </Row>
  );
}

function NamedFinding({ employee, message }: RunProblem) {
  return (
    <>
      <Text strong>{employee.fullName}</Text>
      <Text variant="small">{message}</Text>
    </>
  );
}

const columnsFor = (isWide: boolean): Column<RunProblem>[] => [
  ...personColumns<RunProblem>(({ employee }) => employee).map((column): Column<RunProblem> =>
    isWide ? column : { ...column, render: NamedFinding },
  ),
  {
    title: commonText.status,
    value: ({ severity }) => text[severity],
    tone: ({ severity }) => tones[severity],
    onPhone: 'aside',
  },
  { title: text.finding, value: ({ message }) => message, render: Finding, width: 4, onPhone: 'hidden' },
];

export function ChecksTab({ run, notices }: { run: PayrollRun; notices: RunNotice[] }) {
  const [code, setCode] = useUrlParam('finding');
  const problems = usePagedList(api.payroll.listProblems, { id: run.id, code });
  const kinds = (problems.firstPage?.kinds ?? []).map((kind) => ({
    value: kind.code,
    label: joinWordings([kind.title, `(${kind.count})`], ' '),
  }));
  return (
    <>
      {notices.length > 0 && (
        <Stack gap={2}>
          {notices.map(({ severity, message, link, ...notice }) => (
            <Notice
              key={notice.code}
              tone={tones[severity]}
              action={link !== null && { label: severity === 'info' ? text.open : payrollText.fix, href: link }}
            >
              {message}
            </Notice>
          ))}
        </Stack>
      )}
      <DataList
        searchable={kinds.length > 0}
        title={text.checks}
        source={problems}
        columns={columnsFor(useIsWide())}
        isFiltered={code !== undefined}
        filters={
          (kinds.length > 1 || code !== undefined) && (
            <Select label={text.finding} blank={text.allFindings} options={kinds} value={code} onChange={setCode} />
          )
        }
        onOpen={({ link }) => router.push(link)}
        actions={({ link, payslipId }) => [
          { label: payrollText.fix, icon: Wrench, href: link },
          { label: text.openPayslip, icon: ReceiptText, href: `/payroll/${run.id}/${payslipId}` },
        ]}
        empty={run.totals?.people ? { icon: CircleCheck, tone: 'success', title: text.allClear } : emptyRun(run)}
      />
    </>
  );
}
