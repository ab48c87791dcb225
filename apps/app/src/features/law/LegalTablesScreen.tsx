import { legalTopicLabels, type LegalTableSummary } from '@cloud-hr/contract/law';
import type { Phrase } from '@cloud-hr/rules/text';
import { yearOf } from '@cloud-hr/rules/time';
import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import { api, useCompany, useRead } from '#data';
import { MinimumWages } from '#features/companies';
import { commonText, DataList, NO_VALUE, Screen, Tabs, Text, useIsWide, useTabs, type Column, type Tone } from '#ui';
import { ConfirmYearNotice, FigureNotice, LEGAL_TABLES } from './notices/FiguresToConfirm';
import { text } from './text';

function statusOf({ lapsesOn, provisionalFrom, current }: LegalTableSummary): [Phrase, Tone] {
  if (lapsesOn) return [text.figureNeeded, 'warning'];
  if (provisionalFrom) return [text.origins.provisional, 'warning'];
  if (!current) return [text.noneInForce, 'neutral'];
  return current.origin === 'company' ? [text.origins.company, 'info'] : [text.inForce, 'success'];
}

const figureOf = ({ current }: LegalTableSummary) => current?.figure ?? current?.range;

/** In full, where a plain cell would end after three lines. */
function Figure(table: LegalTableSummary) {
  return <Text align={useIsWide() ? 'left' : 'right'}>{figureOf(table) ?? NO_VALUE}</Text>;
}

const columns: Column<LegalTableSummary>[] = [
  { title: text.table, value: ({ title }) => title, detail: ({ current }) => current?.source, width: 3 },
  { title: text.source, value: ({ current }) => current?.source, hidden: true },
  { title: text.figure, value: figureOf, render: Figure, width: 3 },
  { title: text.from, value: ({ current }) => current?.from, kind: 'date', onPhone: 'hidden' },
  { title: text.lastConfirmed, value: ({ confirmedOn }) => confirmedOn, kind: 'date', onPhone: 'hidden' },
  {
    title: commonText.status,
    value: (table) => statusOf(table)[0],
    tone: (table) => statusOf(table)[1],
    width: 1.3,
    onPhone: 'aside',
  },
];

export function LegalTablesScreen() {
  const year = yearOf(useCompany().today);
  const tabs = useTabs({ ...legalTopicLabels, minimumWages: text.minimumWages });
  const tables = useRead(api.law.listTables, {});
  const confirmed = useRead(api.law.getYear, { year }).data?.confirmed;
  return (
    <Screen
      title={text.legalTables}
      subtitle={confirmed ? text.yearConfirmed(year, confirmed.on, confirmed.by) : undefined}
      back="/settings"
    >
      <ConfirmYearNotice year={year} />
      {tables.data?.map((table) => (
        <FigureNotice key={table.table} table={table} />
      ))}
      <Tabs {...tabs} />
      {tabs.current === 'minimumWages' ? (
        <MinimumWages />
      ) : (
        <DataList
          key={tabs.current}
          title={legalTopicLabels[tabs.current]}
          source={{ ...tables, data: tables.data?.filter(({ topic }) => topic === tabs.current) }}
          columns={columns}
          onOpen={({ table }) => router.push(`${LEGAL_TABLES}/${table}`)}
          empty={{ icon: Scale, title: commonText.none }}
        />
      )}
    </Screen>
  );
}
