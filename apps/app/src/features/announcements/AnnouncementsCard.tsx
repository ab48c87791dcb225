import type { Announcement } from '@cloud-hr/contract/announcements';
import { formatDay } from '@cloud-hr/rules/time';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pin from 'lucide-react-native/icons/pin';
import { useState } from 'react';
import { api, useCompany, useRead } from '#data';
import { Card, commonText, Dialog, ListRow, Text } from '#ui';
import { AnnouncementBody } from './AnnouncementBody';
import { firstScreenText as text } from './firstScreenText';

export function AnnouncementsCard() {
  const latest = useRead(api.announcements.listCurrent, useCompany().can('company.read') ? { limit: 3 } : null).data;
  const [opened, setOpened] = useState<Announcement>();
  if (!latest?.total) return null;
  return (
    <Card title={text.title} gap={2} action={{ label: commonText.seeAll, href: '/announcements' }}>
      {latest.items.map((item) => (
        <ListRow
          key={item.id}
          icon={item.pinned ? Pin : Megaphone}
          title={item.title}
          detail={formatDay(item.from)}
          onPress={() => setOpened(item)}
        />
      ))}
      {opened && (
        <Dialog title={opened.title} onClose={() => setOpened(undefined)}>
          <Text variant="small" color="muted">
            {formatDay(opened.from)}
          </Text>
          <AnnouncementBody {...opened} />
        </Dialog>
      )}
    </Card>
  );
}
