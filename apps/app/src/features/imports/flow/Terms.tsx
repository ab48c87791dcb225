import { asDate, asPeriod } from '@cloud-hr/contract/core';
import type { ImportKind, ImportTerms } from '@cloud-hr/contract/imports';
import { nameOfRun } from '@cloud-hr/contract/payroll';
import type { Phrase } from '@cloud-hr/rules/text';
import { addPeriods, periodOf, rangeOfPeriod, type LocalDate } from '@cloud-hr/rules/time';
import { api, useCompany, useRead } from '#data';
import { DateInput, Labelled, Loaded, MonthStepper, Notice, Select, Stack, Text, useUrlParam } from '#ui';
import { text } from './text';

interface Term {
  name: keyof ImportTerms;
  label: Phrase;
  usual?(today: LocalDate): string;
}

const lastMonth = (today: LocalDate) => addPeriods(periodOf(today), -1);

/** The one thing that a kind must know beside its file. */
const terms: Partial<Record<ImportKind, Term>> = {
  employees: { name: 'date', label: text.terms.changesFrom, usual: (today) => today },
  pay: { name: 'date', label: text.terms.payFrom, usual: (today) => rangeOfPeriod(periodOf(today)).from },
  inputs: { name: 'runId', label: text.terms.run },
  leave: { name: 'date', label: text.terms.balancesOn, usual: (today) => today },
  loans: { name: 'period', label: text.terms.firstInstalment, usual: periodOf },
  opening: { name: 'period', label: text.terms.monthUnlessSaid, usual: lastMonth },
  roster: { name: 'period', label: text.terms.monthUnlessSaid, usual: periodOf },
  parallel: { name: 'period', label: text.terms.month, usual: lastMonth },
};

function useOpenRuns(isNeeded: boolean) {
  const runs = useRead(api.payroll.listRuns, isNeeded ? { limit: 200 } : null);
  return { ...runs, data: runs.data?.items.filter(({ status }) => status !== 'locked') };
}

export function useTerms(kind: ImportKind) {
  const { today } = useCompany();
  const term = terms[kind];
  const name = term?.name ?? 'date';
  const [given, set] = useUrlParam(name);
  const runs = useOpenRuns(name === 'runId');
  const onlyRun = runs.data?.length === 1 ? runs.data[0] : undefined;
  const value =
    { date: asDate(given), period: asPeriod(given), runId: given ?? onlyRun?.id }[name] ?? term?.usual?.(today);
  return { term, value, set, runs, isSettled: !term || value !== undefined, terms: { [name]: value } as ImportTerms };
}

function RunInput({ value, set, runs }: ReturnType<typeof useTerms>) {
  return (
    <Loaded query={runs}>
      {(open) => {
        const options = open.map((run) => ({
          value: run.id,
          label: nameOfRun(run),
          detail: run.employeeName ?? run.note ?? undefined,
        }));
        return options.length === 0 ? (
          <Notice action={{ label: text.terms.toPayroll, href: '/payroll' }}>{text.terms.noRun}</Notice>
        ) : (
          <Labelled>
            <Select label={text.terms.run} options={options} value={value} onChange={set} />
          </Labelled>
        );
      }}
    </Loaded>
  );
}

export function TermInput(props: ReturnType<typeof useTerms>) {
  const { term, value, set } = props;
  if (term?.name === 'runId') return <RunInput {...props} />;
  if (!term || !value) return null;
  return (
    <Stack gap={1} align="flex-start">
      <Text variant="small" strong>
        {term.label}
      </Text>
      {term.name === 'date' ? (
        <DateInput label={term.label} value={value} onChange={(date) => date && set(date)} />
      ) : (
        <MonthStepper value={value} onChange={set} />
      )}
    </Stack>
  );
}
