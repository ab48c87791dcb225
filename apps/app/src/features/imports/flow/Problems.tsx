import { severityLabels, type ImportProblem, type ImportRequest } from '@cloud-hr/contract/imports';
import { Card, Chip, Divider, Row, Stack, Text } from '#ui';
import { text } from './text';
import { useReport } from './useReport';

function Problem({ severity, column, message, count, examples }: ImportProblem) {
  const places = examples.map(({ row, value }) => (value ? `${row} (“${value}”)` : row)).join(', ');
  return (
    <Stack gap={1}>
      <Row wrap>
        <Chip label={severityLabels[severity]} tone={severity === 'error' ? 'danger' : 'warning'} />
        {column ? <Text strong>{column}</Text> : null}
      </Row>
      <Text>{message}</Text>
      {examples.length > 0 && (
        <Text variant="small" color="muted" selectable>
          {text.inRows(places, count - examples.length)}
        </Text>
      )}
    </Stack>
  );
}

export function Problems({ problems, request }: { problems: ImportProblem[]; request: ImportRequest }) {
  const download = useReport(request, 'problems', text.downloadProblems);
  if (problems.length === 0) return null;
  const hint = problems.some(({ severity }) => severity === 'error') ? text.fixHint : text.warningsHint;
  return (
    <Card title={text.problems} subtitle={hint} action={download}>
      {problems.map((problem, n) => (
        <Stack key={n} gap={3}>
          <Divider />
          <Problem {...problem} />
        </Stack>
      ))}
    </Card>
  );
}
