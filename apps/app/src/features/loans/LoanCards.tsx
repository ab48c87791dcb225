import { loanEntryLabels, loanLabels as labels, loanStatusLabels, type LoanDetail } from '@cloud-hr/contract/loans';
import { sumBy } from '@cloud-hr/rules/lists';
import { formatRupiah, type Rupiah } from '@cloud-hr/rules/money';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatDate, formatPeriod } from '@cloud-hr/rules/time';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { api, useAction, useCompany } from '#data';
import { Card, Chip, commonText, FigureTable, IconButton, ListRow, ProgressBar, Row, Stack, Text } from '#ui';
import { statusTones } from './statusTones';
import { text } from './text';

const MONTHS_LISTED = 12;

export function BalanceCard({
  loan: { remaining, principal, installment, grantedOn, status, schedule },
}: {
  loan: LoanDetail;
}) {
  const last = schedule.at(-1);
  const repaid = text.repaidOf(principal - remaining, principal);
  return (
    <Card>
      <Stack gap={0}>
        <Row justify="space-between">
          <Text color="muted">{labels.remaining}</Text>
          <Chip label={loanStatusLabels[status]} tone={statusTones[status]} />
        </Row>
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
          last?.remaining === 0 && { cells: [text.lastInstalment, formatPeriod(last.period)] },
        ]}
      />
    </Card>
  );
}

const reversing = (repaid: Rupiah) => ({
  title: text.reverseQuestion,
  body: text.reverseEffect(repaid),
  action: text.reverse,
});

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
                  label={text.reverse}
                  onPress={() => reverse.run({ id: loan.id, entryId: id }, reversing(-amount))}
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
  const later = schedule.slice(MONTHS_LISTED);
  return (
    <Card title={text.schedule} subtitle={text.scheduleHint}>
      <FigureTable
        headings={[text.payFor, commonText.amount]}
        rows={[
          ...schedule
            .slice(0, MONTHS_LISTED)
            .map(({ period, amount }) => ({ cells: [formatPeriod(period), formatRupiah(amount)] })),
          later.length > 0 && {
            cells: [text.laterInstalments(later.length), formatRupiah(sumBy(later, ({ amount }) => amount))],
            color: 'muted',
          },
        ]}
      />
    </Card>
  );
}
