import { faceRefusals, type AttendanceRecord } from '@cloud-hr/contract/attendance';
import type { Wording } from '@cloud-hr/rules/text';
import { formatClockTime, formatDay, formatDuration } from '@cloud-hr/rules/time';
import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { api, useRead } from '#data';
import type { KeptClock } from '#services';
import { Avatar, Chip, Notice, Stack, Text, type Glyph, type Tone } from '#ui';
import { describeDistance } from '../describe';
import { FlagChips } from '../FlagChips';
import { useCorrecting } from '../history/useCorrecting';
import { text as sharedText } from '../text';
import { useFeatureFlags } from '../useFeatureFlags';
import { AsCorrectionButton } from './KeptClocks';
import { text } from './text';

const words = text.result;

const SHORT_SCREEN = 700;
const ABOUT_THE_FACE = [faceRefusals.faceNotDetected().code, faceRefusals.multipleFaces().code];

function Verdict({ icon, tone, title, children }: { icon: Glyph; tone: Tone; title: Wording; children: ReactNode }) {
  return (
    <>
      <Avatar icon={icon} tone={tone} size={useWindowDimensions().height < SHORT_SCREEN ? 56 : 112} />
      <Text variant="title" align="center" headingLevel={2}>
        {title}
      </Text>
      {children}
    </>
  );
}

const Remark = ({ children }: { children: Wording }) => (
  <Text color="muted" align="center">
    {children}
  </Text>
);

/** What the server made of the day, once it has been read again with this clock in it. */
function Punctuality({ at, date }: AttendanceRecord) {
  const day = useRead(api.attendance.getClockState, {}).data?.days.find((other) => other.date === date);
  const correcting = useCorrecting(date);
  if (!day || (day.firstIn !== at && day.lastOut !== at)) return null;
  if (!day.firstIn)
    return (
      <>
        <Notice tone="warning" action={correcting.action}>
          {words.noClockIn}
        </Notice>
        {correcting.dialog}
      </>
    );
  if (!day.scheduled) return null;
  const [minutes, describe] =
    day.firstIn === at ? [day.lateMinutes, sharedText.lateBy] : [day.leftEarlyMinutes, sharedText.earlyBy];
  return minutes > 0 ? (
    <Chip tone="warning" label={describe(formatDuration(minutes))} />
  ) : (
    <Chip tone="success" label={words.onTime} />
  );
}

export function Accepted(record: AttendanceRecord) {
  const { kind, at, zone, date, distanceM, siteName, flags } = record;
  return (
    <Verdict icon={Check} tone="success" title={words.accepted[kind]}>
      <Text variant="display">{formatClockTime(at, zone)}</Text>
      <Stack gap={0}>
        <Remark>{formatDay(date)}</Remark>
        {distanceM !== null && <Remark>{describeDistance(distanceM, siteName)}</Remark>}
      </Stack>
      <Punctuality {...record} />
      <FlagChips flags={flags} justify="center" />
      {flags.length > 0 && <Remark>{words.flagged}</Remark>}
    </Verdict>
  );
}

export function Kept({ at, zone, resendTicket }: KeptClock) {
  const whenOffline = useFeatureFlags().isEnabled('offline_clock_enabled') ? words.keptOffline : words.keptUnsure;
  return (
    <Verdict icon={CloudUpload} tone="info" title={words.kept}>
      <Text variant="display">{formatClockTime(at, zone)}</Text>
      <Remark>{resendTicket ? words.keptBusy : whenOffline}</Remark>
    </Verdict>
  );
}

export function Refused({ clock, onLeave }: { clock: KeptClock; onLeave(): void }) {
  const { code = '', message = '' } = clock.refusal ?? {};
  const [title, remark] = ABOUT_THE_FACE.includes(code) ? [message, words.faceAdvice] : [text.nothingRecorded, message];
  return (
    <Verdict icon={X} tone="danger" title={title}>
      <Remark>{remark}</Remark>
      <AsCorrectionButton clock={clock} onDone={onLeave} />
    </Verdict>
  );
}
