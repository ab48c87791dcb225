import { loanStatusLabels, type LoanDetail } from '@cloud-hr/contract/loans';
import { periodOf } from '@cloud-hr/rules/time';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Pause from 'lucide-react-native/icons/pause';
import { useState } from 'react';
import { api, RecordScreen, useAction, useCompany } from '#data';
import { Chip, commonText, deleteAction, goBack, Notice, Screen } from '#ui';
import { BalanceCard, LedgerCard, ScheduleCard } from './LoanCards';
import { PauseDialog, RepayDialog, RescheduleDialog } from './LoanDialogs';
import { statusTones } from './statusTones';
import { text } from './text';

const dialogs = { repay: RepayDialog, reschedule: RescheduleDialog, pause: PauseDialog };

const useLoanList = () => (useCompany().can('payroll.read') ? '/loans' : '/payslips');

function LoanNotice({ loan: { id, status, remaining, pausedFrom, pausedTo } }: { loan: LoanDetail }) {
  const { can, today } = useCompany();
  const { run, busy } = useAction(api.loans.resume, { done: commonText.saved });
  if (status === 'owedByLeaver') return <Notice tone="warning">{text.owedByLeaver}</Notice>;
  const isOver = status !== 'paused' && pausedTo !== null && pausedTo < periodOf(today);
  if (!pausedFrom || isOver || remaining === 0) return null;
  return (
    <Notice tone="warning" action={can('payroll.manage') && { label: text.resume, busy, onPress: () => run({ id }) }}>
      {text.paused(pausedFrom, pausedTo)}
    </Notice>
  );
}

function Loan({ loan }: { loan: LoanDetail }) {
  const { id, purpose, status } = loan;
  const canManage = useCompany().can('payroll.manage');
  const remove = useAction(api.loans.delete, { done: commonText.deleted, onDone: () => goBack('/loans') });
  const [dialog, setDialog] = useState<keyof typeof dialogs>();
  const OpenDialog = dialog && dialogs[dialog];
  const mayChange = canManage && loan.remaining > 0;
  return (
    <Screen
      narrow
      title={purpose}
      subtitle={loan.employee.fullName}
      back={useLoanList()}
      aside={<Chip label={loanStatusLabels[status]} tone={statusTones[status]} />}
      action={mayChange && { label: text.repay, icon: HandCoins, onPress: () => setDialog('repay') }}
      more={[
        mayChange && { label: text.reschedule, icon: CalendarClock, onPress: () => setDialog('reschedule') },
        mayChange && { label: text.pause, icon: Pause, onPress: () => setDialog('pause') },
        canManage &&
          loan.deletable &&
          deleteAction(purpose, text.deleteEffect, (question) => remove.run({ id }, question)),
      ]}
    >
      <LoanNotice loan={loan} />
      <BalanceCard loan={loan} />
      <LedgerCard loan={loan} />
      <ScheduleCard loan={loan} />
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
