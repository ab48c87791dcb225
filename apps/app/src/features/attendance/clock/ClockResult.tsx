import { faceRefusals, type AttendanceRecord } from '@cloud-hr/contract/attendance';
import type { Wording } from '@cloud-hr/rules/text';
import { formatClockTime, formatDay, formatDuration } from '@cloud-hr/rules/time';
import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { api, useRead } from '#data';
import type { KeptClock } from '#services';
import {
  Avatar,
  Card,
  Chip,
  commonText,
  goBack,
  Loading,
  Notice,
  Screen,
  Stack,
  Text,
  type Glyph,
  type Tone,
} from '#ui';
import { describeDistance } from '../describe';
import { FlagChips } from '../FlagChips';
import { useCorrecting } from '../history/useCorrecting';
import { useKeptClocks, useOutbox } from '../outbox/useOutbox';
import { text as sharedText } from '../text';
import { useFeatureFlags } from '../useFeatureFlags';
import { AsCorrectionButton } from './KeptClocks';
import { text } from './text';

const words = text.result;

const SHORT_SCREEN = 700;
const SHOWN_FOR_MS = 5 * 60_000;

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

function Accepted(record: AttendanceRecord) {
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

function Kept({ at, zone, resendTicket }: KeptClock) {
  const whenOffline = useFeatureFlags().isEnabled('offline_clock_enabled') ? words.keptOffline : words.keptUnsure;
  return (
    <Verdict icon={CloudUpload} tone="info" title={words.kept}>
      <Text variant="display">{formatClockTime(at, zone)}</Text>
      <Remark>{resendTicket ? words.keptBusy : whenOffline}</Remark>
    </Verdict>
  );
}

function Refused({ clock, onLeave }: { clock: KeptClock; onLeave(): void }) {
  const { code = '', message = '' } = clock.refusal ?? {};
  const [title, remark] = ABOUT_THE_FACE.includes(code) ? [message, words.faceAdvice] : [text.nothingRecorded, message];
  return (
    <Verdict icon={X} tone="danger" title={title}>
      <Remark>{remark}</Remark>
      <AsCorrectionButton clock={clock} onDone={onLeave} />
    </Verdict>
  );
}

/** Whoever pockets the phone on this screen must not find the morning's success when they come to clock out. */
function useExpiry({ at }: KeptClock, onLeave: () => void): void {
  useEffect(() => {
    const timer = setInterval(() => Date.now() - Date.parse(at) > SHOWN_FOR_MS && onLeave(), 1000);
    return () => clearInterval(timer);
  }, [at, onLeave]);
}

/** Follows one clock through the outbox. Success is only ever the server's word. */
export function ClockResult({ clock, onLeave }: { clock: KeptClock; onLeave(): void }) {
  const [{ liveId, accepted, waiting, refused }, outbox] = [useKeptClocks(), useOutbox()];
  const isThis = ({ id }: KeptClock) => id === clock.id;
  const [record, turnedDown] = [accepted[clock.id], refused.find(isThis)];
  const isSending = liveId === clock.id && !record;

  useExpiry(clock, onLeave);

  function finish() {
    onLeave();
    goBack('/');
  }

  function outcome() {
    if (record) return <Accepted {...record} />;
    if (turnedDown) return <Refused clock={turnedDown} onLeave={finish} />;
    if (!isSending) return <Kept {...(waiting.find(isThis) ?? clock)} />;
    return (
      <>
        <Loading />
        <Text variant="heading">{words.sending}</Text>
      </>
    );
  }

  function retry() {
    onLeave();
    void outbox.dismiss(clock);
  }

  const action = {
    large: true,
    ...(turnedDown ? { label: commonText.retry, onPress: retry } : { label: words.done, onPress: finish }),
  };
  return (
    <Screen narrow title={text.title} action={!isSending && action}>
      <Card padding={6}>
        <Stack gap={3} role="status" aria-live="polite" align="center">
          {outcome()}
        </Stack>
      </Card>
    </Screen>
  );
}
