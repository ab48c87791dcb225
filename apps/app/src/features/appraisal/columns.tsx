import {
  appraisalKindLabels,
  appraisalLabels,
  appraisalStatusLabels,
  cycleLabels,
  type AppraisalRow,
} from '@cloud-hr/contract/appraisal';
import { formatScore } from '@cloud-hr/rules/appraisal';
import type { Wording } from '@cloud-hr/rules/text';
import { peopleText, personColumns } from '#features/people';
import { type Column, commonText, NO_VALUE, Text } from '#ui';
import { stageOf } from './standing';
import { text } from './text';

type Columns = Column<AppraisalRow>[];

export const employeeColumns: Columns = [
  ...personColumns<AppraisalRow>(({ employee }) => employee, 'fullName'),
  { title: peopleText.unit, value: ({ employee }) => employee.orgUnitName, hidden: true },
];

export const periodColumn: Column<AppraisalRow> = {
  title: cycleLabels.period,
  value: ({ period }) => period,
  width: 1.5,
};

export const raterColumn: Column<AppraisalRow> = {
  title: appraisalLabels.raterName,
  value: ({ raterName }) => raterName,
  detail: ({ raterConcern }) => (raterConcern && raterConcern !== 'missing' ? text.raterConcern[raterConcern] : null),
  width: 1.6,
};

function Score({
  score,
  was,
  otherwise = NO_VALUE,
}: {
  score: number | null;
  was?: number | null;
  otherwise?: Wording;
}) {
  return (
    <>
      <Text strong={score !== null} align="right">
        {score === null ? otherwise : formatScore(score)}
      </Text>
      {was ? (
        <Text variant="small" color="muted">
          {text.adjustedFrom(formatScore(was))}
        </Text>
      ) : null}
    </>
  );
}

export const resultColumns = (readerId: string | null, areOwn = false): Columns => [
  {
    title: appraisalKindLabels.self,
    value: ({ selfScore, selfStatus }) =>
      selfScore === null ? selfStatus && appraisalStatusLabels[selfStatus] : selfScore,
    render: ({ selfScore, selfStatus }) => (
      <Score score={selfScore} otherwise={selfStatus ? appraisalStatusLabels[selfStatus] : undefined} />
    ),
    kind: 'number',
    width: 1.3,
    onPhone: areOwn ? undefined : 'hidden',
    keepsInTable: readerId === null,
  },
  { title: appraisalLabels.autoScore, value: ({ autoScore }) => autoScore, kind: 'number', hidden: true },
  { title: appraisalLabels.adjustedScore, value: ({ adjustedScore }) => adjustedScore, kind: 'number', hidden: true },
  { title: appraisalLabels.adjustReason, value: ({ adjustReason }) => adjustReason, hidden: true },
  {
    title: text.score,
    value: ({ score }) => score,
    render: ({ score, autoScore, adjustedScore }) => <Score score={score} was={adjustedScore && autoScore} />,
    kind: 'number',
    sort: 'score',
  },
  {
    title: commonText.status,
    value: (row) => stageOf(row, readerId).label,
    tone: (row) => stageOf(row, readerId).tone,
    width: 1.5,
    onPhone: 'aside',
  },
];
