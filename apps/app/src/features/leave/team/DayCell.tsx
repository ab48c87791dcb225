import type { Away, TeamDay } from '@cloud-hr/contract/leave';
import { joinWordings } from '@cloud-hr/rules/text';
import { dayOf, formatDay } from '@cloud-hr/rules/time';
import { useCompany } from '#data';
import { radius, space, Stack, Text, Touchable, useColors, useIsWide, useSay, type Tone } from '#ui';
import { text as leaveText } from '../text';
import { text } from './text';

export function toneOf({ subject, status }: Pick<Away, 'subject' | 'status'>): Tone {
  if (status === 'pending') return 'warning';
  return subject === 'trip' ? 'info' : 'accent';
}

function Tag({ label, tone }: { label: string; tone: Tone }) {
  return (
    <Stack style={{ backgroundColor: useColors().wash[tone], borderRadius: space(1), paddingHorizontal: space(1.5) }}>
      <Text variant="small" strong color={tone} lines={1}>
        {label}
      </Text>
    </Stack>
  );
}

/** Names where there is room, and a count on a phone. */
export function DayCell({ day, onPress }: { day: TeamDay; onPress(): void }) {
  const [colors, isWide, say] = [useColors(), useIsWide(), useSay()];
  const { date, holiday, count, people } = day;
  const isToday = date === useCompany().today;
  return (
    <Touchable
      onPress={onPress}
      aria-label={say(joinWordings([formatDay(date), holiday, text.countAway(count)]))}
      style={{
        flexGrow: 1,
        minHeight: space(isWide ? 22 : 13),
        gap: 2,
        padding: space(1),
        alignItems: isWide ? 'stretch' : 'center',
        borderRadius: radius.control,
        borderWidth: isToday ? 2 : 1,
        borderColor: isToday ? colors.accent : colors.line,
      }}
    >
      <Text variant="small" strong={isToday} color={holiday ? 'danger' : isToday ? 'ink' : 'muted'}>
        {dayOf(date)}
      </Text>
      {isWide ? (
        <>
          {holiday && (
            <Text variant="tiny" color="danger" lines={2}>
              {holiday}
            </Text>
          )}
          {people.map((person, n) => (
            <Tag key={n} label={person.name} tone={toneOf(person)} />
          ))}
          {count > people.length && (
            <Text variant="tiny" color="muted">
              {leaveText.andMore(count - people.length)}
            </Text>
          )}
        </>
      ) : (
        people[0] && <Tag label={String(count)} tone={toneOf(people[0])} />
      )}
    </Touchable>
  );
}
