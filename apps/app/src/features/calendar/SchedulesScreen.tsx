import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Screen, Tabs, useTabs } from '#ui';
import { AssignDialog } from './assignments/AssignmentDialogs';
import { AssignmentList } from './assignments/AssignmentList';
import { text as assignmentText } from './assignments/text';
import { HolidayDialog } from './holidays/HolidayDialog';
import { HolidayList } from './holidays/HolidayList';
import { text as holidayText } from './holidays/text';
import { Roster } from './roster/Roster';
import { ScheduleDialog } from './schedules/ScheduleDialog';
import { ScheduleList } from './schedules/ScheduleList';
import { text as scheduleText } from './schedules/text';
import { text } from './text';

const lists = {
  schedules: { List: ScheduleList, AddDialog: ScheduleDialog, addLabel: scheduleText.add },
  assignments: { List: AssignmentList, AddDialog: AssignDialog, addLabel: assignmentText.add },
  holidays: { List: HolidayList, AddDialog: HolidayDialog, addLabel: holidayText.add },
};

export function SchedulesScreen() {
  const tabs = useTabs(text.tabs);
  const [isAdding, setAdding] = useState(false);
  const list = tabs.current !== 'roster' && lists[tabs.current];
  const add = () => setAdding(true);
  return (
    <Screen fill title={text.title} action={list && { label: list.addLabel, icon: Plus, onPress: add }}>
      <Tabs {...tabs} />
      {list ? <list.List onAdd={add} /> : <Roster />}
      {list && isAdding && <list.AddDialog onClose={() => setAdding(false)} />}
    </Screen>
  );
}
