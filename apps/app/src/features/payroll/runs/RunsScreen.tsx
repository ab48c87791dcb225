import { nameOfRun, runLabels, runModeLabels, totalLabels, type PayrollRun } from '@cloud-hr/contract/payroll';
import { runKinds } from '@cloud-hr/rules/payslip';
import { joinWordings } from '@cloud-hr/rules/text';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Plus from 'lucide-react-native/icons/plus';
import { api, usePagedList } from '#data';
import { commonText, DataList, Screen, useUrlParam, type Column } from '#ui';
import { NewRunDialog } from './NewRunDialog';
import { statusOf } from './statusOf';
import { text } from './text';

const columns: Column<PayrollRun>[] = [
  {
    title: text.run,
    value: nameOfRun,
    detail: (run) =>
      joinWordings([run.employeeName ?? text.everyone, run.mode === 'manual' && runModeLabels.manual, run.note]),
    width: 2.6,
  },
  {
    title: commonText.status,
    value: (run) => statusOf(run).label,
    tone: (run) => statusOf(run).tone,
    onPhone: 'aside',
    width: 1.4,
  },
  { title: runLabels.payDate, value: ({ payDate }) => payDate, kind: 'date', width: 1.1 },
  { title: totalLabels.people, value: ({ totals }) => totals?.people, kind: 'number', onPhone: 'hidden' },
  { title: totalLabels.net, value: ({ totals }) => totals?.net, kind: 'money' },
  { title: totalLabels.employerCost, value: ({ totals }) => totals?.employerCost, kind: 'money', onPhone: 'hidden' },
];

export function RunsScreen() {
  const runs = usePagedList(api.payroll.listRuns, {});
  const [asked, ask] = useUrlParam('new');
  const kind = runKinds.find((known) => known === asked);
  const start = () => ask('regular');
  const close = () =>
    router.setParams({ new: undefined, holiday: undefined, period: undefined, employeeId: undefined });
  return (
    <Screen fill title={text.payroll} action={{ label: text.newRun, icon: Plus, onPress: start }}>
      <DataList
        title={text.payroll}
        source={runs}
        columns={columns}
        onOpen={({ id }) => router.push(`/payroll/${id}`)}
        empty={{
          icon: Banknote,
          title: text.noRuns,
          hint: text.noRunsHint,
          action: { label: text.createFirstRun, onPress: start },
        }}
      />
      {kind && runs.data && <NewRunDialog kind={kind} runs={runs.data} onClose={close} />}
    </Screen>
  );
}
