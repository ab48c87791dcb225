import { mentoringLabels, type Mentorship } from '@cloud-hr/contract/development';
import { formatDate } from '@cloud-hr/rules/time';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { api, RecordScreen, useAction, useCompany } from '#data';
import { Progress } from '#features/talent';
import { Card, commonText, deleteAction, editAction, EmptyCard, Facts, goBack, Screen, useEditor } from '#ui';
import { MentorshipDialog } from './MentorshipDialog';
import { statusOf } from './MentorshipList';
import { SessionCard } from './SessionCard';
import { SessionDialog } from './SessionDialog';
import { text } from './text';

const OWN_LIST = '/development?tab=mentoring';

function Summary({ pair }: { pair: Mentorship }) {
  return (
    <Card title={pair.goal}>
      <Facts
        facts={[
          [mentoringLabels.mentee, pair.mentee.fullName],
          [mentoringLabels.mentor, pair.mentor.fullName],
          [text.startedOn, formatDate(pair.startedOn)],
          pair.targetDate !== null && [mentoringLabels.targetDate, formatDate(pair.targetDate)],
          pair.endedOn !== null && [mentoringLabels.endedOn, formatDate(pair.endedOn)],
        ]}
      />
      {pair.itemCount > 0 && <Progress label={text.itemsDone} done={pair.doneCount} all={pair.itemCount} />}
    </Card>
  );
}

function MentorshipView({ pair }: { pair: Mentorship }) {
  const { id, mentor, mentee, endedOn, sessions, mayEdit } = pair;
  const { employeeId } = useCompany();
  const isOwn = employeeId === mentor.id || employeeId === mentee.id;
  const back = isOwn ? OWN_LIST : '/team-development?tab=mentoring';
  const [isEditing, setEditing] = useState(false);
  const editor = useEditor(sessions);
  const end = useAction(api.development.endMentorship, { done: commonText.saved });
  const remove = useAction(api.development.deleteMentorship, { done: commonText.deleted, onDone: () => goBack(back) });

  const mayWrite = isOwn && !endedOn;
  const ending = endedOn ? { label: text.reopen, icon: RotateCcw } : { label: text.end, icon: CircleCheck };
  return (
    <Screen
      narrow
      title={text.mentoring}
      back={back}
      status={statusOf(pair)}
      action={mayWrite && { label: text.addSession, icon: Plus, onPress: editor.add }}
      more={[
        mayEdit && editAction(() => setEditing(true)),
        (mayEdit || employeeId === mentor.id) && { ...ending, onPress: () => end.run({ id, ended: !endedOn }) },
        mayEdit &&
          sessions.length === 0 &&
          deleteAction(text.thisMentoring, text.deleteEffect, (question) => remove.run({ id }, question)),
      ]}
    >
      <Summary pair={pair} />
      {sessions.length === 0 && <EmptyCard icon={MessagesSquare} title={text.noSessions} hint={text.noSessionsHint} />}
      {sessions.map((session) => (
        <SessionCard key={session.id} session={session} onEdit={mayWrite ? () => editor.edit(session) : undefined} />
      ))}
      {editor.isOpen && <SessionDialog mentorshipId={id} session={editor.item} onClose={editor.close} />}
      {isEditing && <MentorshipDialog pair={pair} onClose={() => setEditing(false)} />}
    </Screen>
  );
}

export function MentorshipScreen() {
  return (
    <RecordScreen read={api.development.getMentorship} title={text.mentoring} back={OWN_LIST}>
      {(pair) => <MentorshipView pair={pair} />}
    </RecordScreen>
  );
}
