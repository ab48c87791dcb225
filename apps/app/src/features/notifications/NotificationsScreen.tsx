import type { Notification } from '@cloud-hr/contract/notifications';
import { groupBy } from '@cloud-hr/rules/lists';
import { formatClockTime, formatDay, localDateAt } from '@cloud-hr/rules/time';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { api, useAction, useCompany, usePagedList, useRead } from '#data';
import { Card, Chip, commonText, ListRow, Loaded, Screen, ShowMore, Stack, Tabs, Text, useTabs } from '#ui';
import { text } from './text';

function NotificationRow({ id, title, body, link, createdAt, readAt }: Notification) {
  const markRead = useAction(api.notifications.markRead);
  return (
    <ListRow
      href={link}
      onPress={() => readAt ?? markRead.run({ id })}
      icon={readAt ? Bell : BellRing}
      tone={readAt ? 'neutral' : 'accent'}
      title={title}
      detail={body}
      aside={
        <Stack gap={1} align="flex-end">
          <Text variant="tiny" color="muted">
            {formatClockTime(createdAt, useCompany().timeZone)}
          </Text>
          {!readAt && <Chip label={text.isNew} tone="accent" />}
        </Stack>
      }
    />
  );
}

export function NotificationsScreen() {
  const { timeZone, today } = useCompany();
  const tabs = useTabs({ all: commonText.all, unread: text.unread });
  const unreadOnly = tabs.current === 'unread';
  const notifications = usePagedList(api.notifications.list, { unreadOnly });
  const hasUnread = Boolean(useRead(api.notifications.countUnread, {}).data?.unread);
  const markAll = useAction(api.notifications.markAllRead);

  return (
    <Screen
      narrow
      title={text.title}
      back="/"
      action={
        hasUnread && { label: text.markAllRead, icon: CheckCheck, busy: markAll.busy, onPress: () => markAll.run({}) }
      }
    >
      <Tabs {...tabs} />
      <Loaded
        query={notifications}
        empty={{ icon: Bell, title: unreadOnly ? text.allRead : text.none, hint: text.noneHint }}
      >
        {(items) =>
          [...groupBy(items, ({ createdAt }) => localDateAt(createdAt, timeZone))].map(([day, ofDay]) => (
            <Card key={day} title={day === today ? text.today : formatDay(day)} gap={2}>
              {ofDay.map((notification) => (
                <NotificationRow key={notification.id} {...notification} />
              ))}
            </Card>
          ))
        }
      </Loaded>
      <ShowMore source={notifications} />
    </Screen>
  );
}
