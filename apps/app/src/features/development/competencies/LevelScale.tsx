import type { Levels } from '@cloud-hr/rules/development';
import { radius, Row, space, Stack, Text, useColors } from '#ui';
import { text } from './text';

/** A step for each level: filled up to the actual one, and outlined from there to the target. Say both in words too. */
export function LevelScale({ levelDescriptions, actual, target }: Levels & { levelDescriptions: string[] }) {
  const { accent, wash } = useColors();
  const looks = {
    reached: { backgroundColor: accent },
    wanted: { borderColor: accent, borderWidth: 1.5, borderStyle: 'dashed' },
    beyond: { backgroundColor: wash.neutral },
  } as const;
  return (
    <Row aria-hidden gap={1} align="flex-start">
      {levelDescriptions.map((_, n) => {
        const level = n + 1;
        const step = level <= (actual ?? 0) ? 'reached' : level <= (target ?? 0) ? 'wanted' : 'beyond';
        return (
          <Stack key={level} grow gap={0.5}>
            <Stack justify="center" style={[{ height: space(7), borderRadius: radius.control }, looks[step]]}>
              <Text variant="small" strong align="center" color={step === 'reached' ? 'inverse' : 'muted'}>
                {level}
              </Text>
            </Stack>
            {level === target && (
              <Stack style={{ marginHorizontal: -space(3) }}>
                <Text variant="tiny" color="accent" align="center">
                  {text.target}
                </Text>
              </Stack>
            )}
          </Stack>
        );
      })}
    </Row>
  );
}
