import {
  assessmentLabels as labels,
  developmentRefusals,
  mentoringLabels,
  type Assessment,
} from '@cloud-hr/contract/development';
import { formatRupiah } from '@cloud-hr/rules/money';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatDate, formatDateRange } from '@cloud-hr/rules/time';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { Card, Facts, ListRow, Notice, Text, Timeline } from '#ui';
import { text } from './text';

export function AssessmentFacts({ assessment }: { assessment: Assessment }) {
  const { startsOn, dueDate, assessor, mentor, mentorshipId, allowance, promotionSalary, criteria } = assessment;
  const extensions = assessment.extensions.map(({ date, by, to, reason }) => ({
    icon: CalendarPlus,
    title: text.extendedTo(formatDate(to)),
    detail: joinWordings([by, formatDate(date)]),
    content: <Text>{reason}</Text>,
  }));
  return (
    <Card>
      <Facts
        facts={[
          startsOn
            ? [text.dates, formatDateRange({ from: startsOn, to: dueDate })]
            : assessment.result === 'pending' && [labels.dueDate, formatDate(dueDate)],
          [labels.assessor, assessor.fullName],
          mentor && [mentoringLabels.mentor, mentor.fullName],
          typeof allowance === 'number' && [labels.allowance, formatRupiah(allowance)],
          typeof promotionSalary === 'number' && [labels.promotionSalary, formatRupiah(promotionSalary)],
        ]}
      />
      {extensions.length > 0 && <Timeline steps={extensions} />}
      {mentorshipId !== null && (
        <ListRow icon={MessagesSquare} title={text.openMentoring} href={`/development/mentoring/${mentorshipId}`} />
      )}
      {criteria.length === 0 && <Notice tone="warning">{developmentRefusals.noTargets().body.message}</Notice>}
    </Card>
  );
}
