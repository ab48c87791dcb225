import { dueStatuses, dueStatusLabels, type DueSlip, type DueStatus } from '@cloud-hr/contract/tax';
import { groupDigits } from '@cloud-hr/rules/money';
import { slipYearOn } from '@cloud-hr/rules/tax';
import { monthOf, periodOf, yearOf } from '@cloud-hr/rules/time';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileText from 'lucide-react-native/icons/file-text';
import Stamp from 'lucide-react-native/icons/stamp';
import { useState } from 'react';
import { api, useAction, useCompany, useDownload, usePagedList, useRead } from '#data';
import { personColumns } from '#features/people';
import {
  Card,
  commonText,
  DataList,
  MonthStepper,
  Notice,
  ProgressBar,
  Screen,
  Select,
  Tabs,
  Text,
  useTabs,
  useUrlChoice,
  useUrlParam,
  YearStepper,
  type Column,
  type Tone,
} from '#ui';
import { DueSlipDialog } from './DueSlipDialog';
import { text } from './text';
import { useClosingMonth } from './useClosingMonth';

const tones: Record<DueStatus, Tone> = {
  ready: 'info',
  issued: 'success',
  outdated: 'warning',
  notDue: 'danger',
  cancelled: 'neutral',
  waiting: 'neutral',
};

const keyOf = ({ employee, objectCode }: DueSlip) => employee.id + objectCode;

const columnsWith = (isAnnual: boolean, totals?: { gross: number; tax: number }): Column<DueSlip>[] => [
  ...personColumns((due: DueSlip) => due.employee),
  {
    title: text.kind,
    value: ({ kind }) => kind,
    detail: ({ waitsFor }) => waitsFor,
    width: 2.4,
    onPhone: isAnnual ? 'hidden' : undefined,
    keepsInTable: true,
  },
  {
    title: commonText.status,
    value: ({ status }) => dueStatusLabels[status],
    tone: ({ status }) => tones[status],
    width: 1.5,
    onPhone: 'aside',
  },
  { title: text.number, value: ({ latest }) => latest?.number, hidden: true },
  { title: text.gross, value: ({ gross }) => gross, kind: 'money', onPhone: 'hidden', total: totals?.gross },
  { title: text.tax, value: ({ tax }) => tax, kind: 'money', total: totals?.tax },
];

function Progress({ issued, printed }: { issued: number; printed: number }) {
  if (printed === issued) return null;
  return (
    <Card gap={2} padding={3}>
      <Text>{text.printing(printed, issued)}</Text>
      <ProgressBar label={text.printing(printed, issued)} value={printed} max={issued} />
    </Card>
  );
}

function IncompleteProfileNotice() {
  const profile = useRead(api.companies.get, useCompany().can('company.manage') ? {} : null).data;
  if (!profile || (profile.npwp && profile.signerName)) return null;
  return (
    <Notice tone="warning" action={{ label: text.completeProfile, href: '/settings/company?edit=profile' }}>
      {text.incompleteProfile}
    </Notice>
  );
}

function useSlipSet(isAnnual: boolean) {
  const { today } = useCompany();
  const [chosenYear, chooseYear] = useUrlParam('year');
  const [{ data: period = periodOf(today) }, choosePeriod] = useClosingMonth();
  const year = Number(chosenYear) || slipYearOn(today);
  return isAnnual
    ? { set: { year }, stepper: <YearStepper value={year} onChange={(next) => chooseYear(String(next))} /> }
    : {
        set: { year: yearOf(period), month: monthOf(period) },
        stepper: <MonthStepper value={period} onChange={choosePeriod} />,
      };
}

export function TaxSlipsScreen() {
  const tabs = useTabs(text.tabs);
  const isAnnual = tabs.current === 'annual';
  const { set, stepper } = useSlipSet(isAnnual);
  const [status, setStatus] = useUrlChoice('status', dueStatusLabels);
  const due = usePagedList(api.tax.listDue, { ...set, status });
  const progress = useRead(api.tax.getProgress, set, { pollWhile: ({ issued, printed }) => printed < issued }).data;
  const issue = useAction(api.tax.issue, { done: text.issued });
  const zip = useDownload(api.tax.downloadAll);
  const isPrinted = progress && progress.issued > 0 && progress.printed === progress.issued;
  const [openKey, setOpenKey] = useState<string>();
  const opened = due.data?.find((one) => keyOf(one) === openKey);
  const counts = due.firstPage?.counts;
  const issuable = counts ? counts.ready + counts.outdated : 0;
  const question = { title: text.issueAll(issuable), body: text.issueEffect, action: text.issue };

  return (
    <Screen
      fill
      title={text.taxSlips}
      subtitle={text.subtitle}
      otherAction={
        isPrinted && { label: text.downloadAll, icon: FileArchive, busy: zip.busy, onPress: () => zip.run(set) }
      }
      action={
        issuable > 0 && {
          label: question.title,
          icon: Stamp,
          busy: issue.busy,
          onPress: () => issue.run(set, question),
        }
      }
    >
      <Tabs {...tabs} />
      {issuable > 0 && <IncompleteProfileNotice />}
      {counts && counts.notDue > 0 && status !== 'notDue' && (
        <Notice tone="warning" action={{ label: text.show, onPress: () => setStatus('notDue') }}>
          {text.toCancel(counts.notDue)}
        </Notice>
      )}
      {progress && <Progress {...progress} />}
      <DataList
        searchable
        title={text.taxSlips}
        source={due}
        columns={columnsWith(isAnnual, due.firstPage)}
        filters={
          <>
            {stepper}
            <Select
              label={commonText.status}
              blank={commonText.allStatuses}
              value={status}
              onChange={setStatus}
              options={dueStatuses.map((value) => ({
                value,
                label: dueStatusLabels[value],
                detail: groupDigits(counts?.[value] ?? 0),
              }))}
            />
          </>
        }
        isFiltered={status !== undefined}
        onOpen={(one) => setOpenKey(keyOf(one))}
        empty={{ icon: FileText, title: text.none, hint: text.noneHint[tabs.current] }}
      />
      {opened && <DueSlipDialog due={opened} set={set} onClose={() => setOpenKey(undefined)} />}
    </Screen>
  );
}
