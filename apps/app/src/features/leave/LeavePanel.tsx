import type { LeaveRequest } from '@cloud-hr/contract/leave';
import { requestStatusLabels, requestSubjectLabels } from '@cloud-hr/contract/requests';
import { dayPartLabels, formatLeaveDays } from '@cloud-hr/rules/leave';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatDate, formatDateRange } from '@cloud-hr/rules/time';
import { api, useRead } from '#data';
import { Facts, Loaded, Stack, Text, type Fact } from '#ui';
import { text } from './text';

function OthersAway({ items, total }: NonNullable<LeaveRequest['othersAway']>) {
  if (total === 0) return <Text>{text.nobody}</Text>;
  return (
    <Stack gap={1}>
      {items.map((away) => (
        <Stack key={away.requestId} gap={0}>
          <Text strong color="warning">
            {away.employee.fullName}
          </Text>
          <Text variant="small" color="muted">
            {joinWordings([
              requestSubjectLabels[away.subject],
              formatDateRange(away),
              away.status === 'pending' && requestStatusLabels.pending,
            ])}
          </Text>
        </Stack>
      ))}
      {total > items.length && <Text color="muted">{text.andMore(total - items.length)}</Text>}
    </Stack>
  );
}

export function LeavePanel({ requestId: id }: { requestId: string }) {
  return (
    <Loaded query={useRead(api.leave.get, { id })}>
      {({ status, halfDays, balances, othersAway }) => (
        <Facts
          facts={[
            ...halfDays.map(({ date, part }): Fact => [formatDate(date), dayPartLabels[part]]),
            ...balances.map(({ year, charged, remaining }): Fact => [
              text.balanceOf(year),
              status === 'pending' ? text.ifApproved(remaining, remaining - charged) : formatLeaveDays(remaining),
            ]),
            othersAway && [text.alsoAway, <OthersAway {...othersAway} />],
          ]}
        />
      )}
    </Loaded>
  );
}
