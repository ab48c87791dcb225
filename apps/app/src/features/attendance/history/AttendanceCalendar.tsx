import type { Day } from '@cloud-hr/contract/attendance';
import { dayStatusLabels } from '@cloud-hr/rules/attendance';
import { keysOf } from '@cloud-hr/rules/lists';
import { joinWordings } from '@cloud-hr/rules/text';
import { dayOf, formatDay, type LocalDate, type Period } from '@cloud-hr/rules/time';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Luggage from 'lucide-react-native/icons/luggage';
import X from 'lucide-react-native/icons/x';
import { useCompany } from '#data';
import { Icon, MonthGrid, radius, Row, space, Text, Touchable, useColors, useSay, type Glyph, type Tone } from '#ui';
import { statusTones } from '../describe';
import { text } from './text';

/** So that colour is never the only sign. */
const marks = { success: Check, warning: Clock, danger: X, info: Luggage };

function DayCell({ day: { date, status, scheduled, holiday }, onPress }: { day: Day; onPress(): void }) {
  const [colors, say, { today }] = [useColors(), useSay(), useCompany()];
  const tone = statusTones[status];
  const mark = (marks as Partial<Record<Tone, Glyph>>)[tone];
  return (
    <Touchable
      aria-label={say(joinWordings([formatDay(date), dayStatusLabels[status]], ': '))}
      onPress={onPress}
      style={[
        { minHeight: space(12), paddingTop: 2, alignItems: 'center', borderRadius: radius.control, borderWidth: 2 },
        { borderColor: date === today ? colors.accent : 'transparent' },
        (mark !== undefined || !scheduled) && { backgroundColor: mark ? colors.wash[tone] : colors.ground },
      ]}
    >
      <Text strong={scheduled} color={holiday ? 'danger' : scheduled ? 'ink' : 'muted'}>
        {dayOf(date)}
      </Text>
      {mark && <Icon icon={mark} color={tone} size={14} />}
    </Touchable>
  );
}

export function AttendanceCalendar({
  period,
  days,
  onOpen,
}: {
  period: Period;
  days: readonly Day[];
  onOpen(date: LocalDate): void;
}) {
  return (
    <>
      <MonthGrid period={period}>
        {(date) =>
          days.map((day) => day.date === date && <DayCell key={date} day={day} onPress={() => onOpen(date)} />)
        }
      </MonthGrid>
      <Row wrap style={{ columnGap: space(3) }}>
        {keysOf(marks).map((tone) => (
          <Row key={tone} gap={1}>
            <Icon icon={marks[tone]} color={tone} size={14} />
            <Text variant="small" color="muted">
              {text.legend[tone]}
            </Text>
          </Row>
        ))}
      </Row>
    </>
  );
}
