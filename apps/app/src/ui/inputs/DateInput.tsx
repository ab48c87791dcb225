import { dateOf, dayOf, formatDay, monthOf, yearOf, type LocalDate } from '@cloud-hr/rules/time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../actions/Button';
import { Dialog } from '../overlays/Dialog';
import { commonText } from '../text';
import { usePreferences } from '../theme/Preferences';
import type { InputProps } from './input';
import { InputButton } from './InputButton';

// The pickers work in the phone's zone, where `toISOString` would move the day.
const toPicked = (date: LocalDate) => new Date(yearOf(date), monthOf(date) - 1, dayOf(date));
const fromPicked = (picked: Date) => dateOf(picked.getFullYear(), picked.getMonth() + 1, picked.getDate());

export function DateInput({ value, onChange, ...input }: InputProps<LocalDate>) {
  const { language } = usePreferences();
  const [picked, setPicked] = useState<Date>();

  function open() {
    const start = value ? toPicked(value) : new Date();
    if (Platform.OS !== 'android') return setPicked(start);
    DateTimePickerAndroid.open({
      value: start,
      neutralButton: { label: commonText.none[language] },
      onValueChange: (_event, date) => onChange(fromPicked(date)),
      onNeutralButtonPress: () => onChange(null),
    });
  }

  function finish(date: LocalDate | null) {
    onChange(date);
    setPicked(undefined);
  }

  return (
    <>
      <InputButton {...input} shown={value ? formatDay(value) : undefined} icon={Calendar} onPress={open} />
      {picked && (
        <Dialog
          title={input.label}
          onClose={() => setPicked(undefined)}
          footer={
            <>
              <Button label={commonText.none} onPress={() => finish(null)} />
              <Button
                variant="primary"
                label={formatDay(fromPicked(picked))}
                onPress={() => finish(fromPicked(picked))}
              />
            </>
          }
        >
          <DateTimePicker
            display="inline"
            locale={language}
            value={picked}
            onValueChange={(_event, date) => setPicked(date)}
          />
        </Dialog>
      )}
    </>
  );
}
