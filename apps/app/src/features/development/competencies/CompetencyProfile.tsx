import type { EmployeeCompetency } from '@cloud-hr/contract/development';
import { gapOf, standingOf } from '@cloud-hr/rules/development';
import { useState } from 'react';
import { Progress } from '#features/talent';
import { Button, Columns, EmptyCard, Row } from '#ui';
import { CompetencyCard } from './CompetencyCard';
import { PersonalTargetDialog, RecordLevelDialog } from './LevelDialogs';
import { text } from './text';
import { useNoTargets } from './useNoTargets';

interface CompetencyProfileProps {
  employeeId: string;
  competencies: EmployeeCompetency[];
  leads: boolean;
}

export function CompetencyProfile({ employeeId, competencies, leads }: CompetencyProfileProps) {
  const [dialog, setDialog] = useState<'level' | 'target'>();
  const noTargets = useNoTargets();
  const close = () => setDialog(undefined);
  const targeted = competencies.filter(({ target }) => target !== null);
  const met = targeted.filter((competency) => standingOf(competency) === 'met');
  return (
    <>
      {leads && (
        <Row wrap>
          <Button label={text.recordLevel} onPress={() => setDialog('level')} />
          <Button label={text.setPersonalTarget} onPress={() => setDialog('target')} />
        </Row>
      )}
      {competencies.length === 0 && <EmptyCard {...noTargets} />}
      {targeted.length > 0 && <Progress label={text.targetsMet} done={met.length} all={targeted.length} />}
      <Columns minWidth={420}>
        {[...competencies]
          .sort((a, b) => gapOf(b) - gapOf(a))
          .map((competency) => (
            <CompetencyCard key={competency.competencyId} employeeId={employeeId} competency={competency} />
          ))}
      </Columns>
      {dialog === 'level' && <RecordLevelDialog employeeId={employeeId} onClose={close} />}
      {dialog === 'target' && <PersonalTargetDialog employeeId={employeeId} held={competencies} onClose={close} />}
    </>
  );
}
