import type { Notification } from '@cloud-hr/contract/notifications';
import { groupBy } from '@cloud-hr/rules/lists';
import type { Wording } from '@cloud-hr/rules/text';
import { formatClockTime, formatDay, localDateAt } from '@cloud-hr/rules/time';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { Fragment } from 'react';
import { api, useAction, useCompany, usePagedList, useRead } from '#data';
import {
  Avatar,
  Card,
  Chip,
  commonText,
  Divider,
  Loaded,
  Row,
  Screen,
  Section,
  ShowMore,
  Stack,
  Tabs,
  Text,
  Touchable,
  useSay,
  useTabs,
} from '#ui';
import { iconOf } from './iconOf';
import { text } from './text';

function NotificationRow({ id, title, body, link, createdAt, readAt }: Notification) {
  const markRead = useAction(api.notifications.markRead);
  const [{ timeZone }, say] = [useCompany(), useSay()];
  return (
    <Touchable href={link} onPress={() => readAt ?? markRead.run({ id })}>
      <Row gap={3} padding={3} align="flex-start">
        <Avatar icon={iconOf(link)} tone={readAt ? 'neutral' : 'accent'} />
        <Stack grow gap={0}>
          <Text strong={!readAt}>{title}</Text>
          <Text variant="small" color="muted" lines={3}>
            {say(body).replace(/\n+/g, '\n')}
          </Text>
        </Stack>
        <Stack gap={1} align="flex-end">
          <Text variant="tiny" color="muted">
            {formatClockTime(createdAt, timeZone)}
          </Text>
          {!readAt && <Chip label={text.isNew} tone="accent" />}
        </Stack>
      </Row>
    </Touchable>
  );
}

function Day({ title, notifications }: { title: Wording; notifications: Notification[] }) {
  return (
    <Section title={title} gap={2}>
      <Card padding={0} gap={0}>
        {notifications.map((notification, place) => (
          <Fragment key={notification.id}>
            {place > 0 && <Divider />}
            <NotificationRow {...notification} />
          </Fragment>
        ))}
      </Card>
    </Section>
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
      otherAction={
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
            <Day key={day} title={day === today ? text.today : formatDay(day)} notifications={ofDay} />
          ))
        }
      </Loaded>
      <ShowMore source={notifications} />
    </Screen>
  );
}
