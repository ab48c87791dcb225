import { correctionLabels, reviewLabels, type AttendanceRecord, type DayDetail } from '@cloud-hr/contract/attendance';
import { clockKindLabels, dayStatusLabels } from '@cloud-hr/rules/attendance';
import { joinWordings, type Wording } from '@cloud-hr/rules/text';
import {
  formatClockTime,
  formatDay,
  formatDuration,
  periodOf,
  type Instant,
  type LocalDate,
  type TimeZone,
} from '@cloud-hr/rules/time';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { api, useAction, useCompany, useRead } from '#data';
import { LeaveDialog } from '#features/leave';
import { PersonRow } from '#features/people';
import { Button, Chip, commonText, deleteAction, Dialog, Facts, ListRow, Loaded, Notice, Section } from '#ui';
import { describeDistance, describeFlags, describeShift, statusTones } from '../describe';
import { text as sharedText } from '../text';
import { Evidence } from './Evidence';
import { notesOf } from './notesOf';
import { text } from './text';
import { useCorrecting } from './useCorrecting';

function RecordRow({ record }: { record: AttendanceRecord }) {
  const [isOpen, setOpen] = useState(false);
  const { employeeId, can } = useCompany();
  const { kind, at, zone, source, distanceM, siteName, flags, review } = record;
  const title = joinWordings([clockKindLabels[kind], formatClockTime(at, zone)], ' ');
  const origin =
    source === 'machine' ? text.evidence.machine : distanceM !== null && describeDistance(distanceM, siteName);
  const hasEvidence = source === 'app' && (record.employeeId === employeeId || can('attendance.review'));
  return (
    <>
      <ListRow
        icon={kind === 'in' ? LogIn : LogOut}
        tone={flags.length > 0 ? 'warning' : 'accent'}
        title={title}
        detail={joinWordings([origin, describeFlags(flags), record.reviewNote])}
        aside={review === 'rejected' && <Chip label={reviewLabels.rejected} tone="danger" />}
        onPress={hasEvidence ? () => setOpen(true) : undefined}
      />
      {isOpen && (
        <Dialog title={title} onClose={() => setOpen(false)}>
          <Evidence record={record} />
        </Dialog>
      )}
    </>
  );
}

function Corrections({ day, zone }: { day: DayDetail; zone: TimeZone }) {
  const canRemove = useCompany().can('attendance.manage');
  const remove = useAction(api.attendance.removeCorrection, { done: commonText.deleted });
  const end = (label: Wording, at: Instant | null) => at && joinWordings([label, formatClockTime(at, zone)], ' ');
  return (
    <Section title={text.corrections} gap={1}>
      {day.corrections.map(({ id, firstIn, lastOut, reason, by }) => (
        <ListRow
          key={id}
          icon={Pencil}
          tone="info"
          title={joinWordings([end(sharedText.in, firstIn), end(sharedText.out, lastOut)])}
          detail={joinWordings([by, reason])}
          actions={
            canRemove
              ? [deleteAction(text.thisCorrection, text.removeEffect, (question) => remove.run({ id }, question))]
              : undefined
          }
        />
      ))}
    </Section>
  );
}

function DayDetails({ day, zone }: { day: DayDetail; zone: TimeZone }) {
  const { status, firstIn, lastOut, workedMinutes, pendingRequestId, pendingLeaveId, records } = day;
  const pendingId = pendingRequestId ?? pendingLeaveId;
  const notes = notesOf({ ...day, flags: [], pendingRequestId: null, pendingLeaveId: null });
  return (
    <>
      {pendingId ? (
        <Notice action={{ label: text.seeRequest, href: `/requests/${pendingId}` }}>
          {pendingRequestId ? text.correctionPending : text.leavePending}
        </Notice>
      ) : null}
      <Facts
        facts={[
          [commonText.status, <Chip key="status" label={dayStatusLabels[status]} tone={statusTones[status]} />],
          [sharedText.shift, describeShift(day)],
          [correctionLabels.clockIn, firstIn && formatClockTime(firstIn, zone)],
          [correctionLabels.clockOut, lastOut && formatClockTime(lastOut, zone)],
          workedMinutes !== null && [text.worked, formatDuration(workedMinutes)],
          notes && [text.notes, notes],
        ]}
      />
      {records.length > 0 && (
        <Section title={text.clocks} gap={1}>
          {records.map((record) => (
            <RecordRow key={record.id} record={record} />
          ))}
        </Section>
      )}
      {day.corrections.length > 0 && <Corrections day={day} zone={zone} />}
    </>
  );
}

export function DayDialog({ employeeId, date, onClose }: { employeeId?: string; date: LocalDate; onClose(): void }) {
  const month = useRead(api.attendance.listMonth, { period: periodOf(date), employeeId });
  const [correcting, { today }] = [useCorrecting(date, employeeId), useCompany()];
  const [isAskingLeave, setAskingLeave] = useState(false);
  if (correcting.dialog) return correcting.dialog;
  if (isAskingLeave) return <LeaveDialog values={{ from: date, to: date }} onClose={() => setAskingLeave(false)} />;
  const day = month.data?.days.find((one) => one.date === date);
  const mayTakeLeave = employeeId === undefined && day?.status === 'absent' && !day.pendingLeaveId;
  return (
    <Dialog
      title={formatDay(date)}
      onClose={onClose}
      footer={
        correcting.isAllowed &&
        date <= today && (
          <>
            {mayTakeLeave && <Button label={text.askLeave} onPress={() => setAskingLeave(true)} />}
            <Button {...correcting.action} />
          </>
        )
      }
    >
      {employeeId !== undefined && month.data && <PersonRow person={month.data.employee} />}
      <Loaded query={month}>{({ zone }) => day && <DayDetails day={day} zone={zone} />}</Loaded>
    </Dialog>
  );
}
