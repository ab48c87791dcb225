import { useEffect } from 'react';
import type { KeptClock } from '#services';
import { Button, Card, commonText, goBack, Loading, Screen, Stack, Text, useIsWide } from '#ui';
import { useKeptClocks, useOutbox } from '../outbox/useOutbox';
import { text } from './text';
import { Accepted, Kept, Refused } from './Verdicts';

const words = text.result;

const SHOWN_FOR_MS = 5 * 60_000;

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

  const isWide = useIsWide();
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
    <Screen narrow title={text.title} action={!isSending && !isWide && action}>
      <Card padding={6}>
        <Stack gap={3} role="status" aria-live="polite" align="center">
          {outcome()}
        </Stack>
        {!isSending && isWide && <Button variant="primary" {...action} />}
      </Card>
    </Screen>
  );
}
