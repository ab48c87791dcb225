import type { ClockState } from '@cloud-hr/contract/attendance';
import { clockKindLabels, type ClockKind } from '@cloud-hr/rules/attendance';
import { formatDay, localDateAt } from '@cloud-hr/rules/time';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useSession } from '#data';
import type { KeptClock } from '#services';
import { Button, Card, Columns, Notice, Screen, Stack, useIsWide, useOverlays } from '#ui';
import { useCorrecting } from '../history/useCorrecting';
import { useFeatureFlags } from '../useFeatureFlags';
import { useWorkday } from '../useWorkday';
import { CameraBlocker, LocationBlocker } from './Blockers';
import { RefusedClocks, WaitingClocks } from './KeptClocks';
import { PrivacyDialog } from './PrivacyDialog';
import { questionBefore } from './questionBefore';
import { SelfieFrame } from './SelfieFrame';
import { text } from './text';
import { TimeAndShift } from './TimeAndShift';
import { useCameraAccess } from './useCameraAccess';
import { useClocking } from './useClocking';
import { usePosition } from './usePosition';
import { AreaCard, Standing } from './Whereabouts';

export function Capture({ state, onKept }: { state: ClockState; onKept(clock: KeptClock): void }) {
  const [chosenKind, chooseKind] = useState<ClockKind>();
  const [showsPrivacy, setShowsPrivacy] = useState(false);
  const [{ confirm }, isWide] = [useOverlays(), useIsWide()];
  const [workday, flags, position] = [useWorkday(state, chosenKind), useFeatureFlags(), usePosition()];
  const camera = useCameraAccess(Boolean(position.fix ?? position.problem));
  const { clock, isBusy, mishap } = useClocking(state, position, onKept);
  const isCutOff = useSession().isServerAway && !flags.isEnabled('offline_clock_enabled');

  const { kind, clocks } = workday;
  const otherKind = kind === 'in' ? 'out' : 'in';
  const isAtWork = Boolean(clocks?.firstIn && !clocks.lastOut);
  const today = localDateAt(workday.now, state.zone);
  const correcting = useCorrecting(today);
  const hasCamera = (camera.access ?? 'ready') === 'ready';
  const isBlocked = isCutOff || !hasCamera || position.problem !== undefined;

  async function clockIfMeant() {
    const question = questionBefore(workday, state.zone);
    if (!question || (await confirm(question))) await clock(kind);
  }

  const action = {
    large: true,
    label: clockKindLabels[kind],
    icon: kind === 'in' ? LogIn : LogOut,
    busy: isBusy,
    disabled: !position.fix || camera.access !== 'ready' || isCutOff,
    onPress: clockIfMeant,
  };
  const more = [
    { label: text.history, icon: CalendarCheck, href: '/attendance' },
    correcting.action,
    { label: text.consent.title, icon: ShieldCheck, onPress: () => setShowsPrivacy(true) },
  ];

  return (
    <Screen narrow title={text.title} subtitle={formatDay(today)} action={!isWide && action} more={more}>
      {mishap && (
        <Notice tone="danger" title={text.nothingRecorded}>
          {text.mishaps[mishap]}
        </Notice>
      )}
      {isCutOff && <Notice tone="danger">{text.offlineOff}</Notice>}
      <LocationBlocker {...position} />
      <CameraBlocker {...camera} />
      <RefusedClocks />
      <Columns minWidth={300} gap={3}>
        <Stack gap={2}>
          <Card gap={2}>
            <TimeAndShift workday={workday} zone={state.zone} />
            {!position.problem && <Standing fix={position.fix} workday={workday} />}
            {hasCamera && (
              <SelfieFrame isReady={camera.access === 'ready'} checksFace={flags.isEnabled('face_check_required')} />
            )}
            {isWide && <Button variant="primary" {...action} />}
          </Card>
          <WaitingClocks />
          {isBlocked && !isCutOff && (
            <Button variant="plain" label={text.cannotClock} onPress={correcting.action.onPress} />
          )}
          {!isBlocked && (!isAtWork || chosenKind) && (
            <Button variant="plain" label={text.instead[otherKind]} onPress={() => chooseKind(otherKind)} />
          )}
        </Stack>
        {position.fix && workday.places.length > 0 && <AreaCard fix={position.fix} workday={workday} />}
      </Columns>
      {correcting.dialog}
      {showsPrivacy && <PrivacyDialog state={state} onClose={() => setShowsPrivacy(false)} />}
    </Screen>
  );
}
