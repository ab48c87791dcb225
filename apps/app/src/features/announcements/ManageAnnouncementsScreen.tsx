import { announcementLabels as labels, type Announcement } from '@cloud-hr/contract/announcements';
import { covers, type LocalDate } from '@cloud-hr/rules/time';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { api, useAction, useCompany, usePagedList } from '#data';
import { commonText, DataList, deleteAction, editAction, Screen, useEditor, type Column } from '#ui';
import { AnnouncementDialog } from './AnnouncementDialog';
import { text } from './text';

const tones = { planned: 'info', shown: 'success', ended: 'neutral' } as const;

function statusOf(announcement: Announcement, today: LocalDate): keyof typeof tones {
  if (covers(announcement, today)) return 'shown';
  return announcement.from > today ? 'planned' : 'ended';
}

const columnsOn = (today: LocalDate): Column<Announcement>[] => [
  { title: labels.title, value: ({ title }) => title, detail: ({ body }) => body.replace(/\s+/g, ' '), width: 4 },
  { title: labels.from, value: ({ from }) => from, kind: 'date', width: 1.2 },
  { title: labels.to, value: ({ to }) => to, kind: 'date', width: 1.2 },
  {
    title: commonText.status,
    value: (item) => text.statuses[statusOf(item, today)],
    tone: (item) => tones[statusOf(item, today)],
    detail: ({ pinned }) => (pinned ? text.pinned : null),
    onPhone: 'aside',
  },
];

export function ManageAnnouncementsScreen() {
  const announcements = usePagedList(api.announcements.list, {});
  const editor = useEditor(announcements.data);
  const remove = useAction(api.announcements.delete, { done: commonText.deleted });
  return (
    <Screen fill title={text.title} back="/settings" action={{ label: text.add, icon: Plus, onPress: editor.add }}>
      <DataList
        searchable
        title={text.title}
        source={announcements}
        columns={columnsOn(useCompany().today)}
        onOpen={editor.edit}
        actions={(item) => [
          editAction(() => editor.edit(item)),
          deleteAction(item.title, text.deleteEffect, (question) => remove.run({ id: item.id }, question)),
        ]}
        empty={{
          icon: Megaphone,
          title: text.none,
          hint: text.noneHint,
          action: { label: text.createFirst, onPress: editor.add },
        }}
      />
      {editor.isOpen && <AnnouncementDialog announcement={editor.item} onClose={editor.close} />}
    </Screen>
  );
}
