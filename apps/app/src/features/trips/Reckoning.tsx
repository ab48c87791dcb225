import { formatRupiah, type Rupiah } from '@cloud-hr/rules/money';
import type { Wording } from '@cloud-hr/rules/text';
import { Divider, Row, Stack, Text } from '#ui';
import { text } from './text';

export function AmountLine({
  label,
  detail,
  amount,
  strong,
}: {
  label: Wording;
  detail?: Wording;
  amount: Rupiah;
  strong?: boolean;
}) {
  return (
    <Row align="flex-start">
      <Stack grow gap={0}>
        <Text strong={strong}>{label}</Text>
        {detail !== undefined && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </Stack>
      <Text strong={strong}>{formatRupiah(amount)}</Text>
    </Row>
  );
}

/** Closes a list of receipts with who owes whom. */
export function Reckoning({ spent, perDiem, advance }: Record<'spent' | 'perDiem' | 'advance', Rupiah>) {
  const owed = spent + perDiem - advance;
  return (
    <>
      {perDiem > 0 && <AmountLine label={text.perDiem} amount={perDiem} />}
      {advance > 0 && <AmountLine label={text.advance} amount={-advance} />}
      <Divider />
      <AmountLine strong label={owed < 0 ? text.owedByEmployee : text.owedToEmployee} amount={Math.abs(owed)} />
    </>
  );
}
