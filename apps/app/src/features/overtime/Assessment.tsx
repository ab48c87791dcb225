import type { OvertimeAssessment } from '@cloud-hr/contract/overtime';
import { formatRupiah } from '@cloud-hr/rules/money';
import { formatDuration } from '@cloud-hr/rules/time';
import { Facts, Notice, Stack } from '#ui';
import { text } from './text';

/** A request that has been sent has its minutes in its title. */
export function Assessment({
  minutes,
  dayKind,
  estimatedPay,
  warnings,
}: Omit<OvertimeAssessment, 'minutes'> & { minutes?: number }) {
  return (
    <Stack gap={2}>
      <Facts
        facts={[
          minutes !== undefined && [text.counted, formatDuration(minutes)],
          [text.dayKind, dayKind],
          estimatedPay !== null && [text.estimate, text.beforeTax(formatRupiah(estimatedPay))],
        ]}
      />
      {warnings.map((warning) => (
        <Notice key={warning.en} tone="warning">
          {warning}
        </Notice>
      ))}
    </Stack>
  );
}
