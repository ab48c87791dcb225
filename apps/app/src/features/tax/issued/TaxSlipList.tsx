import FileText from 'lucide-react-native/icons/file-text';
import { api, useRead } from '#data';
import { Card, Loaded } from '#ui';
import { SlipRow } from './SlipRow';
import { text } from './text';

/** One person's slips, the latest first: the reader's own unless stated. */
export function TaxSlipList({ employeeId, titled }: { employeeId?: string; titled?: boolean }) {
  return (
    <Card title={titled ? text.taxSlips : undefined} gap={1}>
      <Loaded
        query={useRead(api.tax.listSlips, { employeeId })}
        empty={{ icon: FileText, title: text.none, hint: text.noneHint }}
      >
        {(slips) => slips.map((slip) => <SlipRow key={slip.id} slip={slip} />)}
      </Loaded>
    </Card>
  );
}
