import type { LeaveBalance, LedgerEntry } from '@cloud-hr/contract/leave';
import { leaveEntryKindLabels } from '@cloud-hr/rules/leave';
import { keysOf } from '@cloud-hr/rules/lists';
import { formatDecimal } from '@cloud-hr/rules/money';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatDate } from '@cloud-hr/rules/time';
import { useState } from 'react';
import { useCompany } from '#data';
import { pathOfRequest } from '#features/requests';
import { Card, Divider, ListRow, Notice, ProgressBar, Row, space, Stack, Text } from '#ui';
import { AdjustmentDialog } from './AdjustmentDialog';
import { figuresOf } from './figuresOf';
import { text } from './text';

function LedgerRow({ kind, date, days, note, authorName, requestId, isRecount }: LedgerEntry & { isRecount: boolean }) {
  const amount = (
    // A line with no request has no chevron, and its figure must still stand in the column.
    <Stack style={!requestId && { marginRight: space(7.5) }}>
      <Text strong color={days > 0 ? 'success' : 'ink'}>
        {joinWordings([days < 0 ? '−' : '+', formatDecimal(Math.abs(days))], '')}
      </Text>
    </Stack>
  );
  return (
    <ListRow
      title={isRecount ? text.recounted : leaveEntryKindLabels[kind]}
      detail={joinWordings([formatDate(date), note, authorName])}
      aside={amount}
      href={requestId ? pathOfRequest(requestId) : undefined}
    />
  );
}

function Ledger({ entries }: Pick<LeaveBalance, 'entries'>) {
  const isTakenAgain = ({ kind, requestId }: LedgerEntry, place: number) =>
    kind === 'reversed' &&
    entries.slice(place).some((later) => later.kind === 'taken' && later.requestId === requestId);
  return (
    <Stack gap={0}>
      {entries.map(
        (entry, n) => entry.days !== 0 && <LedgerRow key={n} {...entry} isRecount={isTakenAgain(entry, n)} />,
      )}
    </Stack>
  );
}

function YearEndNotice({ lostAtYearEnd: lost, available }: LeaveBalance) {
  const { today } = useCompany();
  if (!lost) return null;
  const coming = joinWordings(
    [text.lapsing(lost), available > lost.days && text.restCarries(available - lost.days)],
    ' ',
  );
  return <Notice tone="warning">{lost.lastDay < today ? text.lapsed(lost) : coming}</Notice>;
}

export function BalanceCard({ employeeId, balance }: { employeeId: string; balance: LeaveBalance }) {
  const [isAdjusting, setAdjusting] = useState(false);
  const { name, usableFrom, expiring, entries } = balance;
  const { can, today } = useCompany();
  const figures = figuresOf(balance, today);
  const remaining = figures.available + figures.pending;
  return (
    <Card title={name} action={can('requests.manage') && { label: text.adjust, onPress: () => setAdjusting(true) }}>
      {entries.length === 0 ? (
        <Text color="muted">{usableFrom ? text.usableFrom(usableFrom) : text.noEntries}</Text>
      ) : (
        <>
          <Text variant="display">{text.daysLeft(remaining)}</Text>
          <ProgressBar label={text.remaining} value={remaining} max={figures.quota} />
          <Row wrap justify="space-between">
            {keysOf(figures).map(
              (figure) =>
                figures[figure] !== null && (
                  <Stack key={figure} gap={0}>
                    <Text variant="small" color="muted">
                      {text.figures[figure]}
                    </Text>
                    <Text variant="heading">{formatDecimal(figures[figure])}</Text>
                  </Stack>
                ),
            )}
          </Row>
          {usableFrom !== null && <Notice>{text.usableFrom(usableFrom)}</Notice>}
          {expiring && <Notice tone="warning">{text.expiring(expiring)}</Notice>}
          <YearEndNotice {...balance} />
          <Divider />
          <Ledger entries={entries} />
        </>
      )}
      {isAdjusting && (
        <AdjustmentDialog employeeId={employeeId} balance={balance} onClose={() => setAdjusting(false)} />
      )}
    </Card>
  );
}
