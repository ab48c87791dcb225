import { joinWordings } from '@cloud-hr/rules/text';
import FileUp from 'lucide-react-native/icons/file-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import { api, useCompany, useRead } from '#data';
import { Screen, Tabs, useTabs } from '#ui';
import { NotStartedNotice } from '../settings/Start';
import { DailyTab } from './DailyTab';
import { FlaggedTab } from './FlaggedTab';
import { IncompleteTab } from './IncompleteTab';
import { RecapTab } from './RecapTab';
import { text } from './text';

const panes = { daily: DailyTab, flagged: FlaggedTab, incomplete: IncompleteTab, recap: RecapTab };

const adminLinks = [
  { label: text.rules, icon: MapPin, href: '/settings/attendance' },
  { label: text.importLog, icon: FileUp, href: '/imports/scans' },
];

export function TeamAttendanceScreen() {
  const { can } = useCompany();
  const toReview = useRead(api.attendance.listFlagged, can('attendance.review') ? { limit: 1 } : null).data?.total ?? 0;
  const tabs = useTabs({
    daily: text.day.tab,
    flagged: can('attendance.review') && joinWordings([text.flagged.tab, toReview > 0 && `(${toReview})`], ' '),
    incomplete: text.incomplete.tab,
    recap: text.recap.tab,
  });
  const settings = useRead(api.attendance.getSettings, can('attendance.manage') ? {} : null).data;
  const Pane = panes[tabs.current];
  return (
    <Screen fill title={text.title} more={can('attendance.manage') ? adminLinks : []}>
      {settings?.attendanceFrom === null && <NotStartedNotice />}
      <Tabs {...tabs} />
      <Pane />
    </Screen>
  );
}
