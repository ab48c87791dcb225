import { clockKindLabels } from '@cloud-hr/rules/attendance';
import type { Wording } from '@cloud-hr/rules/text';
import { formatInstant, localTimeAt } from '@cloud-hr/rules/time';
import { api, useAction } from '#data';
import type { KeptClock } from '#services';
import { Button, Card, Chip, ListRow, Row, Stack, Text, useOverlays, useSay, type Tone } from '#ui';
import { useKeptClocks, useOutbox } from '../outbox/useOutbox';
import { text as sharedText } from '../text';
import { text } from './text';

const words = text.kept;

/** Turns a refused clock into a correction request with its time, in one tap. */
export function AsCorrectionButton({ clock, onDone }: { clock: KeptClock; onDone?(): void }) {
  const [outbox, say] = [useOutbox(), useSay()];
  const { run, busy } = useAction(api.attendance.requestCorrection, {
    done: sharedText.correctionSent,
    async onDone() {
      onDone?.();
      await outbox.dismiss(clock);
    },
  });
  const { date, kind, at, zone, refusal } = clock;
  const reason = say(words.reason(say(refusal?.message ?? '')));
  const request = { date, reason, [kind === 'in' ? 'clockIn' : 'clockOut']: localTimeAt(at, zone) };
  return <Button label={words.asCorrection} busy={busy} onPress={() => run(request)} />;
}

function KeptRow({ clock: { kind, at, zone }, ...chip }: { clock: KeptClock; label: Wording; tone: Tone }) {
  return <ListRow title={clockKindLabels[kind]} detail={formatInstant(at, zone)} aside={<Chip {...chip} />} />;
}

export function WaitingClocks() {
  const { waiting } = useKeptClocks();
  if (waiting.length === 0) return null;
  return (
    <Card title={words.waitingTitle} gap={1}>
      {waiting.map((clock) => (
        <KeptRow key={clock.id} clock={clock} label={words.waiting} tone="info" />
      ))}
    </Card>
  );
}

export function RefusedClocks() {
  const [{ refused }, outbox, { confirm }] = [useKeptClocks(), useOutbox(), useOverlays()];
  if (refused.length === 0) return null;

  async function discard(clock: KeptClock) {
    if (await confirm({ ...words.discard, danger: true })) await outbox.dismiss(clock);
  }

  return (
    <Card title={words.refusedTitle} gap={2}>
      {refused.map((clock) => (
        <Stack key={clock.id} gap={2}>
          <KeptRow clock={clock} label={words.refused} tone="danger" />
          <Text color="danger">{clock.refusal?.message ?? ''}</Text>
          <Row wrap>
            <AsCorrectionButton clock={clock} />
            <Button danger variant="plain" label={words.discard.action} onPress={() => discard(clock)} />
          </Row>
        </Stack>
      ))}
    </Card>
  );
}
