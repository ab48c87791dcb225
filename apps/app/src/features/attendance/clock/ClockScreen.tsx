import { useState } from 'react';
import { api, useRead } from '#data';
import type { KeptClock } from '#services';
import { Loaded, Screen } from '#ui';
import { Capture } from './Capture';
import { ClockResult } from './ClockResult';
import { ConsentStep } from './ConsentStep';
import { text } from './text';

export function ClockScreen() {
  const query = useRead(api.attendance.getClockState, {});
  const [made, setMade] = useState<KeptClock>();
  const state = query.data;
  if (made) return <ClockResult clock={made} onLeave={() => setMade(undefined)} />;
  if (state)
    return state.consent === 'given' ? <Capture state={state} onKept={setMade} /> : <ConsentStep state={state} />;
  return (
    <Screen narrow title={text.title}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
