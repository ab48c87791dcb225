import type { OutputOf } from '@cloud-hr/contract/core';
import { nameOfRun, type PayrollRun } from '@cloud-hr/contract/payroll';
import { runKindLabels } from '@cloud-hr/rules/payslip';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatInstant, formatPeriod, type TimeZone } from '@cloud-hr/rules/time';
import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { api, useCompany, useRead } from '#data';
import {
  Button,
  Card,
  Chip,
  Loaded,
  Notice,
  ProgressBar,
  Screen,
  showTab,
  Tabs,
  Text,
  useIsVeryWide,
  useIsWide,
  useTabs,
} from '#ui';
import { InputsTab } from '../inputs/InputsTab';
import { useInputEdits } from '../inputs/useInputEdits';
import { LockDialog } from '../locking/LockDialog';
import { payrollText } from '../text';
import { ChecksTab } from './ChecksTab';
import { ComponentsTab } from './ComponentsTab';
import { EditRunDialog } from './EditRunDialog';
import { PayslipsTab } from './PayslipsTab';
import { reachOf } from './reachOf';
import { statusOf } from './statusOf';
import { text } from './text';
import { useRunActions } from './useRunActions';

/** In a lower window the totals and notices would leave the table a few rows, so the whole screen scrolls. */
const TALL_WINDOW = 800;

function describeRun(run: PayrollRun, zone: TimeZone) {
  return joinWordings([
    reachOf(run),
    text.payOn(run.payDate),
    run.status === 'calculated' && run.calculatedAt && text.calculatedAt(formatInstant(run.calculatedAt, zone)),
    run.lockedAt && run.lockedBy && text.lockedBy(run.lockedBy, formatInstant(run.lockedAt, zone)),
  ]);
}

function Progress({ done, total, stalled }: NonNullable<PayrollRun['progress']>) {
  if (stalled) return <Notice tone="warning">{text.stalled}</Notice>;
  return (
    <Card title={text.calculating} subtitle={text.progress(done, total)}>
      <ProgressBar label={text.calculating} value={done} max={total} />
    </Card>
  );
}

function Run({ run }: { run: OutputOf<typeof api.payroll.getRun> }) {
  const { id, progress, notices } = run;
  const [isWide, isVeryWide, { timeZone }] = [useIsWide(), useIsVeryWide(), useCompany()];
  const isTall = useWindowDimensions().height >= TALL_WINDOW;
  const [isEditing, setEditing] = useState(false);
  // The lock names the revision whose figures were confirmed, whatever has been read since.
  const [toLock, setToLock] = useState<typeof run>();
  const edits = useInputEdits(run);
  const { primary, calculate, lock, remove, refusal } = useRunActions(run, {
    isSettled: edits.unsaved.size === 0,
    askToLock: () => setToLock(run),
  });
  const findings =
    notices.filter(({ severity }) => severity !== 'info').length +
    (useRead(api.payroll.listProblems, { id, limit: 1 }).data?.total ?? 0);
  const tabs = useTabs({
    payslips: payrollText.payslips,
    checks: joinWordings([text.checks, findings > 0 && `(${findings})`], ' '),
    inputs: text.inputs,
    components: text.components,
  });
  const isOpen = run.status !== 'locked' && !run.requestId;
  const rejection = tabs.current === 'payslips' && notices.find(({ code }) => code === 'lockRejected');
  const canRecalculate = isOpen && primary !== calculate;
  const brief = isWide ? undefined : joinWordings([runKindLabels[run.kind], statusOf(run).label]);

  return (
    <Screen
      fill={tabs.current === 'inputs' || (isWide && isTall && tabs.current === 'payslips')}
      back="/payroll"
      title={isWide ? nameOfRun(run) : formatPeriod(run.period)}
      subtitle={isVeryWide ? describeRun(run, timeZone) : brief}
      aside={
        isWide && (
          <>
            <Chip {...statusOf(run)} />
            {canRecalculate && <Button {...calculate} />}
          </>
        )
      }
      action={primary}
      more={[
        canRecalculate && !isWide && calculate,
        isOpen && { label: text.editRun, icon: Pencil, onPress: () => setEditing(true) },
        isOpen && remove,
      ]}
    >
      {progress && <Progress {...progress} />}
      {run.requestId && <Notice tone="warning">{text.awaitingApprovalHint}</Notice>}
      {rejection && <Notice tone="warning">{rejection.message}</Notice>}
      {isOpen && refusal && <Notice tone="danger">{refusal}</Notice>}
      {tabs.current !== 'inputs' && edits.unsaved.size > 0 && !edits.isSending && (
        <Notice tone="danger" action={{ label: text.open, onPress: () => showTab('inputs') }}>
          {text.inputsUnsaved}
        </Notice>
      )}
      <Tabs {...tabs} />
      {!isVeryWide && tabs.current === 'payslips' && (
        <Text variant="small" color="muted">
          {describeRun(run, timeZone)}
        </Text>
      )}
      {tabs.current === 'payslips' && <PayslipsTab run={run} isOpen={isOpen} />}
      {tabs.current === 'checks' && <ChecksTab run={run} notices={notices} />}
      {tabs.current === 'inputs' && <InputsTab run={run} edits={edits} />}
      {tabs.current === 'components' && <ComponentsTab run={run} />}
      {toLock && (
        <LockDialog
          run={toLock}
          onLock={() => lock(toLock.revision)}
          onSeeChecks={() => showTab('checks')}
          onClose={() => setToLock(undefined)}
        />
      )}
      {isEditing && <EditRunDialog run={run} onClose={() => setEditing(false)} />}
    </Screen>
  );
}

/** A calculation in the background ends without a save, which is what refreshes a screen otherwise. */
function useRefreshAfter(isCalculating: boolean): void {
  const client = useQueryClient();
  useEffect(() => (isCalculating ? () => void client.invalidateQueries() : undefined), [client, isCalculating]);
}

export function RunScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const run = useRead(api.payroll.getRun, { id }, { pollWhile: ({ progress }) => progress?.stalled === false });
  useRefreshAfter(Boolean(run.data?.progress));
  if (run.data) return <Run key={id} run={run.data} />;
  return (
    <Screen back="/payroll" title={payrollText.payroll}>
      <Loaded query={run}>{() => null}</Loaded>
    </Screen>
  );
}
