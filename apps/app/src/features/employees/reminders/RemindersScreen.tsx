import type { Reminder } from '@cloud-hr/contract/employees';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { api, useCompany, usePagedList } from '#data';
import { personColumns } from '#features/people';
import { commonText, DataList, Screen, type Column } from '#ui';
import { urgencyOf } from '../standing';
import { linkTo } from './linkTo';
import { text } from './text';

export function RemindersScreen() {
  const { today } = useCompany();
  const columns: Column<Reminder>[] = [
    ...personColumns<Reminder>(({ employee }) => employee),
    { title: text.what, value: ({ title }) => title, width: 2 },
    { title: text.endsOn, value: ({ dueOn }) => dueOn, kind: 'date' },
    {
      title: commonText.status,
      value: ({ dueOn }) => urgencyOf(dueOn, today)?.label,
      tone: ({ dueOn }) => urgencyOf(dueOn, today)?.tone ?? 'neutral',
      onPhone: 'aside',
    },
  ];
  return (
    <Screen fill title={text.title} subtitle={text.scope} back="/">
      <DataList
        title={text.title}
        source={usePagedList(api.employees.listReminders, {})}
        columns={columns}
        onOpen={(reminder) => router.push(linkTo(reminder))}
        empty={{ icon: CircleCheck, title: text.none }}
      />
    </Screen>
  );
}
