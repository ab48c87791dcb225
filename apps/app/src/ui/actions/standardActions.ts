import { joinWordings, type Wording } from '@cloud-hr/rules/text';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { Question } from '../overlays/QuestionBox';
import { commonText, uiText } from '../text';
import type { Action } from './Touchable';

export function editAction(onPress: () => void): Action {
  return { label: commonText.edit, icon: Pencil, onPress };
}

/** Archives a record, or restores one that is archived. */
export function archiveAction(isArchived: boolean, save: (archived: boolean) => unknown): Action {
  return { label: isArchived ? uiText.restore : uiText.archive, icon: Archive, onPress: () => save(!isArchived) };
}

/** `remove` is given the question to ask first, which names the record and says what will follow. */
export function deleteAction(name: Wording, effect: Wording, remove: (question: Question) => unknown): Action {
  const question = {
    title: uiText.deleteNamed(joinWordings([name])),
    body: effect,
    action: commonText.delete,
    danger: true,
  };
  return { label: commonText.delete, icon: Trash2, danger: true, onPress: () => remove(question) };
}
