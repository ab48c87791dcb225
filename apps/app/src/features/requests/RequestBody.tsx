import type { StoredFile } from '@cloud-hr/contract/files';
import { requestSubjectLabels, type RequestSummary } from '@cloud-hr/contract/requests';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatDateRange, formatDay } from '@cloud-hr/rules/time';
import { Icon, Row, Stack, Text } from '#ui';
import { Attachments } from './Attachments';
import { subjectIcons } from './looks';
import { panels } from './panels';

/** What was asked, with everything that its approver needs beside it. */
export function RequestBody({ request }: { request: RequestSummary & { attachments: StoredFile[] } }) {
  const { id, subject, status, title, reason, from, to } = request;
  const Panel = status !== 'draft' && panels[subject];
  return (
    <Stack gap={3}>
      <Stack gap={1}>
        <Text variant="heading">{title}</Text>
        <Row>
          <Icon icon={subjectIcons[subject]} size={16} />
          <Text color="muted">
            {joinWordings([requestSubjectLabels[subject], from === to ? formatDay(from) : formatDateRange(request)])}
          </Text>
        </Row>
        {reason !== null && <Text selectable>{reason}</Text>}
      </Stack>
      {Panel && <Panel requestId={id} />}
      <Attachments requestId={id} files={request.attachments} />
    </Stack>
  );
}
