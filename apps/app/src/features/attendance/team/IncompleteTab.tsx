import type { PersonDay } from '@cloud-hr/contract/attendance';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { api, failureOf, useCompany, usePagedList } from '#data';
import { DataList, Notice, useIsWide, useOverlays } from '#ui';
import { DayDialog } from '../history/DayDialog';
import { CompleteDialog } from './CompleteDialog';
import { dayColumns } from './dayColumns';
import { text } from './text';
import { useMonthFilters } from './useMonthFilters';

const words = text.incomplete;

function CompleteNotice({ loadAll }: { loadAll(): Promise<PersonDay[]> }) {
  const [days, setDays] = useState<PersonDay[]>();
  const { toast } = useOverlays();
  const open = () =>
    loadAll().then(setDays, (error: unknown) => toast({ tone: 'danger', message: failureOf(error).message }));
  return (
    <>
      <Notice action={{ label: words.complete, onPress: open }}>{words.hint}</Notice>
      {days && <CompleteDialog listed={days} onClose={() => setDays(undefined)} />}
    </>
  );
}

/** A machine's log leaves many days with a single scan, so they are settled together. */
export function IncompleteTab() {
  const { period, orgUnitId, filters, isFiltered } = useMonthFilters();
  const [opened, open] = useState<PersonDay>();
  const days = usePagedList(api.attendance.listIncompleteDays, { period, orgUnitId });
  const canComplete = useCompany().can('attendance.manage') && Boolean(days.data?.length);
  return (
    <>
      {canComplete && days.paged && <CompleteNotice loadAll={days.paged.loadAll} />}
      <DataList
        searchable
        title={words.title}
        source={days}
        columns={dayColumns({ isWide: useIsWide(), showsDate: true })}
        onOpen={open}
        isFiltered={isFiltered}
        empty={{ icon: CircleCheck, tone: 'success', title: words.none }}
        filters={filters}
      />
      {opened && <DayDialog employeeId={opened.employee.id} date={opened.date} onClose={() => open(undefined)} />}
    </>
  );
}
