import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useCompany } from '#data';
import { Screen, Tabs, useTabs } from '#ui';
import { LeaveDialog } from '../LeaveDialog';
import { text } from '../text';
import { TeamBalances } from './TeamBalances';
import { TeamCalendar } from './TeamCalendar';
import { teamText } from './text';

export function TeamLeaveScreen() {
  const tabs = useTabs(teamText.tabs);
  const [isEntering, setEntering] = useState(false);
  return (
    <Screen
      title={teamText.title}
      fill={tabs.current === 'balances'}
      action={
        useCompany().can('requests.manage') && { label: text.enter, icon: Plus, onPress: () => setEntering(true) }
      }
    >
      <Tabs {...tabs} />
      {tabs.current === 'calendar' ? <TeamCalendar /> : <TeamBalances />}
      {isEntering && <LeaveDialog forSomeone onClose={() => setEntering(false)} />}
    </Screen>
  );
}
