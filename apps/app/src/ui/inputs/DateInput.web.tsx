import type { Phrase } from '@cloud-hr/rules/text';
import { DAWN, formatDate, weekdayName, weekdayOf, type LocalDate } from '@cloud-hr/rules/time';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Row } from '../layout/Stack';
import { useSay } from '../theme/Preferences';
import { space, TOUCH_SIZE } from '../theme/tokens';
import type { InputProps } from './input';
import { TextInput } from './TextInput';
import { NO_SUCH_DATE, typedDate, type Typed } from './typing';

const pattern: Phrase = { id: 'hh/bb/tttt', en: 'dd/mm/yyyy' };
const ROOM_FOR_WEEKDAY = 220;

const read = (text: string) => typedDate(text, new Date().toISOString().slice(0, 10));

/** The browser's own calendar. It lies unseen over the icon, or under a finger over the whole box. */
function CalendarOpener({ date, onPick }: { date: LocalDate | null; onPick(date: LocalDate | null): void }) {
  const width = window.matchMedia('(pointer: coarse)').matches ? '100%' : TOUCH_SIZE;
  return (
    <input
      aria-hidden
      tabIndex={-1}
      type="date"
      max="2099-12-31"
      value={date ?? ''}
      onClick={({ currentTarget }) => 'showPicker' in currentTarget && currentTarget.showPicker()}
      onChange={({ target }) => onPick(target.value || null)}
      style={{
        position: 'absolute',
        right: 0,
        boxSizing: 'border-box',
        width,
        height: '100%',
        opacity: 0,
        cursor: 'pointer',
        fontSize: 16,
      }}
    />
  );
}

/** Typed day first and shown in words. A browser's own date field puts the month first wherever it is set to US English. */
export function DateInput({ value = null, onChange, onBlur, onSubmit, ...input }: InputProps<LocalDate>) {
  const say = useSay();
  const [typed, setTyped] = useState<Typed<LocalDate>>();
  const [width, setWidth] = useState(0);
  const date = value && value >= DAWN ? value : null;
  const draft = typed?.value === value ? typed.text : undefined;

  function type(text: string) {
    const reading = read(text);
    // On its way to 2026, a year passes through 20.
    const isWhole = reading === null || (reading !== NO_SUCH_DATE && text.includes(reading.slice(0, 4)));
    setTyped({ text, value: isWhole ? reading : value });
    if (isWhole) onChange(reading);
  }

  function finish(then?: () => void) {
    if (draft !== undefined) {
      const reading = read(draft);
      setTyped(reading === NO_SUCH_DATE ? { text: draft, value: reading } : undefined);
      if (reading !== value) onChange(reading);
    }
    then?.();
  }

  return (
    <View style={{ justifyContent: 'center' }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <TextInput
        {...input}
        placeholder={pattern}
        value={draft ?? (date && say(formatDate(date)))}
        onChange={(text) => type(text ?? '')}
        onBlur={() => finish(onBlur)}
        onSubmit={() => finish(onSubmit)}
      />
      <Row style={{ position: 'absolute', right: space(3), pointerEvents: 'none' }}>
        {date && draft === undefined && width >= ROOM_FOR_WEEKDAY ? (
          <Text variant="small" color="muted">
            {weekdayName(weekdayOf(date))}
          </Text>
        ) : null}
        <Icon icon={Calendar} size={18} />
      </Row>
      {!input.disabled && <CalendarOpener date={date} onPick={onChange} />}
    </View>
  );
}
