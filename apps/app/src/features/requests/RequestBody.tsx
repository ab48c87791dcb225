import type { StoredFile } from '@cloud-hr/contract/files';
import type { RequestSummary } from '@cloud-hr/contract/requests';
import { formatDateRange, formatDay } from '@cloud-hr/rules/time';
import { Icon, Row, Stack, Text } from '#ui';
import { Attachments } from './Attachments';
import { kindOf, particularsOf, subjectIcons } from './looks';
import { panels } from './panels';

/** What was asked, with everything that its approver needs beside it. */
export function RequestBody({ request }: { request: RequestSummary & { attachments: StoredFile[] } }) {
  const { id, subject, status, reason, from, to } = request;
  const particulars = particularsOf(request);
  const Panel = panels[subject];
  return (
    <Stack gap={3}>
      <Stack gap={1}>
        <Row>
          <Icon icon={subjectIcons[subject]} color="accent" />
          <Text variant="heading">{kindOf(request)}</Text>
        </Row>
        <Text strong>{from === to ? formatDay(from) : formatDateRange(request)}</Text>
        {particulars !== null && <Text strong>{particulars}</Text>}
        {reason !== null && <Text selectable>{reason}</Text>}
      </Stack>
      {status !== 'draft' && <Panel requestId={id} />}
      <Attachments requestId={id} files={request.attachments} />
    </Stack>
  );
}
