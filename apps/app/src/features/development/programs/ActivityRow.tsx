import { evaluationLabels, type Enrollment } from '@cloud-hr/contract/development';
import { formatDate } from '@cloud-hr/rules/time';
import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState } from 'react';
import { api, useAction, useCompany, useOperationForm } from '#data';
import { FileField, useFileOpener } from '#features/files';
import { Tick } from '#features/talent';
import { describeDue } from '#features/tasks';
import { commonText, deleteAction, FormDialog, IconButton, ListRow, Row, space, Stack, Text, TextField } from '#ui';
import { text } from './text';

interface ActivityProps {
  enrollment: Enrollment;
  activity: Enrollment['activities'][number];
}

function EvidenceDialog({ enrollment, activity, onClose }: ActivityProps & { onClose(): void }) {
  const form = useOperationForm(api.development.addEvidence, {
    values: { id: enrollment.id, activityId: activity.id },
    done: commonText.saved,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={text.addEvidence} onClose={onClose}>
      <Text strong>{activity.title}</Text>
      <FileField form={form} name="fileId" label={text.file} />
      <TextField form={form} name="note" label={evaluationLabels.note} kind="multiline" />
    </FormDialog>
  );
}

export function ActivityRow({ enrollment, activity }: ActivityProps) {
  const { today } = useCompany();
  const [isAdding, setAdding] = useState(false);
  const mark = useAction(api.development.markActivity, { quiet: true });
  const file = useFileOpener(api.development.getEvidenceFile);
  const remove = useAction(api.development.deleteEvidence, { done: commonText.deleted });
  const { id } = enrollment;
  const isActive = enrollment.status === 'active';
  const { title, doneOn, dueDate, evidence } = activity;
  return (
    <Stack gap={0}>
      <Row>
        <Stack grow>
          <Tick
            label={title}
            detail={doneOn ? text.doneOn(formatDate(doneOn)) : describeDue(isActive ? dueDate : null, today)}
            value={doneOn !== null}
            onChange={isActive && ((done) => mark.run({ id, activityId: activity.id, done }))}
          />
        </Stack>
        {isActive && <IconButton icon={Paperclip} label={text.addEvidenceTo(title)} onPress={() => setAdding(true)} />}
      </Row>
      <Stack gap={0} style={{ paddingLeft: space(9) }}>
        {evidence.map(({ id: evidenceId, fileName, note }) => (
          <ListRow
            key={evidenceId}
            tone="neutral"
            icon={fileName ? FileText : StickyNote}
            title={fileName ?? evaluationLabels.note}
            detail={note}
            onPress={fileName ? () => file.open(fileName, { id, evidenceId }) : undefined}
            actions={[
              isActive &&
                deleteAction(fileName ?? text.thisNote, text.deleteEvidenceEffect, (question) =>
                  remove.run({ id, evidenceId }, question),
                ),
            ]}
          />
        ))}
      </Stack>
      {file.dialog}
      {isAdding && <EvidenceDialog enrollment={enrollment} activity={activity} onClose={() => setAdding(false)} />}
    </Stack>
  );
}
