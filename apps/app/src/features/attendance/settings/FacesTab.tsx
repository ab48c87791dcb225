import { consentLabels, hasConsented, type ConsentState, type FaceReference } from '@cloud-hr/contract/attendance';
import { imageTypes } from '@cloud-hr/contract/files';
import { formatInstant, type TimeZone } from '@cloud-hr/rules/time';
import { useState } from 'react';
import { api, useAction, useCompany, usePagedList } from '#data';
import { personColumns } from '#features/people';
import { useServices } from '#services';
import { Button, commonText, DataList, deleteAction, Dialog, Notice, Row, Text, type Column, type Tone } from '#ui';
import { ReferencePhoto, Selfie } from '../history/Evidence';
import { text } from './text';
import { usePeopleList } from './usePeopleList';

const words = text.faces;

const consentTones: Record<ConsentState, Tone> = {
  unasked: 'neutral',
  given: 'success',
  outdated: 'warning',
  declined: 'danger',
};
const photoTones = { set: 'success', candidate: 'info', none: 'neutral' } as const;

function photoStateOf({ setAt, latestClockId, consent }: FaceReference) {
  if (setAt) return 'set';
  return latestClockId && hasConsented(consent) ? 'candidate' : 'none';
}

const columnsIn = (zone: TimeZone): Column<FaceReference>[] => [
  ...personColumns(({ employee }: FaceReference) => employee),
  {
    title: words.consent,
    value: ({ consent }) => consentLabels[consent],
    tone: ({ consent }) => consentTones[consent],
    detail: ({ answeredAt }) => answeredAt && formatInstant(answeredAt, zone),
  },
  {
    title: words.photo,
    value: (row) => words.states[photoStateOf(row)],
    tone: (row) => photoTones[photoStateOf(row)],
    detail: ({ setBy }) => setBy,
    onPhone: 'aside',
  },
];

function ReferenceButtons({ reference: { employee, setAt, latestClockId } }: { reference: FaceReference }) {
  const { files } = useServices();
  const employeeId = employee.id;
  const upload = useAction(api.attendance.setReferencePhoto, { done: commonText.saved });
  const approve = useAction(api.attendance.approveReferencePhoto, { done: commonText.saved });
  const remove = useAction(api.attendance.removeReferencePhoto, { done: commonText.deleted });

  async function pick() {
    const photo = await files.pick(files.sources.includes('gallery') ? 'gallery' : 'disk', imageTypes);
    if (photo && photo !== 'denied') await upload.run({ employeeId, photo });
  }

  return (
    <>
      {setAt ? (
        <Button
          {...deleteAction(words.photo, words.removeEffect, (question) => remove.run({ employeeId }, question))}
        />
      ) : null}
      <Button label={words.upload} busy={upload.busy} onPress={pick} />
      {latestClockId ? (
        <Button
          variant="primary"
          label={words.approve}
          busy={approve.busy}
          onPress={() => approve.run({ clockId: latestClockId })}
        />
      ) : null}
    </>
  );
}

function ReferenceDialog({ reference, onClose }: { reference: FaceReference; onClose(): void }) {
  const { employee, consent, setAt, latestClockId } = reference;
  const mayBeSet = hasConsented(consent);
  return (
    <Dialog title={employee.fullName} footer={mayBeSet && <ReferenceButtons reference={reference} />} onClose={onClose}>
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

export function FacesTab() {
  const { orgUnitId, ...list } = usePeopleList();
  const [openedId, open] = useState<string>();
  const references = usePagedList(api.attendance.listFaceReferences, { orgUnitId });
  const opened = references.data?.find(({ employee }) => employee.id === openedId);
  return (
    <>
      <DataList
        {...list}
        title={words.tab}
        source={references}
        columns={columnsIn(useCompany().timeZone)}
        onOpen={({ employee }) => open(employee.id)}
      />
      {opened && <ReferenceDialog reference={opened} onClose={() => open(undefined)} />}
    </>
  );
}
