import type { AppraisalCycle } from '@cloud-hr/contract/appraisal';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bell from 'lucide-react-native/icons/bell';
import Lock from 'lucide-react-native/icons/lock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { api, useAction } from '#data';
import { commonText, deleteAction, editAction, goBack, useOverlays, type Action, type Actions } from '#ui';
import { text } from './text';

export const CYCLES = '/appraisal-cycles';

export function useCycleActions(
  cycle: AppraisalCycle,
  show: (dialog: 'edit' | 'addPeople') => void,
): { action?: Action; more: Actions } {
  const { id, period, people, rated, finalized } = cycle;
  const finalize = useAction(api.appraisal.finalizeSubmitted, { done: commonText.saved });
  const close = useAction(api.appraisal.closeCycle, { done: commonText.saved });
  const { toast } = useOverlays();
  const remind = useAction(api.appraisal.remind, { onDone: ({ count }) => toast({ message: text.reminded(count) }) });
  const reopen = useAction(api.appraisal.reopenCycle, { done: commonText.saved });
  const remove = useAction(api.appraisal.deleteCycle, { done: commonText.deleted, onDone: () => goBack(CYCLES) });
  if (cycle.status === 'closed')
    return { more: [{ label: text.reopen, icon: RotateCcw, onPress: () => reopen.run({ id }) }] };

  const waiting = rated - finalized;
  const closing = { title: text.closeQuestion, body: text.closeEffect(waiting, people - rated), action: text.close };
  const finalizing = { title: text.finalizeQuestion(waiting), body: text.finalizeEffect, action: text.finalizeAll };
  const reminding = { title: text.remindQuestion, body: text.remindEffect, action: text.remind };
  const closeAction = { label: text.close, icon: Lock, busy: close.busy, onPress: () => close.run({ id }, closing) };
  const remindAction = {
    label: text.remind,
    icon: Bell,
    busy: remind.busy,
    onPress: () => remind.run({ id }, reminding),
  };
  // Closing early leaves people unscored, so it leads only once every rater has submitted.
  const [action, other] =
    rated + cycle.withoutRater < people ? [remindAction, closeAction] : [closeAction, remindAction];
  return {
    action,
    more: [
      other,
      waiting > 0 && { label: text.finalizeAll, icon: BadgeCheck, onPress: () => finalize.run({ id }, finalizing) },
      { label: text.addPeople, icon: UserPlus, onPress: () => show('addPeople') },
      editAction(() => show('edit')),
      rated + cycle.selfSubmitted === 0 &&
        deleteAction(period, text.deleteEffect, (question) => remove.run({ id }, question)),
    ],
  };
}
