import type { ListedRecord } from '@cloud-hr/contract/attendance';
import { clockKindLabels } from '@cloud-hr/rules/attendance';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatInstant } from '@cloud-hr/rules/time';
import { useState } from 'react';
import { api, useAction, useOperationForm } from '#data';
import { Button, commonText, Dialog, FormDialog, Text, TextField } from '#ui';
import { Evidence, ReferencePhoto } from '../history/Evidence';
import { text } from './text';

const words = text.flagged;

interface ReviewDialogProps {
  record: ListedRecord;
  onDecided(): void;
  onClose(): void;
}

function RejectDialog({ record: { id, review }, onDecided, onClose }: ReviewDialogProps) {
  const form = useOperationForm(api.attendance.reviewClock, {
    values: { id, decision: 'rejected', was: review ?? undefined },
    done: words.rejected,
    onDone: onDecided,
  });
  return (
    <FormDialog danger form={form} title={words.rejectTitle} submitLabel={words.reject} onClose={onClose}>
      <Text>{words.rejectEffect}</Text>
      <TextField form={form} name="note" label={commonText.reason} />
    </FormDialog>
  );
}

export function ReviewDialog({ record, onDecided, onClose }: ReviewDialogProps) {
  const [isRejecting, setRejecting] = useState(false);
  const accept = useAction(api.attendance.reviewClock, { done: words.accepted, onDone: onDecided });
  if (isRejecting) return <RejectDialog record={record} onDecided={onDecided} onClose={() => setRejecting(false)} />;
  const { id, employee, kind, at, zone, review } = record;
  const footer = (
    <>
      {review !== 'rejected' && <Button danger label={words.reject} onPress={() => setRejecting(true)} />}
      {review !== 'accepted' && (
        <Button
          variant="primary"
          label={words.accept}
          busy={accept.busy}
          onPress={() => accept.run({ id, decision: 'accepted', was: review ?? undefined })}
        />
      )}
    </>
  );
  return (
    <Dialog title={employee.fullName} footer={footer} onClose={onClose}>
      <Text strong>{joinWordings([clockKindLabels[kind], formatInstant(at, zone)])}</Text>
      <Evidence
        record={record}
        beside={<ReferencePhoto employeeId={employee.id} exists={record.hasReferencePhoto} />}
      />
    </Dialog>
  );
}
