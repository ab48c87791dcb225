import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { api, useRead } from '#data';
import { Screen, Tabs, useTabs, type Action } from '#ui';
import { DatedModeDialog, WeeklyPlanDialog } from './AssignDialogs';
import { FacesTab } from './FacesTab';
import { RulesTab } from './RulesTab';
import { SiteDialog } from './SiteDialog';
import { SitesTab } from './SitesTab';
import { NotStartedNotice } from './Start';
import { text } from './text';
import { WorkModesTab } from './WorkModesTab';

const panes = { sites: SitesTab, modes: WorkModesTab, faces: FacesTab, rules: RulesTab };
const dialogs = { site: SiteDialog, weekly: WeeklyPlanDialog, dated: DatedModeDialog };

export function AttendanceSettingsScreen() {
  const tabs = useTabs({ sites: text.sites.tab, modes: text.modes.tab, faces: text.faces.tab, rules: text.rules.tab });
  const [dialog, open] = useState<keyof typeof dialogs>();
  const settings = useRead(api.attendance.getSettings, {}).data;
  const actions: Partial<Record<keyof typeof panes, Action>> = {
    sites: { label: text.sites.add, icon: Plus, onPress: () => open('site') },
    modes: { label: text.modes.assign, icon: Users, onPress: () => open('weekly') },
  };
  const [Pane, Dialog] = [panes[tabs.current], dialog && dialogs[dialog]];
  return (
    <Screen
      fill={tabs.current !== 'rules'}
      title={text.title}
      back="/settings"
      action={actions[tabs.current]}
      more={[tabs.current === 'modes' && { label: text.modes.dated, icon: CalendarDays, onPress: () => open('dated') }]}
    >
      {settings?.attendanceFrom === null && <NotStartedNotice />}
      <Tabs {...tabs} />
      <Pane />
      {Dialog && <Dialog onClose={() => open(undefined)} />}
    </Screen>
  );
}
