import type { DevProgram } from '@cloud-hr/contract/development';
import { Chip, Row, Stack, Text } from '#ui';

type ProgramOutlineProps = Pick<DevProgram, 'description' | 'competencyNames'> & { activities?: { title: string }[] };

export function ProgramOutline({ description, activities, competencyNames }: ProgramOutlineProps) {
  return (
    <>
      {description ? <Text>{description}</Text> : null}
      {activities && (
        <Stack gap={1}>
          {activities.map(({ title }, n) => (
            <Text key={n} variant="small" color="muted">{`${n + 1}. ${title}`}</Text>
          ))}
        </Stack>
      )}
      {competencyNames.length > 0 && (
        <Row wrap gap={1}>
          {competencyNames.map((name) => (
            <Chip key={name} label={name} />
          ))}
        </Row>
      )}
    </>
  );
}
