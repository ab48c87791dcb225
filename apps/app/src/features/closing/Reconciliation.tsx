import type { NamedDifference } from '@cloud-hr/contract/tax';
import { formatRupiah, type Rupiah } from '@cloud-hr/rules/money';
import type { Wording } from '@cloud-hr/rules/text';
import { useState, type ReactNode } from 'react';
import { Button, Card, Chip, FigureTable, ListRow, Row, Stack, Text, type FigureRow, type Tone } from '#ui';
import { text } from './text';

const [NAMES_AT_FIRST, NAMES_AT_A_TIME] = [5, 50];

export const amountRow = (label: Wording, amount: Rupiah): FigureRow => ({ cells: [label, formatRupiah(amount)] });

type Difference = NamedDifference & { fixAt?: string };

function Names({ differences }: { differences: Difference[] }) {
  const [count, setCount] = useState(NAMES_AT_FIRST);
  if (differences.length === 0) return null;
  return (
    <Stack gap={0}>
      {differences.slice(0, count).map(({ employeeId, name, reason, amount, fixAt }, n) => (
        <ListRow
          key={n}
          title={name}
          detail={reason}
          aside={<Text>{formatRupiah(amount)}</Text>}
          href={fixAt ?? `/employees/${employeeId}?tab=tax`}
        />
      ))}
      {differences.length > count && (
        <Button
          variant="plain"
          label={text.showMore(differences.length - count)}
          onPress={() => setCount(count + NAMES_AT_A_TIME)}
        />
      )}
    </Stack>
  );
}

function verdictOf(difference: Rupiah | null, differences: Difference[]): { label: Wording; tone: Tone } {
  if (difference === null) return { label: text.toDo, tone: 'neutral' };
  if (difference !== 0) return { label: text.differs(Math.abs(difference)), tone: 'warning' };
  return differences.length > 0 ? { label: text.toCheck, tone: 'warning' } : { label: text.agrees, tone: 'success' };
}

interface ReconciliationProps {
  title: Wording;
  due?: Wording | null;
  /** What the payroll's figure is made of. */
  parts?: FigureRow[];
  ours: [Wording, Rupiah];
  /** Null while there is nothing to compare with. */
  theirs: [Wording, Rupiah] | null;
  differences: Difference[];
  /** Introduces the names. */
  remark?: Wording | false;
  children: ReactNode;
}

/** A figure from the payslips against the one that leaves the company, with any difference by name. */
export function Reconciliation({
  title,
  due,
  parts = [],
  ours,
  theirs,
  differences,
  remark,
  children,
}: ReconciliationProps) {
  const difference = theirs && ours[1] - theirs[1];
  return (
    <Card>
      <Stack gap={0}>
        <Row wrap justify="space-between">
          <Text variant="heading" headingLevel={2}>
            {title}
          </Text>
          <Chip {...verdictOf(difference, differences)} />
        </Row>
        {due ? (
          <Text variant="small" color="muted">
            {due}
          </Text>
        ) : null}
      </Stack>
      <FigureTable
        rows={[
          ...parts.map((part): FigureRow => ({ ...part, color: 'muted' })),
          { ...amountRow(...ours), strong: true },
          theirs !== null && { ...amountRow(...theirs), strong: true },
          Boolean(difference) && { ...amountRow(text.difference, difference ?? 0), strong: true, color: 'warning' },
        ]}
      />
      {remark ? (
        <Text variant="small" color="muted">
          {remark}
        </Text>
      ) : null}
      <Names differences={differences} />
      {children}
    </Card>
  );
}
