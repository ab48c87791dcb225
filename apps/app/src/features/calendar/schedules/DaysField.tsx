import { inBatches } from '@cloud-hr/rules/lists';
import { fieldOf, Row, Stack, Text, Touchable, useColors, useInputFrame, type InputProps, type Option } from '#ui';

const WEEK = [0, 1, 2, 3, 4, 5, 6];

function DaysInput({ options, ...input }: InputProps<number[]> & { options: Option<number>[] }) {
  const { accent } = useColors();
  const { style, 'aria-label': label } = useInputFrame(input);
  const chosen = input.value ?? [];

  function toggle({ value, label: name }: Option<number>) {
    const isOn = chosen.includes(value);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isOn}
        onPress={() => input.onChange(isOn ? chosen.filter((day) => day !== value) : [...chosen, value])}
        style={[
          style,
          { paddingLeft: 0, paddingRight: 0, justifyContent: 'center' },
          isOn && { backgroundColor: accent, borderColor: accent },
        ]}
      >
        <Text variant="small" strong={isOn} color={isOn ? 'inverse' : 'ink'} align="center">
          {name}
        </Text>
      </Touchable>
    );
  }

  return (
    <Stack role="group" aria-label={label} gap={1}>
      {inBatches(options, WEEK.length).map((week, row) => (
        <Row key={row} gap={1}>
          {WEEK.map((place) => (
            <Stack key={place} grow>
              {week[place] && toggle(week[place])}
            </Stack>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

/** Chooses any of a cycle's days, seven to a row. */
export const DaysField = fieldOf<number[], { options: Option<number>[] }>(DaysInput);
