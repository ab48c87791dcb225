import type { AuditEntry } from '@cloud-hr/contract/audit';
import { formatInstant } from '@cloud-hr/rules/time';
import { useCompany } from '#data';
import { peopleText } from '#features/people';
import { ChangedValue, Chip, Dialog, Divider, Facts, type Fact } from '#ui';
import { text } from './text';

const toFact = ({ field, from, to, hidden }: AuditEntry['changes'][number]): Fact => [
  field,
  hidden ? <Chip label={text.hidden} /> : <ChangedValue from={from} to={to} />,
];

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
      {changes.length > 0 && (
        <>
          <Divider />
          <Facts facts={changes.map(toFact)} />
        </>
      )}
    </Dialog>
  );
}
