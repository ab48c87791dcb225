import {
  appraisalKindLabels,
  appraisalLabels,
  appraisalStatusLabels,
  cycleLabels,
  type AppraisalRow,
} from '@cloud-hr/contract/appraisal';
import { formatScore } from '@cloud-hr/rules/appraisal';
import { peopleText, personColumns } from '#features/people';
import { commonText, type Column } from '#ui';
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
  detail: ({ raterConcern }) => raterConcern && text.raterConcern[raterConcern],
  width: 1.6,
};

export const resultColumns = (readerId: string | null): Columns => [
  {
    title: appraisalKindLabels.self,
    value: ({ selfScore, selfStatus }) =>
      selfScore === null ? selfStatus && appraisalStatusLabels[selfStatus] : selfScore,
    kind: 'number',
    width: 1.3,
  },
  { title: appraisalLabels.autoScore, value: ({ autoScore }) => autoScore, kind: 'number', hidden: true },
  { title: appraisalLabels.adjustedScore, value: ({ adjustedScore }) => adjustedScore, kind: 'number', hidden: true },
  { title: appraisalLabels.adjustReason, value: ({ adjustReason }) => adjustReason, hidden: true },
  {
    title: text.score,
    value: ({ score }) => score,
    detail: ({ autoScore, adjustedScore }) =>
      autoScore && adjustedScore ? text.adjustedFrom(formatScore(autoScore)) : null,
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
