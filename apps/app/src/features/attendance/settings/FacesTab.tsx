import { consentLabels, hasConsented, type ConsentState, type FaceReference } from '@cloud-hr/contract/attendance';
import { formatInstant, type TimeZone } from '@cloud-hr/rules/time';
import { useState } from 'react';
import { api, useCompany, usePagedList } from '#data';
import { personColumns } from '#features/people';
import { DataList, type Column, type Tone } from '#ui';
import { ReferenceDialog } from './ReferenceDialog';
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

export function FacesTab() {
  const { orgUnitId, ...list } = usePeopleList();
  const [openedId, open] = useState<string>();
  const references = usePagedList(api.attendance.listFaceReferences, { orgUnitId });
  const opened = references.data?.find(({ employee }) => employee.id === openedId);

  /** Working through the selfies that wait for approval takes one tap a person. */
  function openNext() {
    const all = references.data ?? [];
    const later = opened ? all.slice(all.indexOf(opened) + 1) : [];
    open(later.find((other) => photoStateOf(other) === 'candidate')?.employee.id);
  }

  return (
    <>
      <DataList
        {...list}
        title={words.tab}
        source={references}
        columns={columnsIn(useCompany().timeZone)}
        onOpen={({ employee }) => open(employee.id)}
      />
      {opened && (
        <ReferenceDialog key={openedId} reference={opened} onApproved={openNext} onClose={() => open(undefined)} />
      )}
    </>
  );
}
