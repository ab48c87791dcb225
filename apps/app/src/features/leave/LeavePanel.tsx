import type { LeaveRequest } from '@cloud-hr/contract/leave';
import { requestSubjectLabels } from '@cloud-hr/contract/requests';
import { dayPartLabels } from '@cloud-hr/rules/leave';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatDate, formatDateRange } from '@cloud-hr/rules/time';
import { api, useRead } from '#data';
import { Facts, Loaded, Notice, Text, type Fact } from '#ui';
import { text } from './text';

function OthersAway({ items, total }: NonNullable<LeaveRequest['othersAway']>) {
  if (total === 0) return <Text color="muted">{text.nobodyElse}</Text>;
  const lines = items.map((away) =>
    text.awayLine(
      away.employee.fullName,
      joinWordings([requestSubjectLabels[away.subject], formatDateRange(away)], ' '),
      away.status === 'pending',
    ),
  );
  return (
    <Notice tone="warning" title={text.alsoAway(total)}>
      {joinWordings([...lines, total > items.length && text.andMore(total - items.length)], '\n')}
    </Notice>
  );
}

/** The balance and the colleagues matter to a decision, so they go once it is made. */
function Particulars({ status, halfDays, balances, othersAway }: LeaveRequest) {
  const isPending = status === 'pending';
  const facts = [
    ...halfDays.map(({ date, part }): Fact => [formatDate(date), dayPartLabels[part]]),
    ...(isPending ? balances : []).map(({ year, charged, remaining }): Fact => [
      text.balanceOf(year),
      text.ifApproved(remaining, remaining - charged),
    ]),
  ];
  return (
    <>
      {facts.length > 0 && <Facts facts={facts} />}
      {isPending && othersAway && <OthersAway {...othersAway} />}
    </>
  );
}

export function LeavePanel({ requestId: id }: { requestId: string }) {
  return <Loaded query={useRead(api.leave.get, { id })}>{(request) => <Particulars {...request} />}</Loaded>;
}
