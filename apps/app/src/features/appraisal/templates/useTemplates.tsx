import { templateLabels, type AppraisalTemplate } from '@cloud-hr/contract/appraisal';
import Copy from 'lucide-react-native/icons/copy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { api, useAction, useRead } from '#data';
import { commonText, deleteAction, editAction, useEditor, useSay, type Column } from '#ui';
import { TemplateDialog, type Questions } from './TemplateDialog';
import { exampleQuestions, text } from './text';

const columns: Column<AppraisalTemplate>[] = [
  {
    title: templateLabels.name,
    value: ({ name }) => name,
    detail: ({ questions }) => questions.map((one) => one.text).join(' · '),
    width: 5,
  },
  { title: templateLabels.questions, value: ({ questions }) => questions.length, kind: 'number' },
];

/** The list of templates and its editor. Render `dialog` on the screen. */
export function useTemplates() {
  const say = useSay();
  const source = useRead(api.appraisal.listTemplates, {});
  const editor = useEditor(source.data);
  const [firstQuestions, setFirstQuestions] = useState<Questions>();
  const remove = useAction(api.appraisal.deleteTemplate, { done: commonText.deleted });

  function add(questions?: Questions) {
    setFirstQuestions(questions);
    editor.add();
  }

  const actions = (template: AppraisalTemplate) => [
    editAction(() => editor.edit(template)),
    { label: text.copy, icon: Copy, onPress: () => add(template.questions) },
    deleteAction(template.name, text.cyclesKeepCopy, (question) => remove.run({ id: template.id }, question)),
  ];
  const empty = {
    icon: ListChecks,
    title: text.none,
    hint: text.noneHint,
    action: { label: text.createFirst, onPress: () => add() },
    otherAction: {
      label: text.startFromExample,
      onPress: () => add(exampleQuestions.map((one) => ({ ...one, text: say(one.text) }))),
    },
  };
  return {
    list: { title: text.templates, source, columns, onOpen: editor.edit, actions, empty },
    add: { label: text.add, icon: Plus, onPress: () => add() },
    dialog: editor.isOpen && (
      <TemplateDialog template={editor.item} questions={firstQuestions} onClose={editor.close} />
    ),
  };
}
