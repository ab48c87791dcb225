import { api, useRead } from '#data';
import { Button, Card, Columns, Row, Section } from '#ui';
import { ProgramOutline } from './ProgramOutline';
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
            <ProgramOutline {...program} />
            <Row>
              <Button label={text.askToJoin} onPress={() => join(program)} />
            </Row>
          </Card>
        ))}
      </Columns>
    </Section>
  );
}
