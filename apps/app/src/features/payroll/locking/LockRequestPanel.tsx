import { api, useCompany, useRead } from '#data';
import { Button, Loaded, Row, Stack } from '#ui';
import { RunSummary } from './RunSummary';
import { RunWarnings } from './RunWarnings';
import { text } from './text';

export function LockRequestPanel({ requestId }: { requestId: string }) {
  const { can } = useCompany();
  return (
    <Loaded query={useRead(api.payroll.getLockRequest, { id: requestId })}>
      {(run) => (
        <Stack>
          <RunSummary {...run} />
          <RunWarnings {...run} />
          {can('payroll.read') && (
            <Row>
              <Button label={text.openRun} href={`/payroll/${run.id}`} />
            </Row>
          )}
        </Stack>
      )}
    </Loaded>
  );
}
