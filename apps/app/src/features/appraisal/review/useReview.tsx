import type { AppraisalRow, Sheet } from '@cloud-hr/contract/appraisal';
import type { Phrase } from '@cloud-hr/rules/text';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Eraser from 'lucide-react-native/icons/eraser';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { api, useAction, useCompany } from '#data';
import { commonText, useEditor, type Action, type Actions } from '#ui';
import { canChange } from '../standing';
import { AdjustDialog, RaterDialog } from './ReviewDialogs';
import { text } from './text';

const saved = { done: commonText.saved };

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
  const asking = ({ employee }: AppraisalRow, action: Phrase, body: Phrase) => ({
    title: employee.fullName,
    body,
    action,
  });

  function finalizing(row: AppraisalRow): Action | false {
    const question = {
      title: text.finalizeFor(row.employee.fullName),
      body: text.finalizeEffect,
      action: text.finalize,
    };
    return (
      mayReview(row) &&
      row.status === 'submitted' && {
        label: text.finalize,
        icon: BadgeCheck,
        onPress: () => finalize.run({ id: row.id }, question),
      }
    );
  }

  function removing(row: AppraisalRow): Action | false {
    const question = { ...asking(row, text.remove, text.removeEffect), danger: true };
    return (
      mayReview(row) &&
      !isOwnRating(row) && {
        label: text.remove,
        icon: UserMinus,
        danger: true,
        onPress: () => remove.run({ id: row.id }, question),
      }
    );
  }

  function actionsFor(row: AppraisalRow & { self?: Sheet | null }): Actions {
    if (!mayReview(row) || isOwnRating(row)) return [];
    const { id, self, status, selfStatus, adjustedScore } = row;
    return [
      status === 'submitted' && { label: text.adjust, icon: SlidersHorizontal, onPress: () => adjusting.edit(row) },
      adjustedScore !== null && {
        label: text.removeAdjustment,
        icon: Eraser,
        onPress: () => unadjust.run({ id }, asking(row, text.removeAdjustment, text.removeAdjustmentEffect)),
      },
      finalizing(row),
      status === 'submitted' && {
        label: text.sendBack,
        icon: Undo2,
        onPress: () => sendBack.run({ id }, asking(row, text.sendBack, text.sendBackEffect)),
      },
      selfStatus === 'submitted' &&
        self && {
          label: text.sendSelfBack,
          icon: Undo2,
          onPress: () => sendBack.run({ id: self.id }, asking(row, text.sendSelfBack, text.sendSelfBackEffect)),
        },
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
