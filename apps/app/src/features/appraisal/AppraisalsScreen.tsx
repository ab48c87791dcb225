import { sumBy } from '@cloud-hr/rules/lists';
import { joinWordings } from '@cloud-hr/rules/text';
import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { api, useCompany, usePagedList, useRead } from '#data';
import { describeDue } from '#features/tasks';
import { DataList, Screen, Tabs, useTabs } from '#ui';
import { employeeColumns, periodColumn, raterColumn, resultColumns } from './columns';
import { kindToFillIn } from './standing';
import { text } from './text';

function AppraisalList({ tab }: { tab: keyof typeof text.tabs }) {
  const { employeeId, today } = useCompany();
  const ownId = employeeId ?? undefined;
  return (
    <DataList
      searchable={tab !== 'mine'}
      title={text.results}
      source={usePagedList(
        api.appraisal.list,
        { mine: { employeeId: ownId }, toRate: { raterId: ownId }, team: {} }[tab],
      )}
      columns={[
        ...(tab === 'mine' ? [] : employeeColumns),
        { ...periodColumn, detail: (row) => kindToFillIn(row, employeeId) && describeDue(row.dueDate, today) },
        tab !== 'toRate' && raterColumn,
        ...resultColumns(employeeId, tab === 'mine'),
      ]}
      onOpen={({ id }) => router.push(`/appraisals/${id}`)}
      empty={{ icon: Star, title: text.none, hint: text.noneHint }}
    />
  );
}

export function AppraisalsScreen() {
  const { employeeId, can } = useCompany();
  const leads = can('talent.lead');
  // HR can make anyone a rater, manager or not.
  const rated = useRead(api.appraisal.list, employeeId && !leads ? { raterId: employeeId, limit: 1 } : null).data
    ?.total;
  const tasks = useRead(api.appraisal.listTasks, {}).data ?? [];
  const left = sumBy(tasks, ({ kind, count }) => (kind === 'manager' ? count : 0));
  const tabs = useTabs({
    mine: employeeId !== null && text.tabs.mine,
    toRate:
      employeeId !== null &&
      (leads || Boolean(rated)) &&
      joinWordings([text.tabs.toRate, left > 0 && `(${left})`], ' '),
    team: (leads || employeeId === null) && text.tabs.team,
  });
  return (
    <Screen fill title={text.appraisal}>
      {tabs.tabs.length > 1 && <Tabs {...tabs} />}
      <AppraisalList key={tabs.current} tab={tabs.current} />
    </Screen>
  );
}
