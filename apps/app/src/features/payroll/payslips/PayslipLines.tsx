import type { PayslipLine } from '@cloud-hr/contract/payroll';
import { sumBy } from '@cloud-hr/rules/lists';
import { formatRupiah, type Rupiah } from '@cloud-hr/rules/money';
import type { Wording } from '@cloud-hr/rules/text';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import {
  Button,
  Card,
  commonText,
  Divider,
  Icon,
  radius,
  Row,
  space,
  Stack,
  Text,
  Touchable,
  TOUCH_SIZE,
  useColors,
  type Action,
} from '#ui';
import { text } from './text';

export type LineAction = (line: PayslipLine) => Action | false;

function AmountRow({ label, amount, strong }: { label: Wording; amount: Rupiah; strong?: boolean }) {
  return (
    <Row gap={4} align="flex-start">
      <Stack grow>
        <Text strong={strong}>{label}</Text>
      </Stack>
      <Stack>
        <Text strong={strong}>{formatRupiah(amount)}</Text>
      </Stack>
    </Row>
  );
}

function Line({ line, action }: { line: PayslipLine; action?: Action | false }) {
  const [isOpen, setOpen] = useState(false);
  const { ground } = useColors();
  return (
    <Stack gap={0}>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={{ borderRadius: radius.control, marginHorizontal: -space(2), paddingHorizontal: space(2) }}
      >
        <Row style={{ minHeight: TOUCH_SIZE, paddingVertical: space(1) }}>
          <Stack grow>
            <AmountRow label={line.name} amount={line.amount} />
          </Stack>
          <Icon icon={isOpen ? ChevronUp : ChevronDown} size={space(4)} />
        </Row>
      </Touchable>
      {isOpen && (
        <Stack
          gap={1}
          padding={3}
          style={{ backgroundColor: ground, borderRadius: radius.control, marginVertical: space(1) }}
        >
          {line.steps.map((step, n) => (
            <Text key={n} variant="small" selectable>
              {step}
            </Text>
          ))}
          {line.source ? (
            <Text variant="small" color="muted">
              {text.source(line.source)}
            </Text>
          ) : null}
          {action && (
            <Row>
              <Button {...action} />
            </Row>
          )}
        </Stack>
      )}
    </Stack>
  );
}

interface PayslipLinesProps {
  title: Wording;
  subtitle?: Wording;
  lines: PayslipLine[];
  actionFor?: LineAction;
}

export function PayslipLines({ lines, actionFor, ...heading }: PayslipLinesProps) {
  if (lines.length === 0) return null;
  return (
    <Card {...heading} gap={1}>
      <Stack gap={0}>
        {lines.map((line, n) => (
          <Line key={line.componentId + n} line={line} action={actionFor?.(line)} />
        ))}
      </Stack>
      {lines.length > 1 && (
        <>
          <Divider />
          <Stack style={{ paddingTop: space(2), paddingRight: space(6) }}>
            <AmountRow strong label={commonText.total} amount={sumBy(lines, ({ amount }) => amount)} />
          </Stack>
        </>
      )}
    </Card>
  );
}
