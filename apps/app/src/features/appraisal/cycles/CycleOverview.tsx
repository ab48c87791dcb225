import { appraisalKindLabels, appraisalStatusLabels, type AppraisalCycle } from '@cloud-hr/contract/appraisal';
import { router } from 'expo-router';
import { useCompany } from '#data';
import { Progress } from '#features/talent';
import { describeDue } from '#features/tasks';
import { Card, Columns, Notice } from '#ui';
import { describeAverage, DistributionCard } from '../review/DistributionCard';
import { text } from './text';

const showThoseWithoutRater = () => router.setParams({ tab: 'people', status: 'withoutRater', unit: undefined });

export function CycleOverview({ cycle }: { cycle: AppraisalCycle }) {
  const { dueDate, people, withoutRater, distribution } = cycle;
  const { today } = useCompany();
  const isOpen = cycle.status === 'open';

  return (
    <>
      <Columns minWidth={300}>
        <Card
          gap={4}
          title={text.completion}
          subtitle={describeDue(isOpen ? dueDate : null, today)}

          style={{ flexGrow: 1 }}
        >
          {cycle.withSelf && <Progress label={appraisalKindLabels.self} done={cycle.selfSubmitted} all={people} />}
          <Progress label={appraisalKindLabels.manager} done={cycle.rated} all={people} />
          <Progress label={appraisalStatusLabels.finalized} done={cycle.finalized} all={people} />
        </Card>
        <DistributionCard
          title={text.distribution}
          subtitle={describeAverage(distribution.average)}
          bands={distribution.bands}
        />
      </Columns>
      {isOpen && withoutRater > 0 && (
        <Notice tone="warning" action={{ label: text.showThem, onPress: showThoseWithoutRater }}>
          {text.needRater(withoutRater)}
        </Notice>
      )}
    </>
  );
}
