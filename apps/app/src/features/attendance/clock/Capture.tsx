import type { ClockState } from '@cloud-hr/contract/attendance';
import { clockKindLabels, workModeLabels, type ClockKind } from '@cloud-hr/rules/attendance';
import { formatDay, localDateAt, type TimeZone } from '@cloud-hr/rules/time';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useSession } from '#data';
import type { KeptClock } from '#services';
import { Button, Card, Chip, Columns, Notice, Row, Screen, Stack, Text } from '#ui';
import { describeShift, wallTime } from '../describe';
import { CorrectionDialog } from '../history/CorrectionDialog';
import { useFeatureFlags } from '../useFeatureFlags';
import { useWorkday, type Workday } from '../useWorkday';
import { CameraBlocker, LocationBlocker } from './Blockers';
import { PrivacyDialog } from './ConsentStep';
import { KeptClocks } from './KeptClocks';
import { SelfieFrame } from './SelfieFrame';
import { text } from './text';
import { useCameraAccess } from './useCameraAccess';
import { useClocking } from './useClocking';
import { usePosition } from './usePosition';
import { Whereabouts } from './Whereabouts';

function TimeAndShift({ workday: { now, day, mode, clocks }, zone }: { workday: Workday; zone: TimeZone }) {
  return (
    <Stack gap={2}>
      <Row wrap justify="space-between">
        <Row gap={1} align="baseline">
          <Text variant="display">{wallTime(now, zone)}</Text>
          <Text color="muted">{zone}</Text>
        </Row>
        <Stack gap={0} align="flex-end" style={{ flexShrink: 1 }}>
          <Text strong>{workModeLabels[mode]}</Text>
          {day && (
            <Text variant="small" color="muted">
              {describeShift(day)}
            </Text>
          )}
        </Stack>
      </Row>
      {clocks && (
        <Row>
          {clocks.firstIn ? <Chip tone="success" label={text.inAt(wallTime(clocks.firstIn, zone))} /> : null}
          {clocks.lastOut ? <Chip tone="success" label={text.outAt(wallTime(clocks.lastOut, zone))} /> : null}
        </Row>
      )}
    </Stack>
  );
}

export function Capture({ state, onKept }: { state: ClockState; onKept(clock: KeptClock): void }) {
  const [chosenKind, chooseKind] = useState<ClockKind>();
  const [dialog, setDialog] = useState<'correction' | 'privacy'>();
  const [workday, flags, position] = [useWorkday(state, chosenKind), useFeatureFlags(), usePosition()];
  const camera = useCameraAccess(Boolean(position.fix ?? position.problem));
  const { clock, isBusy, mishap } = useClocking(state, position, onKept);
  const isCutOff = useSession().isServerAway && !flags.isEnabled('offline_clock_enabled');

  const { kind, clocks } = workday;
  const otherKind = kind === 'in' ? 'out' : 'in';
  const isAtWork = Boolean(clocks?.firstIn && !clocks.lastOut);
  const today = localDateAt(workday.now, state.zone);
  const close = () => setDialog(undefined);
  const action = {
    large: true,
    label: clockKindLabels[kind],
    icon: kind === 'in' ? LogIn : LogOut,
    busy: isBusy,
    disabled: !position.fix || camera.access !== 'ready' || isCutOff,
    onPress: () => clock(kind),
  };
  const more = [
    { label: text.history, icon: CalendarCheck, href: '/attendance' },
    { label: text.askCorrection, icon: Pencil, onPress: () => setDialog('correction') },
    { label: text.consent.title, icon: ShieldCheck, onPress: () => setDialog('privacy') },
  ];

  return (
    <Screen narrow title={text.title} subtitle={formatDay(today)} action={action} more={more}>
      {mishap && (
        <Notice tone="danger" title={text.nothingRecorded}>
          {text.mishaps[mishap]}
        </Notice>
      )}
      {isCutOff && <Notice tone="danger">{text.offlineOff}</Notice>}
      <LocationBlocker {...position} />
      <CameraBlocker {...camera} />
      <KeptClocks />
      <Columns minWidth={300} gap={3}>
        <Card>
          <TimeAndShift workday={workday} zone={state.zone} />
          {(camera.access ?? 'ready') === 'ready' && (
            <SelfieFrame isReady={camera.access === 'ready'} checksFace={flags.isEnabled('face_check_required')} />
          )}
        </Card>
        {!position.problem && <Whereabouts fix={position.fix} workday={workday} />}
      </Columns>
      {(!isAtWork || chosenKind) && (
        <Button variant="plain" label={text.instead[otherKind]} onPress={() => chooseKind(otherKind)} />
      )}
      {dialog === 'correction' && <CorrectionDialog date={today} onClose={close} />}
      {dialog === 'privacy' && <PrivacyDialog state={state} onClose={close} />}
    </Screen>
  );
}
