import { nameOfRun, type PayrollRun, type RunNotice } from '@cloud-hr/contract/payroll';
import { api, useRead } from '#data';
import { Button, Dialog, Notice, Text, uiText, useIsWide } from '#ui';
import { RunSummary } from './RunSummary';
import { RunWarnings } from './RunWarnings';
import { text } from './text';

interface LockDialogProps {
  run: PayrollRun & { notices: RunNotice[]; lockNeedsApproval: boolean };
  onLock(): void;
  onSeeChecks(): void;
  onClose(): void;
}

/** The last look at a run. */
export function LockDialog({ run, onLock, onSeeChecks, onClose }: LockDialogProps) {
  const problems = useRead(api.payroll.listProblems, { id: run.id, limit: 1 }).data?.kinds ?? [];
  const obstacle = run.notices.find(({ severity }) => severity === 'error');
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
          <Button
            variant="primary"
            label={run.lockNeedsApproval ? text.sendForApproval : text.lock}
            disabled={obstacle !== undefined}
            onPress={closeAnd(onLock)}
          />
        </>
      }
    >
      {obstacle ? (
        <Notice tone="danger">{obstacle.message}</Notice>
      ) : (
        <Text>{run.lockNeedsApproval ? text.effectOnApproval : text.effect}</Text>
      )}
      <RunSummary {...run} />
      <RunWarnings
        notices={run.notices}
        problems={problems}
        action={{ label: text.seeChecks, onPress: closeAnd(onSeeChecks) }}
      />
    </Dialog>
  );
}
