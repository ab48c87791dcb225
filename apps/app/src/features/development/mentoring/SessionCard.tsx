import type { MentoringSession } from '@cloud-hr/contract/development';
import { formatDate, formatDay } from '@cloud-hr/rules/time';
import { api, useAction, useCompany } from '#data';
import { Tick } from '#features/talent';
import { describeDue } from '#features/tasks';
import { Card, commonText, deleteAction, editAction, ListRow, Text } from '#ui';
import { text } from './text';

/** `onEdit` is given only to the two who may write in it. */
export function SessionCard({
  session: { id, date, notes, actionItems },
  onEdit,
}: {
  session: MentoringSession;
  onEdit?: () => void;
}) {
  const { today } = useCompany();
  const tick = useAction(api.development.tickActionItem, { quiet: true });
  const remove = useAction(api.development.deleteSession, { done: commonText.deleted });
  const removal = deleteAction(text.sessionOf(formatDate(date)), text.deleteSessionEffect, (question) =>
    remove.run({ id }, question),
  );
  return (
    <Card gap={2}>
      <ListRow title={formatDay(date)} actions={onEdit && [editAction(onEdit), removal]} />
      <Text selectable>{notes}</Text>
      {actionItems.map((item) => (
        <Tick
          key={item.id}
          label={item.text}
          detail={describeDue(item.done ? null : item.dueDate, today)}
          value={item.done}
          onChange={!!onEdit && ((done) => tick.run({ id, itemId: item.id, done }))}
        />
      ))}
    </Card>
  );
}
