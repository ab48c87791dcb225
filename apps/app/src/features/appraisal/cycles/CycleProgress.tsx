import { appraisalKindLabels, appraisalStatusLabels, type AppraisalCycle } from '@cloud-hr/contract/appraisal';
import { useCompany } from '#data';
import { Progress } from '#features/talent';
import { describeDue } from '#features/tasks';
import { Card, Columns, Notice, showTab } from '#ui';
import { text } from './text';

const showThoseWithoutRater = () => showTab('people', { status: 'withoutRater', unit: undefined });

export function CycleProgress({ cycle }: { cycle: AppraisalCycle }) {
  const { dueDate, people, withoutRater } = cycle;
  const { today } = useCompany();
  const isOpen = cycle.status === 'open';

  return (
    <>
      <Card title={text.completion} subtitle={describeDue(isOpen ? dueDate : null, today)}>
        <Columns minWidth={200}>
          {cycle.withSelf && <Progress label={appraisalKindLabels.self} done={cycle.selfSubmitted} all={people} />}
          <Progress label={appraisalKindLabels.manager} done={cycle.rated} all={people} />
          <Progress label={appraisalStatusLabels.finalized} done={cycle.finalized} all={people} />
        </Columns>
      </Card>
      {isOpen && withoutRater > 0 && (
        <Notice tone="warning" action={{ label: text.showThem, onPress: showThoseWithoutRater }}>
          {text.needRater(withoutRater)}
        </Notice>
      )}
    </>
  );
}
