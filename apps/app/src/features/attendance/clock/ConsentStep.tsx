import { privacyNotice, type ClockState } from '@cloud-hr/contract/attendance';
import { keysOf } from '@cloud-hr/rules/lists';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { api, useAction, useCompany } from '#data';
import { Button, Card, Dialog, EmptyCard, Icon, Row, Screen, Stack, Text } from '#ui';
import { CorrectionDialog } from '../history/CorrectionDialog';
import { KeptClocks } from './KeptClocks';
import { text } from './text';

const icons = { data: MapPin, purpose: ScanFace, retention: CalendarClock, rights: ShieldCheck };

function PrivacyNotice({ retentionDays }: ClockState) {
  const notice = privacyNotice(retentionDays);
  return keysOf(notice).map((part) => (
    <Row key={part} gap={3} align="flex-start">
      <Icon icon={icons[part]} color="accent" />
      <Stack grow gap={0}>
        <Text strong>{text.consent.headings[part]}</Text>
        <Text variant="small" color="muted">
          {notice[part]}
        </Text>
      </Stack>
    </Row>
  ));
}

export function PrivacyDialog({ state, onClose }: { state: ClockState; onClose(): void }) {
  const { run, busy } = useAction(api.attendance.answerNotice, { onDone: onClose });
  const { withdraw, title } = text.consent;
  const footer = (
    <Button
      danger
      label={withdraw.action}
      busy={busy}
      onPress={() => run({ given: false }, { ...withdraw, danger: true })}
    />
  );
  return (
    <Dialog title={title} footer={footer} onClose={onClose}>
      <PrivacyNotice {...state} />
    </Dialog>
  );
}

function Declined({ onReconsider }: { onReconsider(): void }) {
  const { today } = useCompany();
  const [isCorrecting, setCorrecting] = useState(false);
  return (
    <Screen narrow title={text.title} action={{ label: text.askCorrection, onPress: () => setCorrecting(true) }}>
      <EmptyCard
        icon={ShieldCheck}
        title={text.consent.declined}
        hint={text.consent.declinedHint}
        action={{ label: text.consent.readAgain, onPress: onReconsider }}
      />
      <KeptClocks />
      {isCorrecting && <CorrectionDialog date={today} onClose={() => setCorrecting(false)} />}
    </Screen>
  );
}

/** Comes before the camera or the location is ever switched on. */
export function ConsentStep({ state }: { state: ClockState }) {
  const [isReconsidering, setReconsidering] = useState(false);
  const agree = useAction(api.attendance.answerNotice);
  const decline = useAction(api.attendance.answerNotice, { onDone: () => setReconsidering(false) });
  if (state.consent === 'declined' && !isReconsidering) return <Declined onReconsider={() => setReconsidering(true)} />;
  return (
    <Screen
      narrow
      title={text.consent.title}
      action={{ label: text.consent.agree, busy: agree.busy, onPress: () => agree.run({ given: true }) }}
    >
      <Card gap={4}>
        <PrivacyNotice {...state} />
      </Card>
      <Button label={text.consent.decline} busy={decline.busy} onPress={() => decline.run({ given: false })} />
    </Screen>
  );
}
