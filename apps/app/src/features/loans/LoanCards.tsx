import { loanEntryLabels, loanLabels as labels, type LoanDetail } from '@cloud-hr/contract/loans';
import { formatRupiah } from '@cloud-hr/rules/money';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatDate, formatPeriod } from '@cloud-hr/rules/time';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { api, useAction, useCompany } from '#data';
import { Card, commonText, FigureTable, IconButton, ListRow, ProgressBar, Row, Stack, Text } from '#ui';
import { text } from './text';

export function BalanceCard({ loan: { remaining, principal, installment, grantedOn, status } }: { loan: LoanDetail }) {
  const repaid = text.repaidOf(principal - remaining, principal);
  return (
    <Card>
      <Stack gap={0}>
        <Text color="muted">{labels.remaining}</Text>
        <Text variant="display">{formatRupiah(remaining)}</Text>
      </Stack>
      {status !== 'moved' && (
        <Stack gap={1}>
          <ProgressBar label={repaid} value={principal - remaining} max={principal} />
          <Text variant="small" color="muted">
            {repaid}
          </Text>
        </Stack>
      )}
      <FigureTable
        rows={[
          { cells: [labels.installment, formatRupiah(installment)] },
          { cells: [labels.grantedOn, formatDate(grantedOn)] },
        ]}
      />
    </Card>
  );
}

export function LedgerCard({ loan }: { loan: LoanDetail }) {
  const canManage = useCompany().can('payroll.manage');
  const reverse = useAction(api.loans.reverseEntry, { done: commonText.saved });
  return (
    <Card title={text.ledger} gap={1}>
      {[...loan.ledger].reverse().map(({ id, kind, date, period, note, amount, remaining, reversible }) => (
        <ListRow
          key={id}
          title={loanEntryLabels[kind]}
          detail={joinWordings([period ? formatPeriod(period) : formatDate(date), note])}
          aside={
            <Row>
              {reversible && canManage && (
                <IconButton
                  icon={Undo2}
                  label={text.reverse.action}
                  onPress={() => reverse.run({ id: loan.id, entryId: id }, text.reverse)}
                />
              )}
              <Stack gap={0} align="flex-end">
                <Text strong>{formatRupiah(amount)}</Text>
                <Text variant="small" color="muted">
                  {text.leaves(remaining)}
                </Text>
              </Stack>
            </Row>
          }
        />
      ))}
    </Card>
  );
}

export function ScheduleCard({ loan: { schedule } }: { loan: LoanDetail }) {
  if (schedule.length === 0) return null;
  return (
    <Card title={text.schedule} subtitle={text.scheduleHint}>
      <FigureTable
        headings={[text.payFor, commonText.amount]}
        rows={schedule.map(({ period, amount }) => ({ cells: [formatPeriod(period), formatRupiah(amount)] }))}
      />
    </Card>
  );
}
