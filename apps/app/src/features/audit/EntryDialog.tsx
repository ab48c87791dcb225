import type { AuditEntry } from '@cloud-hr/contract/audit';
import type { Wording } from '@cloud-hr/rules/text';
import { formatInstant } from '@cloud-hr/rules/time';
import { useCompany } from '#data';
import { peopleText } from '#features/people';
import { Chip, Dialog, Divider, Facts, NO_VALUE, radius, Row, Stack, Text, useColors, type Tone } from '#ui';
import { text } from './text';

function Side({ label, value, tone }: { label: Wording; value: Wording | null; tone: Tone }) {
  return (
    <Stack grow gap={0} padding={2} style={{ backgroundColor: useColors().wash[tone], borderRadius: radius.control }}>
      <Text variant="tiny" color={tone}>
        {label}
      </Text>
      <Text selectable>{value ?? NO_VALUE}</Text>
    </Stack>
  );
}

export function EntryDialog({ entry, onClose }: { entry: AuditEntry; onClose(): void }) {
  const { subject, employeeName, changes } = entry;
  return (
    <Dialog title={entry.action} onClose={onClose}>
      <Facts
        facts={[
          subject !== null && subject !== employeeName && [text.subject, subject],
          employeeName !== null && [peopleText.employee, employeeName],
          [text.actor, entry.actorName],
          [text.time, formatInstant(entry.at, useCompany().timeZone)],
        ]}
      />
      {changes.length > 0 && <Divider />}
      {changes.map(({ field, from, to, hidden }, place) => (
        <Stack key={place} gap={1}>
          <Text variant="small" strong>
            {field}
          </Text>
          {hidden ? (
            <Chip label={text.hidden} />
          ) : (
            <Row align="stretch">
              {from !== null && <Side label={text.before} value={from} tone="neutral" />}
              <Side label={text.after} value={to} tone="accent" />
            </Row>
          )}
        </Stack>
      ))}
    </Dialog>
  );
}
