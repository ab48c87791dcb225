import {
  reportLabels,
  rowOutcomeLabels,
  rowOutcomes,
  type ImportPreview,
  type ImportRequest,
  type PreviewRow,
  type RowOutcome,
} from '@cloud-hr/contract/imports';
import { groupDigits } from '@cloud-hr/rules/money';
import { joinWordings, type Phrase } from '@cloud-hr/rules/text';
import { Card, Divider, Row, space, Stack, Tabs, Text, useIsWide, useTabs } from '#ui';
import { text } from './text';
import { useReport } from './useReport';

/** A wide screen runs them on, to show many rows at once. A phone gives each a line. */
function Change({ field, from, to }: PreviewRow['changes'][number]) {
  const isWide = useIsWide();
  const layout = isWide
    ? ({ maxWidth: '100%' } as const)
    : ({ width: '100%', justifyContent: 'space-between' } as const);
  return (
    <Row gap={1} align="flex-start" style={layout}>
      <Stack style={{ flexShrink: 1 }}>
        <Text variant="small" color="muted">
          {field}
        </Text>
      </Stack>
      <Stack style={{ maxWidth: isWide ? 600 : '65%' }}>
        <Text variant="small" strong align={isWide ? 'left' : 'right'}>
          {joinWordings([from, to], ' → ')}
        </Text>
      </Stack>
    </Row>
  );
}

function Entry({ row, subject, changes }: PreviewRow) {
  return (
    <Stack gap={1}>
      <Row align="flex-start">
        <Stack grow>
          <Text strong>{subject}</Text>
        </Stack>
        <Text variant="small" color="muted">
          {joinWordings([reportLabels.row, String(row)], ' ')}
        </Text>
      </Row>
      <Row wrap gap={0} style={{ columnGap: space(4) }}>
        {changes.map((change, n) => (
          <Change key={n} {...change} />
        ))}
      </Row>
    </Stack>
  );
}

export function PreviewRows({
  preview: { counts, rows, isReady },
  request,
}: {
  preview: ImportPreview;
  request: ImportRequest;
}) {
  const labelOf = (outcome: RowOutcome) =>
    counts[outcome] > 0 && joinWordings([rowOutcomeLabels[outcome], groupDigits(counts[outcome])]);
  const tabs = useTabs(
    Object.fromEntries(rowOutcomes.map((one) => [one, labelOf(one)])) as Record<RowOutcome, Phrase | false>,
  );
  const download = useReport(request, 'changes', text.downloadPreview);
  const shown = rows.filter(({ outcome }) => outcome === tabs.current);
  if (shown.length === 0) return null;
  return (
    <Card title={text.preview} subtitle={isReady ? undefined : text.soundRowsOnly} action={download}>
      <Tabs {...tabs} />
      {shown.map((entry, n) => (
        <Stack key={entry.row} gap={3}>
          {n > 0 && <Divider />}
          <Entry {...entry} />
        </Stack>
      ))}
      {shown.length < counts[tabs.current] && (
        <Text color="muted">{text.firstOf(shown.length, counts[tabs.current])}</Text>
      )}
    </Card>
  );
}
