import { Screen, Tabs, useTabs } from '#ui';
import { AssessmentList } from './assessments/AssessmentList';
import { GapMap } from './competencies/GapMap';
import { MentorshipList } from './mentoring/MentorshipList';
import { EnrollmentList } from './programs/EnrollmentList';
import { text } from './text';
import { useLeadActions } from './useLeadActions';

export function TeamDevelopmentScreen() {
  const tabs = useTabs({ gaps: text.gapMap, ...text.lists });
  const lead = useLeadActions();
  const create = lead[tabs.current === 'gaps' ? 'programs' : tabs.current];
  return (
    <Screen
      fill={tabs.current !== 'gaps'}
      title={text.teamDevelopment}
      action={create}
      otherAction={tabs.current === 'assessments' && lead.acting}
    >
      <Tabs {...tabs} />
      {tabs.current === 'gaps' && <GapMap />}
      {tabs.current === 'programs' && <EnrollmentList create={create} />}
      {tabs.current === 'assessments' && <AssessmentList create={create} createActing={lead.acting} />}
      {tabs.current === 'mentoring' && <MentorshipList create={create} />}
      {lead.dialog}
    </Screen>
  );
}
