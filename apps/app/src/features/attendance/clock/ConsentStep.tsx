import type { ClockState } from '@cloud-hr/contract/attendance';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { api, useAction, useCompany } from '#data';
import { Button, Card, DecisionButtons, EmptyCard, Screen, useIsWide } from '#ui';
import { useCorrecting } from '../history/useCorrecting';
import { RefusedClocks } from './KeptClocks';
import { PrivacyNotice } from './PrivacyNotice';
import { text } from './text';

function Declined({ onReconsider }: { onReconsider(): void }) {
  const correcting = useCorrecting(useCompany().today);
  return (
    <Screen narrow title={text.title} action={correcting.action}>
      <EmptyCard
        icon={ShieldCheck}
        title={text.consent.declined}
        hint={text.consent.declinedHint}
        action={{ label: text.consent.readAgain, onPress: onReconsider }}
      />
      <RefusedClocks />
      {correcting.dialog}
    </Screen>
  );
}

/** Comes before the camera or the location is ever switched on. */
export function ConsentStep({ state }: { state: ClockState }) {
  const isWide = useIsWide();
  const [isReconsidering, setReconsidering] = useState(false);
  const agree = useAction(api.attendance.answerNotice);
  const decline = useAction(api.attendance.answerNotice, { onDone: () => setReconsidering(false) });
  if (state.consent === 'declined' && !isReconsidering) return <Declined onReconsider={() => setReconsidering(true)} />;
  const yes = { label: text.consent.agree, busy: agree.busy, onPress: () => agree.run({ given: true }) };
  const no = { label: text.consent.decline, busy: decline.busy, onPress: () => decline.run({ given: false }) };
  return (
    <Screen narrow title={text.consent.title} action={!isWide && yes}>
      <Card gap={4}>
        <PrivacyNotice {...state} />
      </Card>
      {isWide ? <DecisionButtons no={no} yes={yes} /> : <Button {...no} />}
    </Screen>
  );
}
