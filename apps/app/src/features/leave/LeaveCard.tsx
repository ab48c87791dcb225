import { joinWordings } from '@cloud-hr/rules/text';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState } from 'react';
import { api, useCompany, useRead } from '#data';
import { Card, ListRow, Text } from '#ui';
import { firstScreenText as text } from './firstScreenText';
import { LeaveDialog } from './onDemand';

export function LeaveCard() {
  const [balance] = useRead(api.leave.balances, useCompany().can('profile.own') ? {} : null).data ?? [];
  const [isAsking, setAsking] = useState(false);
  if (!balance) return null;
  const { name, remaining, pending, expiring, lostAtYearEnd, usableFrom } = balance;
  const warning = expiring ? text.expiring(expiring) : lostAtYearEnd && text.lapsing(lostAtYearEnd);
  const note = warning ?? (usableFrom && text.usableFrom(usableFrom));
  return (
    <Card gap={1} title={text.balance} action={{ label: text.request, onPress: () => setAsking(true) }}>
      <ListRow
        icon={TreePalm}
        title={text.daysLeft(remaining)}
        detail={joinWordings([name, pending > 0 && text.daysPending(pending)])}
        href="/leave"
      />
      {note ? (
        <Text variant="small" color={warning ? 'warning' : 'muted'}>
          {note}
        </Text>
      ) : null}
      {isAsking && <LeaveDialog onClose={() => setAsking(false)} />}
    </Card>
  );
}
