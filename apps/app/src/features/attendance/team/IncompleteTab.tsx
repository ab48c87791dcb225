import { correctionLabels, MAX_DAYS_COMPLETED, type PersonDay } from '@cloud-hr/contract/attendance';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { api, failureOf, useCompany, useOperationForm, usePagedList } from '#data';
import { Button, DataList, FormDialog, Text, TextField, useIsWide, useOverlays } from '#ui';
import { DayDialog } from '../history/DayDialog';
import { dayColumns } from './dayColumns';
import { text } from './text';
import { useMonthFilters } from './useMonthFilters';

const words = text.incomplete;

function CompleteDialog({ days, onClose }: { days: PersonDay[]; onClose(): void }) {
  const { toast } = useOverlays();
  const form = useOperationForm(api.attendance.completeDays, {
    values: { days: days.map(({ employee, date }) => ({ employeeId: employee.id, date })) },
    onDone({ completed }) {
      toast({ message: words.completed(completed) });
      onClose();
    },
  });
  return (
    <FormDialog form={form} title={words.complete} onClose={onClose}>
      <Text>{words.effect(days.length)}</Text>
      <TextField form={form} name="reason" label={correctionLabels.reason} autoFocus />
    </FormDialog>
  );
}

function CompleteButton({ loadAll }: { loadAll(): Promise<PersonDay[]> }) {
  const [days, setDays] = useState<PersonDay[]>();
  const { toast } = useOverlays();
  const open = () =>
    loadAll().then(setDays, (error: unknown) => toast({ tone: 'danger', message: failureOf(error).message }));
  return (
    <>
      <Button label={words.complete} onPress={open} />
      {days && (
        <CompleteDialog
          days={days.filter(({ scheduled }) => scheduled).slice(0, MAX_DAYS_COMPLETED)}
          onClose={() => setDays(undefined)}
        />
      )}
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
      <DataList
        searchable
        title={words.title}
        source={days}
        columns={dayColumns({ isWide: useIsWide(), showsDate: true })}
        onOpen={open}
        isFiltered={isFiltered}
        empty={{ icon: CircleCheck, tone: 'success', title: words.none }}
        filters={
          <>
            {filters}
            {canComplete && days.paged && <CompleteButton loadAll={days.paged.loadAll} />}
          </>
        }
      />
      {opened && <DayDialog employeeId={opened.employee.id} date={opened.date} onClose={() => open(undefined)} />}
    </>
  );
}
