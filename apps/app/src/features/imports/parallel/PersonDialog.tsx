import type { ComparedLine, ComparedPerson } from '@cloud-hr/contract/imports';
import { formatRupiah } from '@cloud-hr/rules/money';
import { joinWordings } from '@cloud-hr/rules/text';
import { Card, Dialog, FigureTable, Notice, Section, Stack, Text } from '#ui';
import { formatGap } from './gap';
import { text } from './text';

function Difference(line: ComparedLine) {
  const { label, theirs, ours, workings } = line;
  return (
    <Card title={label} gap={2} padding={3}>
      <FigureTable
        rows={[
          { cells: [text.theirs, theirs === null ? text.notInFile : formatRupiah(theirs)] },
          { cells: [text.ours, formatRupiah(ours)] },
          theirs !== null && { cells: [text.difference, formatGap(line)], strong: true, color: 'warning' },
        ]}
      />
      {workings.map(({ name, steps, source }, n) => (
        <Stack key={n} gap={1}>
          {workings.length > 1 && (
            <Text variant="small" strong>
              {name}
            </Text>
          )}
          <Text variant="small">{joinWordings(steps, '\n')}</Text>
          {source ? (
            <Text variant="small" color="muted">
              {source}
            </Text>
          ) : null}
        </Stack>
      ))}
      {ours === 0 && workings.length === 0 && <Text variant="small">{text.noLine}</Text>}
    </Card>
  );
}

export function PersonDialog({ person, onClose }: { person: ComparedPerson; onClose(): void }) {
  const { fullName, number, verdict, lines, remarks } = person;
  const explained = verdict === 'onlyTheirs' ? [] : lines.filter(({ differs, theirs }) => differs || theirs === null);
  const matching = lines.filter(({ differs, theirs }) => !differs && theirs !== null);
  return (
    <Dialog title={joinWordings([fullName, number])} onClose={onClose}>
      {verdict === 'onlyTheirs' && <Notice tone="warning">{text.notPaidHere}</Notice>}
      {remarks.map((remark) => (
        <Notice key={remark.en} tone="warning">
          {remark}
        </Notice>
      ))}
      {explained.map((line, n) => (
        <Difference key={n} {...line} />
      ))}
      {matching.length > 0 && (
        <Section title={text.matching} gap={1}>
          <FigureTable rows={matching.map(({ label, ours }) => ({ cells: [label, formatRupiah(ours)] }))} />
        </Section>
      )}
    </Dialog>
  );
}
