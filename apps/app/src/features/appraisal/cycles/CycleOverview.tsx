import { appraisalKindLabels, appraisalStatusLabels, type AppraisalCycle } from '@cloud-hr/contract/appraisal';
import { router } from 'expo-router';
import { api, useAction, useCompany } from '#data';
import { Progress } from '#features/talent';
import { describeDue } from '#features/tasks';
import { Card, Columns, Notice, useOverlays } from '#ui';
import { describeAverage, DistributionCard } from '../review/DistributionCard';
import { text } from './text';

const showThoseWithoutRater = () => router.setParams({ tab: 'people', status: 'withoutRater', unit: undefined });

export function CycleOverview({ cycle }: { cycle: AppraisalCycle }) {
  const { id, dueDate, people, withoutRater, distribution } = cycle;
  const [{ today }, { toast }] = [useCompany(), useOverlays()];
  const remind = useAction(api.appraisal.remind, { onDone: ({ count }) => toast({ message: text.reminded(count) }) });
  const isOpen = cycle.status === 'open';
  const question = { title: text.remindQuestion, body: text.remindEffect, action: text.remind };
  return (
    <>
      <Columns minWidth={300}>
        <Card
          gap={4}
          title={text.completion}
          subtitle={describeDue(isOpen ? dueDate : null, today)}
          action={isOpen && { label: text.remind, busy: remind.busy, onPress: () => remind.run({ id }, question) }}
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
