import type { Criterion } from '@cloud-hr/contract/development';
import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { Chip, Icon, radius, Row, Stack, Text, Touchable, useColors } from '#ui';
import { levelOptions } from '../competencies/levels';
import { text } from '../competencies/text';

/** Every level with its description, so that the assessor scores what they saw and not a bare number. */
export function LevelChoice({
  criterion,
  level,
  onChange,
}: {
  criterion: Criterion;
  level?: number;
  onChange(level: number): void;
}) {
  const { wash } = useColors();
  return (
    <Stack role="radiogroup" aria-label={criterion.name} gap={0}>
      {levelOptions(criterion).map(({ value, label, detail = '' }) => {
        const isChosen = value === level;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(value)}
            style={[{ borderRadius: radius.control }, isChosen && { backgroundColor: wash.accent }]}
          >
            <Row gap={3} padding={2}>
              <Icon icon={isChosen ? CircleDot : Circle} color={isChosen ? 'accent' : 'muted'} />
              <Stack grow gap={0}>
                <Row>
                  <Text strong>{label}</Text>
                  {value === criterion.target && <Chip label={text.target} />}
                </Row>
                <Text variant="small" color="muted">
                  {detail}
                </Text>
              </Stack>
            </Row>
          </Touchable>
        );
      })}
    </Stack>
  );
}
