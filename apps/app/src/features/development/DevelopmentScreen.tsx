import { Redirect } from 'expo-router';
import { api, useCompany, useRead } from '#data';
import { describePerson } from '#features/people';
import { Loaded, Screen, Tabs, useTabs, useUrlParam } from '#ui';
import { AssessmentList } from './assessments/AssessmentList';
import { CompetencyProfile } from './competencies/CompetencyProfile';
import { MentorshipList } from './mentoring/MentorshipList';
import { EnrollmentList } from './programs/EnrollmentList';
import { ProgramsOnOffer } from './programs/ProgramsOnOffer';
import { text } from './text';
import { useLeadActions } from './useLeadActions';

function Development({ employeeId, isOwn }: { employeeId: string; isOwn: boolean }) {
  const tabs = useTabs({ competencies: text.competencies, ...text.lists });
  const profile = useRead(api.development.getCompetencies, { employeeId });
  const lead = useLeadActions(employeeId);
  const other = isOwn ? undefined : profile.data?.employee;
  const create = other !== undefined && tabs.current !== 'competencies' && lead[tabs.current];
  return (
    <Screen
      title={other?.fullName ?? text.development}
      avatar={other?.fullName}
      subtitle={other && describePerson(other)}
      back={isOwn ? undefined : '/team-development'}
      action={create}
      otherAction={create && tabs.current === 'assessments' && lead.acting}
    >
      <Tabs {...tabs} />
      {tabs.current === 'competencies' && (
        <Loaded query={profile}>
          {({ competencies }) => (
            <CompetencyProfile employeeId={employeeId} competencies={competencies} leads={!isOwn} />
          )}
        </Loaded>
      )}
      {tabs.current === 'programs' && <EnrollmentList employeeId={employeeId} create={create} />}
      {tabs.current === 'programs' && isOwn && <ProgramsOnOffer employeeId={employeeId} />}
      {tabs.current === 'assessments' && (
        <AssessmentList personId={employeeId} create={create} createActing={create && lead.acting} />
      )}
      {tabs.current === 'mentoring' && <MentorshipList personId={employeeId} create={create} />}
      {lead.dialog}
    </Screen>
  );
}

/** The user's own development, or that of the team member whom the address names. */
export function DevelopmentScreen() {
  const ownId = useCompany().employeeId;
  const [employeeId = ownId] = useUrlParam('employeeId');
  return employeeId ? <Development employeeId={employeeId} isOwn={employeeId === ownId} /> : <Redirect href="/" />;
}
