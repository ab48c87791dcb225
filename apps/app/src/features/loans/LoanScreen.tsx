import type { LoanDetail } from '@cloud-hr/contract/loans';
import { periodOf } from '@cloud-hr/rules/time';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Pause from 'lucide-react-native/icons/pause';
import { useState } from 'react';
import { api, RecordScreen, useAction, useCompany } from '#data';
import { Columns, commonText, deleteAction, goBack, Notice, Screen, Stack } from '#ui';
import { BalanceCard, LedgerCard, ScheduleCard } from './LoanCards';
import { PauseDialog, RepayDialog, RescheduleDialog } from './LoanDialogs';
import { text } from './text';

const dialogs = { repay: RepayDialog, reschedule: RescheduleDialog, pause: PauseDialog };

const useLoanList = () => (useCompany().can('payroll.read') ? '/loans' : '/payslips?tab=loans');

function LoanNotice({ loan: { id, status, remaining, pausedFrom, pausedTo } }: { loan: LoanDetail }) {
  const { can, today } = useCompany();
  const { run, busy } = useAction(api.loans.resume, { done: commonText.saved });
  if (status === 'owedByLeaver') return <Notice tone="warning">{text.owedByLeaver}</Notice>;
  const isOver = status !== 'paused' && pausedTo !== null && pausedTo < periodOf(today);
  if (!pausedFrom || isOver || remaining === 0) return null;
  return (
    <Notice tone="warning" action={can('payroll.manage') && { label: text.resume, busy, onPress: () => run({ id }) }}>
      {pausedFrom === pausedTo ? text.skipped(pausedFrom) : text.paused(pausedFrom, pausedTo)}
    </Notice>
  );
}

function Loan({ loan }: { loan: LoanDetail }) {
  const { id, purpose } = loan;
  const canManage = useCompany().can('payroll.manage');
  const remove = useAction(api.loans.delete, { done: commonText.deleted, onDone: () => goBack('/loans') });
  const [dialog, setDialog] = useState<keyof typeof dialogs>();
  const OpenDialog = dialog && dialogs[dialog];
  const mayChange = canManage && loan.remaining > 0;
  return (
    <Screen
      narrow={loan.schedule.length === 0}
      title={purpose}
      subtitle={loan.employee.fullName}
      back={useLoanList()}
      action={mayChange && { label: text.repay, icon: HandCoins, onPress: () => setDialog('repay') }}
      more={[
        mayChange && { label: text.reschedule, icon: CalendarClock, onPress: () => setDialog('reschedule') },
        mayChange && { label: text.pause, icon: Pause, onPress: () => setDialog('pause') },
        canManage &&
          loan.deletable &&
          deleteAction(text.loanOf(loan.principal), text.deleteEffect, (question) => remove.run({ id }, question)),
      ]}
    >
      <LoanNotice loan={loan} />
      <Columns minWidth={380}>
        <Stack>
          <BalanceCard loan={loan} />
          <LedgerCard loan={loan} />
        </Stack>
        {loan.schedule.length > 0 && <ScheduleCard loan={loan} />}
      </Columns>
      {OpenDialog && <OpenDialog loan={loan} onClose={() => setDialog(undefined)} />}
    </Screen>
  );
}

export function LoanScreen() {
  return (
    <RecordScreen read={api.loans.get} title={text.loan} back={useLoanList()}>
      {(loan) => <Loan loan={loan} />}
    </RecordScreen>
  );
}
