import type { JournalLine } from '@cloud-hr/contract/closing';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatPeriod, rangeOfPeriod, type Period } from '@cloud-hr/rules/time';
import BookOpen from 'lucide-react-native/icons/book-open';
import { api, useRead } from '#data';
import { peopleText } from '#features/people';
import { useClosingMonth } from '#features/tax';
import { commonText, DataList, Loaded, MonthStepper, Screen, Tabs, useTabs } from '#ui';
import { Accounts } from './Accounts';
import { text } from './text';

function Journal({ period, onMonth }: { period: Period; onMonth(period: Period): void }) {
  return (
    <DataList<JournalLine>
      searchable
      title={joinWordings([text.journal, formatPeriod(period)], ' ')}
      source={useRead(api.closing.getJournal, { period })}
      columns={[
        { title: commonText.date, value: () => rangeOfPeriod(period).to, kind: 'date', hidden: true },
        { title: text.account, value: ({ account }) => account },
        { title: text.code, value: ({ code }) => code, onPhone: 'aside' },
        { title: peopleText.unit, value: ({ unit }) => unit, width: 1.5 },
        { title: text.sides.debit, value: ({ debit }) => debit || null, kind: 'money', total: true },
        { title: text.sides.credit, value: ({ credit }) => credit || null, kind: 'money', total: true },
      ]}
      filters={<MonthStepper value={period} onChange={onMonth} />}
      empty={{ icon: BookOpen, title: text.none, hint: text.noneHint }}
    />
  );
}

export function JournalScreen() {
  const tabs = useTabs({ journal: text.journal, accounts: text.accounts });
  const [month, setMonth] = useClosingMonth();
  return (
    <Screen fill title={text.books} back={`/closing?period=${month.data ?? ''}`}>
      <Tabs {...tabs} />
      {tabs.current === 'accounts' ? (
        <Accounts />
      ) : (
        <Loaded query={month}>{(period) => <Journal period={period} onMonth={setMonth} />}</Loaded>
      )}
    </Screen>
  );
}
