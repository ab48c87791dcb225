import { runLabels, totalLabels } from '@cloud-hr/contract/payroll';
import { formatRupiah, groupDigits } from '@cloud-hr/rules/money';
import { formatDate } from '@cloud-hr/rules/time';
import { api, useCompany, useRead } from '#data';
import { Button, Facts, Loaded, Row, Stack } from '#ui';
import { text } from './text';

export function LockRequestPanel({ requestId }: { requestId: string }) {
  const { can } = useCompany();
  return (
    <Loaded query={useRead(api.payroll.getLockRequest, { id: requestId })}>
      {({ id, payDate, totals }) => (
        <Stack>
          <Facts
            facts={[
              [runLabels.payDate, formatDate(payDate)],
              totals && [totalLabels.people, groupDigits(totals.people)],
              totals && [totalLabels.net, formatRupiah(totals.net)],
              totals && [totalLabels.pph21, formatRupiah(totals.pph21)],
              totals && [totalLabels.employerCost, formatRupiah(totals.employerCost)],
            ]}
          />
          {can('payroll.read') && (
            <Row>
              <Button label={text.openRun} href={`/payroll/${id}`} />
            </Row>
          )}
        </Stack>
      )}
    </Loaded>
  );
}
