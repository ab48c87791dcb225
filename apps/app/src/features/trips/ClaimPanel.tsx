import { joinWordings } from '@cloud-hr/rules/text';
import { formatDate } from '@cloud-hr/rules/time';
import { api, useRead } from '#data';
import { Chip, Loaded, Stack } from '#ui';
import { AmountLine, Reckoning } from './Reckoning';
import { text } from './text';

export function ClaimPanel({ requestId: id }: { requestId: string }) {
  return (
    <Loaded query={useRead(api.trips.getClaim, { id })}>
      {(claim) => (
        <Stack gap={2}>
          {claim.receipts.map(({ date, description, amount, fileId }, n) => (
            <AmountLine
              key={n}
              label={description}
              detail={joinWordings([formatDate(date), !fileId && text.noProof])}
              amount={amount}
            />
          ))}
          <Reckoning {...claim} />
          {claim.paidPeriod !== null && <Chip tone="success" label={text.paidIn(claim.paidPeriod)} />}
        </Stack>
      )}
    </Loaded>
  );
}
