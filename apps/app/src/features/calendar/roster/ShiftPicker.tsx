import { describeAllowances, describeShift, distinctShifts, shiftKey, type Shift } from '@cloud-hr/rules/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { api, useAction, useOperationForm, useRead, withFormSchema } from '#data';
import { commonText, Dialog, Divider, FormDialog, ListRow, Stack, Text } from '#ui';
import { ShiftFields } from '../schedules/ShiftFields';
import { shiftTone } from '../shiftTone';
import { text } from './text';
import type { Cell } from './useSelection';

interface PickerProps {
  cells: Cell[];
  onDone(): void;
  onClose(): void;
}

const allOn = (cells: Cell[], shift: Shift | null) => ({
  days: cells.map(({ employeeId, date, version }) => ({ employeeId, date, version, shift })),
});

function OtherHoursDialog({ cells, onDone, onClose }: PickerProps) {
  const setAll = withFormSchema(api.calendar.setRoster, ({ OneShift }) =>
    OneShift.transform(({ shift }) => allOn(cells, shift)),
  );
  const form = useOperationForm(setAll, {
    values: { shift: cells[0]?.shift ?? { breakMinutes: 60, lateToleranceMinutes: 0 } },
    done: commonText.saved,
    onDone,
  });
  return (
    <FormDialog wide form={form} title={text.otherHours} onClose={onClose}>
      <ShiftFields form={form} name="shift" />
    </FormDialog>
  );
}

/** Offers the shifts of every schedule, and any others that are in view on the roster. */
export function ShiftPicker({ inView, ...picker }: PickerProps & { inView: (Shift | null)[] }) {
  const { cells, onDone, onClose } = picker;
  const schedules = useRead(api.calendar.listSchedules, {}).data ?? [];
  const shifts = distinctShifts([...schedules.flatMap(({ cycle, archived }) => (archived ? [] : cycle)), ...inView]);
  const [isTyping, setTyping] = useState(false);
  const set = useAction(api.calendar.setRoster, { done: commonText.saved, onDone });
  const reset = useAction(api.calendar.resetRoster, { done: commonText.saved, onDone });

  return (
    <Dialog title={text.change(cells.length)} onClose={onClose}>
      <Stack gap={1}>
        {shifts
          .sort((a, b) => a.start.localeCompare(b.start))
          .map((shift) => (
            <ListRow
              key={shiftKey(shift)}
              icon={Clock}
              tone={shiftTone(shift)}
              title={describeShift(shift)}
              detail={describeAllowances(shift)}
              onPress={() => set.run(allOn(cells, shift))}
            />
          ))}
        <ListRow icon={Pencil} tone="neutral" title={text.otherHours} onPress={() => setTyping(true)} />
        <Divider />
        <ListRow icon={Coffee} tone="neutral" title={text.dayOff} onPress={() => set.run(allOn(cells, null))} />
        {cells.some(({ isException }) => isException) && (
          <ListRow icon={Undo2} tone="neutral" title={text.reset} onPress={() => reset.run({ days: cells })} />
        )}
      </Stack>
      <Text variant="small" color="muted">
        {text.told}
      </Text>
      {isTyping && <OtherHoursDialog {...picker} onClose={() => setTyping(false)} />}
    </Dialog>
  );
}
