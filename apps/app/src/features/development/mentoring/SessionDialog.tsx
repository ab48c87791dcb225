import { MAX_ACTION_ITEMS, mentoringLabels, type MentoringSession } from '@cloud-hr/contract/development';
import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray } from 'react-hook-form';
import { api, useCompany, useOperationForm } from '#data';
import { Button, Card, commonText, DateField, FormDialog, ItemTools, Row, Stack, TextField } from '#ui';
import { text } from './text';

export function SessionDialog({
  mentorshipId,
  session,
  onClose,
}: {
  mentorshipId: string;
  session?: MentoringSession;
  onClose(): void;
}) {
  const { today } = useCompany();
  const form = useOperationForm(session ? api.development.updateSession : api.development.createSession, {
    values: session ?? { mentorshipId, date: today, actionItems: [] },
    done: commonText.saved,
    onDone: onClose,
  });
  const items = useFieldArray({ control: form.control, name: 'actionItems' });
  return (
    <FormDialog form={form} title={session ? text.editSession : text.addSession} onClose={onClose}>
      <DateField form={form} name="date" label={mentoringLabels.sessionDate} />
      <TextField form={form} name="notes" label={text.notes} hint={text.notesHint} kind="multiline" />
      {items.fields.map(({ id }, n) => (
        <Card key={id} padding={3}>
          <TextField form={form} name={`actionItems.${n}.text`} label={text.actionItem(n + 1)} />
          <Row wrap align="flex-end" justify="flex-end">
            <Stack style={{ flexGrow: 1, flexBasis: 150 }}>
              <DateField form={form} name={`actionItems.${n}.dueDate`} label={text.dueDate} optional />
            </Stack>
            <ItemTools name={text.actionItem(n + 1)} place={n} list={items} />
          </Row>
        </Card>
      ))}
      {items.fields.length < MAX_ACTION_ITEMS && (
        <Button icon={Plus} label={text.addActionItem} onPress={() => items.append({ text: '', dueDate: null })} />
      )}
    </FormDialog>
  );
}
