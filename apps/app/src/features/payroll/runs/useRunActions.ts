import { nameOfRun, payrollRefusals, type PayrollRun } from '@cloud-hr/contract/payroll';
import BookCheck from 'lucide-react-native/icons/book-check';
import Calculator from 'lucide-react-native/icons/calculator';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { api, failureOf, useAction, useWrite } from '#data';
import { commonText, deleteAction, goBack, useOverlays, type Action } from '#ui';
import { text as lockText } from '../locking/text';
import { payrollText } from '../text';
import { text } from './text';

interface RunActionOptions {
  /** False while the grid holds something that the server does not have yet. */
  isSettled: boolean;
  askToLock(): void;
}

export function useRunActions(run: PayrollRun, { isSettled, askToLock }: RunActionOptions) {
  const { id, status, totals, progress } = run;
  const { toast } = useOverlays();
  const locking = useWrite(api.payroll.lock, {
    onDone: ({ requestId }) => toast({ message: requestId ? lockText.sentForApproval : lockText.published }),
  });
  const calculation = useAction(api.payroll.calculate, { onDone: locking.reset });
  const removal = useAction(api.payroll.deleteRun, { done: commonText.deleted, onDone: () => goBack('/payroll') });

  const calculate: Action = {
    label: totals ? payrollText.recalculate : text.calculate,
    icon: totals ? RefreshCw : Calculator,
    busy: calculation.busy || progress?.stalled === false,
    onPress: () => calculation.run({ id }),
  };

  function primary(): Action {
    if (status === 'locked')
      return { label: text.payAndReport, icon: BookCheck, href: `/closing?period=${run.period}` };
    if (run.requestId) return { label: text.seeRequest, href: `/requests/${run.requestId}` };
    if (!totals || totals.peopleWithErrors > 0 || payrollRefusals.previewOutdated.matches(locking.error))
      return calculate;
    const disabled = !isSettled || calculation.busy || totals.people === 0;
    return { label: lockText.lock, icon: Lock, busy: locking.isPending, disabled, onPress: askToLock };
  }

  return {
    primary: primary(),
    calculate,
    lock: (revision: number) => locking.mutate({ id, revision }),
    remove: deleteAction(nameOfRun(run), text.deleteEffect, (question) => removal.run({ id }, question)),
    /** Why the last try to lock was refused. It stays on screen, as it names people. */
    refusal: locking.error && failureOf(locking.error).message,
  };
}
