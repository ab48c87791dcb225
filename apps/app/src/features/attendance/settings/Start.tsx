import { settingLabels } from '@cloud-hr/contract/attendance';
import { addDays, formatDate, type LocalDate } from '@cloud-hr/rules/time';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { api, useAction, useCompany, useOperationForm } from '#data';
import { Button, Card, commonText, DateField, FormDialog, Notice, Row, Text } from '#ui';
import { text } from './text';

const words = text.start;

function StartDialog({ from, onClose }: { from?: LocalDate; onClose(): void }) {
  const { today } = useCompany();
  const form = useOperationForm(api.attendance.start, {
    values: { from: from ?? addDays(today, 1) },
    done: commonText.saved,
    onDone: onClose,
  });
  const chosen = useWatch({ control: form.control, name: 'from' });
  return (
    <FormDialog form={form} title={from ? words.change : words.start} onClose={onClose}>
      <Text>{words.effect}</Text>
      <DateField form={form} name="from" label={settingLabels.attendanceFrom} />
      {!chosen || chosen < today ? (
        <Notice tone="warning">{chosen ? words.backdated : words.notStartedEffect}</Notice>
      ) : null}
    </FormDialog>
  );
}

export function NotStartedNotice() {
  const [isStarting, setStarting] = useState(false);
  return (
    <>
      <Notice title={words.notStarted} action={{ label: words.start, onPress: () => setStarting(true) }}>
        {words.notStartedEffect}
      </Notice>
      {isStarting && <StartDialog onClose={() => setStarting(false)} />}
    </>
  );
}

export function StartedCard({ from }: { from: LocalDate }) {
  const [isChanging, setChanging] = useState(false);
  const stop = useAction(api.attendance.start, { done: commonText.saved });
  return (
    <Card title={words.title}>
      <Text>{words.since(formatDate(from))}</Text>
      <Row wrap>
        <Button label={words.change} onPress={() => setChanging(true)} />
        <Button
          danger
          variant="plain"
          label={words.stop.action}
          busy={stop.busy}
          onPress={() => stop.run({ from: null }, { ...words.stop, danger: true })}
        />
      </Row>
      {isChanging && <StartDialog from={from} onClose={() => setChanging(false)} />}
    </Card>
  );
}
