import { settingLabels as labels, type AttendanceSettings } from '@cloud-hr/contract/attendance';
import { formatDecimal } from '@cloud-hr/rules/money';
import { useState } from 'react';
import { api, useOperationForm, useRead } from '#data';
import {
  Card,
  CheckboxField,
  Columns,
  commonText,
  editAction,
  FigureTable,
  FormDialog,
  Loaded,
  NumberField,
  Stack,
  yesOrNo,
} from '#ui';
import { StartedCard } from './Start';
import { text } from './text';

const words = text.rules;

function RulesDialog({ settings, onClose }: { settings: AttendanceSettings; onClose(): void }) {
  const form = useOperationForm(api.attendance.updateSettings, {
    values: settings,
    done: commonText.saved,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={words.title} onClose={onClose}>
      <CheckboxField form={form} name="faceCheckRequired" label={labels.faceCheckRequired} hint={words.faceHint} />
      <CheckboxField
        form={form}
        name="offlineClockEnabled"
        label={labels.offlineClockEnabled}
        hint={words.offlineHint}
      />
      <NumberField form={form} name="faceThreshold" label={labels.faceThreshold} hint={words.thresholdHint} />
      <NumberField form={form} name="retentionDays" label={labels.retentionDays} hint={words.retentionHint} />
    </FormDialog>
  );
}

function RulesCard({ settings }: { settings: AttendanceSettings }) {
  const [isEditing, setEditing] = useState(false);
  return (
    <Card title={words.title} action={editAction(() => setEditing(true))}>
      <FigureTable
        rows={[
          { cells: [labels.faceCheckRequired, yesOrNo(settings.faceCheckRequired)] },
          { cells: [labels.offlineClockEnabled, yesOrNo(settings.offlineClockEnabled)] },
          { cells: [labels.faceThreshold, formatDecimal(settings.faceThreshold)] },
          { cells: [labels.retentionDays, String(settings.retentionDays)] },
        ]}
      />
      {isEditing && <RulesDialog settings={settings} onClose={() => setEditing(false)} />}
    </Card>
  );
}

export function RulesTab() {
  return (
    <Loaded query={useRead(api.attendance.getSettings, {})}>
      {(settings) => (
        <Columns minWidth={340}>
          <RulesCard settings={settings} />
          <Stack>{settings.attendanceFrom ? <StartedCard from={settings.attendanceFrom} /> : null}</Stack>
        </Columns>
      )}
    </Loaded>
  );
}
