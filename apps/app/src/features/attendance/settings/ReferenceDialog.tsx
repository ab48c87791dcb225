import { hasConsented, type FaceReference } from '@cloud-hr/contract/attendance';
import { imageTypes } from '@cloud-hr/contract/files';
import { api, useAction } from '#data';
import { useServices } from '#services';
import { Button, commonText, deleteAction, Dialog, Notice, Row, Text } from '#ui';
import { ReferencePhoto, Selfie } from '../history/Evidence';
import { text } from './text';

const words = text.faces;

interface ReferenceProps {
  reference: FaceReference;
  onApproved(): void;
}

function ReferenceButtons({ reference: { employee, setAt, latestClockId }, onApproved }: ReferenceProps) {
  const { files } = useServices();
  const employeeId = employee.id;
  const upload = useAction(api.attendance.setReferencePhoto, { done: commonText.saved });
  const approve = useAction(api.attendance.approveReferencePhoto, { done: commonText.saved, onDone: onApproved });
  const remove = useAction(api.attendance.removeReferencePhoto, { done: commonText.deleted });

  async function pick() {
    const photo = await files.pick(files.sources.includes('gallery') ? 'gallery' : 'disk', imageTypes);
    if (photo && photo !== 'denied') await upload.run({ employeeId, photo });
  }

  return (
    <>
      {setAt ? (
        <Button
          {...deleteAction(words.thisPhoto, words.removeEffect, (question) => remove.run({ employeeId }, question))}
        />
      ) : null}
      <Button label={words.upload} busy={upload.busy} onPress={pick} />
      {latestClockId ? (
        <Button
          variant={setAt ? 'outline' : 'primary'}
          label={words.approve}
          busy={approve.busy}
          onPress={() => approve.run({ clockId: latestClockId })}
        />
      ) : null}
    </>
  );
}

export function ReferenceDialog({ reference, onApproved, onClose }: ReferenceProps & { onClose(): void }) {
  const { employee, consent, setAt, latestClockId } = reference;
  const mayBeSet = hasConsented(consent);
  return (
    <Dialog
      title={employee.fullName}
      footer={mayBeSet && <ReferenceButtons reference={reference} onApproved={onApproved} />}
      onClose={onClose}
    >
      {mayBeSet ? (
        <Row gap={3} align="flex-start">
          <ReferencePhoto employeeId={employee.id} exists={setAt !== null} />
          {latestClockId ? <Selfie id={latestClockId} caption={words.latest} /> : null}
        </Row>
      ) : (
        <Notice>{words.needsConsent}</Notice>
      )}
      <Text color="muted">{words.explained}</Text>
    </Dialog>
  );
}
