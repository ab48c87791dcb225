import type { EmployeeCompetency } from '@cloud-hr/contract/development';
import type { Wording } from '@cloud-hr/rules/text';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useState } from 'react';
import { Button, Card, Chip, ListRow, Row, space, Stack, Text } from '#ui';
import { useJoinProgram } from '../programs/useJoinProgram';
import { HistoryDialog } from './HistoryDialog';
import { describeStanding } from './levels';
import { LevelScale } from './LevelScale';
import { text } from './text';

function LevelInWords({ label, description }: { label: Wording; description?: string }) {
  return (
    <Stack gap={0}>
      <Text variant="small" color="muted">
        {label}
      </Text>
      {description !== undefined && <Text>{description}</Text>}
    </Stack>
  );
}

export function CompetencyCard({ employeeId, competency }: { employeeId: string; competency: EmployeeCompetency }) {
  const { name, levelDescriptions, actual, target, personalTarget, suggestions } = competency;
  const [showsHistory, setShowsHistory] = useState(false);
  const join = useJoinProgram(employeeId);
  return (
    <Card style={{ flexGrow: 1, paddingBottom: space(2) }}>
      <Row align="flex-start">
        <Stack grow>
          <Text variant="heading" headingLevel={2}>
            {name}
          </Text>
        </Stack>
        <Chip {...describeStanding(competency)} />
      </Row>
      <LevelScale {...competency} />
      {actual !== null && <LevelInWords label={text.now(actual)} description={levelDescriptions[actual - 1]} />}
      {target !== null && (personalTarget !== null || target > (actual ?? 0)) && (
        <LevelInWords
          label={(personalTarget ? text.personalTargetIs : text.targetIs)(target)}
          description={levelDescriptions[target - 1]}
        />
      )}
      {suggestions.map((program) => (
        <ListRow
          key={program.id}
          icon={GraduationCap}
          title={program.name}
          {...(program.enrollmentId
            ? { detail: text.alreadyIn, href: `/development/enrollments/${program.enrollmentId}` }
            : { detail: text.suggested, onPress: () => join(program) })}
        />
      ))}
      <Row style={{ marginLeft: -space(2) }}>
        <Button variant="plain" label={text.details} onPress={() => setShowsHistory(true)} />
      </Row>
      {showsHistory && <HistoryDialog competency={competency} onClose={() => setShowsHistory(false)} />}
    </Card>
  );
}
