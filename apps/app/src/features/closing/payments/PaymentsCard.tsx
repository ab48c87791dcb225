import type { MonthPayments, PaymentFile } from '@cloud-hr/contract/closing';
import { groupBy, sumBy, unique } from '@cloud-hr/rules/lists';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatDate } from '@cloud-hr/rules/time';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { Button, IconButton, ListRow, Notice, Row, Stack, Text } from '#ui';
import { amountRow, Reconciliation } from '../Reconciliation';
import { NewFileDialog } from './NewFileDialog';
import { text } from './text';
import { useFileDownload } from './useFileDownload';

function FileRow({ file }: { file: PaymentFile }) {
  const downloadOf = useFileDownload();
  const stands = file.payments > 0;
  return (
    <Row>
      <Stack grow>
        <ListRow
          icon={Landmark}
          tone={stands ? 'accent' : 'neutral'}
          title={text.fileName(file)}
          detail={
            stands
              ? joinWordings([text.controlTotals(file), file.downloaded ? text.downloaded : text.notDownloaded])
              : text.withdrawn
          }
          href={`/closing/payment-files/${file.id}`}
        />
      </Stack>
      {stands && <IconButton {...downloadOf(file)} />}
    </Row>
  );
}

/** Someone who is left out of several runs' files for one reason is named once. */
function byPerson(differences: MonthPayments['differences']) {
  const groups = groupBy(differences, ({ employeeId, reason }) => employeeId + reason.en);
  return [...groups.values()].flatMap((group) =>
    group.slice(0, 1).map((first) => ({
      ...first,
      amount: sumBy(group, ({ amount }) => amount),
      fixAt: `/employees/${first.employeeId}?tab=bank`,
    })),
  );
}

export function PaymentsCard({ payments }: { payments: MonthPayments }) {
  const [isMaking, setMaking] = useState(false);
  const { files, differences } = payments;
  const runs = payments.runs.filter((run) => run.locked);
  const [net, inFiles] = [sumBy(runs, (run) => run.net), sumBy(files, (file) => file.total)];
  const changedAccounts = sumBy(files, (file) => file.changedAccounts);
  return (
    <Reconciliation
      title={text.title}
      due={text.due(
        joinWordings(
          unique(runs.map((run) => run.payDate))
            .sort()
            .map(formatDate),
          ', ',
        ),
      )}
      parts={runs.length > 1 ? runs.map((run) => amountRow(run.name, run.net)) : []}
      ours={[text.net, net]}
      theirs={inFiles === 0 && net > 0 ? null : [text.inFiles, inFiles]}
      differences={byPerson(differences)}
      remark={differences.length > 0 && (inFiles === 0 ? text.notTransferable : text.leftOut)}
    >
      {changedAccounts > 0 && <Notice tone="warning">{text.changedAccounts(changedAccounts)}</Notice>}
      {files.map((file) => (
        <FileRow key={file.id} file={file} />
      ))}
      {runs.some((run) => run.unpaid > 0) && (
        <Button variant="primary" label={text.make} onPress={() => setMaking(true)} />
      )}
      <Text variant="small" color="muted">
        {text.untried}
      </Text>
      {isMaking && <NewFileDialog payments={payments} onClose={() => setMaking(false)} />}
    </Reconciliation>
  );
}
