import { nameOfRun, runLabels, runStatusLabels, totalLabels, type PayrollRun } from '@cloud-hr/contract/payroll';
import { runKindLabels } from '@cloud-hr/rules/payslip';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Plus from 'lucide-react-native/icons/plus';
import { api, usePagedList } from '#data';
import { commonText, DataList, optionsFrom, Screen, Select, useUrlChoice, type Column } from '#ui';
import { payrollText } from '../text';
import { NewRunDialog } from './NewRunDialog';
import { reachOf } from './reachOf';
import { statusOf } from './statusOf';
import { text } from './text';
import { useMonthlyRuns } from './useMonthlyRuns';

const columns: Column<PayrollRun>[] = [
  {
    title: text.run,
    value: nameOfRun,
    sortValue: ({ period }) => period,
    detail: reachOf,
    width: 2.6,
  },
  {
    title: commonText.status,
    value: (run) => statusOf(run).label,
    tone: (run) => statusOf(run).tone,
    onPhone: 'aside',
    width: 1.4,
  },
  { title: runLabels.payDate, value: ({ payDate }) => payDate, kind: 'date', onPhone: 'hidden' },
  { title: totalLabels.people, value: ({ totals }) => totals?.people, kind: 'number', onPhone: 'hidden' },
  { title: totalLabels.net, value: ({ totals }) => totals?.net, kind: 'money' },
  { title: totalLabels.employerCost, value: ({ totals }) => totals?.employerCost, kind: 'money', onPhone: 'hidden' },
];

export function RunsScreen() {
  const [newKind, ask] = useUrlChoice('new', runKindLabels);
  const [kind, setKind] = useUrlChoice('kind', runKindLabels);
  const [status, setStatus] = useUrlChoice('status', runStatusLabels);
  const isFiltered = Boolean(kind ?? status);
  const runs = usePagedList(api.payroll.listRuns, { kind, status });
  const monthly = useMonthlyRuns();
  const start = () => ask('regular');
  const close = () =>
    router.setParams({ new: undefined, holiday: undefined, period: undefined, employeeId: undefined });
  return (
    <Screen fill title={payrollText.payroll} action={{ label: text.newRun, icon: Plus, onPress: start }}>
      <DataList
        title={payrollText.payroll}
        source={runs}
        columns={columns}
        isFiltered={isFiltered}
        filters={
          (isFiltered || Boolean(runs.data?.length)) && (
            <>
              <Select
                label={runLabels.kind}
                blank={text.allKinds}
                options={optionsFrom(runKindLabels)}
                value={kind}
                onChange={setKind}
              />
              <Select
                label={commonText.status}
                blank={commonText.allStatuses}
                options={optionsFrom(runStatusLabels)}
                value={status}
                onChange={setStatus}
              />
            </>
          )
        }
        onOpen={({ id }) => router.push(`/payroll/${id}`)}
        empty={{
          icon: Banknote,
          title: text.noRuns,
          hint: text.noRunsHint,
          action: { label: text.createFirstRun, onPress: start },
        }}
      />
      {newKind && monthly && <NewRunDialog kind={newKind} monthly={monthly} onClose={close} />}
    </Screen>
  );
}
