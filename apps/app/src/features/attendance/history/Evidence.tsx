import { reviewLabels, type AttendanceRecord } from '@cloud-hr/contract/attendance';
import { joinWordings, type Wording } from '@cloud-hr/rules/text';
import { formatInstant } from '@cloud-hr/rules/time';
import type { ReactNode } from 'react';
import { api } from '#data';
import { PrivateImage } from '#features/files';
import { Facts, radius, Row, Stack, Text, useColors } from '#ui';
import { describeDistance, formatDistance, formatPoint } from '../describe';
import { FlagChips } from '../FlagChips';
import { SiteMap } from '../map/SiteMap';
import { text } from './text';

const words = text.evidence;
const PHOTO_HEIGHT = 190;

function Captioned({ caption, children }: { caption: Wording; children: ReactNode }) {
  return (
    <Stack grow gap={1}>
      {children}
      <Text variant="small" color="muted" align="center">
        {caption}
      </Text>
    </Stack>
  );
}

export function Selfie({ id, caption = words.selfie }: { id: string; caption?: Wording }) {
  return (
    <Captioned caption={caption}>
      <PrivateImage operation={api.attendance.getSelfie} input={{ id }} label={caption} height={PHOTO_HEIGHT} />
    </Captioned>
  );
}

export function ReferencePhoto({ employeeId, exists }: { employeeId: string; exists: boolean }) {
  const blank = { height: PHOTO_HEIGHT, borderRadius: radius.control, backgroundColor: useColors().wash.neutral };
  return (
    <Captioned caption={words.reference}>
      {exists ? (
        <PrivateImage
          operation={api.attendance.getReferencePhoto}
          input={{ employeeId }}
          label={words.reference}
          height={PHOTO_HEIGHT}
        />
      ) : (
        <Stack justify="center" padding={3} style={blank}>
          <Text variant="small" color="muted" align="center">
            {words.noReference}
          </Text>
        </Stack>
      )}
    </Captioned>
  );
}

/** What a clock from the app came with. `beside` is shown next to the selfie. */
export function Evidence({ record, beside }: { record: AttendanceRecord; beside?: ReactNode }) {
  const { id, lat, lng, accuracyM, distanceM, fence, zone, review } = record;
  const position = lat !== null && lng !== null ? { lat, lng } : null;
  const place = distanceM === null ? position && formatPoint(position) : describeDistance(distanceM, record.siteName);
  return (
    <Stack gap={3}>
      <FlagChips flags={record.flags} />
      {record.selfieUrl ? (
        <Row gap={3} align="flex-start">
          <Selfie id={id} />
          {beside}
        </Row>
      ) : (
        <Text color="muted">{words.erased}</Text>
      )}
      <Facts
        facts={[
          place !== null && [words.place, place],
          accuracyM !== null && [words.accuracy, joinWordings(['±', formatDistance(accuracyM)], '')],
          record.flags.includes('futureTime') && [words.deviceTime, formatInstant(record.deviceTime, zone)],
          record.receivedAt !== record.at && [words.received, formatInstant(record.receivedAt, zone)],
          review && [words.review, joinWordings([reviewLabels[review], record.reviewedBy, record.reviewNote])],
        ]}
      />
      {fence && <SiteMap fence={fence} position={position} />}
    </Stack>
  );
}
