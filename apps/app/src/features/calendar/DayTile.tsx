import type { RosterDay } from '@cloud-hr/contract/calendar';
import { dayOffLabel, describeShift, formatShiftHours } from '@cloud-hr/rules/calendar';
import { joinWordings, type Phrase } from '@cloud-hr/rules/text';
import { formatDay, formatTime } from '@cloud-hr/rules/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NO_VALUE, radius, Row, space, Stack, Text, TOUCH_SIZE, useColors, useIsWide } from '#ui';
import { shiftTone } from './shiftTone';
import { text } from './text';

export function describeDay({ date, shift, holiday, isException, isEmployed }: RosterDay): Phrase {
  return joinWordings(
    [formatDay(date), isEmployed && describeShift(shift), holiday, isException && text.changed],
    ', ',
  );
}

function Dot() {
  return <View style={{ width: 6, height: 6, borderRadius: radius.round, backgroundColor: useColors().ink }} />;
}

export function ExceptionLegend() {
  return (
    <Row>
      <Dot />
      <Text variant="small" color="muted">
        {text.changed}
      </Text>
    </Row>
  );
}

function Hours({ shift, holiday, isEmployed }: RosterDay) {
  const isWide = useIsWide();
  const variant = isWide ? 'small' : 'tiny';
  if (!shift || !isEmployed) {
    return (
      <Text variant={holiday ? 'tiny' : variant} color={holiday ? 'danger' : 'muted'} align="center" lines={2}>
        {isEmployed ? (isWide && holiday) || dayOffLabel : NO_VALUE}
      </Text>
    );
  }
  const look = { color: shiftTone(shift), align: 'center', lines: 1 } as const;
  return (
    <>
      <Text {...look} variant={variant} strong>
        {isWide ? shift.name : formatTime(shift.start)}
      </Text>
      <Text {...look} variant="tiny">
        {isWide ? formatShiftHours(shift) : formatTime(shift.end)}
      </Text>
    </>
  );
}

/** One person's day. `children` go above the hours. */
export function DayTile({ day, isMarked, children }: { day: RosterDay; isMarked: boolean; children?: ReactNode }) {
  const { wash, ink } = useColors();
  const offTone = day.holiday ? 'danger' : 'neutral';
  return (
    <Stack
      gap={0}
      justify={children ? 'flex-start' : 'center'}
      style={{
        flexGrow: 1,
        minHeight: TOUCH_SIZE,
        paddingVertical: space(1),
        borderRadius: radius.control,
        borderWidth: 2,
        borderColor: isMarked ? ink : 'transparent',
        backgroundColor: day.isEmployed ? wash[day.shift ? shiftTone(day.shift) : offTone] : undefined,
      }}
    >
      {children}
      <Hours {...day} />
      {day.isException && (
        <View style={{ position: 'absolute', top: 1, right: 1 }}>
          <Dot />
        </View>
      )}
    </Stack>
  );
}
