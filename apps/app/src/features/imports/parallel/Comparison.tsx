import type { InputOf } from '@cloud-hr/contract/core';
import {
  verdictLabels,
  type ComparedPerson,
  type ComparedTotal,
  type SheetReading,
  type Verdict,
} from '@cloud-hr/contract/imports';
import { keysOf } from '@cloud-hr/rules/lists';
import { groupDigits } from '@cloud-hr/rules/money';
import { joinWordings } from '@cloud-hr/rules/text';
import type { Period } from '@cloud-hr/rules/time';
import { useState, type ReactNode } from 'react';
import { api, useCall, usePagedList } from '#data';
import { Card, Checkbox, Columns, commonText, DataList, Section, Stat, type Column, type Tone } from '#ui';
import { kindLooks } from '../kinds';
import { formatGap } from './gap';
import { PersonDialog } from './PersonDialog';
import { text } from './text';

const ROUNDING = 100;
const PEOPLE_IN_A_PAGE = 100;

/** In the order that the counts are shown. */
const tones: Record<Verdict, Tone> = {
  same: 'success',
  different: 'warning',
  failed: 'danger',
  onlyTheirs: 'info',
  onlyOurs: 'info',
};

const empty = { icon: kindLooks.parallel.icon, title: text.nobody };

function differencesOf({ verdict, lines, remarks }: ComparedPerson) {
  if (verdict === 'failed') return remarks[0];
  const gaps = lines.map((line) => line.differs && joinWordings([line.label, formatGap(line)], ' '));
  return verdict === 'different' ? joinWordings(gaps) : null;
}

const personColumns: Column<ComparedPerson>[] = [
  { title: commonText.name, value: ({ fullName, number }) => fullName || number, detail: ({ number }) => number },
  {
    title: commonText.status,
    value: ({ verdict }) => verdictLabels[verdict],
    tone: ({ verdict }) => tones[verdict],
    width: 1.4,
    onPhone: 'aside',
  },
  { title: text.differences, value: differencesOf, width: 5 },
];

const totalColumns: Column<ComparedTotal>[] = [
  { title: text.component, value: ({ label }) => label },
  { title: text.theirs, value: ({ theirs }) => theirs, kind: 'money' },
  { title: text.ours, value: ({ ours }) => ours, kind: 'money' },
  { title: text.difference, value: ({ theirs, ours }) => ours - theirs || null, kind: 'money' },
  { title: text.peopleDiffering, value: ({ peopleDiffering }) => peopleDiffering || null, kind: 'number' },
];

/** Each page works out the whole payroll, so pages are long and an export takes one call. */
function useComparison(input: InputOf<typeof api.imports.compare>) {
  const call = useCall();
  const { firstPage, paged, ...list } = usePagedList(api.imports.compare, { ...input, limit: PEOPLE_IN_A_PAGE });
  const [summary, setSummary] = useState(firstPage);
  // A search gives the totals of its own matches, while those of everyone should stay in view.
  if (!paged?.view[0].search && summary !== firstPage) setSummary(firstPage);
  const loadAll = async () =>
    (await call(api.imports.compare, { ...input, search: paged?.view[0].search, brief: true })).items;
  return { summary, people: { ...list, paged: paged && { ...paged, loadAll } } };
}

function Results({ input, children }: { input: InputOf<typeof api.imports.compare>; children: ReactNode }) {
  const [opened, setOpened] = useState<ComparedPerson>();
  const { summary, people } = useComparison(input);
  return (
    <>
      <Columns minWidth={150}>
        {keysOf(tones)
          .filter((verdict) => summary?.counts[verdict] || verdict === 'same' || verdict === 'different')
          .map((verdict) => (
            <Stat
              key={verdict}
              label={verdictLabels[verdict]}
              value={summary ? groupDigits(summary.counts[verdict]) : '…'}
            />
          ))}
      </Columns>
      {children}
      {summary && (
        <Section title={text.byComponent} subtitle={text.byComponentHint}>
          <DataList title={text.byComponent} source={{ data: summary.totals }} columns={totalColumns} empty={empty} />
        </Section>
      )}
      <Section title={text.byPerson} subtitle={text.byPersonHint}>
        <DataList
          searchable
          title={text.byPerson}
          source={people}
          columns={personColumns}
          onOpen={setOpened}
          empty={empty}
        />
      </Section>
      {opened && <PersonDialog person={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}

interface ComparisonProps {
  reading: SheetReading;
  period: Period;
  /** Warnings about the file, which go under the counts. */
  children: ReactNode;
}

export function Comparison({ reading, period, children }: ComparisonProps) {
  const [borrowsVariablePay, setBorrowing] = useState(true);
  const [isForgiving, setForgiving] = useState(false);
  const input = { ...reading, period, borrowsVariablePay, tolerance: isForgiving ? ROUNDING : 0 };
  return (
    <>
      <Card gap={1}>
        <Checkbox label={text.borrow} detail={text.borrowHint} value={borrowsVariablePay} onChange={setBorrowing} />
        <Checkbox label={text.forgive(ROUNDING)} value={isForgiving} onChange={setForgiving} />
      </Card>
      {/* Figures for other settings must not stand while the new ones take seconds to come. */}
      <Results key={`${borrowsVariablePay} ${isForgiving}`} input={input}>
        {children}
      </Results>
    </>
  );
}
