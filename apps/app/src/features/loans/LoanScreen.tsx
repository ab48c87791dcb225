import { loanStatusLabels, type LoanDetail } from '@cloud-hr/contract/loans';
import { periodOf } from '@cloud-hr/rules/time';
import { useLocalSearchParams } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Pause from 'lucide-react-native/icons/pause';
import { useState } from 'react';
import { api, useAction, useCompany, useRead } from '#data';
import { Chip, commonText, deleteAction, goBack, Loaded, Notice, Screen } from '#ui';
import { BalanceCard, LedgerCard, ScheduleCard } from './LoanCards';
import { PauseDialog, RepayDialog, RescheduleDialog } from './LoanDialogs';
import { statusTones } from './statusTones';
import { text } from './text';

const dialogs = { repay: RepayDialog, reschedule: RescheduleDialog, pause: PauseDialog };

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

export function LoanScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const canManage = useCompany().can('payroll.manage');
  const query = useRead(api.loans.get, { id });
  const remove = useAction(api.loans.delete, { done: commonText.deleted, onDone: () => goBack('/loans') });
  const [dialog, setDialog] = useState<keyof typeof dialogs>();
  const [loan, OpenDialog] = [query.data, dialog && dialogs[dialog]];
  const mayChange = canManage && Boolean(loan?.remaining);
  return (
    <Screen
      narrow
      title={loan?.purpose ?? text.loan}
      subtitle={loan?.employee.fullName}
      back={canManage ? '/loans' : '/payslips'}
      aside={loan && <Chip label={loanStatusLabels[loan.status]} tone={statusTones[loan.status]} />}
      action={mayChange && { label: text.repay, icon: HandCoins, onPress: () => setDialog('repay') }}
      more={[
        mayChange && { label: text.reschedule, icon: CalendarClock, onPress: () => setDialog('reschedule') },
        mayChange && { label: text.pause, icon: Pause, onPress: () => setDialog('pause') },
        canManage &&
          loan?.deletable &&
          deleteAction(loan.purpose, text.deleteEffect, (question) => remove.run({ id }, question)),
      ]}
    >
      <Loaded query={query}>
        {(loaded) => (
          <>
            <LoanNotice loan={loaded} />
            <BalanceCard loan={loaded} />
            <LedgerCard loan={loaded} />
            <ScheduleCard loan={loaded} />
            {OpenDialog && <OpenDialog loan={loaded} onClose={() => setDialog(undefined)} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
