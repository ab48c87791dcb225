import type { Assessment } from '@cloud-hr/contract/development';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatDate } from '@cloud-hr/rules/time';
import { useCompany } from '#data';
import type { Heading } from '#features/talent';
import { Card, Chip, ListRow, Notice, Screen, Stack, Text } from '#ui';
import { describeStanding } from '../competencies/levels';
import { LevelScale } from '../competencies/LevelScale';
import { text as competencyText } from '../competencies/text';
import { AssessmentFacts } from './AssessmentFacts';
import { describeResult } from './describe';
import { text } from './text';

export function AssessmentResult({ assessment, heading }: { assessment: Assessment; heading: Heading }) {
  const { type, result, decidedOn, assessor, criteria, scores, note, employee } = assessment;
  const promotion = useCompany().can('employees.manage') && {
    label: text.openPromotion,
    href: `/employees/${employee.id}?tab=history`,
  };
  return (
    <Screen narrow {...heading} status={describeResult(assessment)}>
      {type === 'acting' && result === 'pass' && (
        <Notice tone="success" action={promotion}>
          {text.promotionDrafted}
        </Notice>
      )}
      <AssessmentFacts assessment={assessment} />
      <Card
        title={competencyText.competencies}
        subtitle={decidedOn ? formatDate(decidedOn) : text.awaitsAssessor(assessor.fullName)}
      >
        {criteria.map((criterion) => {
          const levels = { ...criterion, actual: scores[criterion.id] ?? criterion.actual };
          const detail = joinWordings([
            levels.actual !== null && competencyText.level(levels.actual),
            competencyText.targetIs(levels.target),
          ]);
          return (
            <Stack key={criterion.id} gap={1}>
              <ListRow title={criterion.name} detail={detail} aside={<Chip {...describeStanding(levels)} />} />
              <LevelScale {...levels} />
            </Stack>
          );
        })}
      </Card>
      {note !== null && (
        <Card title={text.note}>
          <Text selectable>{note}</Text>
        </Card>
      )}
    </Screen>
  );
}
