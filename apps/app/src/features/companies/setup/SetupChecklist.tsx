import type { CompanyProfile } from '@cloud-hr/contract/companies';
import { joinWordings } from '@cloud-hr/rules/text';
import Check from 'lucide-react-native/icons/check';
import { api, useAction, useCompany, useRead } from '#data';
import { Card, Chip, ListRow, ProgressBar, useIsWide } from '#ui';
import { text } from './text';
import { useSetupSteps, type SetupStep } from './useSetupSteps';

function StepRow({ step, isNext }: { step: SetupStep; isNext: boolean }) {
  const { title, detail, icon, href, isDone, isOptional } = step;
  const isWide = useIsWide();
  if (isDone) return <ListRow href={href} title={title} detail={text.done} icon={Check} tone="success" />;
  return (
    <ListRow
      href={href}
      title={title}
      detail={joinWordings([isOptional && text.optional, detail])}
      icon={icon}
      tone={isNext ? 'accent' : 'neutral'}
      aside={isNext && isWide && <Chip label={text.next} tone="accent" />}
    />
  );
}

function Steps({ profile }: { profile: CompanyProfile }) {
  const steps = useSetupSteps(profile);
  const hide = useAction(api.companies.showSetup, { done: text.hidden });
  const open = steps?.filter(({ isDone }) => !isDone) ?? [];
  if (!steps || open.length === 0) return null;

  const done = steps.length - open.length;
  const next = open.find(({ isOptional }) => !isOptional);
  return (
    <Card
      title={text.title}
      subtitle={text.progress(done, steps.length)}
      gap={2}
      action={{ label: text.hide, onPress: () => hide.run({ showsSetup: false }) }}
    >
      <ProgressBar label={text.title} value={done} max={steps.length} />
      {steps.map((step) => (
        <StepRow key={step.title.en} step={step} isNext={step === next} />
      ))}
    </Card>
  );
}

/** Leads a new company's HR Admin to its first locked payroll. */
export function SetupChecklist() {
  const { can } = useCompany();
  const profile = useRead(api.companies.get, can('company.manage') ? {} : null).data;
  const seesRuns = profile?.showsSetup && can('payroll.read');
  const locked = useRead(api.payroll.listRuns, seesRuns ? { status: 'locked', limit: 1 } : null).data;
  return profile?.showsSetup && (!seesRuns || locked?.total === 0) ? <Steps profile={profile} /> : null;
}
