import type { ProgramReport } from '@cloud-hr/contract/development';
import { formatDecimal } from '@cloud-hr/rules/money';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { api, RecordScreen } from '#data';
import { Progress } from '#features/talent';
import { BarChart, Card, Columns, editAction, Facts, Screen, Stack, Text, type Series } from '#ui';
import { AssignDialog } from './AssignDialog';
import { EnrollmentList } from './EnrollmentList';
import { ProgramDialog } from './ProgramDialog';
import { ProgramOutline } from './ProgramOutline';
import { text } from './text';

const BACK = '/development-setup?tab=programs';

const series: Series[] = [
  { label: text.before, tone: 'neutral' },
  { label: text.after, tone: 'accent' },
];

function LevelGains({ levels }: Pick<ProgramReport, 'levels'>) {
  const measured = levels.filter(({ people }) => people > 0);
  const bars = measured.map(({ name, before, after }) => ({ label: name, values: [before ?? 0, after ?? 0] }));
  return (
    <Card title={text.levelsBeforeAfter} subtitle={text.averageLevels} style={{ flexGrow: 1 }}>
      {bars.length > 0 ? (
        <BarChart layout="pairs" series={series} bars={bars} format={formatDecimal} />
      ) : (
        <Text color="muted">{text.noGraduates}</Text>
      )}
      <Facts facts={measured.map(({ name, improved, people }) => [name, text.improved(improved, people)])} />
    </Card>
  );
}

function Report({ report: { program, averageScore, ...report } }: { report: ProgramReport }) {
  const [dialog, setDialog] = useState<'assign' | 'edit'>();
  const close = () => setDialog(undefined);
  const assign = !program.archived && { label: text.assignAction, icon: Plus, onPress: () => setDialog('assign') };
  return (
    <Screen
      title={program.name}
      subtitle={text.activityCount(program.activities.length)}
      back={BACK}
      action={assign}
      more={[editAction(() => setDialog('edit'))]}
    >
      <Columns minWidth={320}>
        <Card title={text.about} style={{ flexGrow: 1 }}>
          <ProgramOutline {...program} />
        </Card>
        <Card title={text.participants} gap={4} style={{ flexGrow: 1 }}>
          <Progress label={text.completion} done={report.completed} all={report.participants} />
          <Progress label={text.activitiesDone} done={report.activitiesDone} all={report.activities} />
          {averageScore !== null && (
            <Stack gap={0}>
              <Text variant="small" color="muted">
                {text.averageScore}
              </Text>
              <Text variant="display">{formatDecimal(averageScore, 1)}</Text>
            </Stack>
          )}
        </Card>
        {report.levels.length > 0 && <LevelGains levels={report.levels} />}
      </Columns>
      <EnrollmentList programId={program.id} create={assign} />
      {dialog === 'assign' && <AssignDialog programId={program.id} onClose={close} />}
      {dialog === 'edit' && <ProgramDialog program={program} onClose={close} />}
    </Screen>
  );
}

export function ProgramScreen() {
  return (
    <RecordScreen read={api.development.getProgramReport} title={text.program} back={BACK}>
      {(report) => <Report report={report} />}
    </RecordScreen>
  );
}
