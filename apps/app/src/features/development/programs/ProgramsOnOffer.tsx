import { api, useRead } from '#data';
import { Button, Card, Chip, Columns, Row, Section, Stack, Text } from '#ui';
import { text } from './text';
import { useJoinProgram } from './useJoinProgram';

export function ProgramsOnOffer({ employeeId }: { employeeId: string }) {
  const join = useJoinProgram(employeeId);
  const enrollments = useRead(api.development.listEnrollments, { employeeId }).data?.items;
  const isFreeFor = (id: string) => enrollments?.every(({ programId, closedOn }) => programId !== id || closedOn);
  const offered = useRead(api.development.listPrograms, {}).data?.filter(
    ({ id, onOffer, archived }) => onOffer && !archived && isFreeFor(id),
  );
  if (!offered?.length) return null;
  return (
    <Section title={text.offered}>
      <Columns minWidth={420}>
        {offered.map((program) => (
          <Card
            key={program.id}
            title={program.name}
            subtitle={text.activityCount(program.activities.length)}
            style={{ flexGrow: 1 }}
          >
            {program.description ? <Text>{program.description}</Text> : null}
            <Stack gap={1}>
              {program.activities.map(({ id, title }, n) => (
                <Text key={id} variant="small" color="muted">{`${n + 1}. ${title}`}</Text>
              ))}
            </Stack>
            <Row wrap gap={1}>
              {program.competencyNames.map((name) => (
                <Chip key={name} label={name} />
              ))}
            </Row>
            <Row>
              <Button label={text.askToJoin} onPress={() => join(program)} />
            </Row>
          </Card>
        ))}
      </Columns>
    </Section>
  );
}
