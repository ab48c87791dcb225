import { nameOfRun, type PayrollRun, type RunNotice } from '@cloud-hr/contract/payroll';
import { joinWordings } from '@cloud-hr/rules/text';
import { api, useRead } from '#data';
import { Button, Dialog, Notice, Text, uiText, useIsWide } from '#ui';
import { RunSummary } from './RunSummary';
import { text } from './text';

interface LockDialogProps {
  run: PayrollRun & { notices: RunNotice[] };
  onLock(): void;
  onSeeChecks(): void;
  onClose(): void;
}

/** The last look at a run. It repeats the warnings, as the tab that lists them need not have been opened. */
export function LockDialog({ run, onLock, onSeeChecks, onClose }: LockDialogProps) {
  const kinds = useRead(api.payroll.listProblems, { id: run.id, limit: 1 }).data?.kinds ?? [];
  const obstacle = run.notices.find(({ severity }) => severity === 'error');
  const warnings = [
    ...run.notices.filter(({ severity }) => severity === 'warning').map(({ message }) => message),
    ...kinds.map(({ title, count }) => joinWordings([title, `(${count})`], ' ')),
  ].map((warning) => joinWordings(['•', warning], ' '));
  const closeAnd = (next: () => void) => () => {
    onClose();
    next();
  };

  return (
    <Dialog
      title={text.question(nameOfRun(run))}
      onClose={onClose}
      footer={
        <>
          {useIsWide() && <Button label={uiText.goBack} onPress={onClose} />}
          <Button variant="primary" label={text.lock} disabled={obstacle !== undefined} onPress={closeAnd(onLock)} />
        </>
      }
    >
      {obstacle ? <Notice tone="danger">{obstacle.message}</Notice> : <Text>{text.effect}</Text>}
      <RunSummary {...run} />
      {warnings.length > 0 && (
        <Notice
          tone="warning"
          title={text.warnings}
          otherAction={{ label: text.seeChecks, onPress: closeAnd(onSeeChecks) }}
        >
          {joinWordings(warnings, '\n')}
        </Notice>
      )}
    </Dialog>
  );
}
