import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useCompany } from '#data';
import { Screen, Tabs, useTabs } from '#ui';
import { LeaveDialog } from '../LeaveDialog';
import { text as leaveText } from '../text';
import { TeamBalances } from './TeamBalances';
import { TeamCalendar } from './TeamCalendar';
import { text } from './text';

export function TeamLeaveScreen() {
  const tabs = useTabs(text.tabs);
  const [isEntering, setEntering] = useState(false);
  return (
    <Screen
      title={text.title}
      fill={tabs.current === 'balances'}
      action={
        useCompany().can('requests.manage') && { label: leaveText.enter, icon: Plus, onPress: () => setEntering(true) }
      }
    >
      <Tabs {...tabs} />
      {tabs.current === 'calendar' ? <TeamCalendar /> : <TeamBalances />}
      {isEntering && <LeaveDialog forSomeone onClose={() => setEntering(false)} />}
    </Screen>
  );
}
