import type { AppraisalRow, Sheet } from '@cloud-hr/contract/appraisal';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Eraser from 'lucide-react-native/icons/eraser';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { api, useAction, useCompany } from '#data';
import { commonText, useEditor, type Action, type Actions, type Question } from '#ui';
import { canChange } from '../standing';
import { AdjustDialog, RaterDialog } from './ReviewDialogs';
import { text } from './text';

const saved = { done: commonText.saved };

/** An action on one person's appraisal that asks first. */
function asking(
  what: keyof typeof text.questions,
  { employee }: AppraisalRow,
  look: Pick<Action, 'icon' | 'danger'>,
  run: (question: Question) => unknown,
): Action {
  const { title, body, action } = text.questions[what];
  return {
    ...look,
    label: action,
    onPress: () => run({ title: title(employee.fullName), body, action, danger: look.danger }),
  };
}

/** What HR can do to any of these appraisals. Render `dialog` on the screen. */
export function useReview(rows: readonly AppraisalRow[] | undefined) {
  const { can, employeeId } = useCompany();
  const [adjusting, rerating] = [useEditor(rows), useEditor(rows)];
  const finalize = useAction(api.appraisal.finalize, saved);
  const unadjust = useAction(api.appraisal.removeAdjustment, saved);
  const sendBack = useAction(api.appraisal.sendBack, saved);
  const remove = useAction(api.appraisal.removePerson, { done: commonText.deleted });
  const mayReview = (row: AppraisalRow) => can('talent.manage') && canChange(row);
  const isOwnRating = ({ employee, status }: AppraisalRow) => employee.id === employeeId && status !== 'draft';

  const finalizing = (row: AppraisalRow) =>
    mayReview(row) &&
    row.status === 'submitted' &&
    asking('finalize', row, { icon: BadgeCheck }, (question) => finalize.run({ id: row.id }, question));

  const removing = (row: AppraisalRow) =>
    mayReview(row) &&
    !isOwnRating(row) &&
    asking('remove', row, { icon: UserMinus, danger: true }, (question) => remove.run({ id: row.id }, question));

  function actionsFor(row: AppraisalRow & { self?: Sheet | null }): Actions {
    if (!mayReview(row) || isOwnRating(row)) return [];
    const { id, self, status, selfStatus, adjustedScore } = row;
    return [
      status === 'submitted' && { label: text.adjust, icon: SlidersHorizontal, onPress: () => adjusting.edit(row) },
      adjustedScore !== null &&
        asking('removeAdjustment', row, { icon: Eraser }, (question) => unadjust.run({ id }, question)),
      finalizing(row),
      status === 'submitted' && asking('sendBack', row, { icon: Undo2 }, (question) => sendBack.run({ id }, question)),
      selfStatus === 'submitted' &&
        self &&
        asking('sendSelfBack', row, { icon: Undo2 }, (question) => sendBack.run({ id: self.id }, question)),
      { label: text.changeRater, icon: UserCog, onPress: () => rerating.edit(row) },
    ];
  }

  const dialog = (
    <>
      {adjusting.item && <AdjustDialog row={adjusting.item} onClose={adjusting.close} />}
      {rerating.item && <RaterDialog row={rerating.item} onClose={rerating.close} />}
    </>
  );
  return { actionsFor, finalizing, removing, dialog };
}
