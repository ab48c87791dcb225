import { settingLabels, type AttendanceSettings } from '@cloud-hr/contract/attendance';
import { api, useOperationForm, useRead } from '#data';
import {
  Button,
  Card,
  CheckboxField,
  Columns,
  commonText,
  FormFailure,
  Loaded,
  NumberField,
  Row,
  Stack,
  submitAction,
} from '#ui';
import { StartedCard } from './Start';
import { text } from './text';

const words = text.rules;

function RulesForm({ settings }: { settings: AttendanceSettings }) {
  const form = useOperationForm(api.attendance.updateSettings, { values: settings, done: commonText.saved });
  return (
    <Card title={words.title} gap={4}>
      <CheckboxField
        form={form}
        name="faceCheckRequired"
        label={settingLabels.faceCheckRequired}
        hint={words.faceHint}
      />
      <CheckboxField
        form={form}
        name="offlineClockEnabled"
        label={settingLabels.offlineClockEnabled}
        hint={words.offlineHint}
      />
      <NumberField form={form} name="faceThreshold" label={settingLabels.faceThreshold} hint={words.thresholdHint} />
      <NumberField form={form} name="retentionDays" label={settingLabels.retentionDays} hint={words.retentionHint} />
      <FormFailure form={form} />
      <Row justify="flex-end">
        <Button variant="primary" {...submitAction(form)} />
      </Row>
    </Card>
  );
}

export function RulesTab() {
  return (
    <Loaded query={useRead(api.attendance.getSettings, {})}>
      {(settings) => (
        <Columns minWidth={340}>
          <RulesForm key={settings.revision} settings={settings} />
          <Stack>{settings.attendanceFrom ? <StartedCard from={settings.attendanceFrom} /> : null}</Stack>
        </Columns>
      )}
    </Loaded>
  );
}
