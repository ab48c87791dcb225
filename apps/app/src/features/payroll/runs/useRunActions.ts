import { nameOfRun, payrollRefusals, type PayrollRun } from '@cloud-hr/contract/payroll';
import { formatRupiah } from '@cloud-hr/rules/money';
import BookCheck from 'lucide-react-native/icons/book-check';
import Calculator from 'lucide-react-native/icons/calculator';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { api, failureOf, useAction, useWrite } from '#data';
import { commonText, deleteAction, goBack, useOverlays, type Action } from '#ui';
import { text } from './text';

/** `isSettled` is false while the grid holds something that the server does not have yet. */
export function useRunActions(run: PayrollRun, isSettled: boolean) {
  const { id, revision, status, totals, progress } = run;
  const { confirm } = useOverlays();
  const locking = useWrite(api.payroll.lock);
  const calculation = useAction(api.payroll.calculate, { onDone: locking.reset });
  const removal = useAction(api.payroll.deleteRun, { done: commonText.deleted, onDone: () => goBack('/payroll') });

  const calculate: Action = {
    label: totals ? text.recalculate : text.calculate,
    icon: totals ? RefreshCw : Calculator,
    busy: calculation.busy || progress?.stalled === false,
    onPress: () => calculation.run({ id }),
  };

  async function lock() {
    const body = text.lockEffect(totals?.people ?? 0, formatRupiah(totals?.net ?? 0));
    if (await confirm({ title: text.lockQuestion(nameOfRun(run)), body, action: text.lock }))
      locking.mutate({ id, revision });
  }

  function primary(): Action {
    if (status === 'locked') return { label: text.closeMonth, icon: BookCheck, href: `/closing?period=${run.period}` };
    if (run.requestId) return { label: text.seeRequest, href: `/requests/${run.requestId}` };
    if (!totals || totals.peopleWithErrors > 0) return calculate;
    const disabled = !isSettled || calculation.busy || totals.people === 0;
    return { label: text.lock, icon: Lock, busy: locking.isPending, disabled, onPress: lock };
  }

  return {
    primary: primary(),
    calculate,
    remove: deleteAction(nameOfRun(run), text.deleteEffect, (question) => removal.run({ id }, question)),
    /** Why the last try to lock was refused. It stays on screen, as it names people. */
    refusal: locking.error && {
      message: failureOf(locking.error).message,
      isOutdated: payrollRefusals.previewOutdated.matches(locking.error),
    },
  };
}
