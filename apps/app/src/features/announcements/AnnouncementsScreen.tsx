import { joinWordings } from '@cloud-hr/rules/text';
import { formatDay } from '@cloud-hr/rules/time';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { api, useCompany, usePagedList } from '#data';
import { Card, Loaded, Screen, ShowMore } from '#ui';
import { AnnouncementBody } from './AnnouncementBody';
import { text } from './text';

export function AnnouncementsScreen() {
  const announcements = usePagedList(api.announcements.listCurrent, {});
  return (
    <Screen
      narrow
      title={text.title}
      back="/"
      action={useCompany().can('company.manage') && { label: text.manage, href: '/settings/announcements' }}
    >
      <Loaded query={announcements} empty={{ icon: Megaphone, title: text.none }}>
        {(items) =>
          items.map((item) => (
            <Card
              key={item.id}
              title={item.title}
              subtitle={joinWordings([item.pinned && text.pinned, formatDay(item.from)])}
            >
              <AnnouncementBody {...item} />
            </Card>
          ))
        }
      </Loaded>
      <ShowMore source={announcements} />
    </Screen>
  );
}
