import { totalLabels, type Payslip } from '@cloud-hr/contract/payroll';
import { formatRupiah, type Rupiah } from '@cloud-hr/rules/money';
import { slipSectionLabels } from '@cloud-hr/rules/payslip';
import type { Wording } from '@cloud-hr/rules/text';
import { View } from 'react-native';
import { Card, radius, Row, space, Stack, Text, useColors, type Tone } from '#ui';
import { text } from './text';

interface Part {
  label: Wording;
  amount: Rupiah;
  tone?: Tone;
}

const dot = { width: space(2), height: space(2), borderRadius: radius.round };

function PartRow({ label, amount, tone }: Part) {
  const colors = useColors();
  return (
    <Row>
      <Row grow>
        <Text>{label}</Text>
        {tone && amount < 0 && <View style={[dot, { backgroundColor: colors[tone] }]} />}
      </Row>
      <Text>{formatRupiah(amount)}</Text>
    </Row>
  );
}

/** Where the gross pay went. It repeats the figures beside it, so screen readers skip it. */
function Split({ shares }: { shares: [Tone, Rupiah][] }) {
  const colors = useColors();
  return (
    <Row aria-hidden gap={0.5} style={{ marginVertical: space(1) }}>
      {shares.map(
        ([tone, amount]) =>
          amount > 0 && <View key={tone} style={[dot, { flexGrow: amount, backgroundColor: colors[tone] }]} />,
      )}
    </Row>
  );
}

export function NetPayCard({ net, gross, deductions, pph21 }: Payslip) {
  return (
    <Card gap={2}>
      <Stack gap={0}>
        <Text color="muted">{totalLabels.net}</Text>
        <Text variant="display" color={net < 0 ? 'danger' : 'accent'} selectable>
          {formatRupiah(net)}
        </Text>
      </Stack>
      <Split
        shares={[
          ['accent', net],
          ['warning', deductions],
          ['info', pph21],
        ]}
      />
      <PartRow label={slipSectionLabels.earning} amount={gross} />
      {deductions !== 0 && (
        <PartRow
          label={deductions < 0 ? text.deductionsRefund : slipSectionLabels.deduction}
          amount={-deductions}
          tone="warning"
        />
      )}
      <PartRow label={pph21 < 0 ? text.taxRefund : slipSectionLabels.tax} amount={0 - pph21} tone="info" />
    </Card>
  );
}
