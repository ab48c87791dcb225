import { mentoringLabels, type MentorshipRow } from '@cloud-hr/contract/development';
import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { api, usePagedList } from '#data';
import { progressColumn } from '#features/talent';
import { commonText, DataList, type Action, type Column } from '#ui';
import { text } from './text';

export const statusOf = ({ endedOn }: MentorshipRow) =>
  endedOn ? ({ label: text.ended, tone: 'success' } as const) : ({ label: text.ongoing, tone: 'info' } as const);

/** In a person's own list, their own name would say nothing: the goal leads. */
const headingFor = (personId?: string): Column<MentorshipRow> => ({
  title: personId ? text.mentoring : mentoringLabels.mentee,
  value: ({ mentee, goal }) => (mentee.id === personId ? goal : mentee.fullName),
  detail: ({ mentee, goal }) => (mentee.id === personId ? null : goal),
  avatar: personId ? undefined : ({ mentee }) => mentee.fullName,
  width: 2.5,
});

const columns: Column<MentorshipRow>[] = [
  { title: mentoringLabels.goal, value: ({ goal }) => goal, hidden: true },
  { title: mentoringLabels.mentor, value: ({ mentor }) => mentor.fullName, width: 1.5 },
  { title: text.sessions, value: ({ sessionCount }) => sessionCount, width: 0.8, onPhone: 'hidden' },
  { title: text.lastSession, value: ({ lastSessionOn }) => lastSessionOn, kind: 'date', width: 1.2 },
  progressColumn(text.actionItems, ({ doneCount, itemCount }) => [doneCount, itemCount]),
  {
    title: commonText.status,
    value: (pair) => statusOf(pair).label,
    tone: (pair) => statusOf(pair).tone,
    onPhone: 'aside',
  },
];

export function MentorshipList({ personId, create }: { personId?: string; create: Action | false }) {
  return (
    <DataList
      searchable={!personId}
      title={text.mentoring}
      source={usePagedList(api.development.listMentorships, { personId })}
      columns={[headingFor(personId), ...columns]}
      onOpen={({ id }) => router.push(`/development/mentoring/${id}`)}
      empty={{ icon: MessagesSquare, title: text.none, hint: text.noneHint, action: create }}
    />
  );
}
