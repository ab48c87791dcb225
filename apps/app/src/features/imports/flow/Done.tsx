import type { ImportRequest, RowCounts } from '@cloud-hr/contract/imports';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import { api, useAction, useRead } from '#data';
import { Card, Empty, Notice } from '#ui';
import { kindLooks } from '../kinds';
import { text } from './text';

function Invitations() {
  const ready = useRead(api.employees.listUninvited, { limit: 1 }).data?.ready;
  const { run, busy } = useAction(api.employees.invite, { done: text.invited });
  const action = { label: text.invite, icon: Send, busy, onPress: () => run({}, text.inviteQuestion) };
  return ready ? <Notice action={action}>{text.uninvited(ready)}</Notice> : null;
}

export function Done({ request: { kind, runId }, counts }: { request: ImportRequest; counts: RowCounts }) {
  const href = runId ? `/payroll/${runId}?tab=inputs` : kindLooks[kind].result;
  return (
    <>
      <Card padding={0}>
        <Empty
          icon={CircleCheck}
          tone="success"
          title={text.saved}
          hint={kind === 'scans' ? text.scansSummary(counts) : text.summary(counts)}
          action={{ label: kind === 'scans' ? text.reviewDays : text.seeResult, href }}
          otherAction={{ label: text.importMore, href: '/imports' }}
        />
      </Card>
      {kind === 'employees' && <Invitations />}
    </>
  );
}
